import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const TIMING = { duration: 240, easing: Easing.out(Easing.back(1.5)) };

interface ScaleInProps extends PropsWithChildren {
  initialScale: number;
  style?: StyleProp<ViewStyle>;
}

/** Animates from initialScale to 1 on mount. Reanimated skips this under Reduce Motion. */
export function ScaleIn({ initialScale, style, children }: ScaleInProps): ReactNode {
  const scale = useSharedValue(initialScale);
  useEffect(() => scale.set(withTiming(1, TIMING)), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
