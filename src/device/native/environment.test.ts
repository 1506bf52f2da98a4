import { Platform } from 'react-native';
import Config from 'react-native-config';

import { readEnvironment } from './environment';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(globalThis, { __DEV__: true });
  Object.assign(Config, {
    API_URL: 'https://api.example.org',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: '',
    SENTRY_DSN: '',
  });
});

it('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example.org/';

  expect(readEnvironment().apiUrl).toBe('https://api.example.org');
});

it.each([undefined, '', 'api.example.org', 'https://'])('rejects API_URL %p', apiUrl => {
  Config.API_URL = apiUrl;

  expect(readEnvironment).toThrow('API_URL must be an HTTP(S) base URL');
});

it('accepts HTTP in a debug build', () => {
  Config.API_URL = 'http://localhost:8000';

  expect(readEnvironment().apiUrl).toBe('http://localhost:8000');
});

it('rejects HTTP in a release build', () => {
  Object.assign(globalThis, { __DEV__: false });
  Config.API_URL = 'http://localhost:8000';

  expect(readEnvironment).toThrow('API_URL must use HTTPS');
});

it('accepts HTTPS in a release build', () => {
  Object.assign(globalThis, { __DEV__: false });

  expect(readEnvironment().apiUrl).toBe('https://api.example.org');
});

it.each([
  ['android', true],
  ['ios', false],
] as const)('reads only the Maps key of %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(readEnvironment().hasMapsApiKey).toBe(expected);
});

it('treats an empty SENTRY_DSN as absent', () => {
  expect(readEnvironment().sentryDsn).toBeNull();
});
