import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AccessibleGroup } from "../../components/AccessibleGroup";
import { AppText } from "../../components/AppText";
import { useFormatters } from "../../i18n/useFormatters";
import { createThemedStyles } from "../../theme/theme";
import { spacing } from "../../theme/tokens";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { ChartCard } from "./ChartCard";

const MAX_BAR_HEIGHT = 106;

interface RecentTotalsChartProps {
  totals: number[];
  averageTotal: number;
}

export function RecentTotalsChart({ totals, averageTotal }: RecentTotalsChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAverage } = useFormatters();
  // Large figures do not fit above the bars, so they are listed below the chart.
  const isLargeText = useIsLargeText();
  const topTotal = Math.max(...totals, 1);
  // Four digits are wider than a bar, so every other figure is raised.
  const isStaggered = topTotal >= 1000;
  const description = t("playerStats.recentTotals", { totals: totals.join(", ") });
  return (
    <ChartCard
      hasAccent
      title={t("playerStats.recentGames", { count: totals.length })}
      legend={t("playerStats.allTimeAverage", { average: formatAverage(averageTotal) })}
    >
      <AccessibleGroup label={description} style={styles.chart}>
        <View style={styles.columns}>
          {totals.map((total, index) => (
            <View key={index} style={styles.column}>
              {!isLargeText && (
                <AppText
                  variant="smallFigure"
                  color="textSecondary"
                  style={[styles.total, isStaggered && index % 2 === 1 && styles.raisedTotal]}
                >
                  {total}
                </AppText>
              )}
              <View
                style={[
                  styles.bar,
                  { height: (MAX_BAR_HEIGHT * total) / topTotal },
                  total === topTotal && styles.topBar,
                ]}
              />
            </View>
          ))}
        </View>
        {isLargeText && <AppText variant="label">{description}</AppText>}
      </AccessibleGroup>
    </ChartCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: spacing.sm },
  columns: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: spacing.xs,
  },
  column: { flex: 1, maxWidth: 56, gap: 2 },
  total: { marginHorizontal: -spacing.sm, fontSize: 10, textAlign: "center" },
  raisedTotal: { marginBottom: spacing.md },
  bar: { minHeight: 3, borderRadius: 6, backgroundColor: colors.outline },
  topBar: { backgroundColor: colors.primary },
}));
