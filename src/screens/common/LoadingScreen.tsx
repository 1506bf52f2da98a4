import type { ReactElement } from 'react';

import { SkeletonList } from '../../components/feedback/SkeletonList';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LoadErrorState } from './LoadErrorState';

interface LoadingScreenProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

/** Replaces a screen until its record has loaded: a skeleton, or `error` with a retry. */
export function LoadingScreen({ title, error, onRetry }: LoadingScreenProps): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {error ? (
        <LoadErrorState error={error} onRetry={onRetry} />
      ) : (
        <SkeletonList variant="cards" />
      )}
    </ScrollScreen>
  );
}
