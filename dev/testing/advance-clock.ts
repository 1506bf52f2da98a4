import { flushUpdates } from './render-with-store';

export function advanceClock(durationMs: number) {
  return flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));
}
