import { getSyncStatus, type SyncStatus } from '../../domain/sync-status';
import { selectNoteDrafts } from '../../redux/drafts/draft-selectors';
import { useAppSelector } from '../../redux/hooks';

export function useSyncStatus(): SyncStatus {
  const { items, hasUnreadableData } = useAppSelector(state => state.outbox);
  const draftCount = useAppSelector(selectNoteDrafts).length;
  return getSyncStatus(items, hasUnreadableData, draftCount);
}
