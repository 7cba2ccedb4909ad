import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AccessibleGroup } from "../../components/AccessibleGroup";
import { AppText } from "../../components/AppText";
import { PlayerAvatar, usePlayerColor } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Bar } from "../../components/Bar";
import type { RankedPlayer } from "../../game/ranking";
import { joinText } from "../../i18n/gameText";
import { spacing } from "../../theme/tokens";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { useIsShortWindow } from "./useIsShortWindow";

const TOTAL_DIGIT_WIDTH = 18;

interface RankingRowProps {
  player: RankedPlayer;
  topTotal: number;
  isPersonalBest: boolean;
}

export function RankingRow({ player, topTotal, isPersonalBest }: RankingRowProps): ReactNode {
  const { t } = useTranslation();
  const { playerId, name, rank, total, isTied } = player;
  const color = usePlayerColor(playerId);
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  // Every row reserves the width of topTotal, so that the bars share one scale.
  const totalWidth = `${topTotal}`.length * TOTAL_DIGIT_WIDTH * useWindowDimensions().fontScale;
  const label = joinText(
    [
      t("result.rank", { rank, name, total }),
      isTied && t("result.tied"),
      isPersonalBest && t("result.personalBest"),
    ],
    ", "
  );
  return (
    <AccessibleGroup label={label} style={[styles.row, isShortWindow && styles.compactRow]}>
      <AppText variant="score" color="textSecondary" style={styles.rank}>
        {rank}
      </AppText>
      {!isLargeText && <PlayerAvatar playerId={playerId} name={name} size={36} />}
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          {isTied && <Badge label={t("result.tied")} />}
          {isPersonalBest && <Badge label={t("result.personalBest")} color="primary" />}
        </View>
        <Bar value={total} maxValue={topTotal} color={color} />
      </View>
      <AppText
        variant="headline"
        color={rank === 1 ? "primary" : "textPrimary"}
        style={[styles.total, { minWidth: totalWidth }]}
      >
        {total}
      </AppText>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 14 },
  compactRow: { paddingVertical: 6 },
  rank: { minWidth: 14 },
  details: { flex: 1, gap: 5 },
  nameRow: {
    minHeight: 24,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  total: { textAlign: "right" },
});
