import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../../components/Toast";
import { BackupError, type BackupFailure } from "../../storage/backup";
import type { RestorePreview } from "../../store/backupActions";
import { useActions } from "../../store/hooks";

export type BackupStep =
  | { kind: "saving" | "reading" }
  | { kind: "preview" | "done"; preview: RestorePreview }
  | { kind: "restoring"; restoredCount: number; gameCount: number }
  | { kind: "saveFailed" | "restoreFailed"; failure: BackupFailure };

interface BackupFlow {
  /** null while no backup or restore is under way. */
  step: BackupStep | null;
  saveBackup(): Promise<void>;
  pickBackup(): Promise<void>;
  restoreBackup(preview: RestorePreview): Promise<void>;
  closeFlow(): void;
}

function toFailure(error: unknown, fallback: BackupFailure): BackupFailure {
  return error instanceof BackupError ? error.failure : fallback;
}

export function useBackupFlow(): BackupFlow {
  const { t } = useTranslation();
  const actions = useActions();
  const showToast = useShowToast();
  const [step, setStep] = useState<BackupStep | null>(null);

  async function saveBackup(): Promise<void> {
    setStep({ kind: "saving" });
    try {
      const isSaved = await actions.saveBackup();
      setStep(null);
      if (isSaved) showToast({ message: t("backup.saved") });
    } catch (error) {
      setStep({ kind: "saveFailed", failure: toFailure(error, "saveFailed") });
    }
  }

  async function pickBackup(): Promise<void> {
    setStep({ kind: "reading" });
    try {
      const preview = await actions.previewRestore();
      if (preview) setStep({ kind: "preview", preview });
      else setStep(null);
    } catch (error) {
      setStep({ kind: "restoreFailed", failure: toFailure(error, "readFailed") });
    }
  }

  async function restoreBackup(preview: RestorePreview): Promise<void> {
    const showProgress = (restoredCount: number): void =>
      setStep({ kind: "restoring", restoredCount, gameCount: preview.newGameCount });
    showProgress(0);
    try {
      await actions.restoreBackup(preview.backup, showProgress);
      setStep({ kind: "done", preview });
    } catch (error) {
      setStep({ kind: "restoreFailed", failure: toFailure(error, "writeFailed") });
    }
  }

  return { step, saveBackup, pickBackup, restoreBackup, closeFlow: () => setStep(null) };
}
