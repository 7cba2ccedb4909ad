import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomSheet, type BottomSheetControl } from "../../components/BottomSheet";
import { MenuRow } from "../../components/MenuRow";

interface GameMenuProps extends BottomSheetControl {
  canFinish: boolean;
  onFinish(): void;
  onAbandon(): void;
}

export function GameMenu({ canFinish, onFinish, onAbandon, ...control }: GameMenuProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t("sheet.menuTitle")} {...control}>
      <View>
        <MenuRow
          icon="flag"
          label={t("sheet.finishNow")}
          hint={t(canFinish ? "sheet.finishHint" : "sheet.finishUnavailable")}
          disabled={!canFinish}
          ignoresDoubleTap
          onPress={onFinish}
        />
        <MenuRow
          icon="delete-outline"
          label={t("sheet.abandon")}
          hint={t("sheet.abandonHint")}
          isDestructive
          ignoresDoubleTap
          onPress={onAbandon}
        />
      </View>
    </BottomSheet>
  );
}
