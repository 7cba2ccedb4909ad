import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { palettes, type Colors, type ColorScheme } from "./tokens";

export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useColors(): Colors {
  return palettes[use(ColorSchemeContext)];
}

/** Builds a StyleSheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T
): () => T {
  const styleSheets = {
    dark: StyleSheet.create(defineStyles(palettes.dark)),
    light: StyleSheet.create(defineStyles(palettes.light)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
