import type {
  JobWriteRequest,
  PatchedJobUpdateRequest,
  SeriesUpdateRequest,
} from '../api/generated/types.gen';
import { isGroupEdited, type JobFormValues } from './job-form-values';
import { alignWeekdays, toJobInterval } from './job-times';

export function buildJobFields(values: JobFormValues): Omit<JobWriteRequest, 'client_id'> {
  return {
    ...toJobInterval(values),
    worker_id: values.worker_id,
    service_type: values.service_type.trim(),
    tasks: values.tasks.map(({ id, label }) => ({ id, label: label.trim() })),
  };
}

/** Returns only the edited fields, so that a concurrent change to another field survives. */
export function buildJobChanges(
  values: JobFormValues,
  savedValues: JobFormValues,
): PatchedJobUpdateRequest {
  const { worker_id, service_type, tasks, ...interval } = buildJobFields(values);
  return {
    ...(isGroupEdited('worker', values, savedValues) && { worker_id }),
    ...(isGroupEdited('times', values, savedValues) && interval),
    ...(isGroupEdited('serviceType', values, savedValues) && { service_type }),
    ...(isGroupEdited('tasks', values, savedValues) && { tasks }),
  };
}

export function buildSeriesFields(
  values: JobFormValues,
  timeZone: string,
  skippedDates: string[],
): SeriesUpdateRequest {
  return {
    ...buildJobFields(values),
    time_zone: timeZone,
    interval_weeks: values.repeat === 'fortnightly' ? 2 : 1,
    weekdays: values.weekdays,
    end_date: values.end_date,
    skipped_dates: skippedDates,
  };
}

/** Moving "this and following" to another day moves its weekday, unless `weekdays` was edited. */
export function buildFollowingValues(
  values: JobFormValues,
  savedValues: JobFormValues,
): JobFormValues {
  return values.weekdays.join() === savedValues.weekdays.join()
    ? { ...values, weekdays: alignWeekdays(values.weekdays, savedValues.date, values.date) }
    : values;
}
