import type { ReactNode } from "react";
import { Icon } from "./Icon";

export function RadioIcon({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="check-circle" size={20} color="primary" />
  ) : (
    <Icon name="radio-button-unchecked" size={20} color="outline" />
  );
}
