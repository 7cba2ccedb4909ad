import { getAt, splitIntoChunks } from "../src/game/arrays";
import { createGame } from "../src/game/lifecycle";
import { RULE_SETS, type RuleSetId } from "../src/game/ruleSets";
import type { CurrentGame, FinishedGame, Player } from "../src/game/types";
import { encodeChanges } from "../src/storage/database";
import type { StoredValues } from "../src/storage/keyValueStorage";
import { GAMES_PER_PAGE } from "../src/storage/pages";
import { EMPTY_DATA } from "../src/storage/savedData";
import { playTurn } from "./greedyStrategy";
import { createSeededRandom, type SeededRandom } from "./seededRandom";

const PLAYER_NAMES = ["Ana", "Ben", "Chloé", "Dag", "Elif", "Finn"];
const PLAYER_COUNTS = [2, 2, 3, 3, 4, 4, 4, 5, 6];
const RULE_SET_CYCLE: RuleSetId[] = ["classic", "scandinavian", "yacht", "classic", "scandinavian"];

const TURN_MS = 35_000;
const HOUR_MS = 3_600_000;
const GAME_INTERVAL_MS = 84 * HOUR_MS;
const MAX_HISTORY_MS = 10 * 365 * 24 * HOUR_MS;

const EARLY_FINISH_PERCENT = 5;
const ACTIVE_PLAYER_COUNT = 4;
const ACTIVE_TURN_COUNT = 7 * ACTIVE_PLAYER_COUNT + 1;

// Playing takes most of the time, so a longer history repeats sheets under new ids and dates.
const MAX_PLAYED_GAMES = 500;

export interface SampleOptions {
  /** The number of finished games. */
  gameCount: number;
  seed: number;
  now: Date;
  hasActiveGame: boolean;
}

interface GamePlan {
  ruleSet: RuleSetId;
  players: readonly Player[];
  turnCount: number;
}

function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function playGame(plan: GamePlan, endMs: number, random: SeededRandom): CurrentGame {
  const startMs = endMs - plan.turnCount * TURN_MS;
  let game = createGame({
    id: random.createId(),
    ruleSet: plan.ruleSet,
    playerIds: plan.players.map((player) => player.id),
    playerNames: plan.players.map((player) => player.name),
    startedAt: toTimestamp(startMs),
    rematchOf: null,
  });
  for (let turnNumber = 1; turnNumber <= plan.turnCount; turnNumber++) {
    game = playTurn(game, random, toTimestamp(startMs + turnNumber * TURN_MS));
  }
  return game;
}

/** The first of allPlayers take part most often. */
function pickPlayers(allPlayers: readonly Player[], random: SeededRandom): Player[] {
  return allPlayers
    .map((player, index) => ({ player, sortKey: index + random.pickInteger(0, 10) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, random.pickItem(PLAYER_COUNTS))
    .map(({ player }) => player);
}

function planGame(gameIndex: number, allPlayers: Player[], random: SeededRandom): GamePlan {
  const ruleSet = getAt(RULE_SET_CYCLE, gameIndex % RULE_SET_CYCLE.length);
  const players = pickPlayers(allPlayers, random);
  const endsEarly = random.pickInteger(1, 100) <= EARLY_FINISH_PERCENT;
  const roundCount = endsEarly ? random.pickInteger(6, 11) : RULE_SETS[ruleSet].boxes.length;
  return { ruleSet, players, turnCount: roundCount * players.length };
}

function copyAsFinishedGame(game: CurrentGame, id: string, endMs: number): FinishedGame {
  const { entryTimes, undoSteps, ...sheet } = game;
  const turnCount = sheet.columns.reduce((count, column) => count + column.boxKeys.length, 0);
  return {
    ...sheet,
    id,
    status: "finished",
    startedAt: toTimestamp(endMs - turnCount * TURN_MS),
    finishedAt: toTimestamp(endMs),
    adRequested: true,
  };
}

/** Storage contents with a history of games that ends before now. */
export function createSampleValues(options: SampleOptions): StoredValues {
  const { gameCount, seed, now, hasActiveGame } = options;
  const random = createSeededRandom(seed);
  const nowMs = now.getTime();
  const intervalMs = Math.min(GAME_INTERVAL_MS, MAX_HISTORY_MS / gameCount);

  const createdAt = toTimestamp(nowMs - (gameCount + 1) * intervalMs);
  const players = PLAYER_NAMES.map((name, colorIndex) => ({
    id: random.createId(),
    name,
    createdAt,
    colorIndex,
  }));

  const activePlan: GamePlan = {
    ruleSet: "classic",
    players: players.slice(0, ACTIVE_PLAYER_COUNT),
    turnCount: ACTIVE_TURN_COUNT,
  };
  const currentGame = hasActiveGame ? playGame(activePlan, nowMs, random) : null;

  const playedGames = Array.from({ length: Math.min(gameCount, MAX_PLAYED_GAMES) }, (_, index) =>
    playGame(planGame(index, players, random), nowMs, random)
  );
  const finishedGames = Array.from({ length: gameCount }, (_, index) => {
    const endMs = nowMs - (index + random.pickInteger(20, 80) / 100) * intervalMs;
    const playedGame = getAt(playedGames, index % MAX_PLAYED_GAMES);
    return copyAsFinishedGame(playedGame, random.createId(), endMs);
  }).reverse();

  const pages = splitIntoChunks(finishedGames, GAMES_PER_PAGE);
  return encodeChanges(EMPTY_DATA, { ...EMPTY_DATA, players, currentGame, pages });
}
