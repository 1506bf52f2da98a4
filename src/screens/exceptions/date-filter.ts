import type { DateRange } from '../../domain/date-range';
import { addDays, getDayRange } from '../../services/format/calendar';

export const DATE_PRESETS = ['any', 'today', 'yesterday', 'last7Days', 'last30Days'] as const;

export type DateFilter = { preset: (typeof DATE_PRESETS)[number] } | { preset: null; date: string };

export const ANY_DATE: DateFilter = { preset: 'any' };

/** Returns the API's `from` and `to`, which are absent for any date. */
export function getFilterRange(filter: DateFilter, today: string): Partial<DateRange> {
  switch (filter.preset) {
    case 'any':
      return {};
    case 'today':
      return getDayRange(today);
    case 'yesterday':
      return getDayRange(addDays(today, -1));
    case 'last7Days':
      return getDayRange(addDays(today, -6), 7);
    case 'last30Days':
      return getDayRange(addDays(today, -29), 30);
    case null:
      return getDayRange(filter.date);
  }
}
