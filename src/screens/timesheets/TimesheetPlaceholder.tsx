import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { LoadErrorState } from '../common/LoadErrorState';

interface TimesheetPlaceholderProps {
  query: { currentData?: unknown; error?: unknown; isFetching: boolean; refetch(): void };
  emptyMessage: string;
  onShowEarlier(): void;
}

/** The loading, error or empty state of a period. */
export function TimesheetPlaceholder({
  query,
  emptyMessage,
  onShowEarlier,
}: TimesheetPlaceholderProps): ReactElement {
  const { t } = useTranslation('timesheets');

  if (query.currentData !== undefined) {
    return (
      <EmptyState
        icon={Timer}
        title={t('empty.title')}
        message={emptyMessage}
        action={{ label: t('empty.action'), variant: 'secondary', onPress: onShowEarlier }}
      />
    );
  }
  return query.error && !query.isFetching ? (
    <LoadErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonList variant="cards" />
  );
}
