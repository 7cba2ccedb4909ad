import { getAt } from "../src/game/arrays";
import { setEntry, stepExtraFives } from "../src/game/entries";
import { RULE_SETS, type BoxDef } from "../src/game/ruleSets";
import { DICE_COUNT } from "../src/game/scoringRules";
import type { CurrentGame } from "../src/game/types";
import { countFace, findLongestRun, findRepeatedFace, scoreRoll } from "./rollScoring";
import type { SeededRandom } from "./seededRandom";

const REROLL_COUNT = 2;

/** How far value is above what box usually yields. Upper boxes weigh more, for the bonus. */
function computeGain(box: BoxDef, value: number): number {
  if (box.face !== null) return 3 * (value - 2.2 * box.face);
  return value - box.example.value * (box.ruleKey === "diceSum" ? 1 : 0.5);
}

/** Keeps a straight in the making, else a full house in the making, else the best face. */
function chooseKeptDice(dice: readonly number[], emptyBoxes: readonly BoxDef[]): number[] {
  const run = findLongestRun(dice);
  if (run.length >= 4 && emptyBoxes.some((box) => box.key.endsWith("Straight"))) return run;

  const hasTwoPairs = findRepeatedFace(dice, 2, findRepeatedFace(dice, 2)) > 0;
  if (hasTwoPairs && emptyBoxes.some((box) => box.key === "fullHouse")) {
    return dice.filter((die) => countFace(dice, die) >= 2);
  }

  const rateFace = (face: number): number =>
    10 * countFace(dice, face) + face + (emptyBoxes.some((box) => box.face === face) ? 12 : 0);
  const bestFace = dice.reduce((best, face) => (rateFace(face) > rateFace(best) ? face : best));
  return dice.filter((die) => die === bestFace);
}

function rollDice(keptDice: readonly number[], random: SeededRandom): number[] {
  return Array.from(
    { length: DICE_COUNT },
    (_, index) => keptDice[index] ?? random.pickInteger(1, 6)
  );
}

/** Rolls for the active player and enters the result in the box that gains the most. */
export function playTurn(game: CurrentGame, random: SeededRandom, timestamp: string): CurrentGame {
  const playerIndex = game.activeIndex;
  const { boxKeys } = getAt(game.columns, playerIndex);
  const emptyBoxes = RULE_SETS[game.ruleSet].boxes.filter((box) => !boxKeys.includes(box.key));

  let dice = rollDice([], random);
  for (let rerollIndex = 0; rerollIndex < REROLL_COUNT; rerollIndex++) {
    dice = rollDice(chooseKeptDice(dice, emptyBoxes), random);
  }

  const scores = scoreRoll(dice);
  const rateBox = (box: BoxDef): number => computeGain(box, scores[box.ruleKey]);
  const { key: boxKey, ruleKey } = emptyBoxes.reduce((best, box) =>
    rateBox(box) > rateBox(best) ? box : best
  );
  const change = { autoTurn: true, timestamp };
  // stepExtraFives changes nothing unless the column can take an extra five of a kind.
  const steppedGame = scores.fiveOfAKind > 0 ? stepExtraFives(game, playerIndex, 1, change) : game;
  return setEntry(steppedGame, { playerIndex, boxKey }, scores[ruleKey], change);
}
