import { getAt, removeDuplicates } from "../game/arrays";
import { isAllowedExtraFiveCount } from "../game/column";
import { isAllowedValue } from "../game/ruleSets";
import type { Column, CurrentGame, Game } from "../game/types";
import type { Entry, ExtraFive, StoredUndoStep } from "./schemas";

/** The current game as it is stored: four collections of flat records. */
export interface GameCollections {
  games: Game[];
  entries: Entry[];
  extraFives: ExtraFive[];
  undoSteps: StoredUndoStep[];
}

function listEntries(game: CurrentGame, playerId: string, playerIndex: number): Entry[] {
  const { boxKeys, values } = getAt(game.columns, playerIndex);
  return boxKeys.map((boxKey, index) => ({
    gameId: game.id,
    playerId,
    boxKey,
    value: getAt(values, index),
    enteredAt: getAt(game.entryTimes, playerIndex)[boxKey] ?? game.startedAt,
  }));
}

export function flattenGame(currentGame: CurrentGame | null): GameCollections {
  if (!currentGame) return { games: [], entries: [], extraFives: [], undoSteps: [] };

  const { columns, entryTimes, undoSteps, ...game } = currentGame;
  const { id: gameId, playerIds } = game;
  return {
    games: [game],
    entries: playerIds.flatMap((playerId, index) => listEntries(currentGame, playerId, index)),
    extraFives: playerIds
      .map((playerId, index) => ({ gameId, playerId, count: getAt(columns, index).extraFiveCount }))
      .filter((extraFive) => extraFive.count > 0),
    undoSteps: undoSteps.map((step) => ({ gameId, ...step })),
  };
}

function findPlayerEntries(game: Game, playerId: string, entries: Entry[]): Entry[] {
  const validEntries = entries.filter(
    (entry) =>
      entry.gameId === game.id &&
      entry.playerId === playerId &&
      isAllowedValue(game.ruleSet, entry.boxKey, entry.value)
  );
  return removeDuplicates(validEntries, (entry) => entry.boxKey);
}

function assembleColumn(game: Game, entries: Entry[], extraFiveCount = 0): Column {
  const column = {
    boxKeys: entries.map((entry) => entry.boxKey),
    values: entries.map((entry) => entry.value),
    extraFiveCount,
  };
  const isAllowed = isAllowedExtraFiveCount(game.ruleSet, column, extraFiveCount);
  return isAllowed ? column : { ...column, extraFiveCount: 0 };
}

function isValidUndoStep(game: Game, step: StoredUndoStep): boolean {
  return (
    step.gameId === game.id &&
    game.playerIds.includes(step.playerId) &&
    step.previousActiveIndex < game.playerIds.length &&
    isAllowedValue(game.ruleSet, step.boxKey, step.previousValue ?? 0)
  );
}

/** The inverse of flattenGame. Records that do not fit the game are left out. */
export function assembleGame({
  games,
  entries,
  extraFives,
  undoSteps,
}: GameCollections): CurrentGame | null {
  const game = games.at(-1);
  if (!game) return null;

  const playerRecords = game.playerIds.map((playerId) => ({
    entries: findPlayerEntries(game, playerId, entries),
    extraFive: extraFives.find((extra) => extra.gameId === game.id && extra.playerId === playerId),
  }));
  return {
    ...game,
    columns: playerRecords.map((player) =>
      assembleColumn(game, player.entries, player.extraFive?.count)
    ),
    entryTimes: playerRecords.map((player) =>
      Object.fromEntries(player.entries.map((entry) => [entry.boxKey, entry.enteredAt]))
    ),
    undoSteps: undoSteps
      .filter((step) => isValidUndoStep(game, step))
      .map(({ gameId, ...step }) => step),
  };
}
