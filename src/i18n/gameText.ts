import type { TFunction } from "i18next";
import { getAt } from "../game/arrays";
import type { LastChange } from "../game/entries";
import { getWinners, rankPlayers } from "../game/ranking";
import { EXTRA_FIVE_POINTS } from "../game/score";
import { getRound, getRoundCount } from "../game/turns";
import type { Sheet } from "../game/types";

/** Joins the parts that are present. */
export function joinText(
  parts: readonly (string | false | undefined)[],
  separator = " · "
): string {
  return parts.filter(Boolean).join(separator);
}

/** Like joinText, but a line breaks only between the parts. */
export function joinDetails(parts: readonly (string | false)[]): string {
  return joinText(
    parts.map((part) => part && part.replaceAll(" ", "\u00a0")),
    "\u00a0· "
  );
}

export function formatDelta(delta: number): string {
  if (delta === 0) return "±0";
  return delta > 0 ? `+${delta}` : `−${-delta}`;
}

export function formatTurn(t: TFunction, game: Sheet): string {
  return t("sheet.turn", { name: getAt(game.playerNames, game.activeIndex) });
}

export function formatRound(t: TFunction, game: Sheet): string {
  return t("common.roundOf", { round: getRound(game), roundCount: getRoundCount(game) });
}

export function formatRuleSetAndRound(t: TFunction, game: Sheet): string {
  return t("common.ruleSetAndRound", {
    ruleSet: t(`ruleSets.${game.ruleSet}`),
    round: getRound(game),
  });
}

export function formatChange(
  t: TFunction,
  playerNames: readonly string[],
  change: LastChange
): string {
  const cell = { name: getAt(playerNames, change.playerIndex), box: t(`boxes.${change.boxKey}`) };
  switch (change.kind) {
    case "score":
      return t("sheet.scoreChange", { ...cell, value: change.value });
    case "extraFive":
      return t("sheet.scoreChange", {
        ...cell,
        value: formatDelta(change.delta * EXTRA_FIVE_POINTS),
      });
    case "clear":
      return t("sheet.clearChange", cell);
  }
}

/** Says who won: in the present tense for "result", in the past tense for "history". */
export function formatOutcome(t: TFunction, game: Sheet, keyPrefix: "result" | "history"): string {
  const winners = getWinners(game);
  const { name, total } = getAt(winners, 0);
  if (game.playerIds.length === 1) return t(`${keyPrefix}.solo`, { name, total });
  if (winners.length === 1) return t(`${keyPrefix}.winner`, { name });
  if (winners.length > 2) return t(`${keyPrefix}.manyWinners`, { winnerCount: winners.length });
  return t(`${keyPrefix}.twoWinners`, { first: name, second: getAt(winners, 1).name });
}

export function formatShareText(t: TFunction, game: Sheet): string {
  const ranking = rankPlayers(game)
    .map(({ rank, name, total }) => t("result.shareEntry", { rank, name, total }))
    .join(", ");
  return t("result.shareText", { ruleSet: t(`ruleSets.${game.ruleSet}`), ranking });
}
