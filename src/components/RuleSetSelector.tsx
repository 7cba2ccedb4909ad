import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { RuleSetFilter } from "../game/history";
import { RULE_SET_IDS } from "../game/ruleSets";
import { spacing } from "../theme/tokens";
import { SegmentedControl } from "./SegmentedControl";

export const RULE_SET_FILTERS: readonly RuleSetFilter[] = ["all", ...RULE_SET_IDS];

interface RuleSetSelectorProps<T> {
  options: readonly T[];
  value: T;
  onChange(option: NoInfer<T>): void;
}

/** The rule-set control between a screen's header and its list. */
export function RuleSetSelector<T extends RuleSetFilter>(
  props: RuleSetSelectorProps<T>
): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t("common.ruleSet")}
        getOptionLabel={(option: RuleSetFilter) => t(`ruleSets.${option}`)}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
