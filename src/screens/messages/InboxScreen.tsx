import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { TabHeader } from '../../components/headers/TabHeader';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { ListGroupItem } from '../../components/list-items/ListGroupItem';
import { Column } from '../../components/layout/Column';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { usePagedRows } from '../../hooks/usePagedRows';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useListThreadsInfiniteQuery } from '../../redux/api/threads-api';
import { spacing } from '../../themes/sizes';
import type { TabScreenProps } from '../../types/navigation';
import { LoadErrorState } from '../common/LoadErrorState';
import { RetryNotice } from '../common/RetryNotice';
import { SyncBanner } from '../common/SyncBanner';
import { ThreadRow } from './ThreadRow';

export function InboxScreen({ navigation }: TabScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation('messages');
  const { searchText, search, setSearchText } = useDebouncedSearch();
  const query = useListThreadsInfiniteQuery({ search });
  const listProps = useListProps(usePullToRefresh(query.refetch));
  const hasFailed = query.isError && !query.isFetching;
  // The previous search's rows stay while the next load, but not after that load fails.
  const { rows, loadNextPage } = usePagedRows({
    ...query,
    data: hasFailed ? query.currentData : query.data,
  });
  const isLoading = !hasFailed && query.currentData === undefined;
  const isSearchable = rows.length > 0 || isLoading || searchText !== '' || search !== '';

  function renderEmptyState(): ReactElement {
    if (hasFailed) {
      return <LoadErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (isLoading) {
      return <SkeletonList variant="rows" count={6} />;
    }
    return search === '' ? (
      <EmptyState
        icon={Inbox}
        title={t('inbox.empty.title')}
        message={t('inbox.empty.message')}
        action={{
          label: t('inbox.empty.action'),
          onPress: () => navigation.navigate('WorkerEditor', {}),
        }}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('inbox.noMatches.title')}
        message={t('inbox.noMatches.message')}
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t('inbox.title')} />} banner={<SyncBanner />}>
      <FlatList
        {...listProps}
        data={rows}
        keyExtractor={thread => thread.worker_id}
        keyboardDismissMode="on-drag"
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={rows.length}>
            <ThreadRow thread={item} />
          </ListGroupItem>
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          isSearchable ? (
            <Column gap="md" style={styles.header}>
              <SearchField
                label={t('inbox.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
              {hasFailed && rows.length > 0 && <RetryNotice title={t('inbox.refreshFailed')} />}
            </Column>
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          query.isFetchingNextPage ? <SkeletonList variant="rows" count={1} /> : null
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm },
});
