import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { MenuRow, type MenuRowProps } from "../../components/MenuRow";
import { useIsLargeText } from "../../theme/useIsLargeText";

/** A row that opens something. Large text moves value from beside the label to below it. */
export function LinkRow({ value, hint, ...props }: MenuRowProps & { value?: string }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <MenuRow
      hint={isLargeText ? (value ?? hint) : hint}
      accessibilityHint={value ?? hint}
      trailing={
        <>
          {value !== undefined && !isLargeText && (
            <AppText variant="label" color="textSecondary">
              {value}
            </AppText>
          )}
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </>
      }
      {...props}
    />
  );
}
