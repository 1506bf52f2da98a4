import {
  type AttachmentContent,
  isAttachmentItem,
  type OutboxItem,
} from '../../domain/outbox-item';
import { applyFailedAttempt } from '../../domain/outbox-retry';
import { toAppError } from '../api/app-error';
import type { ApiClient } from '../api/http-client';
import { createOutboxLane } from './outbox-lane';
import type { OutboxStorage } from './outbox-storage';
import { type Acknowledgement, postItem } from './post-item';

export interface OutboxListeners {
  onItemsChange(items: OutboxItem[]): void;
  /** Returns true once the reply is stored. Only then does the item leave storage. */
  onAcknowledgement(acknowledgement: Acknowledgement): boolean;
  onStorageError(error: unknown): void;
}

export interface Outbox extends Pick<
  OutboxStorage,
  'getItems' | 'readContent' | 'hasUnreadableData'
> {
  /** Stores all `items` in one synchronous write, or throws and stores none. Then starts sending. */
  enqueueItems(items: OutboxItem[], contents?: Record<string, AttachmentContent>): void;
  /** Sends without waiting for a backoff. Resolves when nothing more can be sent. */
  sendPendingItems(): Promise<void>;
  /** Makes the rejected items among `itemIds` pending again, and sends. */
  retryItems(itemIds: string[]): Promise<void>;
  close(): void;
}

export function createOutbox(options: {
  api: ApiClient;
  storage: OutboxStorage;
  listeners: OutboxListeners;
}): Outbox {
  const { api, storage, listeners } = options;
  let isClosed = false;

  function runStorageWrite(write: () => void): void {
    try {
      write();
    } catch (error) {
      listeners.onStorageError(error);
    }
  }

  async function attemptItem(item: OutboxItem): Promise<boolean> {
    const outcome = await postItem(item, api, storage).catch(toAppError);
    if (isClosed) {
      // A later session may own the storage now. It replays the item.
      return false;
    }
    if ('itemId' in outcome) {
      storage.markItemSent(item);
      runStorageWrite(() => {
        if (listeners.onAcknowledgement(outcome)) {
          storage.removeSentItems();
        }
      });
    } else {
      runStorageWrite(() => storage.replaceItem(applyFailedAttempt(item, outcome)));
    }
    listeners.onItemsChange(storage.getItems());
    return 'itemId' in outcome;
  }

  // Attachments have their own lane, so that a slow upload never delays an event.
  const lanes = [
    createOutboxLane({
      getItems: () => storage.getItems().filter(item => !isAttachmentItem(item)),
      attemptItem,
    }),
    createOutboxLane({ getItems: () => storage.getItems().filter(isAttachmentItem), attemptItem }),
  ];

  async function sendPendingItems(): Promise<void> {
    lanes.forEach(lane => lane.cancelBackoff());
    await Promise.all(lanes.map(lane => lane.sendItems()));
  }

  return {
    getItems: storage.getItems,
    readContent: storage.readContent,
    hasUnreadableData: storage.hasUnreadableData,
    sendPendingItems,

    enqueueItems(items, contents = {}) {
      storage.addItems(items, contents);
      listeners.onItemsChange(storage.getItems());
      lanes.forEach(lane => lane.sendItems());
    },

    async retryItems(itemIds) {
      storage
        .getItems()
        .filter(item => item.status === 'rejected' && itemIds.includes(item.id))
        .forEach(item =>
          runStorageWrite(() => storage.replaceItem({ ...item, status: 'pending' })),
        );
      listeners.onItemsChange(storage.getItems());
      await sendPendingItems();
    },

    close() {
      isClosed = true;
      lanes.forEach(lane => lane.close());
    },
  };
}
