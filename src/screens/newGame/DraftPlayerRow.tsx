import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { AccessibleGroup } from "../../components/AccessibleGroup";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import type { PlayerDraft } from "../../store/startActions";
import { createThemedStyles } from "../../theme/theme";
import { spacing } from "../../theme/tokens";
import { useIsLargeText } from "../../theme/useIsLargeText";

interface DraftPlayerRowProps {
  player: PlayerDraft;
  index: number;
  isLast: boolean;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

export function DraftPlayerRow({
  player,
  index,
  isLast,
  onMove,
  onRemove,
}: DraftPlayerRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { name, colorIndex } = player;
  const moveActions = [
    ...(index === 0 ? [] : [{ name: "moveUp", label: t("newGame.moveUp") }]),
    ...(isLast ? [] : [{ name: "moveDown", label: t("newGame.moveDown") }]),
  ];
  return (
    <View style={styles.row}>
      {index > 0 && <View style={styles.divider} />}
      <Sortable.Handle>
        <View style={styles.handle}>
          <Icon name="drag-indicator" size={22} color="outline" />
        </View>
      </Sortable.Handle>
      <AccessibleGroup
        label={t("newGame.playerPosition", { name, position: index + 1 })}
        accessibilityActions={moveActions}
        style={styles.player}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)
        }
      >
        <Avatar name={name} colorIndex={colorIndex} size={32} />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {index === 0 && !isLargeText && <Badge label={t("newGame.starts")} />}
      </AccessibleGroup>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t("newGame.removePlayer", { name })}
        ignoresDoubleTap
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
  divider: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.divider,
  },
  handle: { width: 50, height: 53, alignItems: "center", justifyContent: "center" },
  player: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
}));
