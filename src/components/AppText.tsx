import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useColors } from "../theme/theme";
import type { ColorToken } from "../theme/tokens";
import { typography, type TextVariant } from "../theme/typography";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text style={[styles.text, styles[variant], { color: colors[color] }, style]} {...props} />
  );
}

const styles = StyleSheet.create({ ...typography, text: { minWidth: 0 } });
