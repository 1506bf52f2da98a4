export interface LocaleSettings {
  /** IANA name, such as `Australia/Sydney`. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
}
