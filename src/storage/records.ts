import * as v from "valibot";
import type { Schema } from "./schemas";

const STORAGE_VERSION = 1;

export class NewerVersionError extends Error {}

export interface DecodedRecords<T> {
  records: T[];
  /** An unreadable value counts as one invalid record. */
  invalidCount: number;
}

const newerValueSchema = v.object({ version: v.pipe(v.number(), v.gtValue(STORAGE_VERSION)) });

const valueSchema = v.object({
  version: v.literal(STORAGE_VERSION),
  records: v.array(v.unknown()),
});

/** Returns undefined when text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function validateRecords<T>(
  candidates: readonly unknown[],
  schema: Schema<T>
): DecodedRecords<T> {
  const records = candidates.flatMap((candidate) => {
    const result = v.safeParse(schema, candidate, { abortEarly: true });
    return result.success ? [result.output] : [];
  });
  return { records, invalidCount: candidates.length - records.length };
}

export function encodeRecords(records: readonly unknown[]): string {
  return JSON.stringify({ version: STORAGE_VERSION, records });
}

export function decodeRecords<T>(rawValue: string, schema: Schema<T>): DecodedRecords<T> {
  const value = parseJson(rawValue);
  if (v.is(newerValueSchema, value)) {
    throw new NewerVersionError(`format version ${value.version} is above ${STORAGE_VERSION}`);
  }
  return v.is(valueSchema, value)
    ? validateRecords(value.records, schema)
    : { records: [], invalidCount: 1 };
}
