import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabHeader } from "../../components/headers";
import { NoGamesState } from "../../components/NoGamesState";
import { RULE_SET_FILTERS, RuleSetSelector } from "../../components/RuleSetSelector";
import { Screen } from "../../components/Screen";
import { filterByRuleSet, sortNewestFirst, type RuleSetFilter } from "../../game/history";
import { useFinishedGames } from "../../store/useFinishedGames";
import { HistoryList } from "./HistoryList";

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, games } = useFinishedGames();
  const [filter, setFilter] = useState<RuleSetFilter>("all");
  const sortedGames = useMemo(() => sortNewestFirst(games), [games]);
  const matchingGames = filterByRuleSet(sortedGames, filter);

  return (
    <Screen isTab>
      <TabHeader title={t("tabs.History")} />
      <RuleSetSelector options={RULE_SET_FILTERS} value={filter} onChange={setFilter} />
      {matchingGames.length > 0 ? (
        <HistoryList key={filter} games={matchingGames} />
      ) : (
        <NoGamesState subject="history" status={status} filter={filter} />
      )}
    </Screen>
  );
}
