import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import type { FinishedGame } from "../game/types";
import { EMPTY_DATA } from "../storage/savedData";
import { listFinishedGames, selectReopenableGame, type HistorySources } from "./selectors";
import type { StoreState, LoadStatus } from "./state";
import { useFocusedStoreState } from "./useFocusedStoreState";

export interface FinishedGames {
  status: LoadStatus;
  /** In storage order, and empty unless status is "ready". */
  games: readonly FinishedGame[];
}

function selectSources(state: StoreState): HistorySources & { status: LoadStatus } {
  const data = state.historyStatus === "ready" ? state : EMPTY_DATA;
  return {
    status: state.historyStatus,
    pages: data.pages,
    unarchivedGames: data.unarchivedGames,
    currentGame: selectReopenableGame(data),
  };
}

export function useFinishedGames(): FinishedGames {
  const sources = useFocusedStoreState(useShallow(selectSources));
  return useMemo(() => ({ status: sources.status, games: listFinishedGames(sources) }), [sources]);
}
