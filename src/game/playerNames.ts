import { getAt } from "./arrays";
import { isNewerGame } from "./history";
import type { FinishedGame, Player } from "./types";

/** Names by player id: the saved players, then each deleted player as in their latest game. */
export function getPlayerNames(
  players: readonly Player[],
  games: readonly FinishedGame[]
): Map<string, string> {
  const names = new Map(players.map((player) => [player.id, player.name]));
  const latestGames = new Map<string, FinishedGame>();
  for (const game of games) {
    for (const playerId of game.playerIds) {
      if (names.has(playerId)) continue;
      const latestGame = latestGames.get(playerId);
      if (!latestGame || isNewerGame(game, latestGame)) latestGames.set(playerId, game);
    }
  }
  for (const [playerId, game] of latestGames) {
    names.set(playerId, getAt(game.playerNames, game.playerIds.indexOf(playerId)));
  }
  return names;
}
