import { decodeRecords, encodeRecords } from "./records";
import type { Schema } from "./schemas";

export interface CorruptValue {
  key: string;
  rawValue: string;
  cleanedValue: string;
}

/** Reads the keys of one load, and notes which of them lost a record. */
export interface RecordReader {
  /** Resolves to the records of key that match schema. */
  readRecords<T>(key: string, schema: Schema<T>): Promise<T[]>;
  /** Whether readRecords found a value under key. */
  hasValue(key: string): boolean;
  /** Adds key to corruptValues if records, the ones in use, are not all that it stores. */
  detectSkippedRecords(key: string, records: readonly unknown[]): void;
  corruptValues: readonly CorruptValue[];
}

interface ReadResult {
  rawValue: string;
  validCount: number;
  invalidCount: number;
}

export function createRecordReader(
  readValue: (key: string) => Promise<string | null>
): RecordReader {
  const results = new Map<string, ReadResult>();
  const corruptValues: CorruptValue[] = [];

  async function readRecords<T>(key: string, schema: Schema<T>): Promise<T[]> {
    const rawValue = await readValue(key);
    if (rawValue === null) return [];
    const { records, invalidCount } = decodeRecords(rawValue, schema);
    results.set(key, { rawValue, validCount: records.length, invalidCount });
    return records;
  }

  function detectSkippedRecords(key: string, records: readonly unknown[]): void {
    const result = results.get(key);
    if (result && (result.invalidCount > 0 || records.length < result.validCount)) {
      corruptValues.push({ key, rawValue: result.rawValue, cleanedValue: encodeRecords(records) });
    }
  }

  return { readRecords, hasValue: (key) => results.has(key), detectSkippedRecords, corruptValues };
}
