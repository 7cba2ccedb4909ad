import { normalizeName, validateName, type NameError } from "../game/players";
import { moveTurn } from "../game/turns";
import type { Settings } from "../storage/schemas";
import { selectActiveGame } from "./selectors";
import type { ActionContext } from "./state";

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): void;
  /** Returns why name is rejected, or null after renaming. */
  renamePlayer(playerId: string, name: string): NameError | null;
  deletePlayer(playerId: string): void;
}

export function createSettingsActions({ getState, commitChanges }: ActionContext): SettingsActions {
  return {
    updateSettings(changes) {
      const state = getState();
      const settings = { ...state.settings, ...changes };
      const game = selectActiveGame(state);
      commitChanges({
        settings,
        usageEvents: settings.analyticsConsent ? state.usageEvents : [],
        // Enabling autoTurn moves the turn off a full column.
        currentGame: game ? moveTurn(game, game.activeIndex, settings.autoTurn) : state.currentGame,
      });
    },

    renamePlayer(playerId, name) {
      const { players } = getState();
      const otherPlayers = players.filter((player) => player.id !== playerId);
      const error = validateName(name, otherPlayers);
      if (error) return error;
      commitChanges({
        players: players.map((player) =>
          player.id === playerId ? { ...player, name: normalizeName(name) } : player
        ),
      });
      return null;
    },

    deletePlayer(playerId) {
      commitChanges({ players: getState().players.filter((player) => player.id !== playerId) });
    },
  };
}
