import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { spacing } from "../../theme/tokens";

interface ChartCardProps extends PropsWithChildren {
  title: string;
  legend?: string;
  hasAccent?: boolean;
}

export function ChartCard({ title, legend, hasAccent, children }: ChartCardProps): ReactNode {
  return (
    <Card hasAccent={hasAccent}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {legend}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
