import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { IconButton } from "../../components/IconButton";
import type { Player } from "../../game/types";
import { spacing } from "../../theme/tokens";
import { useIsLargeText } from "../../theme/useIsLargeText";

interface PlayerRowProps {
  player: Player;
  onRename(): void;
  onDelete(): void;
}

export function PlayerRow({
  player: { name, colorIndex },
  onRename,
  onDelete,
}: PlayerRowProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.player}>
        {!isLargeText && <Avatar name={name} colorIndex={colorIndex} size={36} />}
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
      </View>
      <IconButton
        icon="edit"
        color="textSecondary"
        label={t("players.rename", { name })}
        onPress={onRename}
      />
      <IconButton
        icon="delete-outline"
        color="textSecondary"
        label={t("players.delete", { name })}
        ignoresDoubleTap
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  player: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
});
