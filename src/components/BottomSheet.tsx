import { type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { createThemedStyles } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";
import { useIsLargeText } from "../theme/useIsLargeText";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Scrim } from "./Scrim";
import { useDismissInfoToast } from "./Toast";
import { useAndroidBack } from "./useAndroidBack";
import { useAnnouncement } from "./useAnnouncement";
import { SLIDE_TIMING, useSlideAnimation } from "./useSlideAnimation";

const MAX_WIDTH = 520;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface BottomSheetControl {
  isOpen: boolean;
  onClose(): void;
}

interface BottomSheetProps extends BottomSheetControl, PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** The width that a BottomSheet gives its children. */
export function getBottomSheetContentWidth(windowWidth: number): number {
  return Math.min(windowWidth, MAX_WIDTH) - 2 * spacing.lg;
}

/** Ignores presses while it slides in, and lets them through while it slides out. */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  leading,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { progress, hasOpened } = useSlideAnimation(isOpen);
  const dragOffset = useSharedValue(0);
  useAndroidBack(isOpen, onClose);
  useAnnouncement(title);
  useDismissInfoToast();

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, SLIDE_TIMING));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${100 * (1 - progress.get())}%` }, { translateY: dragOffset.get() }],
  }));

  if (!isOpen && !hasOpened) return null;
  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.container, !isOpen && styles.inert]}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim onPress={hasOpened ? onClose : undefined} />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          { marginTop: insets.top + spacing.sm, paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <View style={[styles.panelContent, !hasOpened && styles.inert]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                {!isLargeText && leading}
                <View style={styles.titles}>
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="label" color="textSecondary">
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t("common.close")}
                  ignoresDoubleTap
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: "center", justifyContent: "flex-end" },
  inert: { pointerEvents: "none" },
  panel: {
    width: "100%",
    maxWidth: MAX_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  panelContent: { flexShrink: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  titles: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
