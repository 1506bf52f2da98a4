export const MINUTE_MS = 60_000;

/** Returns the ISO 8601 `timestamp` plus `minutes`, in epoch milliseconds. */
export function addMinutes(timestamp: string, minutes: number): number {
  return Date.parse(timestamp) + minutes * MINUTE_MS;
}
