import type { Device } from '../device/device';
import type { HttpClient } from '../services/api/http-client';
import type { SessionManager } from '../services/auth/session-manager';

/** The third argument of every thunk. */
export interface ThunkServices {
  device: Device;
  /** For requests outside a session, such as signing in. */
  httpClient: HttpClient;
  sessions: SessionManager;
  /** Writes the persisted slices to storage before it returns. False if the cache write failed. */
  flushPersistedState(): boolean;
}
