import { RULE_SET_IDS, RULE_SETS } from "../../src/game/ruleSets";
import { getRound } from "../../src/game/turns";
import { listFinishedGames } from "../../src/store/selectors";
import { listAllRolls, scoreDice } from "../../test/independentScorer";
import { launchStoreWithValues } from "../../test/storeDriver";
import { TEST_START_TIME } from "../../test/testServices";
import { scoreRoll } from "../rollScoring";
import { createSampleValues } from "../sampleGames";

const OPTIONS = { gameCount: 60, seed: 1, now: new Date(TEST_START_TIME), hasActiveGame: true };
const VALUES = createSampleValues(OPTIONS);

test("the sample games load without a skipped record", async () => {
  const state = (await launchStoreWithValues(VALUES)).getState();

  expect(state.lastFault).toBeNull();
  expect(listFinishedGames(state)).toHaveLength(60);
});

test("the active sample game is a four-player classic game in round 8", async () => {
  const { currentGame } = (await launchStoreWithValues(VALUES)).getState();

  expect(currentGame).toMatchObject({
    status: "active",
    ruleSet: "classic",
    playerNames: ["Ana", "Ben", "Chloé", "Dag"],
  });
  expect(getRound(currentGame)).toBe(8);
});

test("the same options give the same sample values", () => {
  expect(createSampleValues(OPTIONS)).toEqual(VALUES);
});

test.each(RULE_SET_IDS)("scoreRoll agrees with the independent scorer in %s", (ruleSet) => {
  const misscoredRolls = listAllRolls().filter((dice) => {
    const scores = scoreRoll(dice);
    return RULE_SETS[ruleSet].boxes.some(
      (box) => scores[box.ruleKey] !== scoreDice(ruleSet, box.key, dice)
    );
  });

  expect(misscoredRolls).toEqual([]);
});
