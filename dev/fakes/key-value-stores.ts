import type { KeyValueStore } from '../../src/device/encrypted-storage';

export function createMemoryStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
    getKeys: () => Array.from(items.keys()),
    clearItems: () => items.clear(),
  };
}

/** Returns a view of the keys of `parent` that belong to `namespace`. */
export function createNamespacedStore(
  parent: Omit<KeyValueStore, 'clearItems'>,
  namespace: string,
): KeyValueStore {
  const prefix = `${encodeURIComponent(namespace)}/`;
  const getParentKeys = (): string[] => parent.getKeys().filter(key => key.startsWith(prefix));
  return {
    getItem: key => parent.getItem(prefix + key),
    setItem: (key, value) => parent.setItem(prefix + key, value),
    removeItem: key => parent.removeItem(prefix + key),
    getKeys: () => getParentKeys().map(key => key.slice(prefix.length)),
    clearItems: () => getParentKeys().forEach(key => parent.removeItem(key)),
  };
}
