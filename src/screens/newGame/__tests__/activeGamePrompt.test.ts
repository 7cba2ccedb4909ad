import { screen } from "@testing-library/react-native";

import {
  buildActiveGameData,
  doublePressButton,
  getButton,
  listLabels,
  pressButton,
  renderApp,
  selectOption,
} from "../../../../test/acceptance/support";
import { buildFullScores } from "../../../../test/builders";

/** Tries to start a Yacht game while Ana's Classic game with playerScores is active. */
async function renderPrompt(playerScores = { sixes: 18 }) {
  await renderApp(buildActiveGameData({ scores: { Ana: playerScores } }));
  await pressButton("New game");
  await selectOption("Yacht");
  await pressButton("Start");
}

test.each([
  [
    "a partly filled sheet",
    { sixes: 18 },
    /empty boxes count as 0/,
    ["Finish it and start", "Abandon it and start"],
  ],
  ["an empty sheet", {}, /It has no scores yet/, ["Abandon it and start"]],
  ["a full sheet", buildFullScores("classic"), /Every box is filled/, ["Finish it and start"]],
])(
  "the prompt offers the choices for %s",
  async (_title, playerScores, expectedMessage, expectedChoices) => {
    await renderPrompt(playerScores);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listLabels(/^\w+ it\b/)).toEqual(["Resume it", ...expectedChoices]);
  }
);

test("Resume it opens the active game", async () => {
  await renderPrompt();

  await pressButton("Resume it");

  expect(getButton("Ana, Sixes, 18")).toBeOnTheScreen();
});

test("Finish it and start keeps the first game and opens the second", async () => {
  await renderPrompt();

  await pressButton("Finish it and start");

  expect(screen.getByText("Yacht · Round 1 of 12")).toBeOnTheScreen();
  await pressButton("Back");
  expect(getButton(/^Ana played solo, 18, Classic/)).toBeOnTheScreen();
});

test("Abandon it and start discards the first game and opens the second", async () => {
  await renderPrompt();

  await pressButton("Abandon it and start");

  expect(screen.getByText("Yacht · Round 1 of 12")).toBeOnTheScreen();
  await pressButton("Back");
  expect(screen.queryByText("Recent games")).not.toBeOnTheScreen();
});

test("Cancel returns to the unchanged form", async () => {
  await renderPrompt();

  await pressButton("Cancel");

  expect(screen.getByRole("radio", { name: "Yacht" })).toBeChecked();
});

test("a double tap on Finish it and start finishes only the first game", async () => {
  await renderPrompt();

  await doublePressButton("Finish it and start");
  await pressButton("Back");

  expect(listLabels(/played solo/)).toHaveLength(1);
});
