import type { FinishedGame } from "../game/types";
import { appendGames, removeGame } from "../storage/pages";
import { listReservedGameIds } from "../storage/savedData";
import { selectReopenableGame } from "./selectors";
import { toLoadFailure, type ActionContext } from "./state";

export interface HistoryActions {
  /** Loads the history pages, or tries again. Does nothing until loadStatus is "ready". */
  loadHistory(): Promise<void>;
  /** Deletes a finished game. Does nothing until the pages have loaded. */
  deleteGame(gameId: string): void;
}

function archiveGame({ getState, commitChanges }: ActionContext, game: FinishedGame): void {
  const { pages, unarchivedGames } = getState();
  commitChanges({
    pages: appendGames(pages, [game]),
    unarchivedGames: unarchivedGames.filter(({ id }) => id !== game.id),
  });
}

/** Moves the unarchived games to the history pages. Does nothing until the pages have loaded. */
export function archiveGames(context: ActionContext): void {
  const { historyStatus, unarchivedGames } = context.getState();
  if (historyStatus !== "ready") return;
  for (const game of unarchivedGames) archiveGame(context, game);
}

export function createHistoryActions(context: ActionContext): HistoryActions {
  const { database, getState, setState, commitChanges } = context;
  let isLoadingOrLoaded = false;

  async function loadHistory(): Promise<void> {
    // A pending journal, which loads with the collections, can replace a page.
    if (isLoadingOrLoaded || getState().loadStatus !== "ready") return;
    isLoadingOrLoaded = true;
    setState({ historyStatus: "loading" });

    const { currentGame, unarchivedGames } = getState();
    const loadedGameIds = listReservedGameIds(currentGame, unarchivedGames);
    try {
      setState({ pages: await database.loadPages(loadedGameIds), historyStatus: "ready" });
    } catch (error) {
      isLoadingOrLoaded = false;
      setState({ historyStatus: toLoadFailure(error) });
    }
    archiveGames(context);
  }

  function deleteGame(gameId: string): void {
    const state = getState();
    if (state.historyStatus !== "ready") return;
    commitChanges({
      currentGame: selectReopenableGame(state)?.id === gameId ? null : state.currentGame,
      unarchivedGames: state.unarchivedGames.filter((game) => game.id !== gameId),
      pages: removeGame(state.pages, gameId),
    });
  }

  return { loadHistory, deleteGame };
}
