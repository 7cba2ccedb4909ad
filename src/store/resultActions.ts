import { reopenGame } from "../game/lifecycle";
import { moveTurn } from "../game/turns";
import { AD_TIMEOUT_MS } from "../services/types";
import { selectReopenableGame } from "./selectors";
import type { ActionContext } from "./state";
import { runWithTimeout } from "./timeout";
import type { UsageQueue } from "./usageQueue";

export interface ResultActions {
  reopenGame(): void;
  /** Offers the finished game's one ad. Resolves within AD_TIMEOUT_MS and never rejects. */
  requestAd(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export function createResultActions(
  { services, getState, commitChanges }: ActionContext,
  usageQueue: UsageQueue
): ResultActions {
  let adRequest: Promise<unknown> = Promise.resolve();

  return {
    reopenGame() {
      const state = getState();
      const game = selectReopenableGame(state);
      if (!game) return;
      commitChanges({
        currentGame: moveTurn(reopenGame(game), game.activeIndex, state.settings.autoTurn),
      });
    },

    async requestAd() {
      const game = selectReopenableGame(getState());
      if (game && !game.adRequested) {
        commitChanges({ currentGame: { ...game, adRequested: true } });
        adRequest = runWithTimeout(() => services.adGate.showOnLeaveResult(game.id), AD_TIMEOUT_MS);
      }
      // A repeated call waits too, so that a double tap cannot start a game under a pending ad.
      await adRequest;
    },

    async shareText(text) {
      usageQueue.recordEvent("share_opened");
      await services.shareText(text);
    },
  };
}
