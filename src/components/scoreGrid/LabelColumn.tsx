import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getBoxValue } from "../../game/column";
import { hasUpperBonus, RULE_SETS, type BoxDef, type RuleSetId } from "../../game/ruleSets";
import { BONUS_THRESHOLD } from "../../game/score";
import type { Column } from "../../game/types";
import { BoxLabel } from "./BoxLabel";
import { LABEL_INDENT, type GridLayout, type GridRow } from "./gridLayout";
import { GridText } from "./GridText";
import { RowFrame } from "./RowFrame";

interface LabelColumnProps {
  ruleSet: RuleSetId;
  layout: GridLayout;
  /** The labels of this column's empty boxes are bold. */
  activeColumn: Column | undefined;
  onBoxPress(box: BoxDef): void;
}

export function LabelColumn({
  ruleSet,
  layout,
  activeColumn,
  onBoxPress,
}: LabelColumnProps): ReactNode {
  const { t } = useTranslation();
  const { rows, labelWidth, isCompact } = layout;
  const bonus = RULE_SETS[ruleSet].bonus ?? 0;
  const upperTotalAndPar = t(isCompact ? "grid.shortUpperTotalAndPar" : "grid.upperTotalAndPar");
  const captions = {
    upperTotal: hasUpperBonus(ruleSet) ? upperTotalAndPar : t("grid.upperTotal"),
    bonus: t(isCompact ? "common.bonus" : "grid.bonus", { bonus, threshold: BONUS_THRESHOLD }),
    extraFive: t("grid.extraFiveHint"),
    lowerTotal: t("grid.lowerTotal"),
  };

  function renderLabel(row: GridRow): ReactNode {
    if (row.kind === "box") {
      const isBold = activeColumn !== undefined && getBoxValue(activeColumn, row.box.key) === null;
      return <BoxLabel box={row.box} isBold={isBold} isCompact={isCompact} onPress={onBoxPress} />;
    }
    if (row.kind === "extraFive") {
      return (
        <GridText variant="caption" color="textSecondary" numberOfLines={2} style={styles.hint}>
          {captions.extraFive}
        </GridText>
      );
    }
    return (
      <View style={styles.subtotal}>
        <GridText variant="label" color="textSecondary">
          {captions[row.kind]}
        </GridText>
      </View>
    );
  }

  return (
    <View style={{ width: labelWidth }}>
      {rows.map((row) => (
        <RowFrame key={row.key} row={row}>
          {renderLabel(row)}
        </RowFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingLeft: LABEL_INDENT, marginTop: -3 },
  subtotal: { flex: 1, justifyContent: "center", paddingLeft: LABEL_INDENT },
});
