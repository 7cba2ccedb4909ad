import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";

interface CardProps extends PropsWithChildren {
  hasAccent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ hasAccent, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {hasAccent && <View style={styles.accent} />}
      {children}
    </View>
  );
}

/** A card whose children are rows with dividers between them. */
export function ListCard({ hasAccent, children }: Omit<CardProps, "style">): ReactNode {
  const styles = useStyles();
  return (
    <Card hasAccent={hasAccent} style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a ListCard, for virtualized lists, which render each row separately. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  accent: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
  list: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstSegment: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
