import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  enterScore,
  expectTurn,
  getHeading,
  listLabels,
  pressButton,
  pressButtons,
  renderSheet,
} from "../../../../test/acceptance/support";

test.each([true, false])(
  "a header gives its player the turn with autoTurn %s",
  async (autoTurn) => {
    await renderSheet({}, { settings: { autoTurn } });

    await pressButton("Give Ben the turn");

    expectTurn("Ben");
  }
);

test("a score in another player's column keeps the turn", async () => {
  await renderSheet({ scores: { Ana: {}, Ben: {}, Cleo: {} } });

  await enterScore("Ben", "Fours", 12);

  expectTurn("Ana");
});

test("the bonus row shows the points that are still needed", async () => {
  await renderSheet({ scores: { Ana: { sixes: 24 } } });

  expect(screen.getByLabelText("Ana, need 39 for bonus")).toHaveTextContent(/Need 39/);
});

test("the bonus row says when 63 is out of reach", async () => {
  await renderSheet({ scores: { Ana: { fives: 0, sixes: 6 } } });

  expect(screen.getByLabelText("Ana, need 57, bonus out of reach")).toHaveTextContent(
    /out of reach/
  );
});

test("Yacht has an upper total without par or bonus", async () => {
  await renderSheet({ ruleSet: "yacht", scores: { Ana: { sixes: 24 } } });

  expect(listLabels(/upper total|par|bonus/)).toEqual(["Ana, upper total 24"]);
});

test("the corner shows the last entry", async () => {
  await renderSheet();
  expect(screen.getByLabelText("Last entry, None yet")).toBeOnTheScreen();

  await enterScore("Ana", "Fours", 12);

  expect(screen.getByLabelText("Last entry, Ana · Fours 12")).toBeOnTheScreen();
});

test("Undo briefly says what it took back", async () => {
  await renderSheet();
  await enterScore("Ana", "Fours", 12);

  await pressButton("Undo");

  expect(screen.getByText("Took back Ana · Fours 12")).toBeOnTheScreen();
  await advanceTime(5000);
  expect(screen.queryByText(/^Took back/)).not.toBeOnTheScreen();
});

test("a box label opens the box's rule and example", async () => {
  await renderSheet({ ruleSet: "scandinavian" });

  await pressButton("About Small straight");

  expect(screen.getByText("Exactly 1, 2, 3, 4 and 5, for 15.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Example: 1, 2, 3, 4, 5 scores 15 points")).toBeOnTheScreen();
});

test("Rules opens the game's rule set", async () => {
  await renderSheet({ ruleSet: "yacht" });

  await pressButton("Rules");

  expect(screen.getByRole("radio", { name: "Yacht" })).toBeChecked();
});

test("Back from Rules returns to the game", async () => {
  await renderSheet();

  await pressButtons("Rules", "Back");

  expectTurn("Ana");
});

test("Back goes Home and keeps the game active", async () => {
  await renderSheet();

  await pressButton("Back");

  expect(getHeading("Game in progress")).toBeOnTheScreen();
});
