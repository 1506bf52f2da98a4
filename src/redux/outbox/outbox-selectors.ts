import type { OutboxItem } from '../../domain/outbox-item';
import type { RootState } from '../root-state';

export function selectOutboxItems(state: RootState): OutboxItem[] {
  return state.outbox.items;
}

/** Counts pending and rejected items. */
export function selectUnsentCount(state: RootState): number {
  return state.outbox.items.length;
}

export function selectRejectedCount(state: RootState): number {
  return state.outbox.items.filter(item => item.status === 'rejected').length;
}

export function selectHasFailedAttempt(state: RootState): boolean {
  return state.outbox.items.some(item => item.attempts > 0);
}
