import type { KeyValueStore } from '../../src/device/encrypted-storage';
import { createNamespacedStore } from '../fakes/key-value-stores';
import { getPhoneNumber } from './preview-url';

export function openPhoneDisk(): KeyValueStore {
  return createNamespacedStore(
    {
      getItem: key => localStorage.getItem(key),
      setItem: (key, value) => localStorage.setItem(key, value),
      removeItem: key => localStorage.removeItem(key),
      getKeys: () => Object.keys(localStorage),
    },
    `phone-${getPhoneNumber()}`,
  );
}
