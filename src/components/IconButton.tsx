import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, type ColorToken } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  disabled?: boolean;
  ignoresDoubleTap?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, color, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
