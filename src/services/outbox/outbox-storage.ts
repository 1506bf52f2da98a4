import { z } from 'zod';

import type { KeyValueStore } from '../../device/encrypted-storage';
import {
  type AttachmentContent,
  attachmentContentSchema,
  type OutboxItem,
  outboxItemSchema,
  removeSentItem,
} from '../../domain/outbox-item';
import { createAppError } from '../api/app-error';
import { parseJson } from '../storage/parse-json';
import type { UserStores } from '../storage/user-stores';

const FORMAT_VERSION = 1;
const ITEMS_KEY = 'items';
const PRESERVED_KEY_PREFIX = 'preserved-';

const documentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  items: z.array(z.unknown()),
});

/**
 * Every write is synchronous, and one that fails throws. `addItems` then changes nothing. The other
 * writes still apply in memory, so that full storage does not stop delivery.
 */
export interface OutboxStorage {
  getItems(): OutboxItem[];
  /** Skips items whose id is already stored. `contents` maps attachment ids to their bytes. */
  addItems(items: OutboxItem[], contents: Record<string, AttachmentContent>): void;
  replaceItem(item: OutboxItem): void;
  /** Takes the item out of `getItems`. Until `removeSentItems`, a restart replays it. */
  markItemSent(sentItem: OutboxItem): void;
  removeSentItems(): void;
  readContent(itemId: string): AttachmentContent | undefined;
  /** True when the store holds data that this version of the app cannot read. */
  hasUnreadableData(): boolean;
}

function writeValue(store: KeyValueStore, key: string, value: unknown): void {
  try {
    store.setItem(key, JSON.stringify(value));
  } catch (error) {
    throw createAppError('storage_error', `Cannot write outbox key "${key}": ${String(error)}`);
  }
}

function countPreservedDocuments(store: KeyValueStore): number {
  return store.getKeys().filter(key => key.startsWith(PRESERVED_KEY_PREFIX)).length;
}

/** Returns the readable items. A damaged or newer document is first copied to a key of its own. */
function loadItems(store: KeyValueStore): OutboxItem[] {
  const documentText = store.getItem(ITEMS_KEY);
  if (documentText === null) {
    return [];
  }
  const storedItems = parseJson(documentText, documentSchema)?.items;
  const items = storedItems?.flatMap(item => outboxItemSchema.safeParse(item).data ?? []) ?? [];
  if (items.length !== storedItems?.length) {
    store.setItem(PRESERVED_KEY_PREFIX + countPreservedDocuments(store), documentText);
    writeValue(store, ITEMS_KEY, { version: FORMAT_VERSION, items });
  }
  return items;
}

export function openOutboxStorage(
  stores: Pick<UserStores, 'outbox' | 'attachments'>,
): OutboxStorage {
  let items = loadItems(stores.outbox);
  const sentItems: OutboxItem[] = [];

  function writeItems(storedItems: OutboxItem[]): void {
    writeValue(stores.outbox, ITEMS_KEY, { version: FORMAT_VERSION, items: storedItems });
  }

  return {
    getItems: () => items,

    addItems(newItems, contents) {
      // Contents go first, so that a stored item always has its bytes.
      for (const [itemId, content] of Object.entries(contents)) {
        writeValue(stores.attachments, itemId, content);
      }
      const storedIds = new Set(items.map(item => item.id));
      const unsentItems = [...items, ...newItems.filter(item => !storedIds.has(item.id))];
      writeItems([...sentItems, ...unsentItems]);
      items = unsentItems;
    },

    replaceItem(newItem) {
      items = items.map(item => (item.id === newItem.id ? newItem : item));
      writeItems([...sentItems, ...items]);
    },

    markItemSent(sentItem) {
      items = removeSentItem(items, sentItem);
      sentItems.push(sentItem);
    },

    removeSentItems() {
      writeItems(items);
      sentItems.splice(0).forEach(item => stores.attachments.removeItem(item.id));
    },

    readContent: itemId => parseJson(stores.attachments.getItem(itemId), attachmentContentSchema),
    hasUnreadableData: () => countPreservedDocuments(stores.outbox) > 0,
  };
}
