import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabHeader } from "../../components/headers";
import { NoGamesState } from "../../components/NoGamesState";
import { RULE_SET_FILTERS, RuleSetSelector } from "../../components/RuleSetSelector";
import { Screen, scrollContentStyle } from "../../components/Screen";
import { getAt } from "../../game/arrays";
import {
  filterByPlayer,
  filterByRuleSet,
  getLatestGames,
  type RuleSetFilter,
} from "../../game/history";
import { computeStats } from "../../game/stats";
import type { StackNavigation } from "../../navigation/routes";
import { useFinishedGames } from "../../store/useFinishedGames";
import { usePlayerNames } from "../../store/usePlayerNames";
import { StatsCard } from "./StatsCard";

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { status, games } = useFinishedGames();
  const getPlayerName = usePlayerNames(games);
  const [filter, setFilter] = useState<RuleSetFilter>("all");
  const rows = useMemo(() => computeStats(filterByRuleSet(games, filter)), [games, filter]);

  function openPlayer(playerId: string): void {
    const playerGames = filterByPlayer(filterByRuleSet(games, filter), playerId);
    const { ruleSet } = getAt(getLatestGames(playerGames, 1), 0);
    navigation.navigate("PlayerStats", { playerId, ruleSet });
  }

  return (
    <Screen isTab>
      <TabHeader title={t("tabs.Stats")} />
      <RuleSetSelector options={RULE_SET_FILTERS} value={filter} onChange={setFilter} />
      {rows.length > 0 ? (
        <FlashList
          key={filter}
          data={rows}
          keyExtractor={(row) => row.playerId}
          renderItem={({ item: row }) => (
            <StatsCard
              name={getPlayerName(row.playerId)}
              row={row}
              onPress={() => openPlayer(row.playerId)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={scrollContentStyle}
        />
      ) : (
        <NoGamesState subject="stats" status={status} filter={filter} />
      )}
    </Screen>
  );
}
