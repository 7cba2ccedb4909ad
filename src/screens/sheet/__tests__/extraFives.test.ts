import { screen } from "@testing-library/react-native";

import {
  expectTurn,
  getButton,
  openPicker,
  pressButton,
  pressButtons,
  renderSheet,
} from "../../../../test/acceptance/support";

test.each([
  ["is empty", {}],
  ["is scratched", { fiveOfAKind: 0 }],
  ["has 12 extras", { fiveOfAKind: 50, extraFiveCount: 12 }],
])("+100 is disabled when five of a kind %s", async (_title, playerScores) => {
  await renderSheet({ scores: { Ana: playerScores } });

  expect(getButton("Ana, add 100")).toBeDisabled();
});

test("the stepper goes down to no extras and stops there", async () => {
  await renderSheet({ scores: { Ana: { fiveOfAKind: 50, extraFiveCount: 1 } } });

  await pressButton("Ana, remove 100");

  expect(screen.getByLabelText("Ana, total 50")).toBeOnTheScreen();
  expect(getButton("Ana, remove 100")).toBeDisabled();
});

test("a step keeps the turn", async () => {
  await renderSheet({ scores: { Ana: { fiveOfAKind: 50 }, Ben: {} } });

  await pressButton("Ana, add 100");

  expectTurn("Ana");
});

test("the picker of a 50 has the stepper and stays open after a step", async () => {
  await renderSheet({ scores: { Ana: { fiveOfAKind: 50 } } });
  await openPicker("Ana", "Five of a kind");

  await pressButtons("Ana, add 100", "Ana, add 100");

  expect(screen.getByText("2 × 100")).toBeOnTheScreen();
  await pressButton("Close");
  expect(screen.getByLabelText("Ana, total 250")).toBeOnTheScreen();
});

test("Scandinavian has no stepper", async () => {
  await renderSheet({ ruleSet: "scandinavian", scores: { Ana: { fiveOfAKind: 50 } } });

  expect(screen.queryByLabelText("Ana, add 100")).not.toBeOnTheScreen();
});
