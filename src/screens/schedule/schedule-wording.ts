import type { Delivery, ProjectedJob } from '../../domain/outbox-projection';
import { MINUTE_MS } from '../../domain/time';
import { i18n } from '../../i18n/i18n';
import type { Job, VisitEvent } from '../../services/api/generated/types.gen';
import { toCalendarDate } from '../../services/format/calendar';
import type { Formatters } from '../../services/format/formatters';
import { formatDuration } from '../../services/format/quantity-format';

const t = i18n.getFixedT(null, 'schedule');

export function describeCheckInTime(
  { occurred_at }: VisitEvent,
  today: string,
  { formatDay, formatTime }: Formatters,
): string {
  const time = formatTime(occurred_at);
  return toCalendarDate(occurred_at) === today
    ? t('checkIn.today', { time })
    : t('checkIn.otherDay', { day: formatDay(occurred_at), time });
}

export function describeTimeLeft(job: Job, nowMs: number): string {
  const remainingMinutes = Math.ceil((Date.parse(job.scheduled_end) - nowMs) / MINUTE_MS);
  if (remainingMinutes === 0) {
    return t('card.endsNow');
  }
  const duration = formatDuration(Math.abs(remainingMinutes));
  return t(remainingMinutes > 0 ? 'card.timeLeft' : 'card.timeOver', { duration });
}

/** Names the most significant unsent record of `job`. */
export function describePendingRecords(job: ProjectedJob): string {
  const isUnsent = (record: Delivery): boolean => record.delivery_status !== 'sent';
  const lastEvent = job.events.filter(isUnsent).at(-1);
  if (lastEvent) {
    return t(`card.pending.${lastEvent.kind}`);
  }
  const count = job.outbox_item_ids.length;
  const hasOnlyNotes = job.notes.filter(isUnsent).length === count;
  return t(hasOnlyNotes ? 'card.pending.notes' : 'card.pending.updates', { count });
}
