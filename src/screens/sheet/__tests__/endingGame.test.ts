import { screen } from "@testing-library/react-native";

import {
  abandonGame,
  enterScore,
  expectTurn,
  finishGameEarly,
  getButton,
  getHeading,
  listLabels,
  pressButton,
  pressButtons,
  renderResult,
  renderSheet,
} from "../../../../test/acceptance/support";

const scores = { Ana: { sixes: 18 }, Ben: {} };

test("a game without an entry can only be abandoned", async () => {
  await renderSheet();

  await pressButton("More");

  expect(getButton("Finish now")).toBeDisabled();
  expect(getButton("Abandon")).toBeEnabled();
});

test.each([
  ["Finish now", /Empty boxes count as 0, in Stats too/],
  ["Abandon", /won’t appear in History or Stats/],
])("%s says what happens and can be canceled", async (buttonName, expectedMessage) => {
  await renderSheet({ scores });

  await pressButtons("More", buttonName);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

  await pressButton("Cancel");
  expectTurn("Ana");
});

test("Finish now opens Result, marked as ended early", async () => {
  await renderSheet({ scores });

  await finishGameEarly();

  expect(getHeading("Ana wins")).toBeOnTheScreen();
  expect(screen.getByText(/Ended early/)).toBeOnTheScreen();
});

test("Abandon goes Home and keeps no game", async () => {
  await renderSheet({ scores });

  await abandonGame();

  expect(getHeading("No games yet — start one.")).toBeOnTheScreen();
});

test("a reopened full sheet takes corrections until Finish game", async () => {
  await renderResult();
  await pressButton("Reopen game");
  await enterScore("Ben", "Chance", 30);
  await enterScore("Ben", "Ones", 1);

  await pressButton("Finish game");

  expect(listLabels(/^Rank/)).toEqual(["Rank 1, Ben, 31", "Rank 2, Ana, 24"]);
});

test("Undo after Reopen empties the last box and removes Finish game", async () => {
  await renderResult();

  await pressButtons("Reopen game", "Undo");

  expect(getButton("Ben, Chance, empty")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Finish game")).not.toBeOnTheScreen();
});
