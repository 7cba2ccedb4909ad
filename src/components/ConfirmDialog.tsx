import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      {children}
      <Button
        variant={isDestructive ? "destructive" : "primary"}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button variant="plain" label={t("common.cancel")} onPress={onCancel} />
    </Dialog>
  );
}
