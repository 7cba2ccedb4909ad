import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { removeAt } from "../../game/arrays";
import { MAX_PLAYERS } from "../../game/players";
import type { PlayerDraft } from "../../store/startActions";
import { MOTION_DURATION_MS } from "../../theme/tokens";
import { DraftPlayerRow } from "./DraftPlayerRow";

interface DraftPlayerListProps {
  players: PlayerDraft[];
  /** Scrolled when a drag reaches its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onChange(players: PlayerDraft[]): void;
}

// Sortable uses keys as object properties, where a bare name such as "constructor" would collide.
function getPlayerKey(player: PlayerDraft): string {
  return `player:${player.name}`;
}

export function DraftPlayerList({
  players,
  scrollViewRef,
  onChange,
}: DraftPlayerListProps): ReactNode {
  const { t } = useTranslation();

  function movePlayer(player: PlayerDraft, targetIndex: number): void {
    const otherPlayers = players.filter((candidate) => candidate !== player);
    onChange([...otherPlayers.slice(0, targetIndex), player, ...otherPlayers.slice(targetIndex)]);
  }

  if (players.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <Icon name="group-add" color="primary" />
        <AppText color="textSecondary" style={styles.emptyText}>
          {t("newGame.noPlayers", { maxPlayers: MAX_PLAYERS })}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Sortable.Grid
        data={players}
        keyExtractor={getPlayerKey}
        customHandle
        overDrag="none"
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        dragActivationDelay={0}
        dropAnimationDuration={MOTION_DURATION_MS}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        onDragEnd={({ data }) => onChange(data)}
        renderItem={({ item, index }) => (
          <DraftPlayerRow
            player={item}
            index={index}
            isLast={index === players.length - 1}
            onMove={(targetIndex) => movePlayer(item, targetIndex)}
            onRemove={() => onChange(removeAt(players, index))}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  emptyCard: { flexDirection: "row", alignItems: "center" },
  emptyText: { flex: 1 },
});
