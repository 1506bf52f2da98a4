import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Column } from '../../components/layout/Column';
import { renderSearchScrollView } from '../../components/layout/InputScrollView';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { ListGroupItem } from '../../components/list-items/ListGroupItem';
import { SegmentedControl } from '../../components/selectors/SegmentedControl';
import { matchesSearch } from '../../domain/text-search';
import { useFormatters } from '../../hooks/useFormatters';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useWorkerName } from '../../hooks/useWorkerName';
import { PERIOD_DAY_COUNTS, type RosterPeriod } from '../../services/jobs/roster-sections';
import { spacing } from '../../themes/sizes';
import type { ScreenProps } from '../../types/navigation';
import { LoadErrorState } from '../common/LoadErrorState';
import { SyncBanner } from '../common/SyncBanner';
import { CandidateListHeader } from './CandidateListHeader';
import { CandidateRow } from './CandidateRow';
import { JobSelection } from './JobSelection';
import { ReassignmentFooter } from './ReassignmentFooter';
import { useReassignment } from './useReassignment';

export function ReassignmentScreen({ route }: ScreenProps<'Reassignment'>): ReactElement {
  const { workerId, date } = route.params;
  const { t } = useTranslation(['roster', 'common']);
  const { formatRelativeDay } = useFormatters();
  const workerName = useWorkerName(workerId);
  const [period, setPeriod] = useState<RosterPeriod>('day');
  const [search, setSearch] = useState('');
  const reassignment = useReassignment(workerId, date, PERIOD_DAY_COUNTS[period]);
  const { jobs, selectedJobIds, candidates, selectedCandidate, loadError, refetch } = reassignment;
  const listProps = useListProps(usePullToRefresh(refetch));
  const hasJobs = jobs !== undefined && jobs.length > 0;
  const matchingCandidates = (candidates ?? []).filter(candidate =>
    matchesSearch(candidate.worker_name, search),
  );

  function renderEmptyList(): ReactElement {
    if (jobs?.length === 0) {
      return (
        <EmptyState
          icon={CalendarCheck}
          title={t('reassignment.empty.title')}
          message={t('reassignment.empty.message')}
        />
      );
    }
    if (hasJobs && selectedJobIds.length === 0) {
      return <NoticeCard icon={Info} message={t('reassignment.chooseJobs')} />;
    }
    if (candidates === undefined) {
      return loadError ? (
        <LoadErrorState error={loadError} onRetry={refetch} />
      ) : (
        <SkeletonList variant="rows" />
      );
    }
    const key = candidates.length === 0 ? 'reassignment.noCandidates' : 'common:fields.noMatches';
    return <NoticeCard icon={Info} message={t(key)} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('reassignment.title')} subtitle={workerName} />}
      banner={<SyncBanner />}
      footer={hasJobs && <ReassignmentFooter reassignment={reassignment} />}
    >
      <FlatList
        {...listProps}
        renderScrollComponent={renderSearchScrollView}
        data={matchingCandidates}
        keyExtractor={candidate => candidate.worker_id}
        ListEmptyComponent={renderEmptyList()}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <SegmentedControl<RosterPeriod>
              label={t('period.label')}
              options={[
                { value: 'day', label: formatRelativeDay(date) },
                { value: 'week', label: t('reassignment.sevenDays') },
              ]}
              value={period}
              onChange={setPeriod}
            />
            {hasJobs && (
              <>
                <JobSelection
                  jobs={jobs}
                  selectedJobIds={selectedJobIds}
                  onChange={reassignment.setJobsSelected}
                />
                <CandidateListHeader
                  candidates={candidates ?? []}
                  search={search}
                  onSearchChange={setSearch}
                />
              </>
            )}
          </Column>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={matchingCandidates.length}>
            <CandidateRow
              candidate={item}
              isSelected={item === selectedCandidate}
              onSelect={reassignment.selectCandidate}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
