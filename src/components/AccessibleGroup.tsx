import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** Content that a screen reader reads as the one sentence in label. */
export function AccessibleGroup({ label, ...props }: ViewProps & { label: string }): ReactNode {
  return <View accessible role="group" aria-label={label} {...props} />;
}
