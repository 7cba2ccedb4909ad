import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { BoxDef } from "../../game/ruleSets";
import { Die } from "../Die";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { LABEL_INDENT } from "./gridLayout";
import { GridText } from "./GridText";

interface BoxLabelProps {
  box: BoxDef;
  isBold: boolean;
  isCompact: boolean;
  onPress(box: BoxDef): void;
}

export const BoxLabel = memo(function BoxLabel({
  box,
  isBold,
  isCompact,
  onPress,
}: BoxLabelProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`boxes.${box.key}`);
  return (
    <Touchable
      aria-label={t("grid.aboutBox", { box: name })}
      style={styles.label}
      onPress={() => onPress(box)}
    >
      {box.face !== null && !isCompact && <Die face={box.face} size={20} style={styles.die} />}
      <GridText
        variant={isBold ? "labelStrong" : "label"}
        color={isBold ? "textPrimary" : "textSecondary"}
        numberOfLines={2}
        style={[styles.text, isCompact && styles.compactText]}
      >
        {isCompact ? t(`shortBoxes.${box.key}`) : name}
      </GridText>
      <Icon name="info-outline" size={14} color="outline" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: LABEL_INDENT,
    paddingRight: 3,
  },
  die: { marginRight: 7 },
  // The negative margin gives two lines room in the lowest row.
  text: { flex: 1, lineHeight: 17, marginVertical: -3 },
  compactText: { fontSize: 12, lineHeight: 15 },
});
