import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  doublePressButton,
  enterScore,
  expectTurn,
  getButton,
  listLabels,
  openPicker,
  pressButton,
  pressButtons,
  renderSheet,
} from "../../../../test/acceptance/support";
import { MOTION_DURATION_MS } from "../../../theme/tokens";

test("an upper box offers Scratch and then the multiples of its face", async () => {
  await renderSheet();

  await openPicker("Ana", "Fours");

  expect(listLabels(/^\d/)).toEqual(["0, Scratch", "4", "8", "12", "16", "20"]);
});

test("an empty box does not offer Clear", async () => {
  await renderSheet();

  await openPicker("Ana", "Fours");

  expect(screen.queryByLabelText("Clear")).not.toBeOnTheScreen();
});

test("a filled box shows its current value", async () => {
  await renderSheet({ scores: { Ana: { fours: 12 } } });

  await openPicker("Ana", "Fours");

  expect(screen.getByText(/^Now 12\./)).toBeOnTheScreen();
  expect(getButton("12")).toBeSelected();
});

test("Clear empties the box and keeps the turn", async () => {
  await renderSheet({ scores: { Ana: { fours: 12 }, Ben: {} } });
  await openPicker("Ana", "Fours");

  await pressButton("Clear");

  expect(getButton("Ana, Fours, empty")).toBeOnTheScreen();
  expectTurn("Ana");
});

test("Close leaves the box empty", async () => {
  await renderSheet();
  await openPicker("Ana", "Fours");

  await pressButton("Close");

  expect(getButton("Ana, Fours, empty")).toBeOnTheScreen();
});

test("another player's empty box says whose turn it is", async () => {
  await renderSheet();

  await openPicker("Ben", "Fours");

  expect(screen.getByText("It’s Ana’s turn.")).toBeOnTheScreen();
});

test.each([
  ["the active player's empty box", "Ana"],
  ["another player's filled box", "Ben"],
])("%s has no note about the turn", async (_title, playerName) => {
  await renderSheet({ scores: { Ana: {}, Ben: { fours: 12 } } });

  await openPicker(playerName, "Fours");

  expect(screen.queryByText(/^It’s /)).not.toBeOnTheScreen();
});

test("a value ignores presses until the picker has slid in", async () => {
  await renderSheet();
  fireEvent.press(getButton("Ana, Fours, empty"));
  await advanceTime(MOTION_DURATION_MS - 1);

  await pressButtons("12", "Close");

  expect(getButton("Ana, Fours, empty")).toBeOnTheScreen();
});

test("a closing picker lets touches through", async () => {
  await renderSheet();
  await openPicker("Ana", "Fours");
  const picker = screen.getByLabelText("Ana · Fours");

  fireEvent.press(getButton("12"));

  expect(picker).toHaveStyle({ pointerEvents: "none" });
});

test("the next box opens while the previous picker is closing", async () => {
  await renderSheet();
  await openPicker("Ana", "Fours");
  fireEvent.press(getButton("12"));

  await enterScore("Ben", "Fives", 15);

  expect(listLabels(/, total /)).toEqual(["Ana, total 12", "Ben, total 15"]);
});

test("a double tap on a value makes one entry", async () => {
  await renderSheet();
  await openPicker("Ana", "Fours");

  await doublePressButton("12");

  expectTurn("Ben");
  await pressButton("Undo");
  expect(getButton("Undo")).toBeDisabled();
});
