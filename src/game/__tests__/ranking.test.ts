import { buildFinishedGame } from "../../../test/builders";
import { getWinners, rankPlayers } from "../ranking";

const SCORES_OF_150 = { fiveOfAKind: 50, extraFiveCount: 1 };
const SCORES_OF_200 = { ...SCORES_OF_150, chance: 25, fullHouse: 25 };
const GAME = buildFinishedGame({
  scores: { Ana: SCORES_OF_150, Dag: SCORES_OF_200, Ben: SCORES_OF_200 },
});

test("totals 200, 200, 150 rank 1, 1, 3, with tied players in turn order", () => {
  expect(rankPlayers(GAME)).toEqual([
    { playerId: "dag", name: "Dag", total: 200, rank: 1, isTied: true },
    { playerId: "ben", name: "Ben", total: 200, rank: 1, isTied: true },
    { playerId: "ana", name: "Ana", total: 150, rank: 3, isTied: false },
  ]);
});

test("getWinners returns every player with the top total", () => {
  expect(getWinners(GAME).map((player) => player.name)).toEqual(["Dag", "Ben"]);
});
