import type { OutboxItem } from './outbox-item';

export interface SyncStatus {
  kind: OutboxItem['status'] | 'unreadable' | 'sent';
  /** The number of items whose status is `kind`. */
  count: number;
}

/** Summarises the outbox by its most urgent content. */
export function getSyncStatus(
  items: readonly OutboxItem[],
  hasUnreadableData: boolean,
): SyncStatus {
  const rejectedCount = items.filter(item => item.status === 'rejected').length;
  if (rejectedCount > 0) {
    return { kind: 'rejected', count: rejectedCount };
  }
  if (items.length > 0) {
    return { kind: 'pending', count: items.length };
  }
  return { kind: hasUnreadableData ? 'unreadable' : 'sent', count: 0 };
}
