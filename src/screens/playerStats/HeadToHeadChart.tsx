import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { PlayerAvatar, usePlayerColor } from "../../components/Avatar";
import type { HeadToHead } from "../../game/playerStats";
import { joinText } from "../../i18n/gameText";
import { useFormatters } from "../../i18n/useFormatters";
import { useColors } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { ChartCard } from "./ChartCard";
import { ChartRow } from "./ChartRow";

const AVERAGE_CHARACTER_WIDTH = 6.4;

interface HeadToHeadChartProps {
  playerId: string;
  records: HeadToHead[];
  getPlayerName(playerId: string): string;
}

function RecordBar({ playerId, record }: { playerId: string; record: HeadToHead }): ReactNode {
  const colors = useColors();
  const playerColor = usePlayerColor(playerId);
  const opponentColor = usePlayerColor(record.opponentId);
  const segments = [
    { flex: record.aheadCount, backgroundColor: playerColor },
    { flex: record.tiedCount, backgroundColor: colors.outline },
    { flex: record.behindCount, backgroundColor: opponentColor },
  ];
  return (
    <View style={styles.bar}>
      {segments.map(
        (segment, index) =>
          segment.flex > 0 && <View key={index} style={[styles.segment, segment]} />
      )}
    </View>
  );
}

export function HeadToHeadChart({
  playerId,
  records,
  getPlayerName,
}: HeadToHeadChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const rows = records.map((record) => {
    const name = getPlayerName(record.opponentId);
    const counts = {
      ahead: formatCount(record.aheadCount),
      tied: formatCount(record.tiedCount),
      behind: formatCount(record.behindCount),
    };
    const accessibleName = t("playerStats.opponentRecord", { name, ...counts });
    return { record, name, accessibleName, value: joinText(Object.values(counts)) };
  });
  const valueWidth = AVERAGE_CHARACTER_WIDTH * Math.max(...rows.map((row) => row.value.length));

  return (
    <ChartCard title={t("playerStats.headToHead")} legend={t("playerStats.headToHeadLegend")}>
      {rows.length === 0 && <AppText color="textSecondary">{t("playerStats.noOpponents")}</AppText>}
      {rows.map(({ record, ...row }) => (
        <ChartRow
          key={record.opponentId}
          leading={<PlayerAvatar playerId={record.opponentId} name={row.name} size={28} />}
          nameLineCount={1}
          valueWidth={valueWidth}
          {...row}
        >
          <RecordBar playerId={playerId} record={record} />
        </ChartRow>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2 },
  segment: { minWidth: 4, height: 10, borderRadius: radius.pill },
});
