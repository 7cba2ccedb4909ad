import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { StackHeader } from "../../components/headers";
import { Screen } from "../../components/Screen";
import { resetStackTo, type ScreenProps } from "../../navigation/routes";
import { useStoreState, useAppStore } from "../../store/hooks";
import { selectActiveGame } from "../../store/selectors";
import type { PlayerDraft } from "../../store/startActions";
import { spacing } from "../../theme/tokens";
import { ActiveGameDialog } from "./ActiveGameDialog";
import { GameDraftForm } from "./GameDraftForm";
import { useDiscardDialog } from "./useDiscardDialog";
import { useGameDraft } from "./useGameDraft";

export function NewGameScreen({ navigation, route }: ScreenProps<"NewGame">): ReactNode {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const activeGame = useStoreState(selectActiveGame);
  const draft = useGameDraft(route.params?.ruleSet);
  const discardDialog = useDiscardDialog(draft.hasUnsavedNames);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function openSheet(): void {
    navigation.dispatch(resetStackTo("Sheet"));
  }

  function startGame(players: PlayerDraft[]): void {
    setIsPromptOpen(false);
    actions.startGame(draft.ruleSet, players);
    openSheet();
  }

  function replaceActiveGame(endGame: () => void): void {
    // The second press of a double tap would end the game that the first one started.
    if (selectActiveGame(getState()) !== activeGame) return;
    endGame();
    startGame(draft.players);
  }

  function submitDraft(): void {
    const players = draft.completePlayers();
    if (!players) return;
    Keyboard.dismiss();
    if (activeGame) setIsPromptOpen(true);
    else startGame(players);
  }

  const prompt = isPromptOpen && activeGame && (
    <ActiveGameDialog
      game={activeGame}
      onResume={openSheet}
      onFinish={() => replaceActiveGame(actions.finishGame)}
      onAbandon={() => replaceActiveGame(actions.abandonGame)}
      onCancel={() => setIsPromptOpen(false)}
    />
  );

  return (
    <Screen overlay={discardDialog ?? prompt}>
      <StackHeader title={t("common.newGame")} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <GameDraftForm draft={draft} />
        <Button label={t("newGame.start")} style={styles.startButton} onPress={submitDraft} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  startButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
