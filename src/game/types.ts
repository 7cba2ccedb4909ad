import type { BoxKey, RuleSetId } from "./ruleSets";

export const GAME_STATUSES = ["active", "finished", "abandoned"] as const;

export interface Player {
  id: string;
  name: string;
  createdAt: string;
  colorIndex: number;
}

export interface Game {
  id: string;
  ruleSet: RuleSetId;
  status: (typeof GAME_STATUSES)[number];
  playerIds: string[];
  /** The names at the start of the game, in the order of playerIds. */
  playerNames: string[];
  activeIndex: number;
  startedAt: string;
  finishedAt: string | null;
  rematchOf: string | null;
  adRequested: boolean;
}

/** One player's scores: values[i] is the score in boxKeys[i], in the order entered. */
export interface Column {
  boxKeys: BoxKey[];
  values: number[];
  extraFiveCount: number;
}

/** A game with its scores, one column for each of playerIds. */
export interface Sheet extends Game {
  columns: Column[];
}

export interface FinishedGame extends Sheet {
  status: "finished";
  finishedAt: string;
}

export interface UndoStep {
  playerId: string;
  boxKey: BoxKey;
  previousValue: number | null;
  previousActiveIndex: number;
  previousExtraFiveCount: number;
}

/** The most recently started game, whatever its status. No other game can be edited. */
export interface CurrentGame extends Sheet {
  /** When each box was last written, by player index. */
  entryTimes: Partial<Record<BoxKey, string>>[];
  undoSteps: UndoStep[];
}

export interface CellAddress {
  playerIndex: number;
  boxKey: BoxKey;
}
