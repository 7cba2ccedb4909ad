import * as v from "valibot";
import { splitIntoChunks } from "../game/arrays";
import type { GameRecords } from "../game/merge";
import type { FinishedGame } from "../game/types";
import { yieldToEventLoop } from "./eventLoop";
import { GAMES_PER_PAGE } from "./pages";
import { parseJson, validateRecords } from "./records";
import { finishedGameSchema, playerSchema } from "./schemas";

const BACKUP_FORMAT = "fivefold-backup";
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

// The saved players share one storage key, which this count keeps below 1 MB.
export const MAX_SAVED_PLAYERS = 2000;

export type BackupFailure =
  | "empty"
  | "truncated"
  | "foreign"
  | "newerVersion"
  | "tooLarge"
  | "tooManyPlayers"
  | "readFailed"
  | "writeFailed"
  | "saveFailed"
  | "historyTooLarge";

export class BackupError extends Error {
  constructor(readonly failure: BackupFailure) {
    super(`backup operation ended with failure ${failure}`);
  }
}

export interface Backup extends GameRecords {
  invalidPlayerCount: number;
  invalidGameCount: number;
}

const JSON_OBJECT_START = /^\{\s*("|$)/;

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

const bodySchema = v.object({
  version: v.literal(BACKUP_VERSION),
  players: v.array(v.unknown()),
  games: v.array(v.unknown()),
});

export function encodeBackup({ players, games }: GameRecords, createdAt: string): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    players,
    games,
  });
}

function parseBody(fileText: string): v.InferOutput<typeof bodySchema> {
  // trim also removes a byte-order mark.
  const text = fileText.trim();
  if (text === "") throw new BackupError("empty");

  const content = parseJson(text);
  if (content === undefined && JSON_OBJECT_START.test(text)) throw new BackupError("truncated");
  if (!v.is(headerSchema, content)) throw new BackupError("foreign");
  if (content.version > BACKUP_VERSION) throw new BackupError("newerVersion");
  if (!v.is(bodySchema, content)) throw new BackupError("truncated");
  return content;
}

/** Skips invalid records. Rejects with a BackupError when the file as a whole is unusable. */
export async function decodeBackup(fileText: string): Promise<Backup> {
  const body = parseBody(fileText);
  const games: FinishedGame[] = [];
  for (const candidates of splitIntoChunks(body.games, GAMES_PER_PAGE)) {
    const { records } = validateRecords(candidates, finishedGameSchema);
    games.push(...records);
    // Invalid records fail early, so only valid ones take long enough to delay a frame.
    if (records.length > 0) await yieldToEventLoop();
  }
  const players = validateRecords(body.players, playerSchema);
  return {
    players: players.records,
    games,
    invalidPlayerCount: players.invalidCount,
    invalidGameCount: body.games.length - games.length,
  };
}
