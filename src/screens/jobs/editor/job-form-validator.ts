import type { FormikErrors } from 'formik';

import { createFormValidator } from '../../../components/forms/form-validator';
import { getScheduledMinutes, MAX_JOB_MINUTES, MIN_JOB_MINUTES } from '../../../domain/job-booking';
import { i18n } from '../../../i18n/i18n';
import { zJobWriteRequest } from '../../../services/api/generated/zod.gen';
import { formatDuration } from '../../../services/format/quantity-format';
import type { JobFormValues } from '../../../services/jobs/job-form-values';
import { buildJobFields } from '../../../services/jobs/job-requests';
import { type LocalJobTimes, toJobInterval } from '../../../services/jobs/job-times';

const validateRequest = createFormValidator(zJobWriteRequest);

function getDurationError(times: LocalJobTimes): string | undefined {
  const t = i18n.getFixedT(null, 'jobs');
  const minutes = getScheduledMinutes(toJobInterval(times));
  if (minutes < MIN_JOB_MINUTES) {
    return t('times.tooShort', { limit: formatDuration(MIN_JOB_MINUTES) });
  }
  if (minutes > MAX_JOB_MINUTES) {
    const limit = formatDuration(MAX_JOB_MINUTES);
    return t('times.tooLong', { limit, duration: formatDuration(minutes) });
  }
  return undefined;
}

function validatePattern({ date, weekdays, end_date }: JobFormValues): FormikErrors<JobFormValues> {
  const t = i18n.getFixedT(null, 'jobs');
  return {
    ...(weekdays.length === 0 && { weekdays: t('repeat.weekdaysRequired') }),
    ...(end_date !== null && end_date < date && { end_date: t('repeat.endDateTooEarly') }),
  };
}

export function validateJobForm(values: JobFormValues): FormikErrors<JobFormValues> {
  const durationError = getDurationError(values);
  // Saving drops a blank task. Until then its key is its label, so that errors keep their indexes.
  const tasks = values.tasks.map(task => ({ label: task.label.trim() || task.key }));
  return {
    ...validateRequest({ ...buildJobFields(values), client_id: values.client_id, tasks }),
    ...(durationError !== undefined && { end_time: durationError }),
    ...(values.repeat !== 'never' && validatePattern(values)),
  };
}
