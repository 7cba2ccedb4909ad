import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Button } from "../../components/Button";
import { Die } from "../../components/Die";
import { EmptyState } from "../../components/EmptyState";
import { TabHeader } from "../../components/headers";
import { IconButton } from "../../components/IconButton";
import { Screen, ScreenScrollView } from "../../components/Screen";
import type { StackNavigation } from "../../navigation/routes";
import { useStoreState } from "../../store/hooks";
import { selectActiveGame } from "../../store/selectors";
import { useFinishedGames } from "../../store/useFinishedGames";
import { DiceIllustration } from "./DiceIllustration";
import { RecentGames } from "./RecentGames";
import { ResumeCard } from "./ResumeCard";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { height } = useWindowDimensions();
  // Deferred, so that a score paints on the Sheet before the card beneath it re-renders.
  const activeGame = useDeferredValue(useStoreState(selectActiveGame));
  const { status, games } = useFinishedGames();
  const isHistoryEmpty = status === "ready" && games.length === 0;

  return (
    <Screen isTab>
      <TabHeader
        title={t("common.appName")}
        leading={<Die face={5} size={28} rotationDegrees={-10} />}
        trailing={
          <IconButton
            icon="settings"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        }
      />
      <ScreenScrollView>
        {activeGame ? (
          <ResumeCard game={activeGame} onResume={() => navigation.navigate("Sheet")} />
        ) : (
          <EmptyState
            illustration={<DiceIllustration diameter={height * (isHistoryEmpty ? 0.3 : 0.22)} />}
            title={t(isHistoryEmpty ? "home.emptyTitle" : "home.idleTitle")}
            message={t("home.tagline")}
          />
        )}
        <Button
          variant={activeGame ? "outlined" : "primary"}
          icon="add"
          label={t("common.newGame")}
          onPress={() => navigation.navigate("NewGame")}
        />
        <RecentGames
          status={status}
          games={games}
          onSeeAll={() => navigation.navigate("Tabs", { screen: "History" })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
