import { setEntry, stepExtraFives, undoLastStep, type ChangeContext } from "../game/entries";
import { abandonGame, finishGame } from "../game/lifecycle";
import { giveTurn } from "../game/turns";
import type { CellAddress, CurrentGame } from "../game/types";
import { selectActiveGame } from "./selectors";
import type { ActionContext } from "./state";
import type { UsageQueue } from "./usageQueue";

/** Each action returns the changed game, or does nothing and returns null when none is active. */
export interface PlayActions {
  setEntry(cell: CellAddress, value: number | null): CurrentGame | null;
  stepExtraFives(playerIndex: number, delta: 1 | -1): CurrentGame | null;
  undoLastStep(): CurrentGame | null;
  giveTurn(playerIndex: number): CurrentGame | null;
  finishGame(): CurrentGame | null;
  abandonGame(): CurrentGame | null;
}

type GameUpdate = (game: CurrentGame, change: ChangeContext) => CurrentGame;

export function createPlayActions(
  { getState, commitChanges, getTimestamp }: ActionContext,
  usageQueue: UsageQueue
): PlayActions {
  function updateGame(update: GameUpdate): CurrentGame | null {
    const state = getState();
    const activeGame = selectActiveGame(state);
    if (!activeGame) return null;

    const game = update(activeGame, {
      autoTurn: state.settings.autoTurn,
      timestamp: getTimestamp(),
    });
    commitChanges({ currentGame: game });
    if (game.status !== "active") {
      usageQueue.recordEvent(game.status === "finished" ? "game_finished" : "game_abandoned");
      void usageQueue.flushEvents();
    }
    return game;
  }

  return {
    setEntry: (cell, value) => updateGame((game, change) => setEntry(game, cell, value, change)),
    stepExtraFives: (playerIndex, delta) =>
      updateGame((game, change) => stepExtraFives(game, playerIndex, delta, change)),
    undoLastStep: () => updateGame(undoLastStep),
    giveTurn: (playerIndex) =>
      updateGame((game, change) => giveTurn(game, playerIndex, change.autoTurn)),
    finishGame: () => updateGame((game, change) => finishGame(game, change.timestamp)),
    abandonGame: () => updateGame(abandonGame),
  };
}
