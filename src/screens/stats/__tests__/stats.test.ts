import {
  buildActiveGameData,
  finishGameEarly,
  getButton,
  listLabels,
  openTab,
  pressButton,
  renderApp,
} from "../../../../test/acceptance/support";
import { buildFinishedGame, buildFinishedGames, buildPlayers } from "../../../../test/builders";

const SCORES_WITH_BONUS = { fours: 12, fives: 25, sixes: 30, fiveOfAKind: 50, extraFiveCount: 1 };
const GAMES_WITH_EQUAL_WINS = [
  buildFinishedGame({ id: "first", scores: { Ana: { chance: 20 }, Ben: { chance: 11 } } }),
  buildFinishedGame({ id: "second", scores: { Ana: { chance: 10 }, Ben: SCORES_WITH_BONUS } }),
];

async function renderStats(data) {
  await renderApp({ players: buildPlayers(["Ana", "Ben"]), ...data });
  await openTab("Stats");
}

function listRowNames() {
  return listLabels(/Win rate/).map((label) => label.split(",")[0]);
}

test("each row has all seven figures", async () => {
  await renderStats({ finishedGames: GAMES_WITH_EQUAL_WINS });

  expect(getButton(/^Ben, /)).toHaveAccessibleName(
    "Ben, 1 win in 2 games, Win rate 50%, Average 131.5, Best 252, Five of a kind 2, Bonus rate 50%"
  );
  expect(getButton(/^Ana, /)).toHaveAccessibleName(
    "Ana, 1 win in 2 games, Win rate 50%, Average 15.0, Best 20, Five of a kind 0, Bonus rate 0%"
  );
});

test("rows with equal wins sort by average", async () => {
  await renderStats({ finishedGames: GAMES_WITH_EQUAL_WINS });

  expect(listRowNames()).toEqual(["Ben", "Ana"]);
});

test("a row with more wins sorts before a row with a higher average", async () => {
  const thirdGame = buildFinishedGame({ id: "third", scores: { Ana: { chance: 20 }, Ben: {} } });

  await renderStats({ finishedGames: [...GAMES_WITH_EQUAL_WINS, thirdGame] });

  expect(listRowNames()).toEqual(["Ana", "Ben"]);
});

test("the bonus rate is a dash for a player with only Yacht games", async () => {
  await renderStats({ finishedGames: buildFinishedGames(1, { ruleSet: "yacht" }) });

  expect(getButton(/^Ana, /)).toHaveAccessibleName(/Bonus rate —$/);
});

test("a deleted player's row says so", async () => {
  await renderStats({ players: buildPlayers(["Ana"]), finishedGames: buildFinishedGames(1) });

  expect(listLabels(/Deleted/)).toEqual([expect.stringMatching(/^Ben, /)]);
});

test("a game that finishes after Stats was opened is counted", async () => {
  const activeGameData = buildActiveGameData({ scores: { Ana: { ones: 1 } } });
  await renderStats({ ...activeGameData, finishedGames: buildFinishedGames(1) });
  await openTab("Home");
  await pressButton("Resume");
  await finishGameEarly();
  await pressButton("Home");

  await openTab("Stats");

  expect(getButton(/^Ana, 2 wins in 2 games/)).toBeOnTheScreen();
});
