import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Toolbar, ToolbarTitle } from "../../components/headers";
import { IconButton } from "../../components/IconButton";
import { isSheetFull } from "../../game/turns";
import type { CurrentGame } from "../../game/types";
import { formatRound, formatTurn, joinText } from "../../i18n/gameText";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";

interface SheetToolbarProps {
  game: CurrentGame;
  onFinish(): void;
  onUndo(): void;
  onOpenRules(): void;
  onOpenMenu(): void;
}

export function SheetToolbar({
  game,
  onFinish,
  onUndo,
  onOpenRules,
  onOpenMenu,
}: SheetToolbarProps): ReactNode {
  const { t } = useTranslation();
  const buttons = (
    <>
      <IconButton
        icon="undo"
        label={t("sheet.undo")}
        disabled={game.undoSteps.length === 0}
        onPress={onUndo}
      />
      <IconButton icon="info-outline" label={t("tabs.Rules")} onPress={onOpenRules} />
      <IconButton icon="more-vert" label={t("sheet.more")} onPress={onOpenMenu} />
    </>
  );
  return (
    <Toolbar trailing={buttons}>
      {game.status === "active" && isSheetFull(game) ? (
        <Button label={t("sheet.finishGame")} style={styles.finishButton} onPress={onFinish} />
      ) : (
        <ToolbarTitle
          title={formatTurn(t, game)}
          subtitle={joinText([t(`ruleSets.${game.ruleSet}`), formatRound(t, game)])}
        />
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  finishButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
