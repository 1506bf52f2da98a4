/** Synchronous key-value store. `setItem` throws when the value was not written. */
export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getKeys(): string[];
  clearItems(): void;
}

export interface EncryptedStorage {
  /** Each `name` is a separate file. Rejects when the encryption key cannot be read. */
  openStore(name: string): Promise<KeyValueStore>;
}
