import { createMemoryStore } from '../../../dev/fakes/key-value-stores';
import {
  buildEventItem,
  buildNoteItem,
  buildPhotoItem,
} from '../../../dev/testing/outbox-builders';
import { openOutboxStorage } from './outbox-storage';

function createStores() {
  return { outbox: createMemoryStore(), attachments: createMemoryStore() };
}

it('stores several items in one write', () => {
  const stores = createStores();
  const setItem = jest.spyOn(stores.outbox, 'setItem');
  const items = [buildNoteItem(), buildEventItem()];

  openOutboxStorage(stores).addItems(items, {});

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(openOutboxStorage(stores).getItems()).toEqual(items);
});

it('stores an item once when it is added twice', () => {
  const storage = openOutboxStorage(createStores());
  const item = buildEventItem();

  storage.addItems([item], {});
  storage.addItems([item], {});

  expect(storage.getItems()).toEqual([item]);
});

it('throws and keeps no item when the write fails', () => {
  const stores = createStores();
  const storage = openOutboxStorage(stores);
  stores.outbox.setItem = () => {
    throw new Error('Storage is full.');
  };

  expect(() => storage.addItems([buildEventItem()], {})).toThrow('Cannot write outbox key');
  expect(storage.getItems()).toEqual([]);
});

it.each([
  ['damaged', '{"version":1,"items":[{"id'],
  ['newer', JSON.stringify({ version: 2, items: [buildEventItem()] })],
])('preserves a %s document when new items are written', (_name, documentText) => {
  const stores = createStores();
  stores.outbox.setItem('items', documentText);

  openOutboxStorage(stores).addItems([buildNoteItem()], {});

  expect(stores.outbox.getItem('preserved-0')).toBe(documentText);
  expect(openOutboxStorage(stores).hasUnreadableData()).toBe(true);
});

it('keeps the readable items beside an unreadable one', () => {
  const stores = createStores();
  const item = buildEventItem();
  stores.outbox.setItem('items', JSON.stringify({ version: 1, items: [{ table: '?' }, item] }));

  expect(openOutboxStorage(stores).getItems()).toEqual([item]);
});

it('stores photo bytes apart from the items', () => {
  const stores = createStores();
  const photo = buildPhotoItem();

  openOutboxStorage(stores).addItems([photo], { [photo.id]: { content_base64: 'cGhvdG8=' } });

  expect(stores.outbox.getItem('items')).not.toContain('cGhvdG8=');
  expect(openOutboxStorage(stores).readContent(photo.id)).toEqual({ content_base64: 'cGhvdG8=' });
});

it('removes photo bytes with their item', () => {
  const stores = createStores();
  const storage = openOutboxStorage(stores);
  const photo = buildPhotoItem();
  storage.addItems([photo], { [photo.id]: { content_base64: 'cGhvdG8=' } });

  storage.markItemSent(photo);
  storage.removeSentItems();

  expect(stores.attachments.getKeys()).toEqual([]);
});
