import { buildFinishedGame, buildGame } from "../../../test/builders";
import { createI18n } from "../createI18n";
import {
  formatChange,
  formatDelta,
  formatOutcome,
  formatRound,
  formatRuleSetAndRound,
  formatShareText,
  formatTurn,
  joinText,
} from "../gameText";

const { t } = createI18n("en");

/** Takes totals by name, each from 5 to 30: { Ana: 20 }. */
function buildGameWithTotals(totals) {
  const scores = Object.entries(totals).map(([name, total]) => [name, { chance: total }]);
  return buildFinishedGame({ scores: Object.fromEntries(scores) });
}

test("joinText omits false and undefined parts", () => {
  expect(joinText(["Classic", false, undefined, "2 players"])).toBe("Classic · 2 players");
});

test.each([
  [4, "+4"],
  [-6, "−6"],
  [0, "±0"],
])("formatDelta formats %d as %s", (delta, expectedText) => {
  expect(formatDelta(delta)).toBe(expectedText);
});

test("formatTurn names the player at activeIndex", () => {
  expect(formatTurn(t, buildGame({ activeIndex: 1 }))).toBe("Ben’s turn");
});

test("formatRound includes the round count of the rule set", () => {
  const game = buildGame({ ruleSet: "scandinavian", scores: { Ana: { ones: 3 } } });

  expect(formatRound(t, game)).toBe("Round 2 of 15");
});

test("formatRuleSetAndRound translates the rule set", () => {
  expect(formatRuleSetAndRound(createI18n("sv").t, buildGame())).toBe("Klassisk, runda 1");
});

test.each([
  [{ kind: "score", boxKey: "fours", value: 16 }, "Ben · Fours 16"],
  [{ kind: "clear", boxKey: "fours" }, "Ben · Fours cleared"],
  [{ kind: "extraFive", boxKey: "fiveOfAKind", delta: 1 }, "Ben · Five of a kind +100"],
  [{ kind: "extraFive", boxKey: "fiveOfAKind", delta: -1 }, "Ben · Five of a kind −100"],
])("formatChange formats %j as %s", (change, expectedText) => {
  expect(formatChange(t, ["Ana", "Ben"], { playerIndex: 1, ...change })).toBe(expectedText);
});

test.each([
  [{ Ana: 20 }, "Ana scores 20"],
  [{ Ana: 20, Ben: 25 }, "Ben wins"],
  [{ Ana: 25, Ben: 20, Dag: 25 }, "Ana and Dag tie"],
  [{ Ana: 25, Ben: 25, Dag: 25 }, "3 players tie"],
])("formatOutcome formats the totals %j as %s", (totals, expectedText) => {
  expect(formatOutcome(t, buildGameWithTotals(totals), "result")).toBe(expectedText);
});

test("formatOutcome uses the past tense for keyPrefix history", () => {
  expect(formatOutcome(t, buildGameWithTotals({ Ana: 20, Ben: 25 }), "history")).toBe("Ben won");
});

test.each([
  ["en", "Classic — 1. Ben 25, 1. Dag 25, 3. Ana 20"],
  ["de", "Klassisch – 1. Ben 25, 1. Dag 25, 3. Ana 20"],
])("formatShareText in %s ranks a tie for the top total 1, 1, 3", (language, expectedText) => {
  const game = buildGameWithTotals({ Ana: 20, Ben: 25, Dag: 25 });

  expect(formatShareText(createI18n(language).t, game)).toBe(expectedText);
});

test.each(["{{total}}", "{{ruleSet}}", "$t(common.back)", "$&", "<b>"])(
  "formatShareText keeps the name %s literal through both interpolations",
  (name) => {
    expect(formatShareText(t, buildGameWithTotals({ [name]: 20 }))).toBe(`Classic — 1. ${name} 20`);
  }
);
