import { writeAtomically } from "./journal";
import type { KeyValueStorage, StoredValues } from "./keyValueStorage";

// A character takes at most 3 bytes in the journal, which keeps a merged batch below 1 MB.
const MAX_MERGED_LENGTH = 300_000;

export interface WriteBatch {
  /** The keys that lead from one consistent state to the next. */
  values: StoredValues;
  /** Raw values to preserve, under their new keys, before any of values is written. */
  corruptCopies?: StoredValues;
}

export interface WriteQueue {
  enqueueBatch(batch: WriteBatch): void;
  /** Writes what is queued. Resolves to false when a write fails; its batch stays queued. */
  flushWrites(): Promise<boolean>;
}

function getBatchLength(batch: WriteBatch): number {
  return Object.values(batch.values).reduce((length, value) => length + value.length, 0);
}

function mergeBatches(earlier: WriteBatch, later: WriteBatch): WriteBatch {
  return {
    values: { ...earlier.values, ...later.values },
    corruptCopies: { ...earlier.corruptCopies, ...later.corruptCopies },
  };
}

async function writeBatch(storage: KeyValueStorage, batch: WriteBatch): Promise<void> {
  for (const [key, rawValue] of Object.entries(batch.corruptCopies ?? {})) {
    await storage.setItem(key, rawValue);
  }
  await writeAtomically(storage, batch.values);
}

/** onFailure is called once for each run of consecutive failures. */
export function createWriteQueue(storage: KeyValueStorage, onFailure: () => void): WriteQueue {
  const batches: WriteBatch[] = [];
  let activeFlush: Promise<boolean> | null = null;
  let isFailing = false;

  async function writeQueuedBatches(): Promise<boolean> {
    try {
      while (batches[0]) {
        await writeBatch(storage, batches[0]);
        batches.shift();
      }
      isFailing = false;
    } catch {
      if (!isFailing) onFailure();
      isFailing = true;
    }
    activeFlush = null;
    return !isFailing;
  }

  async function flushWrites(): Promise<boolean> {
    if (batches.length === 0) return true;
    activeFlush ??= writeQueuedBatches();
    return activeFlush;
  }

  function enqueueBatch(batch: WriteBatch): void {
    // batches[0] may be partly written, so only a batch behind it can absorb the new one.
    const lastBatch = batches.length > 1 ? batches.at(-1) : undefined;
    if (lastBatch && getBatchLength(lastBatch) + getBatchLength(batch) <= MAX_MERGED_LENGTH) {
      batches[batches.length - 1] = mergeBatches(lastBatch, batch);
    } else {
      batches.push(batch);
    }
    void flushWrites();
  }

  return { enqueueBatch, flushWrites };
}
