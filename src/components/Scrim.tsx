import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useColors } from "../theme/theme";
import { useDoubleTapGuard } from "./DoubleTapGuard";

/** Dims the screen behind an overlay. Screen readers skip it and use the overlay's own buttons. */
export function Scrim({ onPress }: { onPress?: () => void }): ReactNode {
  const colors = useColors();
  const guardPress = useDoubleTapGuard();
  return (
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      onPress={(event) => {
        guardPress(event);
        onPress?.();
      }}
    />
  );
}
