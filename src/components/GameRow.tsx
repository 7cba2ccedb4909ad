import { useNavigation } from "@react-navigation/native";
import { differenceInYears } from "date-fns/differenceInYears";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getAt } from "../game/arrays";
import { getWinners } from "../game/ranking";
import { isSheetFull } from "../game/turns";
import type { FinishedGame } from "../game/types";
import { formatOutcome, joinDetails, joinText } from "../i18n/gameText";
import { useFormatters } from "../i18n/useFormatters";
import type { StackNavigation } from "../navigation/routes";
import { useToday } from "../services/useToday";
import { spacing } from "../theme/tokens";
import { useIsLargeText } from "../theme/useIsLargeText";
import { AppText } from "./AppText";
import { PlayerAvatar } from "./Avatar";
import { Badge } from "./Badge";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface GameRowProps {
  game: FinishedGame;
  /** Adds the year to a date that is over a year old. A month heading makes that unnecessary. */
  showsYear?: boolean;
}

/** A finished game in a list. It opens the game's read-only sheet. */
export function GameRow({ game, showsYear }: GameRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatters();
  const navigation = useNavigation<StackNavigation>();
  const todayMs = useToday();
  const isLargeText = useIsLargeText();

  const winner = getAt(getWinners(game), 0);
  const outcome = formatOutcome(t, game, "history");
  const details = [
    t(`ruleSets.${game.ruleSet}`),
    t("common.playerCount", { count: game.playerIds.length }),
    showsYear && differenceInYears(todayMs, game.finishedAt) > 0
      ? formatDate(game.finishedAt)
      : formatDay(game.finishedAt, todayMs),
  ];
  const endedEarly = !isSheetFull(game) && t("common.endedEarly");
  return (
    <Touchable
      aria-label={joinText([outcome, `${winner.total}`, ...details, endedEarly], ", ")}
      style={styles.row}
      onPress={() => navigation.navigate("FinishedGame", { gameId: game.id })}
    >
      {!isLargeText && <PlayerAvatar playerId={winner.playerId} name={winner.name} size={36} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {outcome}
          </AppText>
          {endedEarly && <Badge label={endedEarly} />}
        </View>
        <AppText variant="label" color="textSecondary">
          {joinDetails(details)}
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
  title: { flexShrink: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  total: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginRight: -spacing.xs },
});
