import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 300;
const GUARD_SIZE = 40;

interface TapPosition {
  pageX: number;
  pageY: number;
}

const DoubleTapGuardContext = createContext<(position: TapPosition) => void>(() => {});

/** Returns a function that starts guarding the position of a press. */
export function useDoubleTapGuard(): (event?: GestureResponderEvent) => void {
  const setPosition = use(DoubleTapGuardContext);
  return (event) => {
    // A press from a screen reader or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY) setPosition({ pageX, pageY });
  };
}

/**
 * Briefly absorbs taps at one position, so that the second half of a double tap does not reach
 * the control that the first half uncovered. Taps anywhere else pass.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [position, setPosition] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [position]);

  return (
    <DoubleTapGuardContext value={setPosition}>
      {children}
      {position && (
        <View
          collapsable={false}
          style={[styles.guard, { left: position.pageX, top: position.pageY }]}
        />
      )}
    </DoubleTapGuardContext>
  );
}

const styles = StyleSheet.create({
  guard: { position: "absolute", width: GUARD_SIZE, height: GUARD_SIZE, margin: -GUARD_SIZE / 2 },
});
