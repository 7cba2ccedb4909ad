import { screen } from "@testing-library/react-native";

import {
  expectHomeScreen,
  finishGameEarly,
  getHeading,
  listLabels,
  pressButton,
  pressButtons,
  renderResult,
  renderSheet,
} from "../../../../test/acceptance/support";
import { buildFinishedGame } from "../../../../test/builders";

async function renderTiedResult() {
  const scores = { Ana: { chance: 15 }, Ben: { chance: 20 }, Cleo: { chance: 20 } };
  const services = await renderSheet({ scores });
  await finishGameEarly();
  return services;
}

test("the last entry opens Result with the winner, the margin and the ranking", async () => {
  await renderResult();

  expect(getHeading("Ana wins")).toBeOnTheScreen();
  expect(screen.getByText(/^by 4 points · Classic/)).toBeOnTheScreen();
  expect(listLabels(/^Rank/)).toEqual(["Rank 1, Ana, 24", "Rank 2, Ben, 20"]);
});

test("tied players share a rank, and the next rank is skipped", async () => {
  await renderTiedResult();

  expect(getHeading("Ben and Cleo tie")).toBeOnTheScreen();
  expect(listLabels(/^Rank/)).toEqual([
    "Rank 1, Ben, 20, Tied",
    "Rank 1, Cleo, 20, Tied",
    "Rank 3, Ana, 15",
  ]);
});

test("Share as text sends the ranking", async () => {
  const { shareText } = await renderTiedResult();

  await pressButton("Share as text");

  expect(shareText.mock.calls).toEqual([["Classic — 1. Ben 20, 1. Cleo 20, 3. Ana 15"]]);
});

test("a share that rejects shows a toast", async () => {
  const { shareText } = await renderResult();
  shareText.mockRejectedValue(new Error("share sheet is not available"));

  await pressButton("Share as text");

  expect(screen.getByText("Couldn’t open sharing. Please try again.")).toBeOnTheScreen();
});

test("only a total above the player's earlier best is marked as a personal best", async () => {
  const earlierGame = buildFinishedGame({ scores: { Ana: { chance: 23 }, Ben: { chance: 20 } } });

  await renderResult({ finishedGames: [earlierGame] });

  expect(listLabels(/^Rank/)).toEqual(["Rank 1, Ana, 24, Personal best", "Rank 2, Ben, 20"]);
});

test("View sheet opens the read-only sheet above Result", async () => {
  await renderResult();

  await pressButton("View sheet");
  expect(screen.getByRole("group", { name: "Ben, Chance, 20" })).toBeOnTheScreen();

  await pressButton("Back");
  expect(getHeading("Ana wins")).toBeOnTheScreen();
});

test.each(["Rematch", "Reopen game"])("Back after %s goes Home", async (buttonName) => {
  await renderResult();

  await pressButtons(buttonName, "Back");

  expectHomeScreen();
});
