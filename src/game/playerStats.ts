import { getAt } from "./arrays";
import { filterByPlayer, filterByRuleSet, getLatestGames, isNewerGame } from "./history";
import { RULE_SETS, type BoxDef, type BoxKey, type RuleSetId } from "./ruleSets";
import { computeScore, computeTotals } from "./score";
import type { Column, FinishedGame } from "./types";

const RECENT_GAME_COUNT = 12;

export interface HeadToHead {
  opponentId: string;
  aheadCount: number;
  tiedCount: number;
  behindCount: number;
}

export interface BoxAverage {
  box: BoxDef;
  average: number;
}

export interface PlayerStats {
  averageTotal: number;
  /** Oldest first. */
  recentTotals: number[];
  /** The most frequent opponent first. */
  headToHeads: HeadToHead[];
  boxAverages: BoxAverage[];
}

function getColumn(game: FinishedGame, playerId: string): Column {
  return getAt(game.columns, game.playerIds.indexOf(playerId));
}

function computeTotal(game: FinishedGame, playerId: string): number {
  return computeScore(game.ruleSet, getColumn(game, playerId)).total;
}

function countGames({ aheadCount, tiedCount, behindCount }: HeadToHead): number {
  return aheadCount + tiedCount + behindCount;
}

function computeHeadToHeads(games: readonly FinishedGame[], playerId: string): HeadToHead[] {
  const records = new Map<string, HeadToHead>();
  for (const game of games) {
    const totals = computeTotals(game);
    const playerTotal = getAt(totals, game.playerIds.indexOf(playerId));
    game.playerIds.forEach((opponentId, opponentIndex) => {
      if (opponentId === playerId) return;
      const record = records.get(opponentId) ?? {
        opponentId,
        aheadCount: 0,
        tiedCount: 0,
        behindCount: 0,
      };
      records.set(opponentId, record);

      const opponentTotal = getAt(totals, opponentIndex);
      if (playerTotal > opponentTotal) record.aheadCount += 1;
      else if (playerTotal === opponentTotal) record.tiedCount += 1;
      else record.behindCount += 1;
    });
  }
  return [...records.values()].sort((first, second) => countGames(second) - countGames(first));
}

/** Scratched and empty boxes count as 0. */
function computeBoxAverages(
  games: readonly FinishedGame[],
  playerId: string,
  ruleSet: RuleSetId
): BoxAverage[] {
  const sums: Partial<Record<BoxKey, number>> = {};
  for (const game of games) {
    const { boxKeys, values } = getColumn(game, playerId);
    boxKeys.forEach((boxKey, index) => {
      sums[boxKey] = (sums[boxKey] ?? 0) + getAt(values, index);
    });
  }
  return RULE_SETS[ruleSet].boxes.map((box) => ({
    box,
    average: (sums[box.key] ?? 0) / games.length,
  }));
}

/** Returns null when the player has no finished game in ruleSet. */
export function computePlayerStats(
  allGames: readonly FinishedGame[],
  playerId: string,
  ruleSet: RuleSetId
): PlayerStats | null {
  const games = filterByPlayer(filterByRuleSet(allGames, ruleSet), playerId);
  if (games.length === 0) return null;

  const totalSum = games.reduce((sum, game) => sum + computeTotal(game, playerId), 0);
  return {
    averageTotal: totalSum / games.length,
    recentTotals: getLatestGames(games, RECENT_GAME_COUNT)
      .map((game) => computeTotal(game, playerId))
      .reverse(),
    headToHeads: computeHeadToHeads(games, playerId),
    boxAverages: computeBoxAverages(games, playerId, ruleSet),
  };
}

/** Whether the player has earlier games in the rule set of game, and beats them all in game. */
export function isPersonalBest(
  allGames: readonly FinishedGame[],
  game: FinishedGame,
  playerId: string
): boolean {
  const total = computeTotal(game, playerId);
  const isEarlierGame = (otherGame: FinishedGame): boolean =>
    otherGame.ruleSet === game.ruleSet &&
    otherGame.playerIds.includes(playerId) &&
    isNewerGame(game, otherGame);
  return (
    allGames.some(isEarlierGame) &&
    !allGames.some((other) => isEarlierGame(other) && computeTotal(other, playerId) >= total)
  );
}
