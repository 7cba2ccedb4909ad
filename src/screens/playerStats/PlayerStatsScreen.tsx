import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { StackHeader } from "../../components/headers";
import { NoGamesState } from "../../components/NoGamesState";
import { RuleSetSelector } from "../../components/RuleSetSelector";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { computePlayerStats } from "../../game/playerStats";
import { hasUpperBonus, RULE_SET_IDS } from "../../game/ruleSets";
import type { ScreenProps } from "../../navigation/routes";
import { useFinishedGames } from "../../store/useFinishedGames";
import { usePlayerNames } from "../../store/usePlayerNames";
import { spacing } from "../../theme/tokens";
import { BoxAveragesChart } from "./BoxAveragesChart";
import { HeadToHeadChart } from "./HeadToHeadChart";
import { RecentTotalsChart } from "./RecentTotalsChart";

export function PlayerStatsScreen({ route }: ScreenProps<"PlayerStats">): ReactNode {
  const { playerId } = route.params;
  const [ruleSet, setRuleSet] = useState(route.params.ruleSet);
  const { status, games } = useFinishedGames();
  const getPlayerName = usePlayerNames(games);
  const stats = useMemo(
    () => computePlayerStats(games, playerId, ruleSet),
    [games, playerId, ruleSet]
  );

  return (
    <Screen>
      <StackHeader title={getPlayerName(playerId)} />
      <RuleSetSelector options={RULE_SET_IDS} value={ruleSet} onChange={setRuleSet} />
      {stats ? (
        <ScreenScrollView contentContainerStyle={styles.content}>
          <RecentTotalsChart totals={stats.recentTotals} averageTotal={stats.averageTotal} />
          <HeadToHeadChart
            playerId={playerId}
            records={stats.headToHeads}
            getPlayerName={getPlayerName}
          />
          <BoxAveragesChart
            playerId={playerId}
            boxAverages={stats.boxAverages}
            hasPar={hasUpperBonus(ruleSet)}
          />
        </ScreenScrollView>
      ) : (
        <NoGamesState subject="stats" status={status} filter={ruleSet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
});
