import { getAt } from "./arrays";
import type { RuleSetId } from "./ruleSets";
import type { FinishedGame } from "./types";

export type RuleSetFilter = RuleSetId | "all";

/** Orders by finishedAt, then by id, so the order never depends on the storage order. */
export function isNewerGame(game: FinishedGame, otherGame: FinishedGame): boolean {
  return game.finishedAt === otherGame.finishedAt
    ? game.id > otherGame.id
    : game.finishedAt > otherGame.finishedAt;
}

export function sortNewestFirst(games: readonly FinishedGame[]): FinishedGame[] {
  return [...games].sort((first, second) => (isNewerGame(first, second) ? -1 : 1));
}

/** The first gameCount games of sortNewestFirst, without sorting the rest. */
export function getLatestGames(games: readonly FinishedGame[], gameCount: number): FinishedGame[] {
  let latestGames: FinishedGame[] = [];
  // Newer games tend to be stored later, so from the end most games need only one comparison.
  for (let index = games.length - 1; index >= 0; index--) {
    const game = getAt(games, index);
    const oldestGame = latestGames[gameCount - 1];
    if (oldestGame && !isNewerGame(game, oldestGame)) continue;
    latestGames = sortNewestFirst([...latestGames, game]).slice(0, gameCount);
  }
  return latestGames;
}

export function filterByRuleSet(
  games: readonly FinishedGame[],
  filter: RuleSetFilter
): readonly FinishedGame[] {
  return filter === "all" ? games : games.filter((game) => game.ruleSet === filter);
}

export function filterByPlayer(games: readonly FinishedGame[], playerId: string): FinishedGame[] {
  return games.filter((game) => game.playerIds.includes(playerId));
}
