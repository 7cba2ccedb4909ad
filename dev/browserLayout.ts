import { Platform } from "react-native";

/**
 * Makes a covered screen keep its layout, as it does on a phone. React Navigation hides it with
 * display: none in a browser, where FlashList measures each row as 0 high and mounts thousands.
 */
export function preserveCoveredScreenLayout(): void {
  if (Platform.OS !== "web") return;
  const style = document.createElement("style");
  style.textContent = `#root [style*="display: none"] { display: flex !important; visibility: hidden }`;
  document.head.append(style);
}
