import { i18n } from '../../../i18n/i18n';
import { formatDay, formatWeekday } from '../../../services/format/day-format';
import type { JobFormValues } from '../../../services/jobs/job-form-values';

/** "Every week on Mon, Wed, from 11 Jan". */
export function formatPatternSummary({ repeat, weekdays, date }: JobFormValues): string {
  return i18n.t(repeat === 'fortnightly' ? 'repeat.summary.fortnightly' : 'repeat.summary.weekly', {
    ns: 'jobs',
    weekdays: weekdays.map(weekday => formatWeekday(weekday)).join(', '),
    date: formatDay(date, 'dayAndMonth'),
  });
}
