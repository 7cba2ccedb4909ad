import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { radius, spacing, type ColorToken } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  outlined: "textPrimary",
  destructive: "negative",
  tonal: "textPrimary",
  plain: "textPrimary",
} satisfies Record<string, ColorToken>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = "primary",
  icon,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const isSmall = variant === "tonal" || variant === "plain";
  return (
    <Touchable
      aria-label={label}
      ignoresDoubleTap
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {icon && <Icon name={icon} size={isSmall ? 18 : 24} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        style={[styles.label, isSmall && styles.smallLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  primary: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  destructive: { borderWidth: 1, borderColor: colors.outline },
  tonal: { minHeight: 48, paddingHorizontal: spacing.sm, backgroundColor: colors.surface },
  plain: { minHeight: 48 },
  label: { flexShrink: 1, fontSize: 16, textAlign: "center" },
  smallLabel: { fontSize: 14, lineHeight: 18 },
}));
