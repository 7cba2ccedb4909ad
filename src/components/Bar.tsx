import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { radius } from "../theme/tokens";

interface BarProps {
  value: number;
  maxValue: number;
  color: string;
  height?: number;
}

export function Bar({ value, maxValue, color, height = 6 }: BarProps): ReactNode {
  const styles = useStyles();
  const percentage = maxValue > 0 ? (100 * value) / maxValue : 0;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%`, height, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceVariant, overflow: "hidden" },
  fill: { borderRadius: radius.pill },
}));
