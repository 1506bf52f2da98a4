import type { LocationFix } from '../domain/coordinates';
import type { PermissionStatus } from './permission';

/** `approximate`: granted with reduced accuracy, so fixes are kilometres wide. */
export type LocationPermissionStatus = PermissionStatus | 'approximate';

export type LocationResult =
  | { status: 'located'; fix: LocationFix }
  | { status: 'permission_denied' | 'unavailable' | 'timeout' };

export interface LocationProvider {
  getPermissionStatus(): Promise<LocationPermissionStatus>;
  /** Requests "while using" access, and precise accuracy if access is approximate. */
  requestPermission(): Promise<LocationPermissionStatus>;
  /** Resolves within `timeoutMs`, never rejects, and never requests permission. */
  getCurrentFix(options: {
    timeoutMs: number;
    allowSystemDialog: boolean;
  }): Promise<LocationResult>;
}
