import type { ViewStyle } from "react-native";
import {
  hasUpperBonus,
  isExtraFiveBox,
  RULE_SETS,
  type BoxDef,
  type RuleSetId,
} from "../../game/ruleSets";

export const MAX_GRID_FONT_SCALE = 1.5;
export const LABEL_INDENT = 10;

// All sizes are points at a fontScale of 1.
const LABEL_WIDTH = { min: 96, full: 130, max: 200 };
const COLUMN_WIDTH = { min: 52, preferred: 56, wide: 76 };
const HEADER_HEIGHT = 52;
const FOOTER_HEIGHT = 46;
const ROW_HEIGHTS = {
  box: { min: 34, max: 56 },
  extraFive: { min: 28, max: 34 },
  upperTotal: { min: 28, max: 40 },
  bonus: { min: 32, max: 44 },
  lowerTotal: { min: 28, max: 40 },
};

// Read-only cells are not touch targets, so rows can be lower unless compact labels wrap.
const MIN_READ_ONLY_ROW_HEIGHT = 29;

const MAX_LABEL_SHARE = 0.4;
const PREFERRED_COLUMN_COUNT = 4;
/** The visible part of the next column when the columns scroll. */
const PEEK_RATIO = 0.3;

type RowKind = keyof typeof ROW_HEIGHTS;

export type GridRow = { key: string; style: ViewStyle } & (
  { kind: "box"; box: BoxDef } | { kind: Exclude<RowKind, "box"> }
);

export interface GridLayout {
  /** The labels and every column apply the same row styles, which keeps their rows aligned. */
  rows: GridRow[];
  labelWidth: number;
  columnWidth: number;
  viewportWidth: number;
  /** Labels are short and have no dice. */
  isCompact: boolean;
  hasHiddenColumns: boolean;
  headerHeight: number;
  footerHeight: number;
  maxHeight: number;
}

interface GridConstraints {
  ruleSet: RuleSetId;
  playerCount: number;
  width: number;
  fontScale: number;
  /** A read-only grid has no +100 stepper. */
  isEditable: boolean;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function listRows(
  ruleSet: RuleSetId,
  scale: number,
  { isEditable, isCompact }: Record<"isEditable" | "isCompact", boolean>
): GridRow[] {
  function getStyle(kind: RowKind): ViewStyle {
    const { min: editableMin, max } = ROW_HEIGHTS[kind];
    const min =
      isEditable || isCompact ? editableMin : Math.min(editableMin, MIN_READ_ONLY_ROW_HEIGHT);
    // With flexGrow in proportion to the range, all rows reach their maximum together.
    return { height: min * scale, flexGrow: max - min };
  }
  function createRow(kind: Exclude<RowKind, "box">): GridRow {
    return { key: kind, kind, style: getStyle(kind) };
  }
  function listBoxRows(section: BoxDef["section"]): GridRow[] {
    return RULE_SETS[ruleSet].boxes
      .filter((box) => box.section === section)
      .flatMap((box): GridRow[] => [
        { key: box.key, kind: "box", box, style: getStyle("box") },
        ...(isEditable && isExtraFiveBox(ruleSet, box.key) ? [createRow("extraFive")] : []),
      ]);
  }
  return [
    ...listBoxRows("upper"),
    createRow("upperTotal"),
    ...(hasUpperBonus(ruleSet) ? [createRow("bonus")] : []),
    ...listBoxRows("lower"),
    createRow("lowerTotal"),
  ];
}

/** Labels shrink before columns do, and grow past their full width only beside wide columns. */
function computeLabelWidth(width: number, playerCount: number): number {
  const columnCount = Math.min(playerCount, PREFERRED_COLUMN_COUNT + PEEK_RATIO);
  return Math.max(
    clampValue(width - columnCount * COLUMN_WIDTH.preferred, LABEL_WIDTH.min, LABEL_WIDTH.full),
    Math.min(width - playerCount * COLUMN_WIDTH.wide, width * MAX_LABEL_SHARE, LABEL_WIDTH.max)
  );
}

function countVisibleColumns(viewportWidth: number, playerCount: number): number {
  const capacity = viewportWidth / COLUMN_WIDTH.min;
  return capacity >= playerCount ? playerCount : Math.floor(capacity - PEEK_RATIO) + PEEK_RATIO;
}

export function computeGridLayout({
  ruleSet,
  playerCount,
  width,
  fontScale,
  isEditable,
}: GridConstraints): GridLayout {
  const scale = clampValue(fontScale, 1, MAX_GRID_FONT_SCALE);
  const unscaledLabelWidth = computeLabelWidth(width / scale, playerCount);
  const labelWidth = Math.round(unscaledLabelWidth * scale);
  const viewportWidth = width - labelWidth;
  const visibleColumnCount = countVisibleColumns(viewportWidth / scale, playerCount);
  const isCompact = unscaledLabelWidth < LABEL_WIDTH.full;
  const rows = listRows(ruleSet, scale, { isEditable, isCompact });
  const maxRowsHeight = rows.reduce((height, row) => height + ROW_HEIGHTS[row.kind].max, 0);
  return {
    rows,
    labelWidth,
    columnWidth: viewportWidth / visibleColumnCount,
    viewportWidth,
    isCompact,
    hasHiddenColumns: visibleColumnCount < playerCount,
    headerHeight: HEADER_HEIGHT * scale,
    footerHeight: FOOTER_HEIGHT * scale,
    maxHeight: (HEADER_HEIGHT + maxRowsHeight + FOOTER_HEIGHT) * scale,
  };
}

/** The scroll offset nearest to offset that shows the column and a part of the next one. */
export function computeRevealOffset(
  { columnWidth, viewportWidth }: GridLayout,
  columnIndex: number,
  offset: number
): number {
  const minOffset = (columnIndex + 1 + PEEK_RATIO) * columnWidth - viewportWidth;
  return clampValue(offset, minOffset, columnIndex * columnWidth);
}
