import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ComputedScore } from "../../game/score";
import { formatDelta } from "../../i18n/gameText";
import type { ColorToken } from "../../theme/tokens";
import { AccessibleGroup } from "../AccessibleGroup";
import { Icon } from "../Icon";
import { GridText } from "./GridText";

interface SubtotalCellProps {
  name: string;
  score: ComputedScore;
}

function getParColor(parDelta: number): ColorToken {
  if (parDelta === 0) return "textSecondary";
  return parDelta > 0 ? "positive" : "negative";
}

export function UpperTotalCell({
  name,
  score,
  hasPar,
}: SubtotalCellProps & { hasPar: boolean }): ReactNode {
  const { t } = useTranslation();
  const value = score.upperSum;
  const parDelta = formatDelta(score.parDelta);
  const label = hasPar
    ? t("grid.playerUpperTotalAndPar", { name, value, parDelta })
    : t("grid.playerUpperTotal", { name, value });
  return (
    <AccessibleGroup label={label} style={[styles.cell, styles.inline]}>
      <GridText variant="figure">{value}</GridText>
      {hasPar && (
        <GridText variant="smallFigure" color={getParColor(score.parDelta)}>
          {parDelta}
        </GridText>
      )}
    </AccessibleGroup>
  );
}

export function BonusCell({
  name,
  score,
  isFinal,
}: SubtotalCellProps & { isFinal: boolean }): ReactNode {
  const { t } = useTranslation();
  const { bonus, needForBonus: points, isBonusReachable } = score;
  if (bonus > 0 || isFinal) {
    return (
      <AccessibleGroup
        label={t("grid.playerBonus", { name, bonus })}
        style={[styles.cell, styles.inline]}
      >
        {bonus > 0 && <Icon name="check-circle" size={14} color="positive" />}
        <GridText variant="figure" color={bonus > 0 ? "positive" : "textSecondary"}>
          {bonus}
        </GridText>
      </AccessibleGroup>
    );
  }
  const label = t(isBonusReachable ? "grid.playerNeed" : "grid.playerOutOfReach", { name, points });
  return (
    <AccessibleGroup label={label} style={styles.cell}>
      <GridText
        variant="captionStrong"
        color={isBonusReachable ? "textPrimary" : "textSecondary"}
        style={styles.note}
      >
        {t("grid.need", { points })}
      </GridText>
      <GridText
        variant="caption"
        color="textSecondary"
        style={[styles.note, !isBonusReachable && styles.longNote]}
      >
        {t(isBonusReachable ? "grid.forBonus" : "grid.outOfReach")}
      </GridText>
    </AccessibleGroup>
  );
}

export function LowerTotalCell({ name, score }: SubtotalCellProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AccessibleGroup
      label={t("grid.playerLowerTotal", { name, value: score.lowerSum })}
      style={styles.cell}
    >
      <GridText variant="figure">{score.lowerSum}</GridText>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
  inline: { flexDirection: "row", gap: 3 },
  note: { fontSize: 10, lineHeight: 13 },
  longNote: { fontSize: 9, letterSpacing: -0.15 },
});
