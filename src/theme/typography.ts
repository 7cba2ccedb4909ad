import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import type { TextStyle } from "react-native";

export const fontFiles = {
  SpaceGrotesk_700Bold,
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_700Bold,
};

// One family for each weight: with fontWeight, Android falls back to the system font.
const fonts = {
  heading: "SpaceGrotesk_700Bold",
  regular: "Manrope_400Regular",
  medium: "Manrope_500Medium",
  bold: "Manrope_700Bold",
} satisfies Record<string, keyof typeof fontFiles>;

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 40, lineHeight: 48, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  score: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  figure: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20 },
  smallFigure: { fontFamily: fonts.heading, fontSize: 11, lineHeight: 14 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
