import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/layout/Column';
import { ListGroup } from '../../components/list-items/ListGroup';
import { SettingsRow } from '../../components/list-items/SettingsRow';
import type { SyncStatus } from '../../domain/sync-status';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../redux/hooks';
import { useSyncStatus } from './useSyncStatus';

const STATUS_APPEARANCES = {
  sent: { icon: CloudCheck, tone: 'success' },
  pending: { icon: CloudUpload, tone: 'info' },
  rejected: { icon: CircleAlert, tone: 'danger' },
  unreadable: { icon: TriangleAlert, tone: 'danger' },
  draft: { icon: NotebookPen, tone: 'warning' },
} as const;

/** The sync status: a whole page, or with `isListHeader` a notice above the list. */
export function SyncSummary({ isListHeader = false }: { isListHeader?: boolean }): ReactElement {
  const { t } = useTranslation('sync');
  const { kind, count } = useSyncStatus();
  const hasUnreadableData = useAppSelector(state => state.outbox.hasUnreadableData);

  function getWording(statusKind: SyncStatus['kind']): { title: string; message: string } {
    return { title: t(`status.${statusKind}`, { count }), message: t(`explanation.${statusKind}`) };
  }

  return isListHeader ? (
    <Column gap="md">
      <NoticeCard {...STATUS_APPEARANCES[kind]} {...getWording(kind)} />
      {hasUnreadableData && kind !== 'unreadable' && (
        <NoticeCard {...STATUS_APPEARANCES.unreadable} {...getWording('unreadable')} />
      )}
      <LastSyncedRow />
    </Column>
  ) : (
    <EmptyState {...STATUS_APPEARANCES[kind]} {...getWording(kind)}>
      <LastSyncedRow />
    </EmptyState>
  );
}

function LastSyncedRow(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNow();
  const lastSyncedAt = useAppSelector(state => state.session.lastSyncedAt);

  return (
    <ListGroup>
      <SettingsRow
        icon={RefreshCw}
        title={t('lastSynced')}
        subtitle={lastSyncedAt === null ? t('neverSynced') : formatTimeAgo(lastSyncedAt, nowMs)}
      />
    </ListGroup>
  );
}
