import { createSampleValues } from "../dev/sampleGames";
import { RULE_SETS } from "../src/game/ruleSets";
import { buildFinishedGames, buildGame, buildPlayers, buildStoredValues } from "../test/builders";

/** Eight names of 20 characters. */
export const LONG_NAMES = [
  "Maximiliana Wolfgang",
  "WWWWWWWWWWWWWWWWWWWW",
  "Bartholomew Cummings",
  "Åsa-Märta Westerlund",
  "Αλέξανδρος Παπαδάκης",
  "Guadalupe Montemayor",
  "Wolfeschlegelsteinha",
  "Marie-Thérèse Dupont",
];

/** Totals 1575. */
const PERFECT_SCORES = {
  ...Object.fromEntries(
    RULE_SETS.classic.boxes.map((box) => [box.key, box.getAllowedValues().at(-1)])
  ),
  extraFiveCount: 12,
};

export function buildSeasonValues(hasActiveGame = true) {
  return createSampleValues({ gameCount: 60, seed: 1, now: new Date(), hasActiveGame });
}

/** Eight long names. Two total 1575, and the bonus is out of reach for the others. */
export function buildOverfullValues() {
  const scores = Object.fromEntries(
    LONG_NAMES.map((name, index) => [
      name,
      index < 2 ? PERFECT_SCORES : { fives: 0, sixes: 0, largeStraight: 40 },
    ])
  );
  const game = buildGame({ scores, activeIndex: 2 });
  const lastStep = {
    playerId: game.playerIds[2],
    boxKey: "largeStraight",
    previousValue: null,
    previousActiveIndex: 2,
    previousExtraFiveCount: 0,
  };
  return buildStoredValues({
    players: buildPlayers(LONG_NAMES),
    currentGame: { ...game, undoSteps: [lastStep] },
    finishedGames: buildFinishedGames(12, {
      scores: { ...scores, [LONG_NAMES[1]]: { ...PERFECT_SCORES, extraFiveCount: 11 } },
    }),
  });
}

export function buildSoloValues() {
  return buildStoredValues({
    players: buildPlayers(["Ana"]),
    currentGame: buildGame({ ruleSet: "yacht", scores: { Ana: { fours: 12, choice: 24 } } }),
  });
}

export function buildFullSheetValues() {
  return buildStoredValues({
    players: buildPlayers(["Ana", "Ben"]),
    currentGame: buildGame({ scores: { Ana: PERFECT_SCORES, Ben: PERFECT_SCORES } }),
  });
}
