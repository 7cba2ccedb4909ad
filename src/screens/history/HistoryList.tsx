import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { isSameMonth } from "date-fns/isSameMonth";
import type { ReactElement, ReactNode } from "react";
import { CardSegment } from "../../components/Card";
import { GameRow } from "../../components/GameRow";
import { scrollContentStyle } from "../../components/Screen";
import { SectionHeading } from "../../components/SectionHeading";
import type { FinishedGame } from "../../game/types";
import { useFormatters } from "../../i18n/useFormatters";

function isInSameMonth(game: FinishedGame, otherGame: FinishedGame | undefined): boolean {
  return otherGame !== undefined && isSameMonth(game.finishedAt, otherGame.finishedAt);
}

/** Lists games, which are sorted by date, under month headings. */
export function HistoryList({ games }: { games: readonly FinishedGame[] }): ReactNode {
  const { formatMonth } = useFormatters();

  function renderGame({ item: game, index }: ListRenderItemInfo<FinishedGame>): ReactElement {
    const isFirst = !isInSameMonth(game, games[index - 1]);
    return (
      <>
        {isFirst && <SectionHeading title={formatMonth(game.finishedAt)} />}
        <CardSegment isFirst={isFirst} isLast={!isInSameMonth(game, games[index + 1])}>
          <GameRow game={game} />
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      data={games}
      keyExtractor={(game) => game.id}
      renderItem={renderGame}
      // The default keeps the scroll anchor, which would hide a new game above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={scrollContentStyle}
    />
  );
}
