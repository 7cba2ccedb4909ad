import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createThemedStyles } from "../../theme/theme";
import { AccessibleGroup } from "../AccessibleGroup";
import { GridText } from "./GridText";

interface TotalCellProps {
  name: string;
  total: number;
  width: number;
  isActive: boolean;
  isLeading: boolean;
}

export const TotalCell = memo(function TotalCell({
  name,
  total,
  width,
  isActive,
  isLeading,
}: TotalCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AccessibleGroup
      label={t("grid.playerTotal", { name, value: total })}
      style={[styles.cell, { width }, isActive && styles.active]}
    >
      <GridText variant="title" color={isLeading ? "primary" : "textPrimary"} style={styles.total}>
        {total}
      </GridText>
    </AccessibleGroup>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { alignItems: "center", justifyContent: "center" },
  active: { backgroundColor: colors.activeColumn },
  total: { fontSize: 21 },
}));
