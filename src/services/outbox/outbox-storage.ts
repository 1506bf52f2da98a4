import { z } from 'zod';

import type { KeyValueStore } from '../../device/encrypted-storage';
import {
  type AttachmentContent,
  attachmentContentSchema,
  type OutboxItem,
  outboxItemSchema,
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

/** Every write is synchronous. One that fails throws, and leaves the items unchanged. */
export interface OutboxStorage {
  getItems(): OutboxItem[];
  /** Skips items whose id is already stored. `contents` maps attachment ids to their bytes. */
  addItems(items: OutboxItem[], contents: Record<string, AttachmentContent>): void;
  replaceItem(item: OutboxItem): void;
  removeItem(itemId: string): void;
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

  function writeItems(newItems: OutboxItem[]): void {
    writeValue(stores.outbox, ITEMS_KEY, { version: FORMAT_VERSION, items: newItems });
    items = newItems;
  }

  return {
    getItems: () => items,

    addItems(newItems, contents) {
      // Contents go first, so that a stored item always has its bytes.
      for (const [itemId, content] of Object.entries(contents)) {
        writeValue(stores.attachments, itemId, content);
      }
      const storedIds = new Set(items.map(item => item.id));
      writeItems([...items, ...newItems.filter(item => !storedIds.has(item.id))]);
    },

    replaceItem(newItem) {
      writeItems(items.map(item => (item.id === newItem.id ? newItem : item)));
    },

    removeItem(itemId) {
      writeItems(items.filter(item => item.id !== itemId));
      stores.attachments.removeItem(itemId);
    },

    readContent: itemId => parseJson(stores.attachments.getItem(itemId), attachmentContentSchema),
    hasUnreadableData: () => countPreservedDocuments(stores.outbox) > 0,
  };
}
