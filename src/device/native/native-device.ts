import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import DeviceInfo from 'react-native-device-info';
import { getTimeZone, uses24HourClock, usesMetricSystem } from 'react-native-localize';

import type { Device } from '../device';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { readEnvironment } from './environment';
import { IosDateTimePicker } from './IosDateTimePicker';
import { GoogleMapView } from './map/GoogleMapView';
import { nativeAppLifecycle } from './native-app-lifecycle';
import { createNativeConnectivity } from './native-connectivity';
import { createNativeCrashReporter } from './native-crash-reporter';
import { nativeDeviceUnlock } from './native-device-unlock';
import { createNativeEncryptedStorage } from './native-encrypted-storage';
import { nativeKeychain } from './native-keychain';
import { nativeLinkHandler } from './native-link-handler';
import { nativeLocationProvider } from './native-location-provider';
import { createNativeNotifier } from './native-notifier';
import { nativePhotoPicker } from './native-photo-picker';
import { nativeSystemAppearance } from './native-system-appearance';

/** Call once per process: it initialises Sentry, NetInfo and the notification event handlers. */
export function createNativeDevice(): Device {
  const { apiUrl, hasMapsApiKey, sentryDsn } = readEnvironment();
  // Created first, so that it captures errors from the other adapters.
  const crashReporter = createNativeCrashReporter(sentryDsn);

  return {
    appLifecycle: nativeAppLifecycle,
    buildConfig: { apiUrl, appVersion: DeviceInfo.getVersion() },
    connectivity: createNativeConnectivity(apiUrl),
    crashReporter,
    deviceUnlock: nativeDeviceUnlock,
    encryptedStorage: createNativeEncryptedStorage(nativeKeychain),
    keychain: nativeKeychain,
    linkHandler: nativeLinkHandler,
    localeSettings: { getTimeZone, uses24HourClock, usesMetricSystem },
    locationProvider: nativeLocationProvider,
    notifier: createNativeNotifier(),
    photoPicker: nativePhotoPicker,
    splashScreen: { hideSplash: () => BootSplash.hide({ fade: true }) },
    systemAppearance: nativeSystemAppearance,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    // The Google Maps SDK terminates the app when a map mounts without an API key.
    MapView: hasMapsApiKey ? GoogleMapView : null,
  };
}
