import { use, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { DoubleTapGuardContext } from "./DoubleTapGuard";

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
  const guardPosition = use(DoubleTapGuardContext);

  function handlePress(event?: GestureResponderEvent): void {
    // A press from a screen reader or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (ignoresDoubleTap && pageX && pageY) guardPosition({ pageX, pageY });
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
