import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { getBoxValue, getMaxExtraFives } from "../../game/column";
import { hasUpperBonus, isExtraFiveBox, type BoxDef, type RuleSetId } from "../../game/ruleSets";
import { computeScore } from "../../game/score";
import type { Column } from "../../game/types";
import { createThemedStyles } from "../../theme/theme";
import { ExtraFiveStepper } from "./ExtraFiveStepper";
import type { GridLayout, GridRow } from "./gridLayout";
import { RowFrame } from "./RowFrame";
import { IsActiveColumnContext, ScoreCell } from "./ScoreCell";
import { BonusCell, LowerTotalCell, UpperTotalCell } from "./subtotalCells";

export interface ColumnHandlers {
  onCellPress?: (playerIndex: number, box: BoxDef) => void;
  onExtraFiveStep?: (playerIndex: number, delta: 1 | -1) => void;
}

interface PlayerColumnProps extends ColumnHandlers {
  ruleSet: RuleSetId;
  layout: GridLayout;
  playerIndex: number;
  playerName: string;
  column: Column;
  isActive: boolean;
}

export const PlayerColumn = memo(function PlayerColumn({
  ruleSet,
  layout,
  playerIndex,
  playerName,
  column,
  isActive,
  onCellPress,
  onExtraFiveStep,
}: PlayerColumnProps): ReactNode {
  const styles = useStyles();
  const score = computeScore(ruleSet, column);

  function renderCell(row: GridRow): ReactNode {
    switch (row.kind) {
      case "box":
        return (
          <ScoreCell
            playerIndex={playerIndex}
            playerName={playerName}
            box={row.box}
            value={getBoxValue(column, row.box.key)}
            extraFiveCount={isExtraFiveBox(ruleSet, row.box.key) ? column.extraFiveCount : 0}
            onPress={onCellPress}
          />
        );
      case "extraFive":
        return (
          <ExtraFiveStepper
            playerName={playerName}
            count={column.extraFiveCount}
            maxCount={getMaxExtraFives(ruleSet, column)}
            onStep={(delta) => onExtraFiveStep?.(playerIndex, delta)}
          />
        );
      case "upperTotal":
        return <UpperTotalCell name={playerName} score={score} hasPar={hasUpperBonus(ruleSet)} />;
      case "bonus":
        return <BonusCell name={playerName} score={score} isFinal={!onCellPress} />;
      case "lowerTotal":
        return <LowerTotalCell name={playerName} score={score} />;
    }
  }

  return (
    <View collapsable={false} style={[{ width: layout.columnWidth }, isActive && styles.active]}>
      <IsActiveColumnContext value={isActive}>
        {layout.rows.map((row) => (
          <RowFrame key={row.key} row={row} isActive={isActive}>
            {renderCell(row)}
          </RowFrame>
        ))}
      </IsActiveColumnContext>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  active: { backgroundColor: colors.activeColumn },
}));
