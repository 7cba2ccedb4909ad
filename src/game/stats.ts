import { getAt } from "./arrays";
import { hasFiveOfAKind } from "./column";
import { hasUpperBonus } from "./ruleSets";
import { computeScore } from "./score";
import type { FinishedGame } from "./types";

const EMPTY_TALLY = {
  gameCount: 0,
  winCount: 0,
  totalSum: 0,
  bestTotal: 0,
  fiveOfAKindCount: 0,
  bonusGameCount: 0,
  bonusCount: 0,
};

type Tally = typeof EMPTY_TALLY;

export interface StatsRow {
  playerId: string;
  gameCount: number;
  winCount: number;
  winRate: number;
  averageTotal: number;
  bestTotal: number;
  fiveOfAKindCount: number;
  /** null when none of the player's games has an upper bonus. */
  bonusRate: number | null;
}

function addGame(tallies: Map<string, Tally>, game: FinishedGame): void {
  const scores = game.columns.map((column) => computeScore(game.ruleSet, column));
  const topTotal = Math.max(...scores.map((score) => score.total));
  game.playerIds.forEach((playerId, playerIndex) => {
    const { total, bonus } = getAt(scores, playerIndex);
    const column = getAt(game.columns, playerIndex);
    const tally = tallies.get(playerId) ?? { ...EMPTY_TALLY };
    tallies.set(playerId, tally);

    tally.gameCount += 1;
    tally.totalSum += total;
    tally.bestTotal = Math.max(tally.bestTotal, total);
    if (total === topTotal) tally.winCount += 1;
    if (hasFiveOfAKind(game.ruleSet, column)) tally.fiveOfAKindCount += 1 + column.extraFiveCount;
    if (hasUpperBonus(game.ruleSet)) tally.bonusGameCount += 1;
    if (bonus > 0) tally.bonusCount += 1;
  });
}

function toStatsRow(playerId: string, tally: Tally): StatsRow {
  const { totalSum, bonusGameCount, bonusCount, ...counts } = tally;
  return {
    playerId,
    ...counts,
    winRate: counts.winCount / counts.gameCount,
    averageTotal: totalSum / counts.gameCount,
    bonusRate: bonusGameCount === 0 ? null : bonusCount / bonusGameCount,
  };
}

/** One row for each player of games, sorted by wins, then by average. */
export function computeStats(games: readonly FinishedGame[]): StatsRow[] {
  const tallies = new Map<string, Tally>();
  for (const game of games) addGame(tallies, game);
  return Array.from(tallies, ([playerId, tally]) => toStatsRow(playerId, tally)).sort(
    (first, second) =>
      second.winCount - first.winCount ||
      second.averageTotal - first.averageTotal ||
      (first.playerId < second.playerId ? -1 : 1)
  );
}
