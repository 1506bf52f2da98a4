import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * True just after a row has left a list. The next row's Accept button moves under the finger,
 * where the second tap of a double tap would accept an event that nobody has read.
 */
export function useIsListShifting(rowCount: number): boolean {
  const [settledRowCount, setSettledRowCount] = useState(rowCount);

  useEffect(() => {
    const timer = setTimeout(() => setSettledRowCount(rowCount), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [rowCount]);

  return rowCount < settledRowCount;
}
