import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { getAt } from "../game/arrays";
import { createThemedStyles } from "../theme/theme";

// For each face, the indices of its pips in a 3 × 3 grid that is numbered row by row.
const PIP_INDICES = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

const BORDER_WIDTH = 1;

interface DieProps {
  face: number;
  size: number;
  rotationDegrees?: number;
  style?: StyleProp<ViewStyle>;
}

export function Die({ face, size, rotationDegrees = 0, style }: DieProps): ReactNode {
  const styles = useStyles();
  const pipSize = Math.round(size * 0.19);
  const getOffset = (gridPosition: number): number =>
    size * (0.25 + 0.25 * gridPosition) - pipSize / 2 - BORDER_WIDTH;
  const transform = [{ rotate: `${rotationDegrees}deg` }];

  return (
    <View
      style={[
        styles.die,
        { width: size, height: size, borderRadius: size * 0.23, transform },
        style,
      ]}
    >
      {getAt(PIP_INDICES, face - 1).map((pipIndex) => (
        <View
          key={pipIndex}
          style={[
            styles.pip,
            { width: pipSize, height: pipSize, borderRadius: pipSize / 2 },
            { left: getOffset(pipIndex % 3), top: getOffset(Math.floor(pipIndex / 3)) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  die: { borderWidth: BORDER_WIDTH, borderColor: colors.dieEdge, backgroundColor: colors.dieFace },
  pip: { position: "absolute", backgroundColor: colors.diePip },
}));
