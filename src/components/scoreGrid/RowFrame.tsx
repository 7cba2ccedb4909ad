import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import type { GridRow } from "./gridLayout";

interface RowFrameProps extends PropsWithChildren {
  row: GridRow;
  isActive?: boolean;
}

/** Gives a label or a cell the height and the background of its row. */
export function RowFrame({ row, isActive, children }: RowFrameProps): ReactNode {
  const styles = useStyles();
  const isSubtotal = row.kind !== "box" && row.kind !== "extraFive";
  return <View style={[row.style, isSubtotal && !isActive && styles.subtotal]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  subtotal: { backgroundColor: colors.surfaceVariant },
}));
