import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<T> {
  label: string;
  options: readonly T[];
  value: T;
  getOptionLabel(option: T): string;
  onChange(option: T): void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.segment}
          onPress={() => onChange(option)}
        >
          <View style={[styles.pill, option === value && styles.selectedPill]}>
            <AppText variant="labelStrong" color={option === value ? "onPrimary" : "textSecondary"}>
              {getOptionLabel(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, paddingVertical: spacing.xs },
  pill: {
    minWidth: 44,
    minHeight: 38,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    overflow: "hidden",
  },
  selectedPill: { backgroundColor: colors.primary },
}));
