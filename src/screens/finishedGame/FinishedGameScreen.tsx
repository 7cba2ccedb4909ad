import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BoxInfoSheet } from "../../components/BoxInfoSheet";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { GameActionButtons } from "../../components/GameActionButtons";
import { Toolbar, ToolbarTitle } from "../../components/headers";
import { IconButton } from "../../components/IconButton";
import { GridText } from "../../components/scoreGrid/GridText";
import { ScoreGrid } from "../../components/scoreGrid/ScoreGrid";
import { Screen } from "../../components/Screen";
import { useOverlay } from "../../components/useOverlay";
import type { BoxDef } from "../../game/ruleSets";
import { isSheetFull } from "../../game/turns";
import { joinText } from "../../i18n/gameText";
import { useFormatters } from "../../i18n/useFormatters";
import type { ScreenProps } from "../../navigation/routes";
import { useStoreState, useAppStore } from "../../store/hooks";
import { listFinishedGames, selectReopenableGame } from "../../store/selectors";
import { spacing } from "../../theme/tokens";
import { RankingChips } from "./RankingChips";

export function FinishedGameScreen({ navigation, route }: ScreenProps<"FinishedGame">): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { actions, getState } = useAppStore();
  const { gameId } = route.params;
  // Read once, so that the screen keeps its content while it closes after Delete or Reopen.
  const [game] = useState(() => listFinishedGames(getState()).find(({ id }) => id === gameId));
  const [canReopen] = useState(() => selectReopenableGame(getState())?.id === gameId);
  const canDelete = useStoreState((state) => state.historyStatus === "ready");
  const { content, isOpen, key, openOverlay, closeOverlay } = useOverlay<BoxDef | "delete">();

  function deleteGame(): void {
    actions.deleteGame(gameId);
    navigation.popToTop();
  }

  if (!game) return null;
  const deleteDialog = isOpen && (
    <ConfirmDialog
      title={t("history.deleteTitle")}
      message={t("history.deleteMessage")}
      confirmLabel={t("history.deleteConfirm")}
      isDestructive
      onConfirm={deleteGame}
      onCancel={closeOverlay}
    />
  );
  const overlay =
    content === "delete"
      ? deleteDialog
      : content && (
          <BoxInfoSheet
            key={key}
            ruleSet={game.ruleSet}
            box={content}
            isOpen={isOpen}
            onClose={closeOverlay}
          />
        );

  return (
    <Screen isFullWidth overlay={overlay} isOverlayClosed={!isOpen}>
      <Toolbar
        trailing={
          <IconButton
            icon="delete-outline"
            label={t("common.delete")}
            disabled={!canDelete}
            onPress={() => openOverlay("delete")}
          />
        }
      >
        <ToolbarTitle
          title={formatDate(game.finishedAt)}
          subtitle={joinText([
            t(`ruleSets.${game.ruleSet}`),
            t("common.playerCount", { count: game.playerIds.length }),
            !isSheetFull(game) && t("common.endedEarly"),
          ])}
        />
      </Toolbar>
      <RankingChips game={game} />
      <ScoreGrid
        sheet={game}
        corner={
          <GridText variant="overline" color="textSecondary" numberOfLines={2}>
            {t("grid.finalSheet")}
          </GridText>
        }
        onBoxPress={openOverlay}
      />
      <View style={styles.footer}>
        <GameActionButtons game={game} canReopen={canReopen} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
