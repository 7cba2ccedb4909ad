import { useCallback, type ReactNode } from "react";
import { ScoreGrid } from "../../components/scoreGrid/ScoreGrid";
import { Screen } from "../../components/Screen";
import { useOverlay } from "../../components/useOverlay";
import type { BoxDef } from "../../game/ruleSets";
import type { ScreenProps } from "../../navigation/routes";
import { useStoreState } from "../../store/hooks";
import { LastEntry } from "./LastEntry";
import { SheetOverlay, type SheetOverlayContent } from "./SheetOverlay";
import { SheetToolbar } from "./SheetToolbar";
import { useScreenAwake } from "./useScreenAwake";
import { useSheetActions } from "./useSheetActions";

export function SheetScreen({ navigation }: ScreenProps<"Sheet">): ReactNode {
  const game = useStoreState((state) => state.currentGame);
  const { stepExtraFives, giveTurn, undoLastStep, finishGame } = useSheetActions();
  const { content, isOpen, key, openOverlay, closeOverlay } = useOverlay<SheetOverlayContent>();
  const openPicker = useCallback(
    (playerIndex: number, box: BoxDef) => openOverlay({ kind: "picker", playerIndex, box }),
    [openOverlay]
  );
  useScreenAwake();

  if (!game) return null;
  const overlay = content && (
    <SheetOverlay
      key={key}
      game={game}
      content={content}
      isOpen={isOpen}
      onOpen={openOverlay}
      onClose={closeOverlay}
    />
  );
  return (
    <Screen isFullWidth overlay={overlay} isOverlayClosed={!isOpen}>
      <SheetToolbar
        game={game}
        onFinish={finishGame}
        onUndo={undoLastStep}
        onOpenRules={() => navigation.navigate("GameRules", { ruleSet: game.ruleSet })}
        onOpenMenu={() => openOverlay({ kind: "menu" })}
      />
      <ScoreGrid
        sheet={game}
        corner={<LastEntry game={game} />}
        onBoxPress={(box) => openOverlay({ kind: "boxInfo", box })}
        onCellPress={openPicker}
        onPlayerPress={giveTurn}
        onExtraFiveStep={stepExtraFives}
      />
    </Screen>
  );
}
