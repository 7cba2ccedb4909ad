import type { ScoringRuleKey } from "../src/game/scoringRules";

const FACES_DESCENDING = [6, 5, 4, 3, 2, 1];

export function countFace(dice: readonly number[], face: number): number {
  return dice.reduce((count, die) => count + Number(die === face), 0);
}

/** The highest face on at least minCount dice, or 0 when there is none. */
export function findRepeatedFace(
  dice: readonly number[],
  minCount: number,
  exceptFace = 0
): number {
  const isMatch = (face: number): boolean =>
    face !== exceptFace && countFace(dice, face) >= minCount;
  return FACES_DESCENDING.find(isMatch) ?? 0;
}

/** The longest run of consecutive faces, descending. */
export function findLongestRun(dice: readonly number[]): number[] {
  let longestRun: number[] = [];
  let run: number[] = [];
  for (const face of FACES_DESCENDING) {
    run = dice.includes(face) ? [...run, face] : [];
    if (run.length > longestRun.length) longestRun = run;
  }
  return longestRun;
}

/** What dice score under each scoring rule. */
export function scoreRoll(dice: readonly number[]): Record<ScoringRuleKey, number> {
  const sum = dice.reduce((total, die) => total + die, 0);
  const pair = findRepeatedFace(dice, 2);
  const secondPair = findRepeatedFace(dice, 2, pair);
  const triple = findRepeatedFace(dice, 3);
  const quadruple = findRepeatedFace(dice, 4);
  const runLength = findLongestRun(dice).length;
  const isOneToFive = runLength === 5 && dice.includes(1);
  const isTwoToSix = runLength === 5 && dice.includes(6);
  return {
    ones: countFace(dice, 1),
    twos: 2 * countFace(dice, 2),
    threes: 3 * countFace(dice, 3),
    fours: 4 * countFace(dice, 4),
    fives: 5 * countFace(dice, 5),
    sixes: 6 * countFace(dice, 6),
    onePair: 2 * pair,
    twoPairs: secondPair ? 2 * (pair + secondPair) : 0,
    threeMatchingDice: 3 * triple,
    fourMatchingDice: 4 * quadruple,
    threeOfAKindSum: triple ? sum : 0,
    fourOfAKindSum: quadruple ? sum : 0,
    fullHouseFixed: triple && secondPair ? 25 : 0,
    fullHouseSum: triple && secondPair ? sum : 0,
    fourInSequence: runLength >= 4 ? 30 : 0,
    fiveInSequence: runLength === 5 ? 40 : 0,
    oneToFiveSum: isOneToFive ? sum : 0,
    twoToSixSum: isTwoToSix ? sum : 0,
    oneToFiveFixed: isOneToFive ? 30 : 0,
    twoToSixFixed: isTwoToSix ? 30 : 0,
    fiveOfAKind: findRepeatedFace(dice, 5) ? 50 : 0,
    diceSum: sum,
  };
}
