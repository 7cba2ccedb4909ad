import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { BoxDef } from "../game/ruleSets";
import { spacing } from "../theme/tokens";
import { AccessibleGroup } from "./AccessibleGroup";
import { AppText } from "./AppText";
import { Die } from "./Die";

/** The box's example roll. Dice that do not score are dimmed. */
export function BoxExample({ box }: { box: BoxDef }): ReactNode {
  const { t } = useTranslation();
  const { scoringDice, otherDice, value } = box.example;
  const dice = [...scoringDice, ...otherDice];
  return (
    <AccessibleGroup
      label={t("rules.example", { dice: dice.join(", "), value })}
      style={styles.row}
    >
      <View style={styles.dice}>
        {dice.map((face, index) => (
          <Die
            key={index}
            face={face}
            size={30}
            style={index >= scoringDice.length && styles.dimmed}
          />
        ))}
      </View>
      <View style={styles.points}>
        <AppText variant="title" color="primary">
          {value}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t("rules.points")}
        </AppText>
      </View>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  dice: { flexDirection: "row", gap: 5 },
  dimmed: { opacity: 0.35 },
  points: { flexDirection: "row", alignItems: "baseline", gap: 6 },
});
