import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../../components/Toast";
import { getLastChange } from "../../game/entries";
import type { CellAddress, CurrentGame } from "../../game/types";
import { formatChange } from "../../i18n/gameText";
import { resetStackTo } from "../../navigation/routes";
import { useAppStore } from "../../store/hooks";
import { selectActiveGame } from "../../store/selectors";
import { emitChangeFeedback, playHaptic } from "./feedback";

interface SheetActions {
  setEntry(cell: CellAddress, value: number | null): void;
  stepExtraFives(playerIndex: number, delta: 1 | -1): void;
  giveTurn(playerIndex: number): void;
  undoLastStep(): void;
  finishGame(): void;
  abandonGame(): void;
}

/**
 * The store's play actions with their feedback and navigation. They read the game when they are
 * called, so they keep their identity across scores and the grid's columns do not re-render.
 */
export function useSheetActions(): SheetActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { actions, getState } = useAppStore();

  function changeScore(applyChange: () => CurrentGame | null): void {
    const previousGame = selectActiveGame(getState());
    const game = applyChange();
    if (!previousGame || !game) return;
    emitChangeFeedback(t, previousGame, game);
    if (game.status === "finished") navigation.dispatch(resetStackTo("Result"));
  }

  function undoLastStep(): void {
    const game = selectActiveGame(getState());
    const change = game && getLastChange(game);
    if (!change) return;
    actions.undoLastStep();
    showToast({
      message: t("sheet.undone", { change: formatChange(t, game.playerNames, change) }),
    });
  }

  function finishGame(): void {
    if (!actions.finishGame()) return;
    playHaptic("success");
    navigation.dispatch(resetStackTo("Result"));
  }

  function abandonGame(): void {
    if (actions.abandonGame()) navigation.goBack();
  }

  return {
    setEntry: (cell, value) => changeScore(() => actions.setEntry(cell, value)),
    stepExtraFives: (playerIndex, delta) =>
      changeScore(() => actions.stepExtraFives(playerIndex, delta)),
    giveTurn: actions.giveTurn,
    undoLastStep,
    finishGame,
    abandonGame,
  };
}
