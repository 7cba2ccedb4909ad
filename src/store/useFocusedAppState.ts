import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useAppState } from "./hooks";
import type { AppState } from "./state";

/**
 * Like useAppState, but the value changes only while the screen is focused. A screen beneath the
 * Sheet therefore never recomputes anything from the history during a game.
 */
export function useFocusedAppState<T extends object>(selector: (state: AppState) => T): T {
  const isFocused = useIsFocused();
  const latestValue = useAppState(selector);
  const [value, setValue] = useState(latestValue);
  if (isFocused && value !== latestValue) setValue(latestValue);
  return value;
}
