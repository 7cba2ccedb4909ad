import { createRange } from "./arrays";

export const DICE_COUNT = 5;

const FACES = createRange(1, 6);

export interface ExampleRoll {
  scoringDice: number[];
  otherDice: number[];
  value: number;
}

interface ScoringRule {
  /** Every score above 0, ascending. */
  scores: number[];
  example: ExampleRoll;
  /** The face that an upper box counts. */
  face?: number;
}

function createRule(
  scores: number[],
  scoringDice: number[],
  otherDice: number[],
  value: number
): ScoringRule {
  return { scores, example: { scoringDice, otherDice, value } };
}

function createFaceRule(face: number, otherDice: number[]): ScoringRule {
  const scores = createRange(face, DICE_COUNT * face, face);
  return { ...createRule(scores, [face, face, face], otherDice, 3 * face), face };
}

const DICE_SUMS = createRange(5, 30);

const FULL_HOUSE_SUMS = DICE_SUMS.filter((sum) =>
  FACES.some((triple) => FACES.some((pair) => triple !== pair && 3 * triple + 2 * pair === sum))
);

/** The ways in which a box can score. Each key also names the rule's text in the locales. */
export const SCORING_RULES = {
  ones: createFaceRule(1, [4, 6]),
  twos: createFaceRule(2, [3, 5]),
  threes: createFaceRule(3, [1, 6]),
  fours: createFaceRule(4, [2, 5]),
  fives: createFaceRule(5, [1, 3]),
  sixes: createFaceRule(6, [2, 4]),
  onePair: createRule(createRange(2, 12, 2), [6, 6], [4, 2, 1], 12),
  twoPairs: createRule(createRange(6, 22, 2), [5, 5, 3, 3], [1], 16),
  threeMatchingDice: createRule(createRange(3, 18, 3), [4, 4, 4], [2, 1], 12),
  fourMatchingDice: createRule(createRange(4, 24, 4), [2, 2, 2, 2], [5], 8),
  threeOfAKindSum: createRule(DICE_SUMS, [4, 4, 4, 2, 1], [], 15),
  fourOfAKindSum: createRule(DICE_SUMS, [5, 5, 5, 5, 3], [], 23),
  fullHouseFixed: createRule([25], [3, 3, 3, 5, 5], [], 25),
  fullHouseSum: createRule(FULL_HOUSE_SUMS, [6, 6, 6, 2, 2], [], 22),
  fourInSequence: createRule([30], [2, 3, 4, 5], [2], 30),
  fiveInSequence: createRule([40], [2, 3, 4, 5, 6], [], 40),
  oneToFiveSum: createRule([15], [1, 2, 3, 4, 5], [], 15),
  twoToSixSum: createRule([20], [2, 3, 4, 5, 6], [], 20),
  oneToFiveFixed: createRule([30], [1, 2, 3, 4, 5], [], 30),
  twoToSixFixed: createRule([30], [2, 3, 4, 5, 6], [], 30),
  fiveOfAKind: createRule([50], [6, 6, 6, 6, 6], [], 50),
  diceSum: createRule(DICE_SUMS, [6, 5, 5, 4, 3], [], 23),
} satisfies Record<string, ScoringRule>;

export type ScoringRuleKey = keyof typeof SCORING_RULES;
