import type { KeyValueStorage, StoredValues } from "../src/storage/keyValueStorage";

export interface MemoryStorage extends KeyValueStorage {
  /** A copy of the current contents. */
  getValues(): StoredValues;
}

export function createMemoryStorage(initialValues: StoredValues = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    getValues: () => Object.fromEntries(values),
    async getItem(key) {
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}
