import { getAt } from "./arrays";
import { computeTotals } from "./score";
import type { Sheet } from "./types";

export interface RankedPlayer {
  playerId: string;
  name: string;
  total: number;
  /** Tied players share a rank: totals 200, 200, 150 rank 1, 1, 3. */
  rank: number;
  isTied: boolean;
}

/** Best total first; tied players stay in turn order. */
export function rankPlayers(sheet: Sheet): RankedPlayer[] {
  const totals = computeTotals(sheet);
  return totals
    .map((total, playerIndex) => ({
      playerId: getAt(sheet.playerIds, playerIndex),
      name: getAt(sheet.playerNames, playerIndex),
      total,
      rank: 1 + totals.filter((otherTotal) => otherTotal > total).length,
      isTied: totals.indexOf(total) !== totals.lastIndexOf(total),
    }))
    .sort((first, second) => first.rank - second.rank);
}

export function getWinners(sheet: Sheet): RankedPlayer[] {
  return rankPlayers(sheet).filter((player) => player.rank === 1);
}
