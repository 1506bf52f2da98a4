import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { DatePicker } from '../../components/inputs/DatePicker';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { ListGroupItem } from '../../components/list-items/ListGroupItem';
import { PeriodSwitcher } from '../../components/selectors/PeriodSwitcher';
import { compareByStart } from '../../domain/date-range';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useGetClientQuery } from '../../redux/api/clients-api';
import { useListJobSummariesQuery } from '../../redux/api/jobs-api';
import { addDays, getDayRange, toCalendarDate } from '../../services/format/calendar';
import { spacing } from '../../themes/sizes';
import type { ScreenProps } from '../../types/navigation';
import { LoadErrorState } from '../common/LoadErrorState';
import { SyncBanner } from '../common/SyncBanner';
import { HistoryRow } from './client/HistoryRow';

const PERIOD_DAY_COUNT = 28;

export function ClientHistoryScreen({ route }: ScreenProps<'ClientHistory'>): ReactElement {
  const { clientId } = route.params;
  const { t } = useTranslation('people', { keyPrefix: 'history' });
  const { formatDayRange } = useFormatters();
  const nowMs = useNow();
  const today = toCalendarDate(nowMs);
  const [lastDate, setLastDate] = useState(today);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const firstDate = addDays(lastDate, 1 - PERIOD_DAY_COUNT);
  const { data: client } = useGetClientQuery(clientId);
  const { currentData, error, isError, refetch } = useListJobSummariesQuery({
    ...getDayRange(firstDate, PERIOD_DAY_COUNT),
    client_id: clientId,
  });
  const jobs = useMemo(
    () => currentData && [...currentData].sort(compareByStart).reverse(),
    [currentData],
  );
  const listProps = useListProps(usePullToRefresh(refetch));

  function showPreviousPeriod(): void {
    setLastDate(addDays(firstDate, -1));
  }

  function showNextPeriod(): void {
    const nextLastDate = addDays(lastDate, PERIOD_DAY_COUNT);
    setLastDate(nextLastDate < today ? nextLastDate : today);
  }

  function renderEmptyState(): ReactElement {
    if (isError) {
      return <LoadErrorState error={error} onRetry={refetch} />;
    }
    return jobs ? (
      <EmptyState
        icon={ClipboardList}
        title={t('empty')}
        message={t('emptyMessage')}
        action={{ label: t('showEarlier'), variant: 'secondary', onPress: showPreviousPeriod }}
      />
    ) : (
      <SkeletonList variant="rows" />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={client?.name} />}
      banner={<SyncBanner />}
    >
      <FlatList
        {...listProps}
        data={jobs}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={jobs?.length ?? 0}>
            <HistoryRow job={item} nowMs={nowMs} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <PeriodSwitcher
            unit="period"
            title={formatDayRange(firstDate, lastDate)}
            subtitle={jobs && t('jobCount', { count: jobs.length })}
            isNextDisabled={lastDate >= today}
            onPrevious={showPreviousPeriod}
            onNext={showNextPeriod}
            onTitlePress={() => setIsPickingDate(true)}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={renderEmptyState()}
      />
      {isPickingDate && (
        <DatePicker
          title={t('chooseDate')}
          value={lastDate}
          maximumDate={today}
          onChange={setLastDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
