import type { ReactNode } from "react";
import { View } from "react-native";
import { Die } from "../../components/Die";
import { createThemedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";

// Positions and sizes are fractions of the circle's diameter.
const DICE = [
  { face: 2, left: 0.135, top: 0.23, size: 0.195, rotationDegrees: 18 },
  { face: 6, left: 0.64, top: 0.16, size: 0.21, rotationDegrees: 24 },
  { face: 3, left: 0.21, top: 0.665, size: 0.185, rotationDegrees: -28 },
  { face: 4, left: 0.635, top: 0.64, size: 0.2, rotationDegrees: 10 },
  { face: 5, left: 0.35, top: 0.335, size: 0.305, rotationDegrees: -12 },
];

export function DiceIllustration({ diameter }: { diameter: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: diameter, height: diameter }]}>
      {DICE.map(({ left, top, size, ...die }) => (
        <Die
          key={die.face}
          size={size * diameter}
          style={[styles.die, { left: left * diameter, top: top * diameter }]}
          {...die}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { borderRadius: radius.pill, backgroundColor: colors.surface },
  die: { position: "absolute" },
}));
