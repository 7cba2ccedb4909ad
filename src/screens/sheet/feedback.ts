import * as Haptics from "expo-haptics";
import type { TFunction } from "i18next";
import { AccessibilityInfo } from "react-native";
import { getAt } from "../../game/arrays";
import { hasFiveOfAKind } from "../../game/column";
import { getLastChange } from "../../game/entries";
import { computeScore } from "../../game/score";
import type { CurrentGame } from "../../game/types";
import { formatChange, formatTurn, joinText } from "../../i18n/gameText";

/** Counts what earns a success haptic: the bonus, each five of a kind and the end of the game. */
function countAchievements(game: CurrentGame, playerIndex: number): number {
  const column = getAt(game.columns, playerIndex);
  const achievements = [
    computeScore(game.ruleSet, column).bonus > 0,
    hasFiveOfAKind(game.ruleSet, column),
    game.status === "finished",
  ];
  return achievements.filter(Boolean).length + column.extraFiveCount;
}

export function playHaptic(kind: "light" | "success"): void {
  const haptic =
    kind === "success"
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  // A device without a vibration motor can reject.
  haptic.catch(() => {});
}

/** Confirms the change from previousGame to game by a haptic and to screen readers. */
export function emitChangeFeedback(
  t: TFunction,
  previousGame: CurrentGame,
  game: CurrentGame
): void {
  const change = getLastChange(game);
  if (!change || game === previousGame) return;

  const { playerIndex } = change;
  const isAchievement =
    countAchievements(game, playerIndex) > countAchievements(previousGame, playerIndex);
  playHaptic(isAchievement ? "success" : "light");

  const turnText = game.status === "active" && formatTurn(t, game);
  AccessibilityInfo.announceForAccessibility(
    joinText([formatChange(t, game.playerNames, change), turnText], ". ")
  );
}
