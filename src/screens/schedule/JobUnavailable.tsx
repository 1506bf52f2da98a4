import type { ReactElement } from 'react';

import { SkeletonList } from '../../components/feedback/SkeletonList';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { LoadStatus } from '../../hooks/useSubscription';
import { LoadErrorState } from '../shared/LoadErrorState';
import { VisitUnavailable } from '../visit/VisitUnavailable';

interface JobUnavailableProps {
  title: string;
  loadStatus: LoadStatus;
}

/** Replaces a screen whose job is loading, failed to load, or is no longer the worker's. */
export function JobUnavailable({ title, loadStatus }: JobUnavailableProps): ReactElement {
  const { isLoading, error, refetch } = loadStatus;

  if (!isLoading && error === undefined) {
    return <VisitUnavailable title={title} job={undefined} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {isLoading ? <SkeletonList /> : <LoadErrorState error={error} onRetry={refetch} />}
    </ScrollScreen>
  );
}
