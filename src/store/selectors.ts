import { isFinished, toArchivedGame } from "../game/lifecycle";
import type { CurrentGame, FinishedGame } from "../game/types";
import type { SavedData } from "../storage/savedData";

export type HistorySources = Pick<SavedData, "pages" | "unarchivedGames" | "currentGame">;

export function selectActiveGame({ currentGame }: SavedData): CurrentGame | null {
  return currentGame?.status === "active" ? currentGame : null;
}

/** The current game once it has finished: the only game that can be reopened. */
export function selectReopenableGame({
  currentGame,
}: HistorySources): (CurrentGame & FinishedGame) | null {
  return currentGame && isFinished(currentGame) ? currentGame : null;
}

/** In storage order. Returns a new array on each call; components use useFinishedGames. */
export function listFinishedGames(sources: HistorySources): FinishedGame[] {
  const latestGame = selectReopenableGame(sources);
  return [
    ...sources.pages,
    sources.unarchivedGames,
    latestGame ? [toArchivedGame(latestGame)] : [],
  ].flat();
}
