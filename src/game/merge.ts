import { removeDuplicates } from "./arrays";
import { getPlayerNames } from "./playerNames";
import { getLeastUsedColorIndex, getNameKey } from "./players";
import type { FinishedGame, Game, Player } from "./types";

export interface GameRecords {
  players: readonly Player[];
  games: readonly FinishedGame[];
}

/**
 * Maps incoming player ids to local ones: by id, else by the column in a game that both sides
 * hold, else by name. No local id is used twice, so two players of one game never merge.
 */
function matchPlayers(local: GameRecords, incoming: GameRecords): Map<string, string> {
  const localNames = getPlayerNames(local.players, local.games);
  const incomingNames = getPlayerNames(incoming.players, incoming.games);
  const unmatchedLocalIds = new Set(localNames.keys());
  const matches = new Map<string, string>();

  function addMatch(incomingId: string, localId: string | undefined): void {
    if (localId !== undefined && !matches.has(incomingId) && unmatchedLocalIds.has(localId)) {
      unmatchedLocalIds.delete(localId);
      matches.set(incomingId, localId);
    }
  }

  for (const playerId of incomingNames.keys()) addMatch(playerId, playerId);

  // This repeats the matches of an earlier restore, also after a player was renamed.
  const localGames = new Map(local.games.map((game) => [game.id, game]));
  for (const game of incoming.games) {
    const localGame = localGames.get(game.id);
    game.playerIds.forEach((playerId, index) => addMatch(playerId, localGame?.playerIds[index]));
  }

  // Reversed, so that a saved player replaces a deleted player of the same name.
  const localIdsByName = new Map(
    [...localNames]
      .filter(([playerId]) => unmatchedLocalIds.has(playerId))
      .map(([playerId, name]) => [getNameKey(name), playerId] as const)
      .reverse()
  );
  for (const [playerId, name] of incomingNames) {
    addMatch(playerId, localIdsByName.get(getNameKey(name)));
  }
  return matches;
}

function getId(record: Player | Game): string {
  return record.id;
}

function getPlayerNameKey(player: Player): string {
  return getNameKey(player.name);
}

/** Every phone assigns colors from 0, so a new player gives up a color that a local player has. */
function reassignColors(newPlayers: readonly Player[], localPlayers: readonly Player[]): Player[] {
  const localColorIndices = new Set(localPlayers.map((player) => player.colorIndex));
  const players = [...localPlayers];
  for (const player of newPlayers) {
    const isTaken = localColorIndices.has(player.colorIndex);
    players.push(
      isTaken
        ? { ...player, colorIndex: getLeastUsedColorIndex([...players, ...newPlayers]) }
        : player
    );
  }
  return players.slice(localPlayers.length);
}

/** The players and games of incoming that local lacks, with local player ids. */
export function findMissingRecords(
  local: GameRecords,
  activeGame: Game | null,
  incoming: GameRecords
): GameRecords {
  const matches = matchPlayers(local, incoming);
  const toLocalId = (playerId: string): string => matches.get(playerId) ?? playerId;

  const players = incoming.players.map((player) => ({ ...player, id: toLocalId(player.id) }));
  const playersWithNewId = removeDuplicates(players, getId, new Set(local.players.map(getId)));
  const localNameKeys = new Set(local.players.map(getPlayerNameKey));
  const newPlayers = removeDuplicates(playersWithNewId, getPlayerNameKey, localNameKeys);

  const localGameIds = new Set(local.games.map(getId));
  // A reopened game is active here and finished in the backup.
  if (activeGame) localGameIds.add(activeGame.id);

  return {
    players: reassignColors(newPlayers, local.players),
    games: removeDuplicates(incoming.games, getId, localGameIds).map((game) => ({
      ...game,
      playerIds: game.playerIds.map(toLocalId),
    })),
  };
}
