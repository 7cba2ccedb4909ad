import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useDoubleTapGuard } from "./DoubleTapGuard";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  /** For a control that a press replaces with other controls. */
  ignoresDoubleTap?: boolean;
  onPress(): void;
}

/** The base of every control: it has a pressed and a disabled look. */
export function Touchable({
  style,
  ignoresDoubleTap,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const guardPress = useDoubleTapGuard();

  function handlePress(event?: GestureResponderEvent): void {
    if (ignoresDoubleTap) guardPress(event);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
