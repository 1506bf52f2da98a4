import { Platform } from 'react-native';
import Config from 'react-native-config';

interface Environment {
  apiUrl: string;
  hasMapsApiKey: boolean;
  sentryDsn: string | null;
}

const BASE_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

function parseApiUrl(apiUrl: string): string {
  if (!BASE_URL_PATTERN.test(apiUrl)) {
    throw new Error(`API_URL must be an HTTP(S) base URL, but is "${apiUrl}". See .env.example.`);
  }
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must use HTTPS in a release build, but is "${apiUrl}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Reads the env file that was compiled into this build. Throws when `API_URL` is invalid. */
export function readEnvironment(): Environment {
  const mapsApiKey =
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_API_KEY : Config.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    apiUrl: parseApiUrl(Config.API_URL ?? ''),
    hasMapsApiKey: Boolean(mapsApiKey),
    sentryDsn: Config.SENTRY_DSN || null,
  };
}
