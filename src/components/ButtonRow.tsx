import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { useIsLargeText } from "../theme/useIsLargeText";

/** Buttons of equal width side by side, or stacked when the text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
});
