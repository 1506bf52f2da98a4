import type { ComponentType } from 'react';

import type { AppLifecycle } from './app-lifecycle';
import type { BuildConfig } from './build-config';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerProps } from './date-time-picker';
import type { DeviceUnlock } from './device-unlock';
import type { EncryptedStorage } from './encrypted-storage';
import type { Keychain } from './keychain';
import type { LinkHandler } from './link-handler';
import type { LocaleSettings } from './locale-settings';
import type { LocationProvider } from './location-provider';
import type { MapViewProps } from './map-view';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photo-picker';
import type { SplashScreen } from './splash-screen';
import type { SystemAppearance } from './system-appearance';

/** Every native capability that the app uses. The entry point passes one to `App`. */
export interface Device {
  appLifecycle: AppLifecycle;
  buildConfig: BuildConfig;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  deviceUnlock: DeviceUnlock;
  encryptedStorage: EncryptedStorage;
  keychain: Keychain;
  linkHandler: LinkHandler;
  localeSettings: LocaleSettings;
  locationProvider: LocationProvider;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  splashScreen: SplashScreen;
  systemAppearance: SystemAppearance;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the build has no Maps API key. */
  MapView: ComponentType<MapViewProps> | null;
}
