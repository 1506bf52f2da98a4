import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isEditableJob } from '../../domain/job-booking';
import { useJob } from '../../hooks/useJob';
import { useDismissSeriesConflictMutation, useGetSeriesQuery } from '../../redux/api/roster-api';
import { buildJobValues, buildNewJobValues } from '../../services/jobs/job-form-values';
import type { ScreenProps, StackParams } from '../../types/navigation';
import { DeletedJobState } from '../common/DeletedJobState';
import { LoadingScreen } from '../common/LoadingScreen';
import { JobForm } from './editor/JobForm';
import { JobRecord } from './JobRecord';

export function JobEditorScreen({ route: { params } }: ScreenProps<'JobEditor'>): ReactElement {
  return params.jobId === undefined ? (
    <NewJobEditor params={params} />
  ) : (
    <ExistingJobEditor key={params.jobId} jobId={params.jobId} />
  );
}

function NewJobEditor({ params }: { params: StackParams['JobEditor'] }): ReactElement {
  const { t } = useTranslation('jobs');
  const conflict = params.seriesConflict;
  const [dismissConflict] = useDismissSeriesConflictMutation();
  const { data: series, error, refetch } = useGetSeriesQuery(conflict?.series_id ?? skipToken);
  const values = useMemo(() => buildNewJobValues(params, Date.now(), series), [params, series]);

  return conflict && !series ? (
    <LoadingScreen title={t('title.view')} error={error} onRetry={refetch} />
  ) : (
    <JobForm savedValues={values} onSaved={conflict && (() => dismissConflict(conflict.id))} />
  );
}

function ExistingJobEditor({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const { job: currentJob, error, isNotFound, refetch } = useJob(jobId);
  // A form with edits stays on screen when its job starts or is deleted, until they are discarded.
  const [isDirty, setIsDirty] = useState(false);
  const [job, setJob] = useState(currentJob);
  if (currentJob !== undefined && currentJob !== job) {
    setJob(currentJob);
  }
  const seriesQuery = useGetSeriesQuery(job?.series_id ?? skipToken);
  const series = seriesQuery.currentData;
  const values = useMemo(() => job && buildJobValues(job, series), [job, series]);

  if (isNotFound && !isDirty) {
    return <DeletedJobState />;
  }
  if (!job || !values) {
    return <LoadingScreen title={t('title.view')} error={error} onRetry={refetch} />;
  }
  if (!isEditableJob(job) && !isDirty) {
    return <JobRecord job={job} />;
  }
  if (job.series_id && !series) {
    return (
      <LoadingScreen
        title={t('title.view')}
        error={seriesQuery.error}
        onRetry={seriesQuery.refetch}
      />
    );
  }
  return (
    <JobForm
      job={job}
      series={series}
      savedValues={values}
      isDeleted={isNotFound}
      onDirtyChange={setIsDirty}
    />
  );
}
