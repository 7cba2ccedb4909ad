import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { BottomSheetControl } from "../../components/BottomSheet";
import { BoxInfoSheet } from "../../components/BoxInfoSheet";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import type { BoxDef } from "../../game/ruleSets";
import { hasEntries, isSheetFull } from "../../game/turns";
import type { CurrentGame } from "../../game/types";
import { GameMenu } from "./GameMenu";
import { ScorePicker } from "./ScorePicker";
import { useSheetActions } from "./useSheetActions";

export type SheetOverlayContent =
  | { kind: "picker"; playerIndex: number; box: BoxDef }
  | { kind: "boxInfo"; box: BoxDef }
  | { kind: "menu" | "finish" | "abandon" };

interface SheetOverlayProps extends BottomSheetControl {
  game: CurrentGame;
  content: SheetOverlayContent;
  onOpen(content: SheetOverlayContent): void;
}

export function SheetOverlay({ game, content, onOpen, ...control }: SheetOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { setEntry, stepExtraFives, finishGame, abandonGame } = useSheetActions();
  // control changes on close. If onSelect depended on it, a score would re-render every tile.
  const { onClose } = control;

  switch (content.kind) {
    case "picker":
      return (
        <ScorePicker
          game={game}
          playerIndex={content.playerIndex}
          box={content.box}
          onSelect={(value) => {
            onClose();
            setEntry({ playerIndex: content.playerIndex, boxKey: content.box.key }, value);
          }}
          onExtraFiveStep={(delta) => stepExtraFives(content.playerIndex, delta)}
          {...control}
        />
      );
    case "boxInfo":
      return <BoxInfoSheet ruleSet={game.ruleSet} box={content.box} {...control} />;
    case "menu":
      return (
        <GameMenu
          canFinish={hasEntries(game)}
          onFinish={isSheetFull(game) ? finishGame : () => onOpen({ kind: "finish" })}
          onAbandon={() => onOpen({ kind: "abandon" })}
          {...control}
        />
      );
    case "finish":
    case "abandon": {
      if (!control.isOpen) return null;
      const isAbandon = content.kind === "abandon";
      return (
        <ConfirmDialog
          title={t(`sheet.${content.kind}Title`)}
          message={t(`sheet.${content.kind}Message`)}
          confirmLabel={t(isAbandon ? "sheet.abandon" : "sheet.finishNow")}
          isDestructive={isAbandon}
          onConfirm={isAbandon ? abandonGame : finishGame}
          onCancel={onClose}
        />
      );
    }
  }
}
