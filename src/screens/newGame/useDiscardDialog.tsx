import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmDialog } from "../../components/ConfirmDialog";

/** While hasUnsavedNames, intercepts a back action and returns the dialog that confirms it. */
export function useDiscardDialog(hasUnsavedNames: boolean): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [backAction, setBackAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedNames, ({ data: { action } }) => {
    // Start, Resume and links reset the stack.
    if (action.type === "RESET") return navigation.dispatch(action);
    Keyboard.dismiss();
    setBackAction(action);
  });

  return (
    backAction && (
      <ConfirmDialog
        title={t("newGame.discardTitle")}
        message={t("common.playersSavedAtStart")}
        confirmLabel={t("newGame.discard")}
        isDestructive
        onConfirm={() => navigation.dispatch(backAction)}
        onCancel={() => setBackAction(null)}
      />
    )
  );
}
