import { removeDuplicates } from "../game/arrays";
import type { FinishedGame } from "../game/types";
import { yieldToEventLoop } from "./eventLoop";
import type { StoredValues } from "./keyValueStorage";
import type { RecordReader } from "./recordReader";
import { encodeRecords } from "./records";
import type { HistoryPage } from "./savedData";
import { finishedGameSchema } from "./schemas";

// Android cannot read a value over 2 MB. A page of the largest possible games is below 0.5 MB.
export const GAMES_PER_PAGE = 100;

function getPageKey(pageIndex: number): string {
  return `history.${pageIndex}`;
}

/** How many games the next call to appendGames can take. */
export function getAppendCapacity(pages: readonly HistoryPage[]): number {
  const lastPageLength = pages.at(-1)?.length ?? 0;
  return lastPageLength < GAMES_PER_PAGE ? GAMES_PER_PAGE - lastPageLength : GAMES_PER_PAGE;
}

/** Changes one page: the last if games fit there, otherwise a new one. */
export function appendGames(
  pages: readonly HistoryPage[],
  games: readonly FinishedGame[]
): HistoryPage[] {
  const lastPage = pages.at(-1);
  return lastPage && lastPage.length + games.length <= GAMES_PER_PAGE
    ? [...pages.slice(0, -1), [...lastPage, ...games]]
    : [...pages, games];
}

/** An emptied page stays, because readPages stops at the first missing key. */
export function removeGame(pages: readonly HistoryPage[], gameId: string): HistoryPage[] {
  return pages.map((page) =>
    page.some((game) => game.id === gameId) ? page.filter((game) => game.id !== gameId) : page
  );
}

export function encodeChangedPages(
  previous: readonly HistoryPage[],
  next: readonly HistoryPage[]
): StoredValues {
  const changedValues: StoredValues = {};
  next.forEach((page, pageIndex) => {
    if (page !== previous[pageIndex]) changedValues[getPageKey(pageIndex)] = encodeRecords(page);
  });
  return changedValues;
}

/** A game whose id is in loadedGameIds, or on an earlier record, is skipped as a duplicate. */
export async function readPages(
  reader: RecordReader,
  loadedGameIds: readonly string[]
): Promise<HistoryPage[]> {
  const pages: HistoryPage[] = [];
  const seenIds = new Set(loadedGameIds);
  while (true) {
    const key = getPageKey(pages.length);
    const games = await reader.readRecords(key, finishedGameSchema);
    if (!reader.hasValue(key)) return pages;

    const page = removeDuplicates(games, (game) => game.id, seenIds);
    reader.detectSkippedRecords(key, page);
    pages.push(page);
    await yieldToEventLoop();
  }
}
