import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/AppText";
import { RadioIcon } from "../../components/RadioIcon";
import { Touchable } from "../../components/Touchable";
import { RULE_SET_IDS, RULE_SETS, type RuleSetId } from "../../game/ruleSets";
import { createThemedStyles } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";

// Below this width, the three cards fit one row only with smaller text.
const MIN_REGULAR_WIDTH = 360;

interface RuleSetCardsProps {
  value: RuleSetId;
  onChange(ruleSet: RuleSetId): void;
}

export function RuleSetCards({ value, onChange }: RuleSetCardsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isNarrow = width < MIN_REGULAR_WIDTH;

  function renderCard(ruleSet: RuleSetId): ReactNode {
    const { boxes, bonus } = RULE_SETS[ruleSet];
    const isSelected = ruleSet === value;
    const details = [
      t("newGame.boxCount", { count: boxes.length }),
      bonus === null ? t("newGame.noBonus") : t("common.bonus", { bonus }),
    ];
    return (
      <Touchable
        key={ruleSet}
        role="radio"
        aria-checked={isSelected}
        aria-label={t(`ruleSets.${ruleSet}`)}
        accessibilityHint={details.join(", ")}
        style={[styles.card, !isNarrow && styles.regularCard, isSelected && styles.selectedCard]}
        onPress={() => onChange(ruleSet)}
      >
        <RadioIcon isSelected={isSelected} />
        <AppText variant="figure" style={{ fontSize: isNarrow ? 13 : 14 }}>
          {t(`ruleSets.${ruleSet}`)}
        </AppText>
        <AppText variant="label" color="textSecondary" style={{ fontSize: isNarrow ? 11 : 12 }}>
          {details.join("\n")}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t("common.ruleSet")} style={styles.row}>
      {RULE_SET_IDS.map(renderCard)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  card: {
    flexGrow: 1,
    gap: 3,
    paddingVertical: spacing.md,
    paddingHorizontal: 5,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  regularCard: { minWidth: "28%", paddingHorizontal: 10 },
  selectedCard: { borderColor: colors.primary },
}));
