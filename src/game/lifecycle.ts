import { EMPTY_COLUMN } from "./column";
import { MAX_PLAYERS } from "./players";
import { hasEntries } from "./turns";
import type { CurrentGame, FinishedGame, Game, Sheet } from "./types";

type GameSetup = Pick<
  Game,
  "id" | "ruleSet" | "playerIds" | "playerNames" | "startedAt" | "rematchOf"
>;

export function assertStatus(game: Game, expectedStatus: Game["status"]): void {
  if (game.status !== expectedStatus) {
    throw new Error(`game ${game.id} has status ${game.status}, expected ${expectedStatus}`);
  }
}

export function isFinished<T extends Sheet>(game: T): game is T & FinishedGame {
  return game.status === "finished";
}

export function createGame(setup: GameSetup): CurrentGame {
  const playerCount = setup.playerIds.length;
  if (playerCount < 1 || playerCount > MAX_PLAYERS) {
    throw new RangeError(`playerCount ${playerCount} is not between 1 and ${MAX_PLAYERS}`);
  }
  if (new Set(setup.playerIds).size !== playerCount) {
    throw new Error(`playerIds ${setup.playerIds.join(", ")} contain a duplicate`);
  }
  return {
    ...setup,
    status: "active",
    activeIndex: 0,
    finishedAt: null,
    adRequested: false,
    columns: setup.playerIds.map(() => EMPTY_COLUMN),
    entryTimes: setup.playerIds.map(() => ({})),
    undoSteps: [],
  };
}

export function finishGame(game: CurrentGame, finishedAt: string): CurrentGame {
  assertStatus(game, "active");
  if (!hasEntries(game)) {
    throw new Error(`game ${game.id} has no entry and can only be abandoned`);
  }
  return { ...game, status: "finished", finishedAt };
}

export function abandonGame(game: CurrentGame): CurrentGame {
  assertStatus(game, "active");
  return { ...game, status: "abandoned" };
}

export function reopenGame(game: CurrentGame): CurrentGame {
  assertStatus(game, "finished");
  return { ...game, status: "active", finishedAt: null };
}

/** Drops what only an editable game needs: its undo steps and entry times. */
export function toArchivedGame(game: CurrentGame & FinishedGame): FinishedGame {
  const { entryTimes, undoSteps, ...archivedGame } = game;
  return archivedGame;
}
