import * as v from "valibot";
import type { KeyValueStorage, StoredValues } from "./keyValueStorage";
import { decodeRecords, encodeRecords } from "./records";

export const JOURNAL_KEY = "journal";

const journalRecordSchema = v.strictTuple([v.string(), v.string()]);

/** Writes values as one unit: once the journal is stored, the next launch completes the rest. */
export async function writeAtomically(
  storage: KeyValueStorage,
  values: StoredValues
): Promise<void> {
  const pairs = Object.entries(values);
  await storage.setItem(JOURNAL_KEY, encodeRecords(pairs));
  for (const [key, value] of pairs) {
    await storage.setItem(key, value);
  }
  await storage.multiRemove([JOURNAL_KEY]);
}

/** Returns null for a corrupt journal, since replaying a part of it would half apply a change. */
export function decodeJournal(rawValue: string): StoredValues | null {
  const { records, invalidCount } = decodeRecords(rawValue, journalRecordSchema);
  return invalidCount === 0 ? Object.fromEntries(records) : null;
}
