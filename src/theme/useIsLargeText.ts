import { useWindowDimensions } from "react-native";

// The narrowest supported screen is 320 points wide at a fontScale of 1.
const MIN_SCALED_WIDTH = 300;

/** Whether the text is so large for the window that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
