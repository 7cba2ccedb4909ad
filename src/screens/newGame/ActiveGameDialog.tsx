import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { hasEntries, isSheetFull } from "../../game/turns";
import type { Sheet } from "../../game/types";
import { formatRuleSetAndRound } from "../../i18n/gameText";

interface ActiveGameDialogProps {
  game: Sheet;
  onResume(): void;
  onFinish(): void;
  onAbandon(): void;
  onCancel(): void;
}

function getMessageKey(game: Sheet): "message" | "fullMessage" | "emptyMessage" {
  if (isSheetFull(game)) return "fullMessage";
  return hasEntries(game) ? "message" : "emptyMessage";
}

export function ActiveGameDialog({
  game,
  onResume,
  onFinish,
  onAbandon,
  onCancel,
}: ActiveGameDialogProps): ReactNode {
  const { t } = useTranslation();
  const message = t(`activeGamePrompt.${getMessageKey(game)}`, {
    game: formatRuleSetAndRound(t, game),
  });
  return (
    <Dialog title={t("activeGamePrompt.title")} message={message} onDismiss={onCancel}>
      <Button label={t("activeGamePrompt.resume")} onPress={onResume} />
      {hasEntries(game) && (
        <Button variant="outlined" label={t("activeGamePrompt.finish")} onPress={onFinish} />
      )}
      {!isSheetFull(game) && (
        <Button variant="destructive" label={t("activeGamePrompt.abandon")} onPress={onAbandon} />
      )}
      <Button variant="plain" label={t("common.cancel")} onPress={onCancel} />
    </Dialog>
  );
}
