import { getAt, replaceAt } from "./arrays";
import { getBoxValue, getMaxExtraFives, isAllowedExtraFiveCount, setBoxValue } from "./column";
import { assertStatus, finishGame } from "./lifecycle";
import { isAllowedValue, RULE_SETS } from "./ruleSets";
import { isSheetFull, moveTurn } from "./turns";
import type { CellAddress, CurrentGame, UndoStep } from "./types";

const MAX_UNDO_STEPS = 50;

export interface ChangeContext {
  autoTurn: boolean;
  /** ISO time of the change. */
  timestamp: string;
}

interface CellContent {
  value: number | null;
  extraFiveCount: number;
}

/** The change that the next Undo takes back. */
export type LastChange = CellAddress &
  ({ kind: "score"; value: number } | { kind: "clear" } | { kind: "extraFive"; delta: number });

function readCell(game: CurrentGame, { playerIndex, boxKey }: CellAddress): CellContent {
  const column = getAt(game.columns, playerIndex);
  return { value: getBoxValue(column, boxKey), extraFiveCount: column.extraFiveCount };
}

function writeCell(
  game: CurrentGame,
  { playerIndex, boxKey }: CellAddress,
  content: CellContent,
  timestamp: string
): CurrentGame {
  const column = setBoxValue(getAt(game.columns, playerIndex), boxKey, content.value);
  // Changing or clearing a 50 lowers the maximum to 0, which resets the count.
  const extraFiveCount = Math.min(content.extraFiveCount, getMaxExtraFives(game.ruleSet, column));
  const times = { ...game.entryTimes[playerIndex], [boxKey]: timestamp };
  return {
    ...game,
    columns: replaceAt(game.columns, playerIndex, { ...column, extraFiveCount }),
    entryTimes: replaceAt(game.entryTimes, playerIndex, times),
  };
}

function pushUndoStep(game: CurrentGame, cell: CellAddress): CurrentGame {
  const { value, extraFiveCount } = readCell(game, cell);
  const step: UndoStep = {
    playerId: getAt(game.playerIds, cell.playerIndex),
    boxKey: cell.boxKey,
    previousValue: value,
    previousActiveIndex: game.activeIndex,
    previousExtraFiveCount: extraFiveCount,
  };
  return { ...game, undoSteps: [...game.undoSteps, step].slice(-MAX_UNDO_STEPS) };
}

function getStepCell(game: CurrentGame, step: UndoStep): CellAddress {
  return { playerIndex: game.playerIds.indexOf(step.playerId), boxKey: step.boxKey };
}

/** Fills, corrects or (with a value of null) clears a box. Filling the last one ends the game. */
export function setEntry(
  game: CurrentGame,
  cell: CellAddress,
  value: number | null,
  { autoTurn, timestamp }: ChangeContext
): CurrentGame {
  assertStatus(game, "active");
  if (value !== null && !isAllowedValue(game.ruleSet, cell.boxKey, value)) {
    throw new RangeError(
      `value ${value} is not allowed for boxKey ${cell.boxKey} in ruleSet ${game.ruleSet}`
    );
  }
  const previous = readCell(game, cell);
  if (previous.value === value) return game;

  const changedGame = writeCell(pushUndoStep(game, cell), cell, { ...previous, value }, timestamp);
  const wasEmpty = previous.value === null;
  if (wasEmpty && isSheetFull(changedGame)) return finishGame(changedGame, timestamp);

  const endsTurn = autoTurn && wasEmpty && cell.playerIndex === game.activeIndex;
  const nextIndex = (game.activeIndex + 1) % game.playerIds.length;
  return moveTurn(changedGame, endsTurn ? nextIndex : game.activeIndex, autoTurn);
}

/** Adds or removes one extra five of a kind. A step past either limit changes nothing. */
export function stepExtraFives(
  game: CurrentGame,
  playerIndex: number,
  delta: 1 | -1,
  { timestamp }: ChangeContext
): CurrentGame {
  assertStatus(game, "active");
  const cell = { playerIndex, boxKey: RULE_SETS[game.ruleSet].fiveOfAKindKey };
  const previous = readCell(game, cell);
  const extraFiveCount = previous.extraFiveCount + delta;
  if (!isAllowedExtraFiveCount(game.ruleSet, getAt(game.columns, playerIndex), extraFiveCount)) {
    return game;
  }
  return writeCell(pushUndoStep(game, cell), cell, { ...previous, extraFiveCount }, timestamp);
}

export function undoLastStep(
  game: CurrentGame,
  { autoTurn, timestamp }: ChangeContext
): CurrentGame {
  assertStatus(game, "active");
  const step = game.undoSteps.at(-1);
  if (!step) return game;

  const restoredGame = writeCell(
    { ...game, undoSteps: game.undoSteps.slice(0, -1) },
    getStepCell(game, step),
    { value: step.previousValue, extraFiveCount: step.previousExtraFiveCount },
    timestamp
  );
  return moveTurn(restoredGame, step.previousActiveIndex, autoTurn);
}

export function getLastChange(game: CurrentGame): LastChange | null {
  const step = game.undoSteps.at(-1);
  if (!step) return null;

  const cell = getStepCell(game, step);
  const { value, extraFiveCount } = readCell(game, cell);
  if (value === null) return { ...cell, kind: "clear" };
  if (value !== step.previousValue) return { ...cell, kind: "score", value };
  return { ...cell, kind: "extraFive", delta: extraFiveCount - step.previousExtraFiveCount };
}
