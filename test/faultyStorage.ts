import { createMemoryStorage } from "../dev/memoryStorage";

type KeyPredicate = (key: string) => boolean;

const matchEveryKey: KeyPredicate = () => true;
const matchNoKey: KeyPredicate = () => false;

/** A memory storage that logs its writes and fails on request. A failed write changes nothing. */
export function createFaultyStorage(initialValues = {}) {
  const storage = createMemoryStorage(initialValues);
  const writes: { key: string; value: string | null }[] = [];
  let shouldFailRead = matchNoKey;
  let shouldFailWrite = matchNoKey;
  let remainingWriteCount = Infinity;

  function recordWrite(key, value) {
    if (remainingWriteCount === 0 || shouldFailWrite(key)) {
      throw new Error(`write of key ${key} failed`);
    }
    remainingWriteCount -= 1;
    writes.push({ key, value });
  }

  return {
    getValues: storage.getValues,
    /** Every successful write in order. A removal has the value null. */
    writes,

    async getItem(key) {
      if (shouldFailRead(key)) throw new Error(`read of key ${key} failed`);
      return storage.getItem(key);
    },
    async setItem(key, value) {
      recordWrite(key, value);
      await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        recordWrite(key, null);
        await storage.multiRemove([key]);
      }
    },

    failReads(predicate = matchEveryKey) {
      shouldFailRead = predicate;
    },
    failWrites(predicate = matchEveryKey) {
      shouldFailWrite = predicate;
    },
    /** Accepts writeCount more writes, so that the contents are those after a kill. */
    stopAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    clearFaults() {
      shouldFailRead = matchNoKey;
      shouldFailWrite = matchNoKey;
      remainingWriteCount = Infinity;
    },
  };
}
