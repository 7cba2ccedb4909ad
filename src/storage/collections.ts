import { removeDuplicates } from "../game/arrays";
import { assembleGame, flattenGame } from "./gameCollections";
import type { StoredValues } from "./keyValueStorage";
import type { RecordReader } from "./recordReader";
import { encodeRecords } from "./records";
import { EMPTY_DATA, listReservedGameIds, type SavedData } from "./savedData";
import * as schemas from "./schemas";

/** The records of each storage key, the history pages aside. */
function toCollections(data: SavedData): Record<string, readonly unknown[]> {
  return {
    players: data.players,
    unarchivedGames: data.unarchivedGames,
    ...flattenGame(data.currentGame),
    settings: [data.settings],
    usageEvents: data.usageEvents,
  };
}

export function encodeChangedCollections(previous: SavedData, next: SavedData): StoredValues {
  const previousCollections = toCollections(previous);
  const changedValues: StoredValues = {};
  for (const [key, records] of Object.entries(toCollections(next))) {
    const previousRecords = previousCollections[key] ?? [];
    if (records === previousRecords) continue;
    const value = encodeRecords(records);
    if (value !== encodeRecords(previousRecords)) changedValues[key] = value;
  }
  return changedValues;
}

export async function readCollections({
  readRecords,
  detectSkippedRecords,
}: RecordReader): Promise<SavedData> {
  const [players, unarchivedGames, games, entries, extraFives, undoSteps, settings, usageEvents] =
    await Promise.all([
      readRecords("players", schemas.playerSchema),
      readRecords("unarchivedGames", schemas.finishedGameSchema),
      readRecords("games", schemas.gameSchema),
      readRecords("entries", schemas.entrySchema),
      readRecords("extraFives", schemas.extraFiveSchema),
      readRecords("undoSteps", schemas.undoStepSchema),
      readRecords("settings", schemas.settingsSchema),
      readRecords("usageEvents", schemas.usageEventSchema),
    ]);
  const currentGame = assembleGame({ games, entries, extraFives, undoSteps });
  const reservedIds = new Set(listReservedGameIds(currentGame));
  const data: SavedData = {
    players: removeDuplicates(players, (player) => player.id),
    currentGame,
    unarchivedGames: removeDuplicates(unarchivedGames, (game) => game.id, reservedIds),
    pages: [],
    settings: settings[0] ?? EMPTY_DATA.settings,
    usageEvents,
  };
  for (const [key, records] of Object.entries(toCollections(data)))
    detectSkippedRecords(key, records);
  return data;
}
