import type { ReactElement } from 'react';

import type { LoadStatus } from '../../hooks/useSubscription';
import { LoadingScreen } from './LoadingScreen';
import { VisitUnavailable } from './VisitUnavailable';

interface JobUnavailableProps {
  title: string;
  loadStatus: LoadStatus & { isNotFound: boolean };
}

/** Replaces a screen whose job is loading, failed to load, or is no longer the worker's. */
export function JobUnavailable({ title, loadStatus }: JobUnavailableProps): ReactElement {
  return loadStatus.isNotFound ? (
    <VisitUnavailable title={title} job={undefined} />
  ) : (
    <LoadingScreen title={title} error={loadStatus.error} onRetry={loadStatus.refetch} />
  );
}
