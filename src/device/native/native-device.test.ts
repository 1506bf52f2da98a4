import notifee from '@notifee/react-native';
import Config from 'react-native-config';

import { GoogleMapView } from './map/GoogleMapView';
import { createNativeDevice } from './native-device';

jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.example.org' }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-permissions', () => ({}));

it('reads the build configuration', () => {
  expect(createNativeDevice().buildConfig).toEqual({
    apiUrl: 'https://api.example.org',
    appVersion: '1.2.3',
  });
});

it('has no MapView without a Maps API key', () => {
  Config.GOOGLE_MAPS_IOS_API_KEY = '';

  expect(createNativeDevice().MapView).toBeNull();
});

it('has a MapView with a Maps API key', () => {
  Config.GOOGLE_MAPS_IOS_API_KEY = 'ios-key';

  expect(createNativeDevice().MapView).toBe(GoogleMapView);
});

it('registers the background notification handler', () => {
  jest.clearAllMocks();

  createNativeDevice();

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});
