import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/toast-context';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { ListGroupItem } from '../../components/list-items/ListGroupItem';
import type { OutboxItem } from '../../domain/outbox-item';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { type JobNoteDraft, selectNoteDrafts } from '../../redux/drafts/draft-selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOutboxItems } from '../../redux/outbox/outbox-selectors';
import { runManualSync } from '../../redux/sync/manual-sync-thunks';
import { NoteDraftRow } from './NoteDraftRow';
import { OutboxItemRow } from './OutboxItemRow';
import { SyncSummary } from './SyncSummary';

const SECTION_STATUSES = ['rejected', 'pending'] as const;
const RESULT_TONES = { synced: 'success', offline: 'info', failed: 'danger' } as const;

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const items = useAppSelector(selectOutboxItems);
  const drafts = useAppSelector(selectNoteDrafts);
  const hasItems = items.length > 0;
  const outboxSections = SECTION_STATUSES.map(status => ({
    key: status,
    title: t(`sections.${status}`),
    data: items.filter(item => item.status === status),
  }));
  const draftSection = { key: 'draft', title: t('sections.draft'), data: drafts };
  const sections = [...outboxSections, draftSection].filter(section => section.data.length > 0);

  async function runSyncWithToast(): Promise<void> {
    const result = await dispatch(runManualSync());
    showToast(t(`result.${result}`), RESULT_TONES[result]);
  }

  // Each control has its own progress indicator.
  const listProps = useListProps(usePullToRefresh(runSyncWithToast));
  const buttonRefresh = usePullToRefresh(runSyncWithToast);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      banner={isOffline && <Banner message={t('offline')} />}
      footer={
        <PillButton
          variant={hasItems ? 'primary' : 'secondary'}
          icon={RefreshCw}
          label={t(hasItems ? 'retryAll' : 'syncNow')}
          isBusy={buttonRefresh.isRefreshing}
          onPress={buttonRefresh.onRefresh}
        />
      }
    >
      <SectionList<OutboxItem | JobNoteDraft, { title: string }>
        {...listProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={item => ('table' in item ? item.id : item.key)}
        ListHeaderComponent={sections.length > 0 ? <SyncSummary isListHeader /> : null}
        ListEmptyComponent={SyncSummary}
        renderSectionHeader={({ section }) => (
          <SectionHeader isInList title={section.title} detail={section.data.length} />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} count={section.data.length}>
            {'table' in item ? <OutboxItemRow item={item} /> : <NoteDraftRow draft={item} />}
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
