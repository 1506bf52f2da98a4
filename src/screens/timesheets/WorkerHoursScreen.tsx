import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { sumTotals } from '../../domain/timesheet-totals';
import { useProfile } from '../../hooks/useProfile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useToday } from '../../hooks/useToday';
import { useWorkerName } from '../../hooks/useWorkerName';
import { useListTimesheetVisitsQuery } from '../../redux/api/timesheets-api';
import {
  countPeriodDays,
  getPeriodRange,
  getPresetPeriod,
  shiftPeriod,
  WEEK_DAY_COUNT,
} from '../../services/timesheets/period';
import { groupVisitsByDay } from '../../services/timesheets/timesheet-days';
import { spacing } from '../../themes/sizes';
import type { ScreenProps } from '../../types/navigation';
import { RetryNotice } from '../common/RetryNotice';
import { SyncBanner } from '../common/SyncBanner';
import { DayCard } from './DayCard';
import { PeriodSelector } from './PeriodSelector';
import { TimesheetPlaceholder } from './TimesheetPlaceholder';
import { TotalsSummary } from './TotalsSummary';
import { UnsentVisitsNotice } from './UnsentVisitsNotice';
import { WeekChart } from './WeekChart';

/** A worker's "My hours", and the coordinator's view of one worker's timesheet. */
export function WorkerHoursScreen({ navigation, route }: ScreenProps<'WorkerHours'>): ReactElement {
  const { workerId, initialPeriod } = route.params;
  const { t } = useTranslation('timesheets');
  const isWorker = useProfile().role === 'worker';
  const workerName = useWorkerName(isWorker ? '' : workerId);
  const today = useToday();
  const [period, setPeriod] = useState(() => initialPeriod ?? getPresetPeriod('thisWeek', today));
  const query = useListTimesheetVisitsQuery({ workerId, ...getPeriodRange(period) });
  const visits = query.currentData?.results;
  const days = useMemo(() => groupVisitsByDay(visits ?? []), [visits]);
  const listProps = useListProps(usePullToRefresh(query.refetch));

  function openJob(jobId: string): void {
    navigation.navigate(isWorker ? 'JobDetail' : 'JobEditor', { jobId });
  }

  return (
    <Screen
      header={<ScreenHeader title={t(isWorker ? 'myHours' : 'hours')} subtitle={workerName} />}
      banner={<SyncBanner />}
    >
      <FlatList
        {...listProps}
        data={days}
        keyExtractor={day => day.date}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <PeriodSelector period={period} today={today} onChange={setPeriod} />
            {visits && query.isError && <RetryNotice title={t('refreshFailed')} />}
            {visits && <UnsentVisitsNotice />}
            {days.length > 0 && (
              <>
                <TotalsSummary totals={sumTotals(days.map(day => day.totals))}>
                  {countPeriodDays(period) === WEEK_DAY_COUNT && (
                    <WeekChart firstDate={period.fromDate} days={days} today={today} />
                  )}
                </TotalsSummary>
                <SectionHeader title={t('byDay')} />
              </>
            )}
          </Column>
        }
        ListEmptyComponent={
          <TimesheetPlaceholder
            query={query}
            emptyMessage={t(isWorker ? 'empty.workerMessage' : 'empty.coordinatorMessage')}
            onShowEarlier={() => setPeriod(shiftPeriod(period, -1))}
          />
        }
        renderItem={({ item }) => (
          <DayCard day={item} isToday={item.date === today} onVisitPress={openJob} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
