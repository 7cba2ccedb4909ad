import * as fc from "fast-check";
import * as v from "valibot";
import { buildColumn, buildFinishedGame, buildGame, buildPlayer } from "../../../test/builders";
import { normalizeName, validateName } from "../../game/players";
import { finishedGameSchema, gameSchema, playerSchema } from "../schemas";

const buildSoloGame = (overrides) =>
  buildFinishedGame({ scores: { Ana: { ones: 1 } }, ...overrides });

test("finishedGameSchema accepts a valid game", () => {
  expect(v.is(finishedGameSchema, buildSoloGame({}))).toBe(true);
});

test.each([
  ["an unknown rule set", { ruleSet: "maxi" }],
  ["the status active", { status: "active" }],
  ["no finishedAt", { finishedAt: null }],
  ["a finishedAt with a time zone offset", { finishedAt: "2026-03-01T19:00:00.000+01:00" }],
  ["a finishedAt in month 13", { finishedAt: "2026-13-01T19:00:00.000Z" }],
  ["a finishedAt of 31 February", { finishedAt: "2026-02-31T19:00:00.000Z" }],
  ["an id of 65 characters", { id: "x".repeat(65) }],
  ["no player", { scores: {} }],
  ["nine players", { scores: Object.fromEntries([..."ABCDEFGHI"].map((name) => [name, {}])) }],
  ["a repeated player id", { scores: { Ana: {}, ANA: {} } }],
  ["a missing name", { playerNames: [] }],
  ["a name of only spaces", { playerNames: ["   "] }],
  ["a name of 21 code points", { playerNames: ["🎲".repeat(21)] }],
  ["an activeIndex out of range", { activeIndex: 1 }],
  ["a missing column", { columns: [] }],
  ["a value that the box does not allow", { scores: { Ana: { fullHouse: 26 } } }],
  ["a value as a string", { scores: { Ana: { fullHouse: "25" } } }],
  ["a box of another rule set", { scores: { Ana: { yacht: 50 } } }],
  [
    "a repeated box",
    { columns: [{ ...buildColumn(), boxKeys: ["ones", "ones"], values: [1, 2] }] },
  ],
  ["a value without a box", { columns: [{ ...buildColumn(), values: [1] }] }],
  ["extra fives without a 50", { scores: { Ana: { fiveOfAKind: 0, extraFiveCount: 1 } } }],
  ["13 extra fives", { scores: { Ana: { fiveOfAKind: 50, extraFiveCount: 13 } } }],
])("finishedGameSchema rejects a game with %s", (_, overrides) => {
  expect(v.is(finishedGameSchema, buildSoloGame(overrides))).toBe(false);
});

test.each([
  { status: "finished", finishedAt: null },
  { status: "active", finishedAt: "2026-03-01T19:00:00.000Z" },
])("gameSchema rejects %j", (overrides) => {
  expect(v.is(gameSchema, buildGame(overrides))).toBe(false);
});

test("playerSchema rejects a name of only spaces", () => {
  expect(v.is(playerSchema, buildPlayer("   ", { id: "player" }))).toBe(false);
});

test("playerSchema accepts every name that validateName accepts", () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.constantFrom(" ", "\n", "\u2028", "\u0301", "\u200d", "\0")
  );
  const property = fc.property(fc.string({ unit, maxLength: 26, size: "max" }), (input) => {
    fc.pre(validateName(input, []) === null);
    expect(v.is(playerSchema, buildPlayer(normalizeName(input), { id: "player" }))).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
