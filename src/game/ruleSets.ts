import { SCORING_RULES, type ExampleRoll, type ScoringRuleKey } from "./scoringRules";

export const RULE_SET_IDS = ["classic", "scandinavian", "yacht"] as const;

export type RuleSetId = (typeof RULE_SET_IDS)[number];

const UPPER_BOX_KEYS = ["ones", "twos", "threes", "fours", "fives", "sixes"] as const;

/** Stored games and backup files hold these keys, so a released key is never renamed. */
export const BOX_KEYS = [
  ...UPPER_BOX_KEYS,
  "onePair",
  "twoPairs",
  "threeOfAKind",
  "fourOfAKind",
  "fullHouse",
  "smallStraight",
  "largeStraight",
  "fiveOfAKind",
  "chance",
  "littleStraight",
  "bigStraight",
  "choice",
  "yacht",
] as const;

export type BoxKey = (typeof BOX_KEYS)[number];

export interface BoxDef {
  /** Also names the box's label in the locales. */
  key: BoxKey;
  section: "upper" | "lower";
  /** The face that an upper box counts, or null for a lower box. */
  face: number | null;
  ruleKey: ScoringRuleKey;
  example: ExampleRoll;
  /** 0, then every score that a roll can give, ascending. */
  getAllowedValues(): readonly number[];
}

interface RuleSetOptions {
  /** Points for reaching BONUS_THRESHOLD, or null without an upper bonus. */
  bonus: number | null;
  fiveOfAKindKey: BoxKey;
  hasExtraFives: boolean;
}

export interface RuleSet extends RuleSetOptions {
  boxes: readonly BoxDef[];
  boxesByKey: Partial<Record<BoxKey, BoxDef>>;
}

function createBox(key: BoxKey, ruleKey: ScoringRuleKey): BoxDef {
  const { scores, example, face = null } = SCORING_RULES[ruleKey];
  const allowedValues = [0, ...scores];
  const section = face === null ? "lower" : "upper";
  return { key, section, face, ruleKey, example, getAllowedValues: () => allowedValues };
}

function createRuleSet(options: RuleSetOptions, lowerBoxes: BoxDef[]): RuleSet {
  const boxes = [...UPPER_BOX_KEYS.map((key) => createBox(key, key)), ...lowerBoxes];
  return { ...options, boxes, boxesByKey: Object.fromEntries(boxes.map((box) => [box.key, box])) };
}

export const RULE_SETS: Record<RuleSetId, RuleSet> = {
  classic: createRuleSet({ bonus: 35, fiveOfAKindKey: "fiveOfAKind", hasExtraFives: true }, [
    createBox("threeOfAKind", "threeOfAKindSum"),
    createBox("fourOfAKind", "fourOfAKindSum"),
    createBox("fullHouse", "fullHouseFixed"),
    createBox("smallStraight", "fourInSequence"),
    createBox("largeStraight", "fiveInSequence"),
    createBox("fiveOfAKind", "fiveOfAKind"),
    createBox("chance", "diceSum"),
  ]),
  scandinavian: createRuleSet({ bonus: 50, fiveOfAKindKey: "fiveOfAKind", hasExtraFives: false }, [
    createBox("onePair", "onePair"),
    createBox("twoPairs", "twoPairs"),
    createBox("threeOfAKind", "threeMatchingDice"),
    createBox("fourOfAKind", "fourMatchingDice"),
    createBox("smallStraight", "oneToFiveSum"),
    createBox("largeStraight", "twoToSixSum"),
    createBox("fullHouse", "fullHouseSum"),
    createBox("chance", "diceSum"),
    createBox("fiveOfAKind", "fiveOfAKind"),
  ]),
  yacht: createRuleSet({ bonus: null, fiveOfAKindKey: "yacht", hasExtraFives: false }, [
    createBox("fullHouse", "fullHouseSum"),
    createBox("fourOfAKind", "fourMatchingDice"),
    createBox("littleStraight", "oneToFiveFixed"),
    createBox("bigStraight", "twoToSixFixed"),
    createBox("choice", "diceSum"),
    createBox("yacht", "fiveOfAKind"),
  ]),
};

export function isAllowedValue(ruleSet: RuleSetId, boxKey: BoxKey, value: number): boolean {
  return RULE_SETS[ruleSet].boxesByKey[boxKey]?.getAllowedValues().includes(value) ?? false;
}

/** Only a rule set with an upper bonus has par. */
export function hasUpperBonus(ruleSet: RuleSetId): boolean {
  return RULE_SETS[ruleSet].bonus !== null;
}

/** Whether the box carries the +100 stepper. */
export function isExtraFiveBox(ruleSet: RuleSetId, boxKey: BoxKey): boolean {
  const { hasExtraFives, fiveOfAKindKey } = RULE_SETS[ruleSet];
  return hasExtraFives && boxKey === fiveOfAKindKey;
}
