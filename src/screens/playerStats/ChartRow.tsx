import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AccessibleGroup } from "../../components/AccessibleGroup";
import { AppText } from "../../components/AppText";
import { spacing } from "../../theme/tokens";
import { useIsLargeText } from "../../theme/useIsLargeText";

const NAME_WIDTH = 108;

interface ChartRowProps extends PropsWithChildren {
  accessibleName: string;
  leading: ReactNode;
  name: string;
  nameLineCount: number;
  value: string;
  /** At a fontScale of 1. The rows of one chart share it, which aligns their bars. */
  valueWidth: number;
}

/** A name, a horizontal bar (children) and a value. Large text moves the bar below the others. */
export function ChartRow({
  accessibleName,
  leading,
  name,
  nameLineCount,
  value,
  valueWidth,
  children,
}: ChartRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <AccessibleGroup label={accessibleName} style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.row, isLargeText ? styles.fill : { width: NAME_WIDTH * fontScale }]}>
          {leading}
          <AppText variant="label" numberOfLines={nameLineCount} style={[styles.fill, styles.text]}>
            {name}
          </AppText>
        </View>
        {!isLargeText && <View style={styles.fill}>{children}</View>}
        <AppText
          variant="figure"
          style={[styles.text, styles.value, { minWidth: valueWidth * fontScale }]}
        >
          {value}
        </AppText>
      </View>
      {isLargeText && <View>{children}</View>}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  text: { fontSize: 14 },
  value: { textAlign: "right" },
});
