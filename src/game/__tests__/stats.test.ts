import { buildFinishedGame } from "../../../test/builders";
import { computeStats } from "../stats";

const BONUS_SCORES = { fours: 20, fives: 25, sixes: 18 };

const buildGames = (...scoresByGame) => scoresByGame.map((scores) => buildFinishedGame({ scores }));

test("there is no row without a game", () => {
  expect(computeStats([])).toEqual([]);
});

test("a row holds all seven figures", () => {
  const games = buildGames(
    { Ana: { ...BONUS_SCORES, fiveOfAKind: 50 }, Ben: { chance: 20 } },
    { Ana: { chance: 10, fullHouse: 0 }, Ben: { chance: 20 } }
  );

  expect(computeStats(games)[0]).toEqual({
    playerId: "ana",
    gameCount: 2,
    winCount: 1,
    winRate: 0.5,
    averageTotal: 79,
    bestTotal: 148,
    fiveOfAKindCount: 1,
    bonusRate: 0.5,
  });
});

test("a four-way tie gives four wins", () => {
  const scores = { chance: 20 };
  const games = buildGames({ Ana: scores, Ben: scores, Dag: scores, Elif: scores });

  expect(computeStats(games).map((row) => row.winCount)).toEqual([1, 1, 1, 1]);
});

test("rows sort by wins, then by average", () => {
  const games = buildGames(
    { Ana: { chance: 5 }, Dag: { chance: 6 } },
    { Ben: { chance: 29 }, Elif: { chance: 30 } }
  );

  expect(computeStats(games).map((row) => row.playerId)).toEqual(["elif", "dag", "ben", "ana"]);
});

test.each([
  ["classic", { fiveOfAKind: 50, extraFiveCount: 2 }, 3],
  ["classic", { fiveOfAKind: 0 }, 0],
  ["scandinavian", { fiveOfAKind: 50 }, 1],
  ["yacht", { yacht: 50 }, 1],
])("fiveOfAKindCount in %s with %j is %i", (ruleSet, scores, expectedCount) => {
  const [row] = computeStats([buildFinishedGame({ ruleSet, scores: { Ana: scores } })]);

  expect(row.fiveOfAKindCount).toBe(expectedCount);
});

test("a yacht game does not lower bonusRate", () => {
  const games = ["classic", "scandinavian", "yacht"].map((ruleSet) =>
    buildFinishedGame({ ruleSet, scores: { Ana: BONUS_SCORES } })
  );

  expect(computeStats(games)[0].bonusRate).toBe(1);
});

test("bonusRate is null with only yacht games", () => {
  expect(computeStats([buildFinishedGame({ ruleSet: "yacht" })])[0].bonusRate).toBeNull();
});
