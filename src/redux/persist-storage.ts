import type { Storage } from 'redux-persist';

import type { KeyValueStore } from '../device/encrypted-storage';

interface PersistStorage extends Storage {
  /**
   * Repeats the last write if it failed, which redux-persist does only after another state change.
   * Returns false if it fails again.
   */
  retryFailedWrite(): boolean;
}

/** Holds the single key of one persisted reducer. Without a store, it writes nothing. */
export function createPersistStorage(findStore: () => KeyValueStore | undefined): PersistStorage {
  let pendingWrite: (() => void) | null = null;

  function runPendingWrite(): void {
    pendingWrite?.();
    pendingWrite = null;
  }

  return {
    getItem: async key => findStore()?.getItem(key),
    removeItem: async key => findStore()?.removeItem(key),
    async setItem(key, value) {
      const store = findStore();
      pendingWrite = () => store?.setItem(key, value);
      runPendingWrite();
    },
    retryFailedWrite() {
      try {
        runPendingWrite();
        return true;
      } catch {
        return false;
      }
    },
  };
}
