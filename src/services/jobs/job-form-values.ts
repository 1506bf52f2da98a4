import type { StackParams } from '../../types/navigation';
import type { Job, Series } from '../api/generated/types.gen';
import { getDefaultInterval, type LocalJobTimes, toLocalJobTimes } from './job-times';

export interface TaskValue {
  /** Identifies the row, since a new task has no `id`. */
  key: string;
  id?: string;
  label: string;
}

export interface JobFormValues extends LocalJobTimes {
  client_id: string;
  worker_id: string;
  service_type: string;
  tasks: TaskValue[];
  repeat: 'never' | 'weekly' | 'fortnightly';
  weekdays: number[];
  end_date: string | null;
}

/** Fields that only make sense together, so they are compared, merged and saved as one. */
const FIELD_GROUPS = {
  worker: ['worker_id'],
  times: ['date', 'start_time', 'end_time'],
  serviceType: ['service_type'],
  tasks: ['tasks'],
  pattern: ['repeat', 'weekdays', 'end_date'],
} as const;

type FieldName = keyof JobFormValues;

export function buildNewJobValues(
  { clientId = '', workerId = '', date, seriesConflict }: StackParams['JobEditor'],
  nowMs: number,
  series?: Series,
): JobFormValues {
  const times = toLocalJobTimes(seriesConflict ?? getDefaultInterval(nowMs));
  return {
    ...times,
    ...buildPatternValues(),
    date: date ?? times.date,
    client_id: seriesConflict?.client_id ?? clientId,
    worker_id: seriesConflict?.worker_id ?? workerId,
    service_type: series?.service_type ?? '',
    tasks: series?.task_labels.map((label, index) => ({ key: String(index), label })) ?? [],
  };
}

export function buildJobValues(job: Job, series?: Series): JobFormValues {
  return {
    ...toLocalJobTimes(job),
    ...buildPatternValues(series),
    client_id: job.client_id,
    worker_id: job.worker_id,
    service_type: job.service_type,
    tasks: job.tasks.map(({ id, label }) => ({ key: id, id, label })),
  };
}

function buildPatternValues(
  series?: Series,
): Pick<JobFormValues, 'repeat' | 'weekdays' | 'end_date'> {
  if (series === undefined) {
    return { repeat: 'never', weekdays: [], end_date: null };
  }
  const { interval_weeks, weekdays, end_date } = series;
  return { repeat: interval_weeks === 2 ? 'fortnightly' : 'weekly', weekdays, end_date };
}

function hasDifferentFields(
  fieldNames: readonly FieldName[],
  first: JobFormValues,
  second: JobFormValues,
): boolean {
  return fieldNames.some(name => JSON.stringify(first[name]) !== JSON.stringify(second[name]));
}

export function isGroupEdited(
  group: keyof typeof FIELD_GROUPS,
  values: JobFormValues,
  savedValues: JobFormValues,
): boolean {
  return hasDifferentFields(FIELD_GROUPS[group], values, savedValues);
}

/** Applies the edits that turned `oldSavedValues` into `values` on top of `newSavedValues`. */
export function rebaseEdits(
  values: JobFormValues,
  oldSavedValues: JobFormValues,
  newSavedValues: JobFormValues,
): JobFormValues {
  const editedEntries = Object.values(FIELD_GROUPS)
    .filter(fieldNames => hasDifferentFields(fieldNames, values, oldSavedValues))
    .flat()
    .map(name => [name, values[name]]);
  return { ...newSavedValues, ...Object.fromEntries(editedEntries) };
}

export function removeBlankTasks(tasks: TaskValue[]): TaskValue[] {
  return tasks.filter(task => task.label.trim() !== '');
}
