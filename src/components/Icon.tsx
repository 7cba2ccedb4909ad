import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { useColors } from "../theme/theme";
import type { ColorToken } from "../theme/tokens";

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const iconFontFiles = MaterialIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 24, color = "textPrimary" }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
