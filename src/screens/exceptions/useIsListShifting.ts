import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * True just after a row has left a list. The next row's Accept button moves under the finger,
 * where the second tap of a double tap would accept an event that nobody has read.
 */
export function useIsListShifting(rowCount: number): boolean {
  return rowCount < useDebouncedValue(rowCount, DOUBLE_TAP_INTERVAL_MS);
}
