import type { OutboxItem } from '../../domain/outbox-item';
import { findNextItem, getRetryDelayMs } from '../../domain/outbox-retry';

/** Sends one sequence of items in order, one request at a time. */
interface OutboxLane {
  /** Resolves when every item has been sent, has been rejected or is waiting for a backoff. */
  sendItems(): Promise<void>;
  cancelBackoff(): void;
  close(): void;
}

export function createOutboxLane(options: {
  getItems(): OutboxItem[];
  /** Resolves true when the item has left the outbox. Never rejects. */
  attemptItem(item: OutboxItem): Promise<boolean>;
}): OutboxLane {
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let activeRun: Promise<void> | null = null;
  let isBackoffCancelled = false;
  let isClosed = false;

  function findSendableItem(): OutboxItem | undefined {
    return isClosed
      ? undefined
      : findNextItem(options.getItems(), item => backoffTimers.has(item.id));
  }

  function startBackoff(item: OutboxItem): void {
    const timer = setTimeout(
      () => {
        backoffTimers.delete(item.id);
        sendItems();
      },
      getRetryDelayMs(item.attempts + 1),
    );
    backoffTimers.set(item.id, timer);
  }

  async function sendItemsFrom(firstItem: OutboxItem): Promise<void> {
    let item: OutboxItem | undefined = firstItem;
    while (item) {
      isBackoffCancelled = false;
      const isDelivered = await options.attemptItem(item);
      // A request that was in flight when the network came back is repeated without a delay.
      if (!isDelivered && !isBackoffCancelled) {
        startBackoff(item);
      }
      item = findSendableItem();
    }
    activeRun = null;
  }

  async function sendItems(): Promise<void> {
    const item = findSendableItem();
    if (item) {
      activeRun ??= sendItemsFrom(item);
    }
    await activeRun;
  }

  function cancelBackoff(): void {
    isBackoffCancelled = true;
    backoffTimers.forEach(timer => clearTimeout(timer));
    backoffTimers.clear();
  }

  return {
    sendItems,
    cancelBackoff,
    close() {
      isClosed = true;
      cancelBackoff();
    },
  };
}
