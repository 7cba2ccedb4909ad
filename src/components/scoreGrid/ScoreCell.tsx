import { createContext, memo, use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { BoxDef } from "../../game/ruleSets";
import { EXTRA_FIVE_POINTS } from "../../game/score";
import { formatDelta } from "../../i18n/gameText";
import { createThemedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { AccessibleGroup } from "../AccessibleGroup";
import { ScaleIn } from "../ScaleIn";
import { Touchable } from "../Touchable";
import { GridText } from "./GridText";

/** A context and not a prop, so that a change of turn re-renders only the empty cells' outlines. */
export const IsActiveColumnContext = createContext(false);

interface ScoreProps {
  value: number | null;
  extraPoints: string | undefined;
}

interface ScoreCellProps {
  value: number | null;
  extraFiveCount: number;
  box: BoxDef;
  playerIndex: number;
  playerName: string;
  /** Without it the cell is read-only. */
  onPress?: (playerIndex: number, box: BoxDef) => void;
}

function Score({ value, extraPoints }: ScoreProps): ReactNode {
  return (
    <GridText variant="score" color={value ? "textPrimary" : "textSecondary"}>
      {value ?? "–"}
      {extraPoints !== undefined && (
        <GridText variant="smallFigure" color="positive" style={EXTRA_POINTS_STYLE}>
          {extraPoints}
        </GridText>
      )}
    </GridText>
  );
}

function EmptyOutline(): ReactNode {
  const styles = useStyles();
  const isActive = use(IsActiveColumnContext);
  return <View style={[styles.outline, isActive && styles.activeOutline]} />;
}

export const ScoreCell = memo(function ScoreCell({
  box,
  playerIndex,
  value,
  extraFiveCount,
  playerName,
  onPress,
}: ScoreCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [initialValue] = useState(value);

  const names = { name: playerName, box: t(`boxes.${box.key}`) };
  const label =
    value === null ? t("grid.emptyCell", names) : t("grid.filledCell", { ...names, value });
  const extraPoints =
    extraFiveCount > 0 ? formatDelta(extraFiveCount * EXTRA_FIVE_POINTS) : undefined;
  const score = <Score value={value} extraPoints={extraPoints} />;

  if (!onPress) {
    return (
      <AccessibleGroup label={label} accessibilityValue={{ text: extraPoints }} style={styles.cell}>
        {score}
      </AccessibleGroup>
    );
  }

  function renderContent(): ReactNode {
    if (value === null) return <EmptyOutline />;
    if (value === initialValue) return score;
    return (
      <ScaleIn key={value} initialScale={1.6}>
        {score}
      </ScaleIn>
    );
  }

  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: extraPoints }}
      ignoresDoubleTap
      style={styles.cell}
      onPress={() => onPress(playerIndex, box)}
    >
      {renderContent()}
    </Touchable>
  );
});

// "50+1200" has to fit the narrowest column.
const EXTRA_POINTS_STYLE = { letterSpacing: -0.6 };

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
  outline: {
    flex: 1,
    alignSelf: "stretch",
    marginHorizontal: 5,
    marginVertical: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.cell,
  },
  activeOutline: { borderWidth: 2, borderColor: colors.primary },
}));
