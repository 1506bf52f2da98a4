import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { TextButton } from '../../../components/buttons/TextButton';
import { SkeletonList } from '../../../components/feedback/SkeletonList';
import { SearchField } from '../../../components/inputs/SearchField';
import { Row } from '../../../components/layout/Row';
import { useListProps } from '../../../components/layout/useListProps';
import { ListGroupItem } from '../../../components/list-items/ListGroupItem';
import { SelectableChip } from '../../../components/selectors/SelectableChip';
import { usePagedRows } from '../../../hooks/usePagedRows';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { Page } from '../../../services/api/pagination';
import { spacing } from '../../../themes/sizes';
import { useTheme } from '../../../themes/theme-context';
import { LoadErrorState } from '../../common/LoadErrorState';
import { PeopleEmptyState, type PeopleEmptyStateProps } from './PeopleEmptyState';

const MIN_SEARCH_WIDTH = 180;

interface PeopleListProps<Person> extends PeopleEmptyStateProps {
  query: {
    data?: { pages: Page<Person>[] };
    currentData?: { pages: Page<Person>[] };
    error?: unknown;
    hasNextPage: boolean;
    isFetching: boolean;
    fetchNextPage(): unknown;
    refetch(): unknown;
  };
  renderRow(person: Person): ReactElement;
}

export function PeopleList<Person extends { id: string }>({
  section,
  filter,
  query,
  renderRow,
  onAdd,
}: PeopleListProps<Person>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { colors, textScale } = useTheme();
  const listProps = useListProps(usePullToRefresh(query.refetch));
  const hasFailed = Boolean(query.error) && !query.isFetching;
  // The previous filter's rows stay while the next load, but not after that load fails.
  const { rows, loadNextPage } = usePagedRows({
    ...query,
    data: query.error ? query.currentData : query.data,
  });
  const isInactive = filter.status === 'inactive';

  function renderEmptyState(): ReactElement {
    if (hasFailed) {
      return <LoadErrorState error={query.error} onRetry={query.refetch} />;
    }
    return query.currentData ? (
      <PeopleEmptyState section={section} filter={filter} onAdd={onAdd} />
    ) : (
      <SkeletonList variant="rows" count={6} />
    );
  }

  function renderNextPageStatus(): ReactElement {
    return hasFailed ? (
      <TextButton label={t('list.loadMoreFailed')} onPress={loadNextPage} />
    ) : (
      <ActivityIndicator
        aria-label={t('common:states.loading')}
        color={colors.textSecondary}
        style={styles.spinner}
      />
    );
  }

  return (
    <FlatList
      {...listProps}
      data={rows}
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={rows.length}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Row isWrapping style={styles.header}>
          <View style={[styles.search, { flexBasis: MIN_SEARCH_WIDTH * textScale }]}>
            <SearchField
              label={t(`${section}.search`)}
              value={filter.searchText}
              onChangeText={filter.setSearchText}
            />
          </View>
          <SelectableChip
            role="checkbox"
            label={t(`${section}.inactive`)}
            isSelected={isInactive}
            onPress={() => filter.setStatus(isInactive ? 'active' : 'inactive')}
          />
        </Row>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={query.hasNextPage && rows.length > 0 ? renderNextPageStatus() : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  // With flexShrink too, Yoga would zero the basis, and the chip would never wrap.
  search: { flexGrow: 1, maxWidth: '100%' },
  spinner: { padding: spacing.lg },
});
