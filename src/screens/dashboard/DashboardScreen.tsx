import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { DateHeader } from '../../components/headers/DateHeader';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import {
  countJobs,
  filterJobGroups,
  groupJobsByStatus,
  type JobFilter,
} from '../../domain/day-overview';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useTodayJobSummaries } from '../../hooks/useTodayJobSummaries';
import { useAppSelector } from '../../redux/hooks';
import type { TabScreenProps } from '../../types/navigation';
import { LoadErrorState } from '../common/LoadErrorState';
import { RetryNotice } from '../common/RetryNotice';
import { SyncBanner } from '../common/SyncBanner';
import { ConcernList } from './ConcernList';
import { DashboardShortcuts } from './DashboardShortcuts';
import { EmptyDashboard } from './EmptyDashboard';
import { FilterStatus } from './FilterStatus';
import { JobCountTiles } from './JobCountTiles';
import { JobGroupList } from './JobGroupList';
import { ProgressCard } from './ProgressCard';
import { SeriesConflictNotice } from './SeriesConflictNotice';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const profile = useProfile();
  const nowMs = useNow();
  const { summaries, today, isLoading, error, refetch } = useTodayJobSummaries();
  const hasFetchError = useAppSelector(state => state.sync.fetchErrors.jobSummaries !== undefined);
  const [selectedFilter, setSelectedFilter] = useState<JobFilter | null>(null);
  const isLoaded = !isLoading && error === undefined;
  // Before the day's first load, the cache holds only what remains of an earlier day.
  const groups = isLoaded ? groupJobsByStatus(summaries, nowMs) : [];
  const hasJobs = groups.length > 0;
  const filter = hasJobs ? selectedFilter : null;
  const counts = countJobs(groups);

  function toggleFilter(pressedFilter: JobFilter): void {
    setSelectedFilter(pressedFilter === filter ? null : pressedFilter);
  }

  function renderEmptyState(): ReactElement {
    if (error) {
      return <LoadErrorState error={error} onRetry={refetch} />;
    }
    if (isLoading) {
      return <SkeletonList variant="rows" />;
    }
    return filter ? (
      <EmptyState icon={CircleCheck} title={t(`filter.empty.${filter}`)} />
    ) : (
      <EmptyDashboard />
    );
  }

  return (
    <Screen
      header={
        <DateHeader
          userName={profile.display_name}
          date={today}
          subtitle={profile.organisation_name}
          onSettingsPress={() => navigation.navigate('Settings')}
        />
      }
      banner={<SyncBanner />}
    >
      <JobGroupList
        groups={filterJobGroups(groups, filter)}
        allJobs={summaries}
        today={today}
        nowMs={nowMs}
        refetch={refetch}
        emptyState={renderEmptyState()}
        header={
          <Column gap="sm">
            <ConcernList nowMs={nowMs} isErrorHidden={hasFetchError} />
            {isLoaded && hasFetchError && <RetryNotice title={t('refreshFailed')} />}
            {error === undefined && (
              <JobCountTiles
                counts={isLoaded ? counts : undefined}
                filter={filter}
                onToggle={hasJobs ? toggleFilter : undefined}
              />
            )}
            {counts.booked > 0 && (filter === null || filter === 'completed') && (
              <ProgressCard
                counts={counts}
                isSelected={filter === 'completed'}
                onPress={() => toggleFilter('completed')}
              />
            )}
            {filter === null && <DashboardShortcuts />}
            {filter === null && <SeriesConflictNotice isErrorHidden={hasFetchError} />}
            {filter && <FilterStatus filter={filter} onClear={() => setSelectedFilter(null)} />}
          </Column>
        }
      />
    </Screen>
  );
}
