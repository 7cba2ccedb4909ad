import { useMemo } from "react";
import { getPlayerNames } from "../game/playerNames";
import type { FinishedGame } from "../game/types";
import { useFocusedStoreState } from "./useFocusedStoreState";

/** Returns a lookup for the name of a saved player, or of a deleted player of games. */
export function usePlayerNames(games: readonly FinishedGame[]): (playerId: string) => string {
  const players = useFocusedStoreState((state) => state.players);
  const names = useMemo(() => getPlayerNames(players, games), [players, games]);
  return (playerId) => names.get(playerId) ?? "";
}
