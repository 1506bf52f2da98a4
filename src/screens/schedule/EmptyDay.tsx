import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { useFormatters } from '../../hooks/useFormatters';
import { useSchedule } from '../../hooks/useSchedule';
import { LoadErrorState } from '../common/LoadErrorState';

interface EmptyDayProps {
  nextDayWithJobs: string | undefined;
  onSelectDay(day: string): void;
}

/** The content of a list without jobs: loading, failed to load, or a free day. */
export function EmptyDay({ nextDayWithJobs, onSelectDay }: EmptyDayProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDay } = useFormatters();
  const { isLoading, error, refetch } = useSchedule();

  if (isLoading) {
    return <SkeletonList />;
  }
  if (error) {
    return <LoadErrorState error={error} onRetry={refetch} />;
  }
  if (nextDayWithJobs === undefined) {
    return (
      <EmptyState icon={CalendarCheck} title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('empty.title')}
      action={{
        label: t('empty.nextDay', { day: formatDay(nextDayWithJobs) }),
        variant: 'secondary',
        onPress: () => onSelectDay(nextDayWithJobs),
      }}
    />
  );
}
