import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordedVisit } from '../../domain/recorded-visit';
import { useJob } from '../../hooks/useJob';
import type { ScreenProps } from '../../types/navigation';
import { DeletedJobState } from '../common/DeletedJobState';
import { LoadingScreen } from '../common/LoadingScreen';
import { CorrectionForm } from './CorrectionForm';

export function CorrectionScreen({ route }: ScreenProps<'Correction'>): ReactElement {
  const { jobId, workerId, acceptedEventId } = route.params;
  const { t } = useTranslation('record');
  const { job, error, isNotFound, refetch } = useJob(jobId);

  if (isNotFound) {
    return <DeletedJobState />;
  }
  if (!job) {
    return <LoadingScreen title={t('correction.title')} error={error} onRetry={refetch} />;
  }
  return (
    <CorrectionForm
      job={job}
      visit={getRecordedVisit(job, workerId)}
      acceptedEventId={acceptedEventId}
    />
  );
}
