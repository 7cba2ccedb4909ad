import { removeAt, replaceAt } from "./arrays";
import { RULE_SETS, type BoxKey, type RuleSetId } from "./ruleSets";
import type { Column } from "./types";

const MAX_EXTRA_FIVES = 12;

export const EMPTY_COLUMN: Column = { boxKeys: [], values: [], extraFiveCount: 0 };

/** Returns null for an empty box. */
export function getBoxValue(column: Column, boxKey: BoxKey): number | null {
  return column.values[column.boxKeys.indexOf(boxKey)] ?? null;
}

/** A value of null empties the box. */
export function setBoxValue(column: Column, boxKey: BoxKey, value: number | null): Column {
  const { boxKeys, values } = column;
  const index = boxKeys.indexOf(boxKey);
  if (value === null) {
    return { ...column, boxKeys: removeAt(boxKeys, index), values: removeAt(values, index) };
  }
  if (index === -1) {
    return { ...column, boxKeys: [...boxKeys, boxKey], values: [...values, value] };
  }
  return { ...column, values: replaceAt(values, index, value) };
}

export function isColumnFull(ruleSet: RuleSetId, column: Column): boolean {
  return column.boxKeys.length === RULE_SETS[ruleSet].boxes.length;
}

export function hasFiveOfAKind(ruleSet: RuleSetId, column: Column): boolean {
  return (getBoxValue(column, RULE_SETS[ruleSet].fiveOfAKindKey) ?? 0) > 0;
}

/** Returns 0 unless the rule set has extra fives and the five-of-a-kind box holds 50. */
export function getMaxExtraFives(ruleSet: RuleSetId, column: Column): number {
  return RULE_SETS[ruleSet].hasExtraFives && hasFiveOfAKind(ruleSet, column) ? MAX_EXTRA_FIVES : 0;
}

export function isAllowedExtraFiveCount(
  ruleSet: RuleSetId,
  column: Column,
  count: number
): boolean {
  return Number.isInteger(count) && count >= 0 && count <= getMaxExtraFives(ruleSet, column);
}
