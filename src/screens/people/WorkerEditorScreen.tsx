import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetWorkerQuery } from '../../redux/api/workers-api';
import type { ScreenProps } from '../../types/navigation';
import { LoadingScreen } from '../common/LoadingScreen';
import { WorkerForm } from './worker/WorkerForm';

export function WorkerEditorScreen({ route }: ScreenProps<'WorkerEditor'>): ReactElement {
  const { workerId } = route.params;
  const { t } = useTranslation('people');
  const { currentData: worker, error, refetch } = useGetWorkerQuery(workerId ?? skipToken);

  if (workerId !== undefined && !worker) {
    return <LoadingScreen title={t('worker.editTitle')} error={error} onRetry={refetch} />;
  }
  return <WorkerForm worker={worker} />;
}
