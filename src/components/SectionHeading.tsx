import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";

interface SectionHeadingProps extends PropsWithChildren {
  title: string;
  /** The heading follows the screen's header directly. */
  isFirst?: boolean;
}

/** children are drawn at the end of the heading's row. */
export function SectionHeading({ title, isFirst, children }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.row, isFirst && styles.firstRow]}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  firstRow: { marginTop: -spacing.xs },
  title: { flex: 1 },
});
