import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isExtraFiveBox, type BoxDef, type RuleSetId } from "../game/ruleSets";
import { createThemedStyles } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { BottomSheet, type BottomSheetControl } from "./BottomSheet";
import { BoxExample } from "./BoxExample";

interface BoxInfoSheetProps extends BottomSheetControl {
  ruleSet: RuleSetId;
  box: BoxDef;
}

export function BoxInfoSheet({ ruleSet, box, ...control }: BoxInfoSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheet title={t(`boxes.${box.key}`)} {...control}>
      <AppText>{t(`scoringRules.${box.ruleKey}`)}</AppText>
      <View style={styles.example}>
        <BoxExample box={box} />
      </View>
      {isExtraFiveBox(ruleSet, box.key) && (
        <AppText variant="label" color="textSecondary">
          {t("rules.extraFiveText")} {t("rules.jokerText")}
        </AppText>
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  example: {
    padding: spacing.lg,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
