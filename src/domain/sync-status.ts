import type { OutboxItem } from './outbox-item';

export interface SyncStatus {
  kind: OutboxItem['status'] | 'unreadable' | 'draft' | 'sent';
  /** The number of items whose status is `kind`, or of note drafts for 'draft'. */
  count: number;
}

/** Summarises the outbox and the note drafts by their most urgent content. */
export function getSyncStatus(
  items: readonly OutboxItem[],
  hasUnreadableData: boolean,
  draftCount: number,
): SyncStatus {
  const rejectedCount = items.filter(item => item.status === 'rejected').length;
  if (rejectedCount > 0) {
    return { kind: 'rejected', count: rejectedCount };
  }
  if (items.length > 0) {
    return { kind: 'pending', count: items.length };
  }
  if (hasUnreadableData) {
    return { kind: 'unreadable', count: 0 };
  }
  return { kind: draftCount > 0 ? 'draft' : 'sent', count: draftCount };
}
