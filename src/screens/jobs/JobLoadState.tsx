import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '../../components/feedback/SkeletonList';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LoadErrorState } from '../shared/LoadErrorState';

interface JobLoadStateProps {
  error: unknown;
  onRetry(): void;
}

export function JobLoadState({ error, onRetry }: JobLoadStateProps): ReactElement {
  const { t } = useTranslation('jobs');

  return (
    <ScrollScreen header={<ScreenHeader title={t('title.view')} />}>
      {error ? (
        <LoadErrorState error={error} onRetry={onRetry} />
      ) : (
        <SkeletonList variant="cards" />
      )}
    </ScrollScreen>
  );
}
