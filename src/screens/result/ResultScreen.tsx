import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { GameActionButtons } from "../../components/GameActionButtons";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { resetStackTo, type ScreenProps } from "../../navigation/routes";
import { useAppStore } from "../../store/hooks";
import { selectReopenableGame } from "../../store/selectors";
import { spacing } from "../../theme/tokens";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { RankingCard } from "./RankingCard";
import { useLeaveResult } from "./useLeaveResult";
import { WinnerBanner } from "./WinnerBanner";

export function ResultScreen({ navigation }: ScreenProps<"Result">): ReactNode {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  // Read once, so that the screen keeps its content while Rematch or Reopen replaces it.
  const [game] = useState(() => selectReopenableGame(getState()));
  const { isLeaving, leaveAfterAd } = useLeaveResult();
  const isLargeText = useIsLargeText();

  function startRematch(): void {
    actions.startRematch();
    navigation.dispatch(resetStackTo("Sheet"));
  }

  if (!game) return null;
  const buttons = (
    <View style={styles.buttons}>
      <Button
        icon="replay"
        label={t("result.rematch")}
        disabled={isLeaving}
        onPress={() => leaveAfterAd(startRematch)}
      />
      <GameActionButtons game={game} canReopen disabled={isLeaving} />
      <ButtonRow>
        <Button
          variant="tonal"
          icon="grid-on"
          label={t("result.viewSheet")}
          disabled={isLeaving}
          onPress={() => navigation.navigate("FinishedGame", { gameId: game.id })}
        />
        <Button
          variant="tonal"
          icon="home"
          label={t("common.home")}
          disabled={isLeaving}
          onPress={() => navigation.goBack()}
        />
      </ButtonRow>
    </View>
  );
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <WinnerBanner game={game} />
        <RankingCard game={game} />
        {isLargeText && buttons}
      </ScreenScrollView>
      {!isLargeText && <View style={styles.footer}>{buttons}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg },
  buttons: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
