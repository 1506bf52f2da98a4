import moment from 'moment';

import { i18n } from '../../i18n/i18n';
import { formatDayRange } from '../../services/format/day-format';
import type { Period } from '../../services/timesheets/period';

/** "4 – 10 Jan", with the year if the period ends outside that of `today`. */
export function formatPeriod({ fromDate, toDate }: Period, today: string): string {
  const range = formatDayRange(fromDate, toDate);
  return moment(toDate).isSame(today, 'year')
    ? range
    : i18n.t('timesheets:period.rangeWithYear', { range, year: moment(toDate).year() });
}
