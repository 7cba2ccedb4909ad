import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { PlayerAvatar, usePlayerColor } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Bar } from "../../components/Bar";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import type { StatsRow } from "../../game/stats";
import { joinText } from "../../i18n/gameText";
import { useFormatters } from "../../i18n/useFormatters";
import { useStoreState } from "../../store/hooks";
import { spacing } from "../../theme/tokens";
import { useIsLargeText } from "../../theme/useIsLargeText";

interface FigureProps {
  label: string;
  value: string;
  isPrimary?: boolean;
}

interface StatsCardProps {
  name: string;
  row: StatsRow;
  onPress(): void;
}

function Figure({ label, value, isPrimary }: FigureProps): ReactNode {
  return (
    <View style={isPrimary && styles.primaryFigure}>
      <AppText variant={isPrimary ? "headline" : "title"}>{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function StatsCard({ name, row, onPress }: StatsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAverage, formatCount, formatPercent } = useFormatters();
  const color = usePlayerColor(row.playerId);
  const isLargeText = useIsLargeText();
  const isSaved = useStoreState((state) => state.players.some(({ id }) => id === row.playerId));
  const deletedLabel = !isSaved && t("stats.deleted");

  const record = t("stats.record", {
    wins: t("stats.winCount", { count: row.winCount }),
    games: t("stats.playedCount", { count: row.gameCount }),
  });
  const winRate = { label: t("stats.winRate"), value: formatPercent(row.winRate) };
  const otherFigures = [
    { label: t("stats.average"), value: formatAverage(row.averageTotal) },
    { label: t("stats.best"), value: `${row.bestTotal}` },
    { label: t("stats.fiveOfAKind"), value: formatCount(row.fiveOfAKindCount) },
    {
      label: t("stats.bonusRate"),
      value: row.bonusRate === null ? "—" : formatPercent(row.bonusRate),
    },
  ];
  const allFigures = [winRate, ...otherFigures];
  const figureTexts = allFigures.map(({ label, value }) => `${label} ${value}`);

  return (
    <Touchable
      aria-label={joinText([name, record, deletedLabel, ...figureTexts], ", ")}
      style={styles.container}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <PlayerAvatar playerId={row.playerId} name={name} size={40} />
          <View style={styles.player}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {record}
            </AppText>
            {deletedLabel && <Badge label={deletedLabel} />}
          </View>
          {!isLargeText && <Figure isPrimary {...winRate} />}
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
        <Bar value={row.winCount} maxValue={row.gameCount} color={color} />
        <View style={styles.figures}>
          {(isLargeText ? allFigures : otherFigures).map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm, marginBottom: spacing.xs },
  card: { gap: 10, paddingTop: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  player: { flex: 1, alignItems: "flex-start" },
  primaryFigure: { alignItems: "flex-end" },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: 6,
  },
});
