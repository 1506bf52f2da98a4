import { z } from 'zod';

import { isLateCheckOut } from '../../domain/event-review';
import { getScheduledMinutes, MAX_JOB_MINUTES } from '../../domain/job-booking';
import type { RecordedVisit } from '../../domain/recorded-visit';
import { addMinutes } from '../../domain/time';
import { i18n } from '../../i18n/i18n';
import type { CorrectionReason, CorrectionWriteRequest, Job } from '../api/generated/types.gen';
import { zCorrectionWriteRequest } from '../api/generated/zod.gen';
import { toCalendarDate, toClockTime } from '../format/calendar';
import { type LocalJobTimes, toJobInterval, toLocalJobTimes } from '../jobs/job-times';

const MAX_EARLY_START_MINUTES = 24 * 60;

export interface CorrectionFormValues extends LocalJobTimes {
  reason: CorrectionReason | '';
  body: string;
}

export function isVoidingCorrection(values: Pick<CorrectionFormValues, 'reason'>): boolean {
  return values.reason === 'visit_did_not_happen';
}

/** A reset device clock can date a check-in years before its job. */
function isStartUnreliable(job: Job, { isCorrected, startedAt }: RecordedVisit): boolean {
  const earliestStartMs = addMinutes(job.scheduled_start, -MAX_EARLY_START_MINUTES);
  return !isCorrected && !!startedAt && Date.parse(startedAt) < earliestStartMs;
}

/** A time that was not recorded, or is in doubt, starts empty, so that none is assumed. */
export function getCorrectionFormValues(job: Job, visit: RecordedVisit): CorrectionFormValues {
  const isEndUnreliable = !visit.isCorrected && visit.checkOut && isLateCheckOut(visit.checkOut);
  const startedAt = isStartUnreliable(job, visit) ? null : visit.startedAt;
  return {
    reason: '',
    body: '',
    date: toCalendarDate(startedAt ?? job.scheduled_start),
    start_time: startedAt ? toClockTime(startedAt) : '',
    end_time: visit.endedAt && !isEndUnreliable ? toClockTime(visit.endedAt) : '',
  };
}

/**
 * Returns `values` with each empty time taken from the booking. Returns null if that gives no
 * plausible visit: a check-in after the booked end would otherwise run until the next day.
 */
export function fillBookedTimes(
  values: CorrectionFormValues,
  job: Job,
): CorrectionFormValues | null {
  const bookedTimes = toLocalJobTimes(job);
  const filledValues = {
    ...values,
    start_time: values.start_time || bookedTimes.start_time,
    end_time: values.end_time || bookedTimes.end_time,
  };
  return getScheduledMinutes(toJobInterval(filledValues)) <= MAX_JOB_MINUTES ? filledValues : null;
}

const voidingSchema = z.object({
  reason: zCorrectionWriteRequest.shape.reason,
  body: z.string().trim().pipe(zCorrectionWriteRequest.shape.body),
});

const timesSchema = z
  .object({
    date: z.string(),
    start_time: z.string().min(1, { abort: true }),
    end_time: z.string().min(1, { abort: true }),
  })
  .refine(times => times.start_time !== times.end_time, {
    path: ['end_time'],
    error: () => i18n.t('correction.errors.sameTime', { ns: 'record' }),
  })
  .refine(times => Date.parse(toJobInterval(times).scheduled_end) <= Date.now(), {
    path: ['end_time'],
    error: () => i18n.t('correction.errors.futureEnd', { ns: 'record' }),
  });

export function getCorrectionSchema(values: CorrectionFormValues): z.ZodType {
  return isVoidingCorrection(values) ? voidingSchema : voidingSchema.and(timesSchema);
}

/** `values` must be valid. */
export function buildCorrectionFields(
  values: CorrectionFormValues,
): Omit<CorrectionWriteRequest, 'id' | 'job_id' | 'worker_id'> {
  const interval = isVoidingCorrection(values) ? undefined : toJobInterval(values);
  return {
    ...voidingSchema.parse(values),
    corrected_start: interval?.scheduled_start ?? null,
    corrected_end: interval?.scheduled_end ?? null,
  };
}
