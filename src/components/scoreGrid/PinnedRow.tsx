import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { LABEL_INDENT } from "./gridLayout";

interface PinnedRowProps extends PropsWithChildren {
  label: ReactNode;
  labelWidth: number;
  contentWidth: number;
  scrollOffset: SharedValue<number>;
  style: StyleProp<ViewStyle>;
}

/** A row outside the scroll views. Its cells follow scrollOffset on the UI thread. */
export function PinnedRow({
  label,
  labelWidth,
  contentWidth,
  scrollOffset,
  style,
  children,
}: PinnedRowProps): ReactNode {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.label, { width: labelWidth }]}>{label}</View>
      <View style={[styles.row, styles.viewport]}>
        <Animated.View style={[styles.row, { width: contentWidth }, scrollStyle]}>
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  label: { justifyContent: "center", paddingLeft: LABEL_INDENT, paddingRight: 2 },
  viewport: { flex: 1, overflow: "hidden" },
});
