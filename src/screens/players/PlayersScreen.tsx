import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardSegment } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { EmptyState, IconIllustration } from "../../components/EmptyState";
import { StackHeader } from "../../components/headers";
import { Screen, ScreenScrollView, scrollContentStyle } from "../../components/Screen";
import type { Player } from "../../game/types";
import { useActions, useStoreState } from "../../store/hooks";
import { PlayerRow } from "./PlayerRow";
import { RenameDialog } from "./RenameDialog";

export function PlayersScreen(): ReactNode {
  const { t } = useTranslation();
  const { deletePlayer } = useActions();
  const players = useStoreState((state) => state.players);
  const [dialog, setDialog] = useState<{ kind: "rename" | "delete"; player: Player } | null>(null);
  const closeDialog = (): void => setDialog(null);

  function renderDialog(): ReactNode {
    if (!dialog) return null;
    const { kind, player } = dialog;
    if (kind === "rename") return <RenameDialog player={player} onClose={closeDialog} />;
    return (
      <ConfirmDialog
        title={t("players.deleteTitle", { name: player.name })}
        message={t("players.deleteMessage")}
        confirmLabel={t("players.deleteConfirm")}
        isDestructive
        onConfirm={() => {
          deletePlayer(player.id);
          closeDialog();
        }}
        onCancel={closeDialog}
      />
    );
  }

  return (
    <Screen overlay={renderDialog()}>
      <StackHeader title={t("players.title")} />
      {players.length > 0 ? (
        <FlashList
          data={players}
          keyExtractor={(player) => player.id}
          contentContainerStyle={scrollContentStyle}
          renderItem={({ item: player, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === players.length - 1}>
              <PlayerRow
                player={player}
                onRename={() => setDialog({ kind: "rename", player })}
                onDelete={() => setDialog({ kind: "delete", player })}
              />
            </CardSegment>
          )}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration={<IconIllustration icon="group" />}
            title={t("players.emptyTitle")}
            message={t("common.playersSavedAtStart")}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
