import type { ExceptionReason } from '../services/api/generated/types.gen';
import type { LocationFix } from './coordinates';
import { type ClientLocation, evaluateGeofence, isPoorAccuracy } from './geofence';

const MAX_FIX_AGE_MS = 60_000;

/** The result of one attempt to locate the phone. */
export interface LocationReading {
  permission: 'granted' | 'approximate' | 'requestable' | 'blocked';
  fix: LocationFix | null;
}

export type LocationOutcome =
  'inside' | 'outside' | 'not_geocoded' | 'poor_accuracy' | 'approximate' | 'no_fix' | 'denied';

/** What the worker entered on the check-in or check-out screen. */
export interface ExceptionInput {
  reason: ExceptionReason | null;
  text: string;
}

/** The location fields of an event. */
export interface LocationEvidence {
  fix: LocationFix | null;
  exceptionReason?: ExceptionReason | null;
  exceptionText?: string;
}

export function isFreshFix(fix: LocationFix, timeMs: number): boolean {
  return Math.abs(timeMs - fix.timestampMs) <= MAX_FIX_AGE_MS;
}

export function isPermissionDenied(permission: LocationReading['permission']): boolean {
  return permission === 'requestable' || permission === 'blocked';
}

export function getLocationOutcome(
  { permission, fix }: LocationReading,
  client: ClientLocation,
): LocationOutcome {
  if (fix === null) {
    return isPermissionDenied(permission) ? 'denied' : 'no_fix';
  }
  if (isPoorAccuracy(fix.accuracyM)) {
    return permission === 'approximate' ? 'approximate' : 'poor_accuracy';
  }
  const geofenceResult = evaluateGeofence(fix, client);
  if (geofenceResult === null) {
    return 'not_geocoded';
  }
  return geofenceResult.isWithinFence ? 'inside' : 'outside';
}

export function requiresReason(outcome: LocationOutcome): boolean {
  return outcome !== 'inside' && outcome !== 'not_geocoded';
}

export function isPoorGpsOutcome(outcome: LocationOutcome): boolean {
  return outcome === 'poor_accuracy' || outcome === 'approximate' || outcome === 'no_fix';
}

export function requiresExceptionText(outcome: LocationOutcome, input: ExceptionInput): boolean {
  return outcome === 'denied' || (outcome === 'outside' && input.reason === 'other');
}

function getExceptionReason(
  outcome: LocationOutcome,
  input: ExceptionInput,
): ExceptionReason | null {
  if (outcome === 'outside') {
    return input.reason;
  }
  if (outcome === 'denied') {
    return 'no_permission';
  }
  return isPoorGpsOutcome(outcome) ? 'gps_poor' : null;
}

/** Uses only the parts of `input` that `outcome` asks for, since a retry can change the outcome. */
export function buildLocationEvidence(
  outcome: LocationOutcome,
  fix: LocationFix | null,
  input: ExceptionInput,
): LocationEvidence {
  return {
    fix,
    exceptionReason: getExceptionReason(outcome, input),
    exceptionText: requiresExceptionText(outcome, input) ? input.text.trim() : undefined,
  };
}
