import type { ReactNode } from "react";
import { AppText, type AppTextProps } from "../AppText";
import { MAX_GRID_FONT_SCALE } from "./gridLayout";

export function GridText(props: AppTextProps): ReactNode {
  return <AppText maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} numberOfLines={1} {...props} />;
}
