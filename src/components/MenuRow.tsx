import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface MenuRowProps extends AccessibilityProps {
  icon?: IconName;
  label: string;
  hint?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  ignoresDoubleTap?: boolean;
  onPress(): void;
}

export function MenuRow({
  icon,
  label,
  hint,
  trailing,
  isDestructive,
  ...props
}: MenuRowProps): ReactNode {
  return (
    <Touchable aria-label={label} accessibilityHint={hint} style={styles.row} {...props}>
      {icon && <Icon name={icon} size={22} color={isDestructive ? "negative" : "primary"} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? "negative" : "textPrimary"}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="label" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
