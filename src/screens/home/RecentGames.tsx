import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ListCard } from "../../components/Card";
import { GameRow } from "../../components/GameRow";
import { HistoryLoadState } from "../../components/LoadState";
import { SectionHeading } from "../../components/SectionHeading";
import { Touchable } from "../../components/Touchable";
import { getLatestGames } from "../../game/history";
import type { FinishedGames } from "../../store/useFinishedGames";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";

const RECENT_GAME_COUNT = 3;

export function RecentGames({
  status,
  games,
  onSeeAll,
}: FinishedGames & { onSeeAll(): void }): ReactNode {
  const { t } = useTranslation();
  if (status !== "ready") return <HistoryLoadState status={status} />;
  if (games.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("home.recentGames")}>
        <Touchable style={styles.link} onPress={onSeeAll}>
          <AppText variant="labelStrong" color="primary">
            {t("home.seeAll")}
          </AppText>
        </Touchable>
      </SectionHeading>
      <ListCard>
        {getLatestGames(games, RECENT_GAME_COUNT).map((game) => (
          <GameRow key={game.id} game={game} showsYear />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
