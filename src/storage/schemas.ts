import * as v from "valibot";
import { isAllowedExtraFiveCount } from "../game/column";
import { MAX_NAME_LENGTH, MAX_PLAYERS, PLAYER_COLOR_COUNT } from "../game/players";
import {
  BOX_KEYS,
  isAllowedValue,
  RULE_SET_IDS,
  type BoxKey,
  type RuleSetId,
} from "../game/ruleSets";
import {
  GAME_STATUSES,
  type Column,
  type FinishedGame,
  type Game,
  type Player,
} from "../game/types";
import { LANGUAGES } from "../i18n/languages";

export type Schema<T> = v.GenericSchema<unknown, T>;

export const THEME_SETTINGS = ["dark", "light", "system"] as const;
export const LANGUAGE_SETTINGS = ["system", ...LANGUAGES] as const;

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const boxKeySchema = v.picklist(BOX_KEYS);

const nameSchema = v.pipe(
  v.string(),
  v.regex(/\S/),
  v.regex(new RegExp(`^.{1,${MAX_NAME_LENGTH}}$`, "u"))
);

// Only the form that toISOString returns, so that timestamps compare as strings.
const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check((timestamp) => new Date(timestamp).toJSON() === timestamp)
);

const BOX_KEY_SET = new Set<unknown>(BOX_KEYS);

/** Unlike v.array, allocates nothing for each item. 10,000 games hold about a million items. */
function createListSchema<T>(isValidItem: (item: unknown) => boolean): Schema<T[]> {
  return v.custom<T[]>((input) => Array.isArray(input) && input.every(isValidItem));
}

function hasValidPlayers({ playerIds, playerNames, activeIndex }: Game): boolean {
  return (
    playerIds.length <= MAX_PLAYERS &&
    new Set(playerIds).size === playerIds.length &&
    playerNames.length === playerIds.length &&
    activeIndex < playerIds.length
  );
}

function isValidColumn(ruleSet: RuleSetId, column: Column): boolean {
  const { boxKeys, values, extraFiveCount } = column;
  return (
    values.length === boxKeys.length &&
    new Set(boxKeys).size === boxKeys.length &&
    boxKeys.every((boxKey, index) => isAllowedValue(ruleSet, boxKey, values[index] ?? NaN)) &&
    isAllowedExtraFiveCount(ruleSet, column, extraFiveCount)
  );
}

const gameFields = {
  id: idSchema,
  ruleSet: v.picklist(RULE_SET_IDS),
  status: v.picklist(GAME_STATUSES),
  playerIds: v.array(idSchema),
  playerNames: v.array(nameSchema),
  activeIndex: countSchema,
  startedAt: timestampSchema,
  finishedAt: v.nullable(timestampSchema),
  rematchOf: v.nullable(idSchema),
  adRequested: v.boolean(),
};

export const playerSchema: Schema<Player> = v.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  colorIndex: v.pipe(countSchema, v.maxValue(PLAYER_COLOR_COUNT - 1)),
});

export const gameSchema: Schema<Game> = v.pipe(
  v.object(gameFields),
  v.check((game) => hasValidPlayers(game)),
  v.check((game) => (game.status === "finished") === (game.finishedAt !== null))
);

export const finishedGameSchema: Schema<FinishedGame> = v.pipe(
  v.object({
    ...gameFields,
    status: v.literal("finished"),
    finishedAt: timestampSchema,
    columns: v.array(
      v.object({
        boxKeys: createListSchema<BoxKey>((item) => BOX_KEY_SET.has(item)),
        values: createListSchema<number>(Number.isInteger),
        extraFiveCount: v.number(),
      })
    ),
  }),
  v.check((game) => hasValidPlayers(game)),
  v.check((game) => game.columns.length === game.playerIds.length),
  v.check((game) => game.columns.every((column) => isValidColumn(game.ruleSet, column)))
);

export const entrySchema = v.object({
  gameId: idSchema,
  playerId: idSchema,
  boxKey: boxKeySchema,
  value: countSchema,
  enteredAt: timestampSchema,
});

export const extraFiveSchema = v.object({
  gameId: idSchema,
  playerId: idSchema,
  count: countSchema,
});

export const undoStepSchema = v.object({
  gameId: idSchema,
  playerId: idSchema,
  boxKey: boxKeySchema,
  previousValue: v.nullable(countSchema),
  previousActiveIndex: countSchema,
  previousExtraFiveCount: countSchema,
});

export const settingsSchema = v.object({
  theme: v.picklist(THEME_SETTINGS),
  autoTurn: v.boolean(),
  keepAwake: v.boolean(),
  analyticsConsent: v.boolean(),
  language: v.picklist(LANGUAGE_SETTINGS),
});

export const usageEventSchema = v.object({
  name: v.picklist(["game_started", "game_finished", "game_abandoned", "share_opened"]),
  at: timestampSchema,
});

export type Entry = v.InferOutput<typeof entrySchema>;
export type ExtraFive = v.InferOutput<typeof extraFiveSchema>;
export type StoredUndoStep = v.InferOutput<typeof undoStepSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type UsageEvent = v.InferOutput<typeof usageEventSchema>;
