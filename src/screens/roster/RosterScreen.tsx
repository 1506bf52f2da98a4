import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { ListGroupItem } from '../../components/list-items/ListGroupItem';
import { getDisplayStatus } from '../../domain/display-status';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useListJobSummariesQuery } from '../../redux/api/jobs-api';
import { toCalendarDate } from '../../services/format/calendar';
import {
  buildRosterSections,
  canShowWeek,
  getRosterRange,
  type RosterFilter,
} from '../../services/jobs/roster-sections';
import { spacing } from '../../themes/sizes';
import type { ScreenProps } from '../../types/navigation';
import { LoadErrorState } from '../common/LoadErrorState';
import { RetryNotice } from '../common/RetryNotice';
import { SyncBanner } from '../common/SyncBanner';
import { RosterControls } from './RosterControls';
import { RosterJobRow } from './RosterJobRow';
import { RosterSectionHeader } from './RosterSectionHeader';

export function RosterScreen({ navigation, route }: ScreenProps<'Roster'>): ReactElement {
  const { t } = useTranslation('roster');
  const nowMs = useNow();
  const [filter, setFilter] = useState<RosterFilter>({
    period: 'day',
    date: route.params.date ?? toCalendarDate(nowMs),
    workerId: route.params.workerId ?? '',
    clientId: route.params.clientId ?? '',
  });
  const { date, period, workerId, clientId } = filter;
  const {
    currentData: jobs,
    error,
    isError,
    isFetching,
    refetch,
  } = useListJobSummariesQuery({
    ...getRosterRange(filter),
    worker_id: workerId || undefined,
    client_id: clientId || undefined,
  });
  const sections = useMemo(() => buildRosterSections(jobs ?? [], filter), [filter, jobs]);
  const listProps = useListProps(usePullToRefresh(refetch));

  function changeFilter(changes: Partial<RosterFilter>): void {
    const newFilter = { ...filter, ...changes };
    setFilter(canShowWeek(newFilter) ? newFilter : { ...newFilter, period: 'day' });
  }

  function openNewJob(): void {
    navigation.push('JobEditor', { date, workerId, clientId });
  }

  function renderEmptyList(): ReactElement {
    if (jobs === undefined) {
      return error && !isFetching ? (
        <LoadErrorState error={error} onRetry={refetch} />
      ) : (
        <View style={styles.skeleton}>
          <SkeletonList variant="cards" />
        </View>
      );
    }
    return (
      <EmptyState
        icon={CalendarDays}
        title={t(`empty.${period}`)}
        message={t('empty.message')}
        action={{ label: t('empty.action'), icon: Plus, onPress: openNewJob }}
      />
    );
  }

  return (
    <Screen
      banner={<SyncBanner />}
      header={
        <ScreenHeader
          title={t('title')}
          accessory={
            <IconButton icon={Plus} tone="primary" label={t('newJob')} onPress={openNewJob} />
          }
        />
      }
    >
      <SectionList
        {...listProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <Column gap="sm">
            <RosterControls filter={filter} jobs={jobs} onChange={changeFilter} />
            {jobs && isError && <RetryNotice title={t('refreshFailed')} />}
          </Column>
        }
        ListEmptyComponent={renderEmptyList()}
        renderSectionHeader={({ section }) => <RosterSectionHeader section={section} />}
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} count={section.data.length}>
            <RosterJobRow
              job={item}
              status={getDisplayStatus(item, nowMs)}
              date={section.date}
              showsWorker={section.workerId === ''}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.lg },
});
