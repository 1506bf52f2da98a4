import { useDevice } from '../../../device/device-context';
import type { ProjectedJob } from '../../../domain/outbox-projection';
import { useCreateJobMutation, useUpdateJobMutation } from '../../../redux/api/jobs-api';
import {
  useCreateSeriesMutation,
  useUpdateFollowingJobsMutation,
} from '../../../redux/api/roster-api';
import type { Series } from '../../../services/api/generated/types.gen';
import type { JobFormValues } from '../../../services/jobs/job-form-values';
import {
  buildFollowingValues,
  buildJobChanges,
  buildJobFields,
  buildSeriesFields,
} from '../../../services/jobs/job-requests';
import type { Scope } from '../ScopeSheet';

export interface JobFormSource {
  /** Undefined for a new job. */
  job?: ProjectedJob;
  series?: Series;
  /** The values on the server, or the defaults of a new job. */
  savedValues: JobFormValues;
}

type SaveJob = (values: JobFormValues, scope: Scope, skippedDates: string[]) => Promise<unknown>;

/** Returns a function that sends the form to the endpoint for its scope, and rejects on failure. */
export function useSaveJob({ job, series, savedValues }: JobFormSource): SaveJob {
  const { localeSettings } = useDevice();
  const [createJob] = useCreateJobMutation();
  const [updateJob] = useUpdateJobMutation();
  const [createSeries] = useCreateSeriesMutation();
  const [updateFollowingJobs] = useUpdateFollowingJobsMutation();

  function saveSingleJob(values: JobFormValues): Promise<unknown> {
    return job
      ? updateJob({ jobId: job.id, changes: buildJobChanges(values, savedValues) }).unwrap()
      : createJob({ ...buildJobFields(values), client_id: values.client_id }).unwrap();
  }

  function saveSeries(values: JobFormValues, skippedDates: string[]): Promise<unknown> {
    if (job && series) {
      const followingValues = buildFollowingValues(values, savedValues);
      const body = buildSeriesFields(followingValues, series.time_zone, skippedDates);
      return updateFollowingJobs({ jobId: job.id, body }).unwrap();
    }
    const fields = buildSeriesFields(values, localeSettings.getTimeZone(), skippedDates);
    return createSeries({ ...fields, client_id: values.client_id }).unwrap();
  }

  return (values, scope, skippedDates) =>
    scope === 'job' ? saveSingleJob(values) : saveSeries(values, skippedDates);
}
