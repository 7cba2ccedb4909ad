import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { PlayerAvatar } from "../Avatar";
import { Touchable } from "../Touchable";
import { GridText } from "./GridText";

interface PlayerHeaderProps {
  playerId: string;
  playerIndex: number;
  name: string;
  width: number;
  isActive: boolean;
  onPress?: (playerIndex: number) => void;
}

export const PlayerHeader = memo(function PlayerHeader({
  playerId,
  playerIndex,
  name,
  width,
  isActive,
  onPress,
}: PlayerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const style = [styles.header, { width }, isActive && styles.active];
  const content = (
    <>
      <PlayerAvatar playerId={playerId} name={name} size={22} />
      <GridText
        variant="captionStrong"
        color={isActive ? "onPrimary" : "textPrimary"}
        style={styles.name}
      >
        {name}
      </GridText>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={t(isActive ? "sheet.turn" : "grid.giveTurn", { name })}
      style={style}
      onPress={() => onPress(playerIndex)}
    >
      {content}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: "center", justifyContent: "center", gap: 2, paddingHorizontal: 3 },
  active: { backgroundColor: colors.primary },
  name: { fontSize: 12, lineHeight: 16 },
}));
