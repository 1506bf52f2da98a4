import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { SectionHeader } from '../../components/headers/SectionHeader';
import { useListProps } from '../../components/layout/useListProps';
import { ListGroupItem } from '../../components/list-items/ListGroupItem';
import { findEarlierOpenVisit, getDelayMinutes, type JobGroup } from '../../domain/day-overview';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { JobSummary } from '../../services/api/generated/types.gen';
import { spacing } from '../../themes/sizes';
import { DashboardJobRow } from './DashboardJobRow';

/** In viewport heights. The default of 21 keeps about 250 rows mounted. */
const RENDER_WINDOW_SIZE = 9;

interface JobGroupListProps {
  groups: JobGroup[];
  /** The whole day, including the jobs that a filter leaves out of `groups`. */
  allJobs: JobSummary[];
  today: string;
  nowMs: number;
  header: ReactElement;
  emptyState: ReactElement;
  refetch(): Promise<void>;
}

export function JobGroupList({
  groups,
  allJobs,
  today,
  nowMs,
  header,
  emptyState,
  refetch,
}: JobGroupListProps): ReactElement {
  const { t } = useTranslation();
  const listProps = useListProps(usePullToRefresh(refetch));
  const listRef = useRef<SectionList<JobSummary, Pick<JobGroup, 'status'>>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      ref={listRef}
      {...listProps}
      sections={groups.map(({ status, jobs }) => ({ key: status, status, data: jobs }))}
      keyExtractor={job => job.id}
      stickySectionHeadersEnabled={false}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={groups.length === 0 && styles.headerAboveEmptyState}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          isInList
          title={t(`jobStatus.${section.status}`)}
          detail={section.data.length}
        />
      )}
      renderItem={({ item: job, index, section: { status, data } }) => (
        <ListGroupItem index={index} count={data.length}>
          <DashboardJobRow
            job={job}
            status={status}
            today={today}
            delayMinutes={getDelayMinutes(job, nowMs)}
            earlierClientName={
              status === 'late' ? findEarlierOpenVisit(job, allJobs)?.client_name : undefined
            }
          />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  headerAboveEmptyState: { paddingBottom: spacing.lg },
});
