import { getSyncStatus, type SyncStatus } from '../../domain/sync-status';
import { useAppSelector } from '../../redux/hooks';

export function useSyncStatus(): SyncStatus {
  const { items, hasUnreadableData } = useAppSelector(state => state.outbox);
  return getSyncStatus(items, hasUnreadableData);
}
