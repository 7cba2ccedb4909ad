import type { CurrentGame, FinishedGame, Player } from "../game/types";
import type { Settings, UsageEvent } from "./schemas";

export type HistoryPage = readonly FinishedGame[];

/** Everything that outlives the app's process. */
export interface SavedData {
  players: Player[];
  currentGame: CurrentGame | null;
  /** Finished games before currentGame that wait for the history pages to load. */
  unarchivedGames: FinishedGame[];
  /** Empty until every page has loaded. */
  pages: readonly HistoryPage[];
  settings: Settings;
  usageEvents: UsageEvent[];
}

/** The ids that no other stored game may have. */
export function listReservedGameIds(
  currentGame: CurrentGame | null,
  unarchivedGames: readonly FinishedGame[] = []
): string[] {
  const gameIds = unarchivedGames.map((game) => game.id);
  // A restore can put the finished version of an abandoned game on a page.
  return currentGame && currentGame.status !== "abandoned" ? [...gameIds, currentGame.id] : gameIds;
}

export const EMPTY_DATA: SavedData = {
  players: [],
  currentGame: null,
  unarchivedGames: [],
  pages: [],
  settings: {
    theme: "dark",
    autoTurn: true,
    keepAwake: true,
    analyticsConsent: false,
    language: "system",
  },
  usageEvents: [],
};
