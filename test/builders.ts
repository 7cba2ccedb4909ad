import { splitIntoChunks } from "../src/game/arrays";
import { RULE_SETS } from "../src/game/ruleSets";
import type { Column, CurrentGame, FinishedGame, Player, Sheet } from "../src/game/types";
import { encodeChanges } from "../src/storage/database";
import type { StoredValues } from "../src/storage/keyValueStorage";
import { GAMES_PER_PAGE } from "../src/storage/pages";
import { EMPTY_DATA } from "../src/storage/savedData";

const STARTED_AT = "2026-03-01T18:00:00.000Z";
const FINISHED_AT = "2026-03-01T19:00:00.000Z";

/** "Ana" gives "ana". A character that an id cannot hold becomes its hexadecimal code. */
function toPlayerId(name) {
  return name.toLowerCase().replace(/\W/g, (character) => character.charCodeAt(0).toString(16));
}

export function buildPlayer(name, overrides = {}): Player {
  return { id: toPlayerId(name), name, createdAt: STARTED_AT, colorIndex: 0, ...overrides };
}

export function buildPlayers(names): Player[] {
  return names.map((name, index) => buildPlayer(name, { colorIndex: index % 8 }));
}

/** Takes values by box key, such as { ones: 3, fiveOfAKind: 50, extraFiveCount: 1 }. */
export function buildColumn({ extraFiveCount = 0, ...scores } = {}): Column {
  return { boxKeys: Object.keys(scores), values: Object.values(scores), extraFiveCount };
}

/** Scores with 0 in every box that overrides does not name. An override of null leaves it empty. */
export function buildFullScores(ruleSet, overrides = {}) {
  const zeros = Object.fromEntries(RULE_SETS[ruleSet].boxes.map((box) => [box.key, 0]));
  return Object.fromEntries(
    Object.entries({ ...zeros, ...overrides }).filter(([, value]) => value !== null)
  );
}

function buildSheet({ scores = { Ana: {}, Ben: {} }, ...overrides }): Sheet {
  return {
    id: "game",
    ruleSet: "classic",
    status: "active",
    playerIds: Object.keys(scores).map(toPlayerId),
    playerNames: Object.keys(scores),
    activeIndex: 0,
    startedAt: STARTED_AT,
    finishedAt: null,
    rematchOf: null,
    adRequested: false,
    columns: Object.values(scores).map((playerScores) => buildColumn(playerScores)),
    ...overrides,
  };
}

/** An active game. Takes fields of Game, and scores by name: { scores: { Ana: { ones: 3 } } }. */
export function buildGame(options = {}): CurrentGame {
  const sheet = buildSheet(options);
  const entryTimes = sheet.columns.map((column) =>
    Object.fromEntries(column.boxKeys.map((boxKey) => [boxKey, sheet.startedAt]))
  );
  return { entryTimes, undoSteps: [], ...sheet };
}

/** A game as a history page holds it. Takes the options of buildGame. */
export function buildFinishedGame(options = {}): FinishedGame {
  return buildSheet({
    id: "finished-game",
    status: "finished",
    finishedAt: FINISHED_AT,
    scores: { Ana: { sixes: 24 }, Ben: { sixes: 18 } },
    ...options,
  });
}

/** Games with the ids game-0, game-1, … that finished one minute apart, oldest first. */
export function buildFinishedGames(gameCount, options = {}): FinishedGame[] {
  return Array.from({ length: gameCount }, (_, index) => {
    const finishedAt = new Date(Date.parse(FINISHED_AT) + index * 60_000).toISOString();
    return buildFinishedGame({ id: `game-${index}`, finishedAt, ...options });
  });
}

/** Storage contents. Takes fields of SavedData, partial settings, and finishedGames to page. */
export function buildStoredValues({
  finishedGames = [],
  settings = {},
  ...data
} = {}): StoredValues {
  const savedData = { ...EMPTY_DATA, settings: { ...EMPTY_DATA.settings, ...settings }, ...data };
  const pages = splitIntoChunks(finishedGames, GAMES_PER_PAGE);
  return encodeChanges(EMPTY_DATA, { ...savedData, pages });
}
