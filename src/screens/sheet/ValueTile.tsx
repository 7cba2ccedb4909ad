import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Die } from "../../components/Die";
import { Touchable } from "../../components/Touchable";
import { createRange } from "../../game/arrays";
import { PAR_DICE_COUNT } from "../../game/score";
import { DICE_COUNT } from "../../game/scoringRules";
import { createThemedStyles } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";

const MAX_DIE_SIZE = 18;
const DIE_GAP = 2;

interface ValueTileProps {
  value: number;
  /** For an upper box, the tile shows value as dice of this face. */
  face: number | null;
  width: number;
  isLarge: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function ValueTile({
  value,
  face,
  width,
  isLarge,
  isSelected,
  onPress,
}: ValueTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isScratch = value === 0;
  const color = isSelected ? "onPrimary" : "textPrimary";
  const dieSize = Math.min(MAX_DIE_SIZE, Math.floor((width - spacing.sm) / DICE_COUNT) - DIE_GAP);
  return (
    <Touchable
      aria-label={isScratch ? `0, ${t("picker.scratch")}` : `${value}`}
      accessibilityState={{ selected: isSelected }}
      ignoresDoubleTap
      style={[
        styles.tile,
        { width },
        isLarge ? styles.large : styles.small,
        isScratch && styles.scratch,
        isSelected && styles.selected,
      ]}
      onPress={onPress}
    >
      <AppText variant={isLarge ? "headline" : "title"} color={color}>
        {value}
      </AppText>
      {isScratch && (
        <AppText variant={isLarge ? "labelStrong" : "bodyStrong"} color={color}>
          {t("picker.scratch")}
        </AppText>
      )}
      {face !== null && !isScratch && (
        <View style={styles.dice}>
          {createRange(1, value / face).map((dieNumber) => (
            <Die key={dieNumber} face={face} size={dieSize} />
          ))}
        </View>
      )}
      {face !== null && value === PAR_DICE_COUNT * face && (
        <AppText variant="overline" color={isSelected ? "onPrimary" : "primary"} style={styles.par}>
          {t("picker.par")}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
  large: { minHeight: 92, paddingVertical: spacing.lg },
  small: {
    minHeight: 50,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    rowGap: 0,
  },
  scratch: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dice: { minHeight: MAX_DIE_SIZE, flexDirection: "row", alignItems: "center", gap: DIE_GAP },
  par: { position: "absolute", top: 6, right: spacing.sm },
}));
