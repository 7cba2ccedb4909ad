import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  getButton,
  getHeading,
  openTab,
  pressButton,
  READ_DELAY_MS,
  renderApp,
  renderAppWithFailingRead,
  renderAppWithSlowRead,
  selectOption,
} from "../../../test/acceptance/support";
import { buildFinishedGames } from "../../../test/builders";

const data = { finishedGames: buildFinishedGames(1) };

describe.each([
  ["Home", /^Ana won/],
  ["History", /^Ana won/],
  ["Stats", /^Ana, 1 win/],
])("%s", (tabName, rowName) => {
  test("shows the loading state until the history has loaded", async () => {
    await renderAppWithSlowRead("history.0", data);
    await openTab(tabName);
    expect(screen.getByText("Loading your games…")).toBeOnTheScreen();

    await advanceTime(READ_DELAY_MS);

    expect(getButton(rowName)).toBeOnTheScreen();
  });

  test("reports a failed load, and loads on Try again", async () => {
    const { storage } = await renderAppWithFailingRead("history.0", data);
    await openTab(tabName);
    expect(getHeading("Couldn’t load your past games")).toBeOnTheScreen();

    storage.clearFaults();
    await pressButton("Try again");

    expect(getButton(rowName)).toBeOnTheScreen();
  });
});

describe.each([
  ["History", "Finished games appear here."],
  ["Stats", "No stats yet"],
])("%s", (tabName, emptyTitle) => {
  test("has an empty state that leads to New game", async () => {
    await renderApp();
    await openTab(tabName);
    expect(getHeading(emptyTitle)).toBeOnTheScreen();

    await pressButton("New game");

    expect(getHeading("New game")).toBeOnTheScreen();
  });

  test("says when no game matches the filter", async () => {
    await renderApp(data);
    await openTab(tabName);

    await selectOption("Yacht");

    expect(getHeading("No Yacht games yet")).toBeOnTheScreen();
  });
});
