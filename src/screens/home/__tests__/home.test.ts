import { screen } from "@testing-library/react-native";

import {
  buildActiveGameData,
  enterScore,
  getButton,
  getHeading,
  listLabels,
  openTab,
  pressButton,
  renderApp,
  renderAppWithSlowRead,
  setAppStatus,
} from "../../../../test/acceptance/support";
import { buildFinishedGame, buildFinishedGames } from "../../../../test/builders";
import { TEST_START_TIME } from "../../../../test/testServices";

test("a fresh install shows the empty state", async () => {
  await renderApp();

  expect(getHeading("No games yet — start one.")).toBeOnTheScreen();
});

test("the Resume card shows the rule set, the player count, the round and the totals", async () => {
  const scores = { Ana: { sixes: 18 }, Ben: { ones: 2 } };

  await renderApp(buildActiveGameData({ ruleSet: "yacht", scores }));

  expect(screen.getByText("Yacht")).toBeOnTheScreen();
  expect(screen.getByText("2 players · Round 2 of 12")).toBeOnTheScreen();
  expect(listLabels(/^(Ana|Ben), /)).toEqual(["Ana, 18", "Ben, 2"]);
});

test("the last three finished games are listed, newest first", async () => {
  const finishedGames = ["Ana", "Ben", "Cleo", "Dev"].map((name, index) =>
    buildFinishedGame({
      id: `game-${index}`,
      finishedAt: `2026-03-0${index + 2}T12:00:00.000Z`,
      scores: { [name]: { ones: 1 } },
    })
  );

  await renderApp({ finishedGames });

  const playerNames = listLabels(/played solo/).map((label) => label.split(" ")[0]);
  expect(playerNames).toEqual(["Dev", "Cleo", "Ben"]);
});

test("See all opens History each time", async () => {
  await renderApp({ finishedGames: buildFinishedGames(1) });
  await pressButton("See all");
  await openTab("Home");

  await pressButton("See all");

  expect(getHeading("History")).toBeOnTheScreen();
});

test("a game can be resumed and played while the history loads", async () => {
  await renderAppWithSlowRead("history.0", buildActiveGameData());

  await pressButton("Resume");
  await enterScore("Ana", "Fours", 12);

  expect(getButton("Ana, Fours, 12")).toBeOnTheScreen();
});

test("a game's date changes from Today to Yesterday when the app returns a day later", async () => {
  const { clock } = await renderApp({
    finishedGames: [buildFinishedGame({ finishedAt: TEST_START_TIME })],
  });
  expect(getButton(/^Ana won/)).toHaveAccessibleName(/Today/);

  clock.advanceTime(24 * 60 * 60 * 1000);
  await setAppStatus("active");

  expect(getButton(/^Ana won/)).toHaveAccessibleName(/Yesterday/);
});
