import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Bar } from "../../components/Bar";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Dialog } from "../../components/Dialog";
import { joinText } from "../../i18n/gameText";
import { MAX_BACKUP_MEGABYTES, MAX_SAVED_PLAYERS } from "../../storage/backup";
import type { RestorePreview } from "../../store/backupActions";
import { useColors } from "../../theme/theme";
import type { BackupStep } from "./useBackupFlow";

interface BackupDialogProps {
  step: BackupStep;
  onRestore(preview: RestorePreview): void;
  onClose(): void;
}

export function BackupDialog({ step, onRestore, onClose }: BackupDialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  function describeAdditions({ newGameCount, newPlayerCount }: RestorePreview): string {
    const games = t("common.gameCount", { count: newGameCount });
    const players = t("common.playerCount", { count: newPlayerCount });
    if (newPlayerCount === 0) return games;
    return newGameCount === 0 ? players : t("backup.gamesAndPlayers", { games, players });
  }

  function describeRestore(
    preview: RestorePreview,
    kind: "preview" | "nothingNew" | "done"
  ): string {
    const { invalidGameCount, invalidPlayerCount } = preview.backup;
    const summary = t(`backup.${kind}Message`, { additions: describeAdditions(preview) });
    return joinText(
      [
        summary,
        invalidGameCount > 0 && t("backup.skippedGames", { count: invalidGameCount }),
        invalidPlayerCount > 0 && t("backup.skippedPlayers", { count: invalidPlayerCount }),
      ],
      " "
    );
  }

  function renderNotice(title: string, message: string): ReactNode {
    return (
      <Dialog title={title} message={message} onDismiss={onClose}>
        <Button label={t("common.ok")} onPress={onClose} />
      </Dialog>
    );
  }

  switch (step.kind) {
    case "saving":
    case "reading":
      return (
        <Dialog title={t(`backup.${step.kind}`)}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        </Dialog>
      );
    case "preview":
      if (step.preview.newGameCount + step.preview.newPlayerCount === 0) {
        return renderNotice(
          t("backup.nothingNewTitle"),
          describeRestore(step.preview, "nothingNew")
        );
      }
      return (
        <ConfirmDialog
          title={t("backup.previewTitle")}
          message={describeRestore(step.preview, "preview")}
          confirmLabel={t("backup.confirm")}
          onConfirm={() => onRestore(step.preview)}
          onCancel={onClose}
        />
      );
    case "restoring": {
      const { restoredCount, gameCount } = step;
      return (
        <Dialog
          title={t("backup.restoring")}
          message={t("backup.progress", { restoredCount, gameCount })}
        >
          <Bar value={restoredCount} maxValue={gameCount} color={colors.primary} height={10} />
        </Dialog>
      );
    }
    case "done":
      return renderNotice(t("backup.doneTitle"), describeRestore(step.preview, "done"));
    case "saveFailed":
    case "restoreFailed": {
      const limits = { maxMegabytes: MAX_BACKUP_MEGABYTES, maxPlayers: MAX_SAVED_PLAYERS };
      return renderNotice(
        t(`backup.${step.kind}Title`),
        t(`backup.failures.${step.failure}`, limits)
      );
    }
  }
}
