export interface BuildConfig {
  /** Base URL of the HTTP API, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}
