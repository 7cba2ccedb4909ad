import { encodeChangedCollections, readCollections } from "./collections";
import { decodeJournal, JOURNAL_KEY } from "./journal";
import type { KeyValueStorage, StoredValues } from "./keyValueStorage";
import { encodeChangedPages, readPages } from "./pages";
import { createRecordReader, type CorruptValue } from "./recordReader";
import type { HistoryPage, SavedData } from "./savedData";
import { createWriteQueue } from "./writeQueue";

export type StorageFault = "writeFailed" | "recordsSkipped";

interface DatabaseOptions {
  storage: KeyValueStorage;
  createId(): string;
  onFault(fault: StorageFault): void;
}

/** A load that rejects, after a failed read or with NewerVersionError, has written nothing. */
export interface Database {
  loadCollections(): Promise<SavedData>;
  /** loadedGameIds are the games outside the pages. */
  loadPages(loadedGameIds: readonly string[]): Promise<HistoryPage[]>;
  /** Queues the keys that differ as one atomic write. At most one page may differ. */
  saveChanges(previous: SavedData, next: SavedData): void;
  /** Resolves to whether everything queued is now stored. */
  flushWrites(): Promise<boolean>;
}

/** The serialized value of each key that differs between previous and next. */
export function encodeChanges(previous: SavedData, next: SavedData): StoredValues {
  return {
    ...encodeChangedPages(previous.pages, next.pages),
    ...encodeChangedCollections(previous, next),
  };
}

export function createDatabase({ storage, createId, onFault }: DatabaseOptions): Database {
  const { enqueueBatch, flushWrites } = createWriteQueue(storage, () => onFault("writeFailed"));
  let journalValues: StoredValues = {};
  let hasSkippedRecords = false;

  // The journal's values take precedence, so the app opens even if their replay cannot be written.
  async function readValue(key: string): Promise<string | null> {
    return journalValues[key] ?? storage.getItem(key);
  }

  function replaceCorruptValue(key: string, rawValue: string, values: StoredValues): void {
    enqueueBatch({ corruptCopies: { [`corrupt.${key}.${createId()}`]: rawValue }, values });
    if (!hasSkippedRecords) onFault("recordsSkipped");
    hasSkippedRecords = true;
  }

  function repairValues(corruptValues: readonly CorruptValue[]): void {
    for (const { key, rawValue, cleanedValue } of corruptValues) {
      replaceCorruptValue(key, rawValue, { [key]: cleanedValue });
    }
  }

  async function loadCollections(): Promise<SavedData> {
    const rawJournal = await storage.getItem(JOURNAL_KEY);
    const journal = rawJournal === null ? null : decodeJournal(rawJournal);
    journalValues = journal ?? {};

    const reader = createRecordReader(readValue);
    const data = await readCollections(reader);

    if (journal) enqueueBatch({ values: journal });
    else if (rawJournal !== null) replaceCorruptValue(JOURNAL_KEY, rawJournal, {});
    repairValues(reader.corruptValues);
    return data;
  }

  async function loadPages(loadedGameIds: readonly string[]): Promise<HistoryPage[]> {
    const reader = createRecordReader(readValue);
    const pages = await readPages(reader, loadedGameIds);
    repairValues(reader.corruptValues);
    return pages;
  }

  function saveChanges(previous: SavedData, next: SavedData): void {
    const values = encodeChanges(previous, next);
    if (Object.keys(values).length > 0) enqueueBatch({ values });
  }

  return { loadCollections, loadPages, saveChanges, flushWrites };
}
