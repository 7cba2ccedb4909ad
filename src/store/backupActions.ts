import { format } from "date-fns/format";
import { findMissingRecords, type GameRecords } from "../game/merge";
import {
  BackupError,
  decodeBackup,
  encodeBackup,
  MAX_BACKUP_BYTES,
  MAX_SAVED_PLAYERS,
  type Backup,
  type BackupFailure,
} from "../storage/backup";
import { yieldToEventLoop } from "../storage/eventLoop";
import { appendGames, getAppendCapacity } from "../storage/pages";
import { archiveGames } from "./historyActions";
import { listFinishedGames, selectActiveGame } from "./selectors";
import type { ActionContext } from "./state";

export interface RestorePreview {
  backup: Backup;
  newPlayerCount: number;
  newGameCount: number;
}

type ProgressListener = (restoredGameCount: number) => void;

/** Every action needs historyStatus "ready", and rejects with a BackupError for a known cause. */
export interface BackupActions {
  /** Resolves to false when the user cancels. */
  saveBackup(): Promise<boolean>;
  /** Reads a file and changes nothing. Resolves to null when the user cancels. */
  previewRestore(): Promise<RestorePreview | null>;
  restoreBackup(backup: Backup, onProgress: ProgressListener): Promise<void>;
}

async function mapRejection<T>(task: Promise<T>, failure: BackupFailure): Promise<T> {
  try {
    return await task;
  } catch {
    throw new BackupError(failure);
  }
}

export function createBackupActions(context: ActionContext): BackupActions {
  const { services, database, getState, setState, commitChanges, getTimestamp } = context;

  function getLocalRecords(): GameRecords {
    const state = getState();
    if (state.historyStatus !== "ready") {
      throw new Error(`historyStatus is ${state.historyStatus}, expected ready`);
    }
    return { players: state.players, games: listFinishedGames(state) };
  }

  function findAdditions(backup: Backup): GameRecords {
    const local = getLocalRecords();
    const additions = findMissingRecords(local, selectActiveGame(getState()), backup);
    if (local.players.length + additions.players.length > MAX_SAVED_PLAYERS) {
      throw new BackupError("tooManyPlayers");
    }
    return additions;
  }

  async function saveBackup(): Promise<boolean> {
    const text = encodeBackup(getLocalRecords(), getTimestamp());
    // previewRestore would reject a larger file.
    if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
      throw new BackupError("historyTooLarge");
    }
    // iOS does not overwrite a file, so the name includes the time.
    const fileName = `fivefold-${format(services.getCurrentTime(), "yyyy-MM-dd-HHmmss")}.json`;
    return mapRejection(services.backupFiles.saveFile(fileName, text), "saveFailed");
  }

  async function previewRestore(): Promise<RestorePreview | null> {
    const file = await mapRejection(services.backupFiles.pickFile(), "readFailed");
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");

    const backup = await decodeBackup(await mapRejection(file.readText(), "readFailed"));
    const { players, games } = findAdditions(backup);
    return { backup, newPlayerCount: players.length, newGameCount: games.length };
  }

  async function waitUntilStored(): Promise<void> {
    if (!(await database.flushWrites())) throw new BackupError("writeFailed");
    await yieldToEventLoop();
  }

  async function restoreBackup(backup: Backup, onProgress: ProgressListener): Promise<void> {
    const { players, games } = findAdditions(backup);
    setState({ historyStatus: "loading" });
    try {
      commitChanges({ players: [...getState().players, ...players] });
      await waitUntilStored();

      let restoredCount = 0;
      while (restoredCount < games.length) {
        const { pages } = getState();
        const pageGames = games.slice(restoredCount, restoredCount + getAppendCapacity(pages));
        commitChanges({ pages: appendGames(pages, pageGames) });
        await waitUntilStored();
        restoredCount += pageGames.length;
        onProgress(restoredCount);
      }
    } finally {
      setState({ historyStatus: "ready" });
      archiveGames(context);
    }
  }

  return { saveBackup, previewRestore, restoreBackup };
}
