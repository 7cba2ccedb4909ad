import type { KeyValueStorage } from "../storage/keyValueStorage";
import type { UsageEvent } from "../storage/schemas";

export const AD_TIMEOUT_MS = 3000;

export interface AdGate {
  /** An ad that is not on screen within AD_TIMEOUT_MS of the call must never be presented. */
  showOnLeaveResult(gameId: string): Promise<void>;
}

export interface UsageSink {
  /** Resolves when the events are delivered. After a rejection they stay queued. */
  flushEvents(events: readonly UsageEvent[]): Promise<void>;
}

/** Everything that the home-screen widget draws, already translated. */
export interface WidgetSnapshot {
  title: string;
  subtitle: string;
  url: string;
  hasActiveGame: boolean;
}

export interface Widget {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Resolves to false when the user cancels the picker. */
  saveFile(fileName: string, text: string): Promise<boolean>;
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}

/** The app's dependencies on its environment. Each entry point hands in its own. */
export interface Services {
  storage: KeyValueStorage;
  adGate: AdGate;
  usageSink: UsageSink;
  widget: Widget;
  backupFiles: BackupFiles;
  shareText(text: string): Promise<void>;
  getCurrentTime(): Date;
  createId(): string;
}
