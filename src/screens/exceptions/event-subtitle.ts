import { i18n } from '../../i18n/i18n';
import type { VisitEvent } from '../../services/api/generated/types.gen';
import { addDays, toCalendarDate } from '../../services/format/calendar';
import type { Formatters } from '../../services/format/formatters';

const t = i18n.getFixedT(null, 'exceptions');

function getDayKey(time: string, today: string): 'today' | 'yesterday' | 'otherDay' {
  const date = toCalendarDate(time);
  if (date === today) {
    return 'today';
  }
  return date === addDays(today, -1) ? 'yesterday' : 'otherDay';
}

/** "Sam Kaur checked in at 9:10 am", with the day unless it is `today`. */
export function getEventSubtitle(event: VisitEvent, today: string, formatters: Formatters): string {
  return t(`event.${getDayKey(event.occurred_at, today)}.${event.kind}`, {
    worker: event.worker_name,
    date: formatters.formatDate(event.occurred_at, today),
    time: formatters.formatTime(event.occurred_at),
  });
}
