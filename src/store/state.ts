import type { Services } from "../services/types";
import type { Database, StorageFault } from "../storage/database";
import { NewerVersionError } from "../storage/records";
import type { SavedData } from "../storage/savedData";

export type LoadFailure = "readFailed" | "newerVersion";

export type LoadStatus = "loading" | "ready" | LoadFailure;

interface TransientState {
  /** Covers everything but the history pages. */
  loadStatus: LoadStatus;
  /** Is also "loading" while a restore appends pages. */
  historyStatus: LoadStatus;
  /** A new object for each fault, so that a repeated fault is reported again. */
  lastFault: { kind: StorageFault } | null;
}

export type StoreState = SavedData & TransientState;

/** What the action creators share. */
export interface ActionContext {
  services: Services;
  database: Database;
  getState(): StoreState;
  /** Changes the state in memory only. */
  setState(changes: Partial<StoreState>): void;
  /** Changes the state and queues one atomic write. */
  commitChanges(changes: Partial<SavedData>): void;
  getTimestamp(): string;
}

export function toLoadFailure(error: unknown): LoadFailure {
  return error instanceof NewerVersionError ? "newerVersion" : "readFailed";
}
