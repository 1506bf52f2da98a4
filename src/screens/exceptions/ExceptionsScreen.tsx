import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { TabHeader } from '../../components/headers/TabHeader';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { getCoordinates } from '../../domain/coordinates';
import { usePagedRows } from '../../hooks/usePagedRows';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSynchronize } from '../../hooks/useSynchronize';
import { useToday } from '../../hooks/useToday';
import { type ReviewStatus, useListExceptionsInfiniteQuery } from '../../redux/api/exceptions-api';
import { spacing } from '../../themes/sizes';
import { LoadErrorState } from '../common/LoadErrorState';
import { RetryNotice } from '../common/RetryNotice';
import { SyncBanner } from '../common/SyncBanner';
import { BulkAcceptButton } from './BulkAcceptButton';
import { ANY_DATE, type DateFilter, getFilterRange } from './date-filter';
import { DateFilterButton } from './DateFilterButton';
import { ExceptionCard } from './ExceptionCard';
import { ExceptionSheet } from './ExceptionSheet';
import { NoExceptions } from './NoExceptions';
import { RepliesNotice } from './RepliesNotice';
import { ReviewSegments } from './ReviewSegments';
import { SelectionControls } from './SelectionControls';
import type { OpenExceptionSheet } from './sheet-props';
import { useEventSelection } from './useEventSelection';
import { useIsListShifting } from './useIsListShifting';

export function ExceptionsScreen(): ReactElement {
  const { t } = useTranslation('exceptions');
  const today = useToday();
  const synchronizeData = useSynchronize();
  const listProps = useListProps(usePullToRefresh(synchronizeData));
  const [review, setReview] = useState<ReviewStatus>('pending');
  const [dateFilter, setDateFilter] = useState<DateFilter>(ANY_DATE);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState<OpenExceptionSheet | null>(null);

  const range = getFilterRange(dateFilter, today);
  const query = useListExceptionsInfiniteQuery({ review, ...range });
  const { rows: events, loadNextPage } = usePagedRows({ ...query, data: query.currentData });
  const selection = useEventSelection(events);
  const isShifting = useIsListShifting(events.length);
  const mapEventId = events.find(getCoordinates)?.id;
  const skippedCount = events.filter(event => skippedIds.includes(event.id)).length;

  function changeReview(newReview: ReviewStatus): void {
    selection.endSelection();
    setReview(newReview);
  }

  function showReplies(): void {
    changeReview('queried');
    setDateFilter(ANY_DATE);
  }

  function finishBulkAcceptance(newSkippedIds: string[]): void {
    selection.endSelection();
    setSkippedIds(newSkippedIds);
  }

  function renderEmptyState(): ReactElement {
    if (query.isError) {
      return <LoadErrorState error={query.error} onRetry={synchronizeData} />;
    }
    if (query.currentData === undefined) {
      return <SkeletonList variant="cards" />;
    }
    return (
      <NoExceptions
        review={review}
        isFiltered={dateFilter.preset !== 'any'}
        onClearFilter={() => setDateFilter(ANY_DATE)}
      />
    );
  }

  return (
    <Screen
      header={<TabHeader title={t('title')} />}
      banner={
        <>
          <SyncBanner />
          {skippedCount > 0 && (
            <Banner
              icon={ClockAlert}
              tone="info"
              message={t('selection.skipped', { count: skippedCount })}
            />
          )}
        </>
      }
      footer={
        selection.isActive && (
          <BulkAcceptButton eventIds={selection.selectedIds} onAccepted={finishBulkAcceptance} />
        )
      }
    >
      <FlatList
        {...listProps}
        data={events}
        keyExtractor={event => event.id}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <Column gap="xs" style={styles.listHeader}>
            <ReviewSegments value={review} range={range} onChange={changeReview} />
            {review !== 'queried' && <RepliesNotice onPress={showReplies} />}
            {query.isError && events.length > 0 && <RetryNotice title={t('refreshFailed')} />}
            <Row isWrapping justify="space-between">
              <DateFilterButton value={dateFilter} today={today} onChange={setDateFilter} />
              {review !== 'accepted' && events.length > 0 && (
                <SelectionControls selection={selection} />
              )}
            </Row>
          </Column>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          query.isFetchingNextPage ? <SkeletonList variant="cards" count={1} /> : null
        }
        renderItem={({ item: event }) => (
          <ExceptionCard
            event={event}
            today={today}
            hasMap={event.id === mapEventId}
            isShifting={isShifting}
            selection={selection}
            onOpenSheet={kind => setSheet({ kind, event })}
          />
        )}
      />
      {sheet && (
        <ExceptionSheet
          kind={sheet.kind}
          event={events.find(event => event.id === sheet.event.id) ?? sheet.event}
          onOpenSheet={kind => setSheet({ ...sheet, kind })}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.xs },
});
