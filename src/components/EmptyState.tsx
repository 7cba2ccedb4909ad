import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Explains why there is nothing to show. children are the buttons for what to do next. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

export function IconIllustration({ icon }: { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name={icon} size={52} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.xl, textAlign: "center" },
  message: { maxWidth: 340, marginTop: spacing.sm, textAlign: "center" },
  buttons: { minWidth: 220, maxWidth: "100%", gap: spacing.md, marginTop: spacing.xl },
  circle: { padding: spacing.xxl, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
