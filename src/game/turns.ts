import { getAt } from "./arrays";
import { isColumnFull } from "./column";
import { RULE_SETS } from "./ruleSets";
import type { CurrentGame, Sheet } from "./types";

export function isSheetFull(sheet: Sheet): boolean {
  return sheet.columns.every((column) => isColumnFull(sheet.ruleSet, column));
}

export function hasEntries(sheet: Sheet): boolean {
  return sheet.columns.some((column) => column.boxKeys.length > 0);
}

export function getRoundCount(sheet: Sheet): number {
  return RULE_SETS[sheet.ruleSet].boxes.length;
}

export function getRound(sheet: Sheet): number {
  const filledCounts = sheet.columns.map((column) => column.boxKeys.length);
  return Math.min(Math.min(...filledCounts) + 1, getRoundCount(sheet));
}

/** The first column with an empty box, searching from startIndex and wrapping around. */
function findOpenColumnIndex(sheet: Sheet, startIndex: number): number | undefined {
  return sheet.columns
    .map((_, offset) => (startIndex + offset) % sheet.columns.length)
    .find((index) => !isColumnFull(sheet.ruleSet, getAt(sheet.columns, index)));
}

/** Gives playerIndex the turn. With autoTurn, a full column passes it to the next open one. */
export function moveTurn(game: CurrentGame, playerIndex: number, autoTurn: boolean): CurrentGame {
  const activeIndex = autoTurn
    ? (findOpenColumnIndex(game, playerIndex) ?? playerIndex)
    : playerIndex;
  return activeIndex === game.activeIndex ? game : { ...game, activeIndex };
}

/** Like moveTurn, but the turn stays where it is when playerIndex cannot take it. */
export function giveTurn(game: CurrentGame, playerIndex: number, autoTurn: boolean): CurrentGame {
  const changedGame = moveTurn(game, playerIndex, autoTurn);
  return changedGame.activeIndex === playerIndex ? changedGame : game;
}
