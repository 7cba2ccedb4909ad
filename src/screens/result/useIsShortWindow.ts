import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Whether Result has to be compact to show the ranking above its buttons. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
