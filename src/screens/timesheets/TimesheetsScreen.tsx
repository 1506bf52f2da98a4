import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { SearchField } from '../../components/inputs/SearchField';
import { Column } from '../../components/layout/Column';
import { renderSearchScrollView } from '../../components/layout/InputScrollView';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { ListGroupItem } from '../../components/list-items/ListGroupItem';
import { matchesSearch } from '../../domain/text-search';
import { sumTotals } from '../../domain/timesheet-totals';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useToday } from '../../hooks/useToday';
import { useListTimesheetsQuery } from '../../redux/api/timesheets-api';
import { getPeriodRange, getPresetPeriod, shiftPeriod } from '../../services/timesheets/period';
import { spacing } from '../../themes/sizes';
import type { ScreenProps } from '../../types/navigation';
import { RetryNotice } from '../common/RetryNotice';
import { SyncBanner } from '../common/SyncBanner';
import { ExportSheet } from './ExportSheet';
import { PeriodSelector } from './PeriodSelector';
import { TimesheetPlaceholder } from './TimesheetPlaceholder';
import { TimesheetRow } from './TimesheetRow';
import { TotalsSummary } from './TotalsSummary';

const MIN_SEARCHABLE_ROW_COUNT = 6;

export function TimesheetsScreen({ navigation }: ScreenProps<'Timesheets'>): ReactElement {
  const { t } = useTranslation('timesheets');
  const today = useToday();
  const [period, setPeriod] = useState(() => getPresetPeriod('thisWeek', today));
  const [searchText, setSearchText] = useState('');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const query = useListTimesheetsQuery(getPeriodRange(period));
  const listProps = useListProps(usePullToRefresh(query.refetch));
  const timesheets = query.currentData?.results ?? [];
  const hasTimesheets = timesheets.length > 0;
  const totals = sumTotals(timesheets);
  const rows = timesheets.filter(({ worker_name }) => matchesSearch(worker_name, searchText));

  const exportButton = (
    <TextButton label={t('export.action')} onPress={() => setIsExportOpen(true)} />
  );
  const listHeader = (
    <Column gap="md" style={styles.header}>
      <PeriodSelector period={period} today={today} onChange={setPeriod} />
      {query.currentData && query.isError && <RetryNotice title={t('refreshFailed')} />}
      {hasTimesheets && (
        <>
          <TotalsSummary totals={totals} />
          <SectionHeader title={t('byWorker')} detail={rows.length} />
          {(timesheets.length >= MIN_SEARCHABLE_ROW_COUNT || searchText !== '') && (
            <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
          )}
        </>
      )}
    </Column>
  );
  const emptyList = hasTimesheets ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatches')}
      message={t('noMatchesMessage')}
    />
  ) : (
    <TimesheetPlaceholder
      query={query}
      emptyMessage={t('empty.coordinatorMessage')}
      onShowEarlier={() => setPeriod(shiftPeriod(period, -1))}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} trailing={hasTimesheets && exportButton} />}
      banner={<SyncBanner />}
    >
      <FlatList
        {...listProps}
        renderScrollComponent={renderSearchScrollView}
        data={rows}
        keyExtractor={row => row.worker_id}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyList}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={rows.length}>
            <TimesheetRow
              timesheet={item}
              onPress={() =>
                navigation.navigate('WorkerHours', {
                  workerId: item.worker_id,
                  initialPeriod: period,
                })
              }
            />
          </ListGroupItem>
        )}
      />
      {isExportOpen && (
        <ExportSheet
          period={period}
          today={today}
          unresolvedCount={totals.unresolved_count}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
