import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { FinishedGame } from "../game/types";
import { formatShareText } from "../i18n/gameText";
import { resetStackTo } from "../navigation/routes";
import { useActions } from "../store/hooks";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { useShowToast } from "./Toast";

interface GameActionButtonsProps {
  game: FinishedGame;
  canReopen: boolean;
  disabled?: boolean;
}

/** "Share as text" and "Reopen game" for a finished game. */
export function GameActionButtons({
  game,
  canReopen,
  disabled,
}: GameActionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const showToast = useShowToast();

  function shareRanking(): void {
    actions
      .shareText(formatShareText(t, game))
      .catch(() => showToast({ message: t("result.shareFailed"), isError: true }));
  }

  function reopenGame(): void {
    actions.reopenGame();
    navigation.dispatch(resetStackTo("Sheet"));
  }

  return (
    <ButtonRow>
      <Button
        variant="tonal"
        icon="share"
        label={t("result.share")}
        disabled={disabled}
        onPress={shareRanking}
      />
      {canReopen && (
        <Button
          variant="tonal"
          icon="edit"
          label={t("result.reopen")}
          disabled={disabled}
          onPress={reopenGame}
        />
      )}
    </ButtonRow>
  );
}
