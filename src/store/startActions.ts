import { getAt } from "../game/arrays";
import { createGame, toArchivedGame } from "../game/lifecycle";
import { findByName, hasDuplicateNames, normalizeName, validateName } from "../game/players";
import type { RuleSetId } from "../game/ruleSets";
import type { Game, Player } from "../game/types";
import { archiveGames } from "./historyActions";
import { selectActiveGame, selectReopenableGame } from "./selectors";
import type { ActionContext } from "./state";
import type { UsageQueue } from "./usageQueue";

/** A player of a game that has not started. A name that no saved player has is saved at start. */
export type PlayerDraft = Pick<Player, "name" | "colorIndex">;

/** Neither action does anything while a game is active. */
export interface StartActions {
  startGame(ruleSet: RuleSetId, drafts: readonly PlayerDraft[]): void;
  startRematch(): void;
}

type GameSetup = Pick<Game, "ruleSet" | "playerIds" | "playerNames" | "rematchOf">;

export function createStartActions(context: ActionContext, usageQueue: UsageQueue): StartActions {
  const { services, database, getState, commitChanges, getTimestamp } = context;

  function replaceCurrentGame(setup: GameSetup, newPlayers: Player[]): void {
    const state = getState();
    const finishedGame = selectReopenableGame(state);
    commitChanges({
      players: [...state.players, ...newPlayers],
      currentGame: createGame({ id: services.createId(), ...setup, startedAt: getTimestamp() }),
      unarchivedGames: finishedGame
        ? [...state.unarchivedGames, toArchivedGame(finishedGame)]
        : state.unarchivedGames,
    });
    usageQueue.recordEvent("game_started");
    // Archiving encodes a whole page, so it runs after the new game is stored, not during the tap.
    void database.flushWrites().then(() => archiveGames(context));
  }

  function createPlayer({ name, colorIndex }: PlayerDraft): Player {
    const error = validateName(name, []);
    if (error) throw new Error(`name "${name}" failed validation with error ${error}`);
    return {
      id: services.createId(),
      name: normalizeName(name),
      createdAt: getTimestamp(),
      colorIndex,
    };
  }

  function startGame(ruleSet: RuleSetId, drafts: readonly PlayerDraft[]): void {
    if (selectActiveGame(getState())) return;
    const savedPlayers = getState().players;
    const players = drafts.map(
      (draft) => findByName(savedPlayers, draft.name) ?? createPlayer(draft)
    );
    const playerIds = players.map((player) => player.id);
    const playerNames = players.map((player) => player.name);
    if (hasDuplicateNames(playerNames)) {
      throw new Error(`playerNames ${playerNames.join(", ")} contain a duplicate`);
    }
    const newPlayers = players.filter((player) => !savedPlayers.includes(player));
    replaceCurrentGame({ ruleSet, playerIds, playerNames, rematchOf: null }, newPlayers);
  }

  function startRematch(): void {
    const state = getState();
    const game = selectReopenableGame(state);
    if (!game) return;
    const { ruleSet, playerIds } = game;
    const currentNames = playerIds.map(
      (playerId, index) =>
        state.players.find(({ id }) => id === playerId)?.name ?? getAt(game.playerNames, index)
    );
    // A saved player may have been renamed to the name of a deleted one.
    const playerNames = hasDuplicateNames(currentNames) ? game.playerNames : currentNames;
    replaceCurrentGame({ ruleSet, playerIds, playerNames, rematchOf: game.id }, []);
  }

  return { startGame, startRematch };
}
