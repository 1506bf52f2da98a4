import type { Device } from '../../src/device/device';
import type { KeyValueStore } from '../../src/device/encrypted-storage';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeControls, type FakeControls } from './fake-controls';
import { createFakeCrashReporter, type FakeCrashReporter } from './fake-crash-reporter';
import type { FakeDeviceState } from './fake-device-state';
import { createFakeLinkHandler, type FakeLinkHandler } from './fake-link-handler';
import { createFakeLocationProvider } from './fake-location-provider';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';
import { createFakePhotoPicker } from './fake-photo-picker';
import { createFakeEncryptedStorage, createFakeKeychain } from './fake-storage';
import { createMemoryStore } from './key-value-stores';
import { createFakeMapView } from './map/FakeMapView';

export interface FakeDevice extends Device {
  controls: FakeControls;
  /** Backs the stores, the keychain and the device state. Reuse it to simulate an app restart. */
  disk: KeyValueStore;
  crashReporter: FakeCrashReporter;
  linkHandler: FakeLinkHandler;
  notifier: FakeNotifier;
}

interface FakeDeviceOptions {
  apiUrl?: string;
  disk?: KeyValueStore;
  state?: Partial<FakeDeviceState>;
  /** The deep link that launched the app. */
  initialUrl?: string | null;
  /** The `url` of the notification that launched the app. */
  initialNotificationUrl?: string | null;
  createJpegBase64?(): string;
  onReportedError?(error: unknown): void;
}

export function createFakeDevice({
  apiUrl = 'http://127.0.0.1:8000',
  disk = createMemoryStore(),
  state,
  initialUrl = null,
  initialNotificationUrl = null,
  createJpegBase64,
  onReportedError,
}: FakeDeviceOptions = {}): FakeDevice {
  const controls = createFakeControls(disk);
  const { getState, setState, addFieldListener } = controls;
  setState({ lifecycleState: 'active', isSplashVisible: true, ...state });

  return {
    controls,
    disk,
    appLifecycle: {
      getState: () => getState().lifecycleState,
      addStateListener: listener => addFieldListener('lifecycleState', listener),
    },
    buildConfig: { apiUrl, appVersion: '1.0.0' },
    connectivity: {
      addStatusListener(listener) {
        listener(!getState().isAirplaneMode);
        return addFieldListener('isAirplaneMode', isAirplaneMode => listener(!isAirplaneMode));
      },
    },
    crashReporter: createFakeCrashReporter(onReportedError),
    deviceUnlock: {
      isAvailable: async () => getState().unlockResult !== 'unavailable',
      requestUnlock: async () => getState().unlockResult,
    },
    encryptedStorage: createFakeEncryptedStorage(disk, controls),
    keychain: createFakeKeychain(disk, controls),
    linkHandler: createFakeLinkHandler(controls, initialUrl),
    localeSettings: {
      getTimeZone: () => getState().timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => getState().uses24HourClock,
      usesMetricSystem: () => getState().usesMetricSystem,
    },
    locationProvider: createFakeLocationProvider(controls),
    notifier: createFakeNotifier(controls, initialNotificationUrl),
    photoPicker: createFakePhotoPicker(controls, createJpegBase64),
    splashScreen: { hideSplash: async () => setState({ isSplashVisible: false }) },
    systemAppearance: { setColorScheme() {} },
    DateTimePicker: FakeDateTimePicker,
    MapView: getState().hasMap ? createFakeMapView(controls) : null,
  };
}
