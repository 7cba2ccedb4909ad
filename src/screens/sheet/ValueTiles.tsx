import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getBottomSheetContentWidth } from "../../components/BottomSheet";
import type { BoxDef } from "../../game/ruleSets";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { ValueTile } from "./ValueTile";

const TILE_GAP = 7;
const MAX_LARGE_TILE_COUNT = 6;

interface ValueTilesProps {
  box: BoxDef;
  selectedValue: number | null;
  onSelect(value: number): void;
}

function getColumnCount(valueCount: number, isLargeText: boolean): number {
  if (valueCount === 2) return 2;
  const columnCount = valueCount <= 10 ? 3 : 5;
  return isLargeText ? columnCount - 1 : columnCount;
}

export function ValueTiles({ box, selectedValue, onSelect }: ValueTilesProps): ReactNode {
  const values = box.getAllowedValues();
  const columnCount = getColumnCount(values.length, useIsLargeText());
  const contentWidth = getBottomSheetContentWidth(useWindowDimensions().width);
  const columnPitch = Math.floor((contentWidth + TILE_GAP) / columnCount);
  // Scratch widens until the other values fill their rows exactly.
  const scratchSpan = columnCount - ((values.length - 1) % columnCount);

  return (
    <View style={styles.tiles}>
      {values.map((value) => (
        <ValueTile
          key={value}
          value={value}
          face={box.face}
          width={(value === 0 ? scratchSpan : 1) * columnPitch - TILE_GAP}
          isLarge={values.length <= MAX_LARGE_TILE_COUNT}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps pixel rounding from wrapping the last tile of a full row.
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: TILE_GAP,
    marginHorizontal: -1,
  },
});
