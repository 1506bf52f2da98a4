import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Column } from '../../components/layout/Column';
import { useListProps } from '../../components/layout/useListProps';
import { IconText } from '../../components/texts/IconText';
import {
  findCurrentJobIndex,
  getDistanceToNextJobM,
  hasBackToBackJob,
} from '../../domain/day-schedule';
import { getDisplayStatus } from '../../domain/display-status';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSchedule } from '../../hooks/useSchedule';
import { spacing } from '../../themes/sizes';
import { DraftNotices } from './DraftNotices';
import { JobCard } from './JobCard';
import { useScrollToRow } from './useScrollToRow';

interface JobListProps {
  day: string;
  dayJobs: ProjectedJob[];
  emptyState: ReactElement;
  onJobPress(jobId: string): void;
}

export function JobList({ day, dayJobs, emptyState, onJobPress }: JobListProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDistance } = useFormatters();
  const nowMs = useNow();
  const { jobs, refetch } = useSchedule();
  const listProps = useListProps(usePullToRefresh(refetch));
  const scrollProps = useScrollToRow<ProjectedJob>(findCurrentJobIndex(dayJobs));

  function renderJob({ item: job }: { item: ProjectedJob }): ReactElement {
    const distanceM = getDistanceToNextJobM(job, dayJobs);
    return (
      <Column gap="sm" style={styles.row}>
        <JobCard
          job={job}
          day={day}
          status={getDisplayStatus(job, nowMs)}
          isBackToBack={hasBackToBackJob(job, jobs)}
          onPress={onJobPress}
        />
        {distanceM !== null && (
          <IconText
            icon={Car}
            text={t('distanceToNextJob', { distance: formatDistance(distanceM) })}
            style={styles.distance}
          />
        )}
      </Column>
    );
  }

  return (
    <FlatList
      {...listProps}
      {...scrollProps}
      data={dayJobs}
      keyExtractor={job => job.id}
      renderItem={renderJob}
      ListHeaderComponent={DraftNotices}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  distance: { paddingHorizontal: spacing.lg },
});
