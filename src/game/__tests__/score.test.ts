import { buildColumn } from "../../../test/builders";
import { getMaxExtraFives } from "../column";
import { RULE_SETS } from "../ruleSets";
import { computeScore } from "../score";

const PAR_SCORES = { ones: 3, twos: 6, threes: 9, fours: 12, fives: 15, sixes: 18 };

test.each([
  ["classic", 1575],
  ["scandinavian", 374],
  ["yacht", 297],
])("a perfect %s game totals %i", (ruleSet, expectedTotal) => {
  const { boxes } = RULE_SETS[ruleSet];
  const column = buildColumn(
    Object.fromEntries(boxes.map((box) => [box.key, Math.max(...box.getAllowedValues())]))
  );
  const extraFiveCount = getMaxExtraFives(ruleSet, column);

  expect(computeScore(ruleSet, { ...column, extraFiveCount }).total).toBe(expectedTotal);
});

test.each([
  ["classic", 35],
  ["scandinavian", 50],
  ["yacht", 0],
])("an upperSum of 63 in %s gives a bonus of %i", (ruleSet, bonus) => {
  expect(computeScore(ruleSet, buildColumn(PAR_SCORES))).toMatchObject({
    upperSum: 63,
    needForBonus: 0,
    bonus,
    total: 63 + bonus,
  });
});

test("an upperSum of 62 gives no bonus", () => {
  const score = computeScore("classic", buildColumn({ ...PAR_SCORES, ones: 2 }));

  expect(score).toMatchObject({ bonus: 0, needForBonus: 1 });
});

test("needForBonus is never negative", () => {
  expect(computeScore("classic", buildColumn({ ...PAR_SCORES, sixes: 30 })).needForBonus).toBe(0);
});

test.each([
  [{}, 0],
  [{ threes: 3 }, -6],
  [{ fours: 16, chance: 30 }, 4],
  [{ ones: 0, threes: 12 }, 0],
])("parDelta of %j is %i", (scores, expectedDelta) => {
  expect(computeScore("classic", buildColumn(scores)).parDelta).toBe(expectedDelta);
});

test.each([
  [5, true, { twos: 4, threes: 9, fours: 12, fives: 15, sixes: 18 }],
  [6, false, { twos: 6, threes: 6, fours: 12, fives: 15, sixes: 18 }],
])("with %i needed from ones, isBonusReachable is %s", (needForBonus, isBonusReachable, scores) => {
  const score = computeScore("classic", buildColumn(scores));

  expect(score).toMatchObject({ needForBonus, isBonusReachable });
});

test("each extra five of a kind adds 100 to lowerSum", () => {
  const score = computeScore("classic", buildColumn({ fiveOfAKind: 50, extraFiveCount: 2 }));

  expect(score).toMatchObject({ lowerSum: 250, total: 250 });
});
