import { useDeferredValue, type ReactNode } from "react";
import { ListCard } from "../../components/Card";
import { getAt } from "../../game/arrays";
import { isPersonalBest } from "../../game/playerStats";
import { rankPlayers } from "../../game/ranking";
import type { FinishedGame } from "../../game/types";
import { useFinishedGames } from "../../store/useFinishedGames";
import { RankingRow } from "./RankingRow";

export function RankingCard({ game }: { game: FinishedGame }): ReactNode {
  // Deferred, so that the ranking paints before the whole history is searched for records.
  const allGames = useDeferredValue(useFinishedGames().games, []);
  const ranking = rankPlayers(game);
  return (
    <ListCard hasAccent>
      {ranking.map((player) => (
        <RankingRow
          key={player.playerId}
          player={player}
          topTotal={getAt(ranking, 0).total}
          isPersonalBest={isPersonalBest(allGames, game, player.playerId)}
        />
      ))}
    </ListCard>
  );
}
