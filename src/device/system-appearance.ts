export interface SystemAppearance {
  /** Applies to what the system draws for the app: dialogs, menus and scroll indicators. */
  setColorScheme(colorScheme: 'system' | 'dark' | 'light'): void;
}
