import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { NameField } from "../../components/NameField";
import type { NameError } from "../../game/players";
import type { Player } from "../../game/types";
import { useActions } from "../../store/hooks";

export function RenameDialog({ player, onClose }: { player: Player; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { renamePlayer } = useActions();
  const [name, setName] = useState(player.name);
  const [error, setError] = useState<NameError | null>(null);

  function changeName(text: string): void {
    setName(text);
    setError(null);
  }

  function submitName(): void {
    const nameError = renamePlayer(player.id, name);
    if (nameError) setError(nameError);
    else onClose();
  }

  return (
    <ConfirmDialog
      title={t("players.rename", { name: player.name })}
      message={t("players.renameMessage")}
      confirmLabel={t("players.save")}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <NameField
        autoFocus
        selectTextOnFocus
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
