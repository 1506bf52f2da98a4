import type { TimesheetTotals } from '../../domain/timesheet-totals';
import { i18n } from '../../i18n/i18n';
import { formatDuration } from '../../services/format/quantity-format';

/** An open visit has no minutes, so without any the visits are counted instead. */
export function describeUnresolved(totals: TimesheetTotals): string {
  return totals.unresolved_minutes > 0
    ? i18n.t('timesheets:totals.unresolvedDuration', {
        duration: formatDuration(totals.unresolved_minutes),
      })
    : i18n.t('timesheets:totals.unresolvedVisits', { count: totals.unresolved_count });
}
