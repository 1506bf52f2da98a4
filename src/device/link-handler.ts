import type { Coordinates } from '../domain/coordinates';
import type { Unsubscribe } from './subscription';

/** The `open` methods reject when no installed app handles the request. */
export interface LinkHandler {
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** `destination` is a position, or an address when the client has no coordinates. */
  openNavigationApp(destination: Coordinates | string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareUrl(url: string): Promise<void>;
}
