import { RULE_SETS, type RuleSetId } from "./ruleSets";
import { DICE_COUNT } from "./scoringRules";
import type { Column, Sheet } from "./types";

export const BONUS_THRESHOLD = 63;
export const EXTRA_FIVE_POINTS = 100;
export const PAR_DICE_COUNT = 3;

const FACE_SUM = 1 + 2 + 3 + 4 + 5 + 6;

export interface ComputedScore {
  upperSum: number;
  bonus: number;
  parDelta: number;
  needForBonus: number;
  /** Whether the empty upper boxes can still supply needForBonus. */
  isBonusReachable: boolean;
  /** Includes the points for extra fives. */
  lowerSum: number;
  total: number;
}

export function computeScore(ruleSetId: RuleSetId, column: Column): ComputedScore {
  const ruleSet = RULE_SETS[ruleSetId];
  let upperSum = 0;
  let lowerSum = column.extraFiveCount * EXTRA_FIVE_POINTS;
  let filledFaceSum = 0;
  column.boxKeys.forEach((boxKey, index) => {
    const value = column.values[index] ?? 0;
    const face = ruleSet.boxesByKey[boxKey]?.face;
    if (face) {
      upperSum += value;
      filledFaceSum += face;
    } else {
      lowerSum += value;
    }
  });

  const needForBonus = Math.max(0, BONUS_THRESHOLD - upperSum);
  const bonus = needForBonus === 0 ? (ruleSet.bonus ?? 0) : 0;
  return {
    upperSum,
    bonus,
    parDelta: upperSum - PAR_DICE_COUNT * filledFaceSum,
    needForBonus,
    isBonusReachable: needForBonus <= DICE_COUNT * (FACE_SUM - filledFaceSum),
    lowerSum,
    total: upperSum + bonus + lowerSum,
  };
}

export function computeTotals(sheet: Sheet): number[] {
  return sheet.columns.map((column) => computeScore(sheet.ruleSet, column).total);
}
