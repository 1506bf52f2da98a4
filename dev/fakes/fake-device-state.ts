import type { LifecycleState } from '../../src/device/app-lifecycle';
import type { UnlockResult } from '../../src/device/device-unlock';
import type { LocationPermissionStatus } from '../../src/device/location-provider';
import type { LocalNotification } from '../../src/device/notifier';
import type { PermissionStatus } from '../../src/device/permission';
import type { PhotoResult } from '../../src/device/photo-picker';
import type { Coordinates } from '../../src/domain/coordinates';

export interface ScheduledNotification extends LocalNotification {
  timestampMs: number;
}

/** Everything that the operating system owns. It outlives a restart of the app. */
export interface FakeDeviceState {
  lifecycleState: LifecycleState;
  isAirplaneMode: boolean;
  isStorageFull: boolean;
  isKeychainLocked: boolean;
  isSplashVisible: boolean;

  locationPermission: LocationPermissionStatus;
  /** The status after the system prompt. */
  locationPromptResult: LocationPermissionStatus;
  /** A fix lies `fixDistanceM` from this point. Null selects `mapClientCoordinates`. */
  fixOrigin: Coordinates | null;
  fixDistanceM: number;
  fixAccuracyM: number;
  fixAgeMs: number;
  fixDelayMs: number;
  fixFailure: 'unavailable' | 'timeout' | null;
  isFixMocked: boolean;

  /** Read at launch. False is a build without a Maps API key. */
  hasMap: boolean;
  /** The geofence centre or home pin that a map displayed most recently. */
  mapClientCoordinates: Coordinates;

  notificationPermission: PermissionStatus;
  notificationPromptResult: PermissionStatus;
  hasExactAlarmPermission: boolean;
  scheduledNotifications: ScheduledNotification[];
  shownNotifications: LocalNotification[];

  unlockResult: UnlockResult;
  photoStatus: PhotoResult['status'];
  canOpenUrls: boolean;
  /** Includes `geo:` URLs for the navigation app and `app-settings:` for system settings. */
  openedUrls: string[];
  sharedUrls: string[];

  /** Null selects the time zone of the JavaScript runtime. */
  timeZone: string | null;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;

  /** These two apply to the preview only. */
  fontScale: number;
  areBannersEnabled: boolean;
}

export const DEFAULT_DEVICE_STATE: FakeDeviceState = {
  lifecycleState: 'active',
  isAirplaneMode: false,
  isStorageFull: false,
  isKeychainLocked: false,
  isSplashVisible: true,
  locationPermission: 'granted',
  locationPromptResult: 'granted',
  fixOrigin: null,
  fixDistanceM: 40,
  fixAccuracyM: 8,
  fixAgeMs: 0,
  fixDelayMs: 0,
  fixFailure: null,
  isFixMocked: false,
  hasMap: true,
  mapClientCoordinates: { lat: -37.7701, lng: 144.9986 },
  notificationPermission: 'granted',
  notificationPromptResult: 'granted',
  hasExactAlarmPermission: true,
  scheduledNotifications: [],
  shownNotifications: [],
  unlockResult: 'unlocked',
  photoStatus: 'selected',
  canOpenUrls: true,
  openedUrls: [],
  sharedUrls: [],
  timeZone: null,
  uses24HourClock: false,
  usesMetricSystem: true,
  fontScale: 1,
  areBannersEnabled: false,
};
