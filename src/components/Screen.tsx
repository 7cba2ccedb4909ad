import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../theme/theme";
import { MAX_CONTENT_WIDTH, spacing } from "../theme/tokens";

interface ScreenProps extends PropsWithChildren {
  /** The tab bar covers the bottom inset. */
  isTab?: boolean;
  isFullWidth?: boolean;
  /** A Dialog or a BottomSheet. */
  overlay?: ReactNode;
  /** Set while overlay is mounted but closed or sliding out. */
  isOverlayClosed?: boolean;
}

export function Screen({
  isTab,
  isFullWidth,
  overlay,
  isOverlayClosed,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View
        collapsable={false}
        aria-hidden={Boolean(overlay) && !isOverlayClosed}
        style={[styles.content, !isFullWidth && styles.readableWidth, padding]}
      >
        {children}
      </View>
      {overlay}
    </View>
  );
}

/** The scrolling part of a screen, with the standard margins. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[scrollContentStyle, styles.fillHeight, contentContainerStyle]}
      {...props}
    />
  );
}

export const scrollContentStyle = { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg };

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  content: { flex: 1, width: "100%", alignSelf: "center" },
  readableWidth: { maxWidth: MAX_CONTENT_WIDTH },
  fillHeight: { flexGrow: 1 },
});
