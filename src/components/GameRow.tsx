import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getAt } from "../game/arrays";
import { getWinners } from "../game/ranking";
import { isSheetFull } from "../game/turns";
import type { FinishedGame } from "../game/types";
import { formatOutcome, joinText } from "../i18n/gameText";
import { useFormatters } from "../i18n/useFormatters";
import type { StackNavigation } from "../navigation/routes";
import { useToday } from "../services/useToday";
import { spacing } from "../theme/tokens";
import { useIsLargeText } from "../theme/useIsLargeText";
import { AppText } from "./AppText";
import { PlayerAvatar } from "./Avatar";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A finished game in a list. It opens the game's read-only sheet. */
export function GameRow({ game }: { game: FinishedGame }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const navigation = useNavigation<StackNavigation>();
  const todayMs = useToday();
  const isLargeText = useIsLargeText();

  const winner = getAt(getWinners(game), 0);
  const outcome = formatOutcome(t, game, "history");
  const details = [
    t(`ruleSets.${game.ruleSet}`),
    t("common.playerCount", { count: game.playerIds.length }),
    formatRelativeDate(game.finishedAt, todayMs),
    !isSheetFull(game) && t("common.endedEarly"),
  ];
  return (
    <Touchable
      aria-label={joinText([outcome, `${winner.total}`, ...details], ", ")}
      style={styles.row}
      onPress={() => navigation.navigate("FinishedGame", { gameId: game.id })}
    >
      {!isLargeText && <PlayerAvatar playerId={winner.playerId} name={winner.name} size={36} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{outcome}</AppText>
        <AppText variant="label" color="textSecondary">
          {joinText(details)}
        </AppText>
      </View>
      <View style={styles.total}>
        <AppText variant="title">{winner.total}</AppText>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 1 },
  total: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginRight: -spacing.xs },
});
