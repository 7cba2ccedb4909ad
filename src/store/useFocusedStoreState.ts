import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useStoreState } from "./hooks";
import type { StoreState } from "./state";

/**
 * Like useStoreState, but the value changes only while the screen is focused. A screen beneath the
 * Sheet therefore never recomputes anything from the history during a game.
 */
export function useFocusedStoreState<T extends object>(selector: (state: StoreState) => T): T {
  const isFocused = useIsFocused();
  const latestValue = useStoreState(selector);
  const [value, setValue] = useState(latestValue);
  if (isFocused && value !== latestValue) setValue(latestValue);
  return value;
}
