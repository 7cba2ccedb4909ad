import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { radius, spacing, type ColorToken } from "../theme/tokens";
import { AppText } from "./AppText";

interface BadgeProps {
  label: string;
  color?: ColorToken;
}

export function Badge({ label, color = "textSecondary" }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
