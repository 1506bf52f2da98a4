import type { LocationProvider } from '../../device/location-provider';
import {
  isFreshFix,
  isPermissionDenied,
  type LocationReading,
} from '../../domain/location-outcome';
import { waitForDelay } from '../concurrency/delay';

const FIX_TIMEOUT_MS = 20_000;
const STALE_FIX_RETRY_DELAY_MS = 1000;

/** Waits up to 20 s for a fresh fix, discarding stale ones. Never requests permission. */
export async function readLocation(
  provider: LocationProvider,
  { allowSystemDialog }: { allowSystemDialog: boolean },
): Promise<LocationReading> {
  const permission = await provider.getPermissionStatus();
  const deadlineMs = Date.now() + FIX_TIMEOUT_MS;

  while (!isPermissionDenied(permission) && Date.now() < deadlineMs) {
    const result = await provider.getCurrentFix({
      timeoutMs: deadlineMs - Date.now(),
      allowSystemDialog,
    });
    if (result.status !== 'located') {
      break;
    }
    if (isFreshFix(result.fix, Date.now())) {
      return { permission, fix: result.fix };
    }
    await waitForDelay(STALE_FIX_RETRY_DELAY_MS);
  }
  return { permission, fix: null };
}
