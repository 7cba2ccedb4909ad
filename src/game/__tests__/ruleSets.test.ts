import { listAllRolls, listBoxKeys, scoreDice } from "../../../test/independentScorer";
import { isExtraFiveBox, RULE_SET_IDS, RULE_SETS } from "../ruleSets";

const ALL_ROLLS = listAllRolls();
const ALL_BOXES = RULE_SET_IDS.flatMap((ruleSet) =>
  RULE_SETS[ruleSet].boxes.map((box) => [ruleSet, box.key, box])
);

test("the independent scorer lists 7,776 different rolls", () => {
  expect(new Set(ALL_ROLLS.map(String)).size).toBe(7776);
});

test.each(RULE_SET_IDS)("%s has the boxes of the independent scorer, in order", (ruleSet) => {
  expect(RULE_SETS[ruleSet].boxes.map((box) => box.key)).toEqual(listBoxKeys(ruleSet));
});

test.each(ALL_BOXES)("%s %s allows 0 and the scores of all rolls", (ruleSet, boxKey, box) => {
  const scores = new Set([0, ...ALL_ROLLS.map((dice) => scoreDice(ruleSet, boxKey, dice))]);

  expect(box.getAllowedValues()).toEqual([...scores].sort((first, second) => first - second));
});

test.each(ALL_BOXES)("the example of %s %s scores its value", (ruleSet, boxKey, { example }) => {
  const dice = [...example.scoringDice, ...example.otherDice];

  expect(dice).toHaveLength(5);
  expect(scoreDice(ruleSet, boxKey, dice)).toBe(example.value);
});

test.each(["scandinavian", "yacht"])("a %s full house is 7 to 28 except 10 and 25", (ruleSet) => {
  expect(RULE_SETS[ruleSet].boxesByKey.fullHouse.getAllowedValues()).toEqual([
    0, 7, 8, 9, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 26, 27, 28,
  ]);
});

test.each([
  ["classic", 15],
  ["scandinavian", 12],
])("4-4-4-2-1 as three of a kind in %s is %i", (ruleSet, expectedValue) => {
  const { scoringDice, otherDice, value } = RULE_SETS[ruleSet].boxesByKey.threeOfAKind.example;

  expect([...scoringDice, ...otherDice]).toEqual([4, 4, 4, 2, 1]);
  expect(value).toBe(expectedValue);
});

test("only the classic five-of-a-kind box carries the stepper", () => {
  const boxes = ALL_BOXES.filter(([ruleSet, boxKey]) => isExtraFiveBox(ruleSet, boxKey));

  expect(boxes).toEqual([["classic", "fiveOfAKind", expect.anything()]]);
});
