import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RuleSetFilter } from "../game/history";
import type { StackNavigation } from "../navigation/routes";
import type { LoadStatus } from "../store/state";
import { Button } from "./Button";
import { EmptyState, IconIllustration } from "./EmptyState";
import { HistoryLoadState } from "./LoadState";
import { ScreenScrollView } from "./Screen";

interface NoGamesStateProps {
  subject: "history" | "stats";
  status: LoadStatus;
  filter: RuleSetFilter;
}

/** Says why a screen has no finished game to show: not loaded, none yet, or none for filter. */
export function NoGamesState({ subject, status, filter }: NoGamesStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const text =
    filter === "all"
      ? { title: t(`${subject}.emptyTitle`), message: t(`${subject}.emptyMessage`) }
      : {
          title: t("history.noMatchTitle", { ruleSet: t(`ruleSets.${filter}`) }),
          message: t("history.noMatchMessage"),
        };
  const icon = subject === "history" ? "history" : "leaderboard";

  return (
    <ScreenScrollView>
      {status === "ready" ? (
        <EmptyState illustration={<IconIllustration icon={icon} />} {...text}>
          <Button
            icon="add"
            label={t("common.newGame")}
            onPress={() =>
              navigation.navigate("NewGame", filter === "all" ? undefined : { ruleSet: filter })
            }
          />
        </EmptyState>
      ) : (
        <HistoryLoadState status={status} />
      )}
    </ScreenScrollView>
  );
}
