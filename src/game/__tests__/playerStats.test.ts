import { buildFinishedGame, buildFinishedGames } from "../../../test/builders";
import { computePlayerStats, isPersonalBest } from "../playerStats";

/** One classic game for each element of scoresByGame, oldest first. */
function buildHistory(scoresByGame) {
  return buildFinishedGames(scoresByGame.length).map(({ id, finishedAt }, index) =>
    buildFinishedGame({ id, finishedAt, scores: scoresByGame[index] })
  );
}

const buildSoloHistory = (totals) => buildHistory(totals.map((chance) => ({ Ana: { chance } })));

function computeFullHouseAverage(columns) {
  const games = buildHistory(columns.map((scores) => ({ Ana: scores })));
  const { boxAverages } = computePlayerStats(games, "ana", "classic");
  return boxAverages.find(({ box }) => box.key === "fullHouse").average;
}

describe("computePlayerStats", () => {
  test.each([
    ["ana", "yacht"],
    ["ben", "classic"],
  ])("is null when %s has no %s game", (playerId, ruleSet) => {
    expect(computePlayerStats(buildSoloHistory([20]), playerId, ruleSet)).toBeNull();
  });

  test("averages 25, 0 and 25 to 16.7", () => {
    const columns = [{ fullHouse: 25 }, { fullHouse: 0 }, { fullHouse: 25 }];

    expect(computeFullHouseAverage(columns).toFixed(1)).toBe("16.7");
  });

  test("counts an empty box as 0", () => {
    expect(computeFullHouseAverage([{ fullHouse: 25 }, { ones: 1 }])).toBe(12.5);
  });

  test("averages the totals of one rule set", () => {
    const games = [...buildSoloHistory([10, 15]), buildFinishedGame({ ruleSet: "yacht" })];

    expect(computePlayerStats(games, "ana", "classic").averageTotal).toBe(12.5);
  });

  test("lists the last 12 totals, oldest first", () => {
    const totals = [30, 29, 5, 9, 7, 8, 6, 10, 11, 20, 13, 14, 15, 12];
    const games = buildSoloHistory(totals).reverse();

    expect(computePlayerStats(games, "ana", "classic").recentTotals).toEqual(totals.slice(2));
  });

  test("compares with each opponent, the most frequent first", () => {
    const games = buildHistory([
      { Dag: { chance: 30 }, Ana: { chance: 20 }, Ben: { chance: 10 } },
      { Ben: { chance: 10 }, Ana: { chance: 20 } },
      { Ana: { chance: 20 }, Ben: { chance: 20 } },
      { Ben: { chance: 20 }, Elif: { chance: 10 } },
    ]);

    expect(computePlayerStats(games, "ana", "classic").headToHeads).toEqual([
      { opponentId: "ben", aheadCount: 2, tiedCount: 1, behindCount: 0 },
      { opponentId: "dag", aheadCount: 0, tiedCount: 0, behindCount: 1 },
    ]);
  });
});

describe("isPersonalBest", () => {
  test.each([
    [[10, 20, 21], true],
    [[10, 20, 20], false],
    [[30, 10, 20], false],
    [[20], false],
  ])("for the last of the totals %j is %s", (totals, expectedResult) => {
    const games = buildSoloHistory(totals);

    expect(isPersonalBest(games, games.at(-1), "ana")).toBe(expectedResult);
  });

  test("ignores later games", () => {
    const games = buildSoloHistory([10, 20, 30]);

    expect(isPersonalBest(games, games[1], "ana")).toBe(true);
  });

  test("ignores other rule sets", () => {
    const [first, second, third] = buildSoloHistory([30, 10, 20]);
    const games = [{ ...first, ruleSet: "scandinavian" }, second, third];

    expect(isPersonalBest(games, third, "ana")).toBe(true);
  });
});
