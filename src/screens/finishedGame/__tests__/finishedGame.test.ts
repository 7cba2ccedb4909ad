import { screen } from "@testing-library/react-native";

import {
  getButton,
  getHeading,
  listLabels,
  openTab,
  pressButton,
  pressButtons,
  renderApp,
  renderResult,
} from "../../../../test/acceptance/support";
import { buildFinishedGames } from "../../../../test/builders";

const data = { finishedGames: buildFinishedGames(1) };

async function renderFinishedGame() {
  const services = await renderApp(data);
  await openTab("History");
  await pressButton(/^Ana won/);
  return services;
}

test("the sheet shows the game's date and ranking", async () => {
  await renderFinishedGame();

  expect(getHeading(/^\d Mar 2026$/)).toBeOnTheScreen();
  expect(listLabels(/^Rank/)).toEqual(["Rank 1, Ana, 24", "Rank 2, Ben, 18"]);
});

test("the sheet shows the scores without a control that edits them", async () => {
  await renderFinishedGame();

  expect(screen.getByLabelText("Ana, Sixes, 24")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /Ana|Ben/ })).toHaveLength(0);
});

test("a box label opens the box's rule", async () => {
  await renderFinishedGame();

  await pressButton("About Sixes");

  expect(screen.getByText("Add up the sixes you rolled.")).toBeOnTheScreen();
});

test("Share as text sends the ranking", async () => {
  const { shareText } = await renderFinishedGame();

  await pressButton("Share as text");

  expect(shareText).toHaveBeenCalledWith("Classic — 1. Ana 24, 2. Ben 18");
});

test("Reopen is not offered after another game has started", async () => {
  await renderResult();

  await pressButtons("Rematch", "Back", /^Ana won/);

  expect(getButton("Share as text")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Reopen game")).not.toBeOnTheScreen();
});

describe("Delete", () => {
  test("keeps the game when it is canceled", async () => {
    await renderFinishedGame();

    await pressButtons("Delete", "Cancel", "Back");

    expect(getButton(/^Ana won/)).toBeOnTheScreen();
  });

  test("returns to History without the game", async () => {
    await renderFinishedGame();

    await pressButtons("Delete", "Delete game");

    expect(getHeading("Finished games appear here.")).toBeOnTheScreen();
  });

  test.each([
    ["Home", "No games yet — start one."],
    ["Stats", "No stats yet"],
  ])("updates %s, which has shown the game", async (tabName, emptyTitle) => {
    await renderApp(data);
    await openTab(tabName);
    await openTab("History");

    await pressButtons(/^Ana won/, "Delete", "Delete game");
    await openTab(tabName);

    expect(getHeading(emptyTitle)).toBeOnTheScreen();
  });

  test("goes Home without an ad when the sheet was opened from Result", async () => {
    const { adGate } = await renderResult();

    await pressButtons("View sheet", "Delete", "Delete game");

    expect(getHeading("No games yet — start one.")).toBeOnTheScreen();
    expect(adGate.showOnLeaveResult).not.toHaveBeenCalled();
  });
});
