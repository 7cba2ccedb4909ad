import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getAt } from "../game/arrays";
import { getInitial } from "../game/players";
import { useStoreState } from "../store/hooks";
import { neutralPlayerColor, playerColors, radius } from "../theme/tokens";
import { AppText } from "./AppText";

interface AvatarProps {
  name: string;
  size: number;
}

/** A colorIndex of undefined belongs to a deleted player. */
function getPlayerColor(colorIndex: number | undefined): string {
  return colorIndex === undefined ? neutralPlayerColor : getAt(playerColors, colorIndex);
}

function useColorIndex(playerId: string): number | undefined {
  return useStoreState((state) => state.players.find(({ id }) => id === playerId)?.colorIndex);
}

export function usePlayerColor(playerId: string): string {
  return getPlayerColor(useColorIndex(playerId));
}

export function Avatar({
  name,
  size,
  colorIndex,
}: AvatarProps & { colorIndex?: number }): ReactNode {
  const backgroundColor = getPlayerColor(colorIndex);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="score"
        color="onPlayerColor"
        allowFontScaling={false}
        style={{ fontSize: size * 0.48, lineHeight: size * 0.7 }}
      >
        {getInitial(name)}
      </AppText>
    </View>
  );
}

export function PlayerAvatar({
  playerId,
  ...props
}: AvatarProps & { playerId: string }): ReactNode {
  return <Avatar colorIndex={useColorIndex(playerId)} {...props} />;
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
