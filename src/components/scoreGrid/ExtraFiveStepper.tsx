import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EXTRA_FIVE_POINTS } from "../../game/score";
import { formatDelta } from "../../i18n/gameText";
import { createThemedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { GridText } from "./GridText";

interface ExtraFiveStepperProps {
  playerName: string;
  count: number;
  maxCount: number;
  isLarge?: boolean;
  onStep(delta: 1 | -1): void;
}

export function ExtraFiveStepper({
  playerName,
  count,
  maxCount,
  isLarge,
  onStep,
}: ExtraFiveStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const Label = isLarge ? AppText : GridText;
  const variant = isLarge ? "title" : "smallFigure";
  const canAdd = count < maxCount;
  return (
    <View style={[styles.stepper, isLarge ? styles.large : styles.small]}>
      <Touchable
        aria-label={t("grid.removeExtraFive", { name: playerName })}
        disabled={count === 0}
        style={styles.button}
        onPress={() => onStep(-1)}
      >
        <Label variant={variant}>−</Label>
      </Touchable>
      <Touchable
        aria-label={t("grid.addExtraFive", { name: playerName })}
        disabled={!canAdd}
        style={[styles.button, styles.addButton, canAdd && styles.enabledAddButton]}
        onPress={() => onStep(1)}
      >
        <Label
          variant={variant}
          color={canAdd ? "onPrimary" : "textPrimary"}
          style={styles.addLabel}
        >
          {formatDelta(EXTRA_FIVE_POINTS)}
        </Label>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: "row", overflow: "hidden" },
  small: {
    flex: 1,
    width: "96%",
    maxWidth: 140,
    alignSelf: "center",
    marginVertical: 2,
    borderRadius: radius.cell,
  },
  large: { width: "50%", minHeight: 50, borderRadius: radius.tile },
  button: {
    flex: 2,
    minWidth: 24,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceVariant,
  },
  addButton: { flex: 3 },
  enabledAddButton: { backgroundColor: colors.primary },
  addLabel: { letterSpacing: -0.4 },
}));
