import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePlayerColor } from "../../components/Avatar";
import { Bar } from "../../components/Bar";
import { Die } from "../../components/Die";
import type { BoxAverage } from "../../game/playerStats";
import { PAR_DICE_COUNT } from "../../game/score";
import { useFormatters } from "../../i18n/useFormatters";
import { createThemedStyles } from "../../theme/theme";
import { ChartCard } from "./ChartCard";
import { ChartRow } from "./ChartRow";

interface BoxAveragesChartProps {
  playerId: string;
  boxAverages: BoxAverage[];
  hasPar: boolean;
}

interface BoxAverageRowProps extends BoxAverage {
  color: string;
  hasPar: boolean;
}

function BoxAverageRow({ box, average, color, hasPar }: BoxAverageRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAverage } = useFormatters();
  const maxValue = Math.max(...box.getAllowedValues());
  const par = hasPar && box.face !== null ? PAR_DICE_COUNT * box.face : null;
  const text = { box: t(`boxes.${box.key}`), average: formatAverage(average) };
  return (
    <ChartRow
      accessibleName={
        par === null
          ? t("playerStats.boxAverage", text)
          : t("playerStats.boxAverageAndPar", { ...text, par })
      }
      leading={box.face !== null && <Die face={box.face} size={20} />}
      name={text.box}
      nameLineCount={2}
      value={text.average}
      valueWidth={34}
    >
      <Bar value={average} maxValue={maxValue} color={color} height={10} />
      {par !== null && <View style={[styles.parMark, { left: `${(100 * par) / maxValue}%` }]} />}
    </ChartRow>
  );
}

export function BoxAveragesChart({
  playerId,
  boxAverages,
  hasPar,
}: BoxAveragesChartProps): ReactNode {
  const { t } = useTranslation();
  const color = usePlayerColor(playerId);
  return (
    <ChartCard
      title={t("playerStats.boxAverages")}
      legend={hasPar ? t("playerStats.parLegend") : undefined}
    >
      {boxAverages.map(({ box, average }) => (
        <BoxAverageRow key={box.key} box={box} average={average} color={color} hasPar={hasPar} />
      ))}
    </ChartCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  parMark: {
    position: "absolute",
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.textPrimary,
  },
}));
