import { fireEvent, screen } from "@testing-library/react-native";

import {
  abandonGame,
  addPlayers,
  buildActiveGameData,
  buildEmptyScores,
  doublePressButton,
  EIGHT_NAMES,
  expectHomeScreen,
  getNameField,
  listLabels,
  openTab,
  pressButton,
  pressButtons,
  renderApp,
  selectOption,
  typeName,
  waitUntilIdle,
} from "../../../../test/acceptance/support";
import { buildFinishedGame, buildPlayers } from "../../../../test/builders";

async function renderNewGame(data = {}) {
  const services = await renderApp(data);
  await pressButton("New game");
  return services;
}

function listDraftNames() {
  return listLabels(/, player \d$/).map((label) => label.replace(/, player \d$/, ""));
}

describe("player names", () => {
  test.each([
    ["an empty name", "", "Type a name first."],
    ["a name of spaces", "   ", "Type a name first."],
    ["a name of 21 characters", "x".repeat(21), "A name can have up to 20 characters."],
    ["a duplicate in another letter case", " ana ", "There’s already a player with that name."],
  ])("Add rejects %s, says why and keeps the text", async (_title, name, expectedMessage) => {
    await renderNewGame();

    await addPlayers("Ana", name);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getNameField()).toHaveProp("value", name);
    expect(listDraftNames()).toEqual(["Ana"]);
  });

  test("Add rejects a ninth player, says why and keeps the text", async () => {
    await renderNewGame(buildActiveGameData({ scores: buildEmptyScores(EIGHT_NAMES) }));

    await addPlayers("Ivo");

    expect(screen.getByRole("alert")).toHaveTextContent(/room for 8 players/);
    expect(getNameField()).toHaveDisplayValue("Ivo");
    expect(listDraftNames()).toEqual(EIGHT_NAMES);
  });

  test("typing removes the error message", async () => {
    await renderNewGame();
    await pressButton("Add");

    typeName("A");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("the return key adds the normalized name and empties the field", async () => {
    await renderNewGame();
    typeName("  Ana   Lee ");

    fireEvent(getNameField(), "submitEditing");
    await waitUntilIdle();

    expect(listDraftNames()).toEqual(["Ana Lee"]);
    expect(getNameField()).toHaveDisplayValue("");
  });

  test("names that look like markup or code reach the Sheet as text", async () => {
    const names = ["<b>&", "{{value}}", "$t(tabs.Home)", "$&", "constructor", "🎲"];
    await renderNewGame();
    await addPlayers(...names);

    await pressButton("Start");

    expect(listLabels(/, total /)).toEqual(names.map((name) => `${name}, total 0`));
  });
});

describe("the player list", () => {
  test("opens with the last game's rule set and its still-saved players", async () => {
    const lastGame = buildFinishedGame({
      ruleSet: "yacht",
      scores: { Cleo: { ones: 1 }, Ben: {}, Ana: {} },
    });

    await renderNewGame({ finishedGames: [lastGame], players: buildPlayers(["Ana", "Cleo"]) });

    expect(screen.getByRole("radio", { name: "Yacht" })).toBeChecked();
    expect(listDraftNames()).toEqual(["Cleo", "Ana"]);
  });

  test("a saved player moves from the suggestions to the list", async () => {
    await renderNewGame({ players: buildPlayers(["Ana", "Ben"]) });

    await pressButton("Add Ben");

    expect(listDraftNames()).toEqual(["Ben"]);
    expect(listLabels(/^Add \w/)).toEqual(["Add Ana"]);
  });

  test("a typed prefix narrows the saved players", async () => {
    await renderNewGame({ players: buildPlayers(["Ana", "Ben", "Bea"]) });

    typeName("be");

    expect(listLabels(/^Add \w/)).toEqual(["Add Ben", "Add Bea"]);
  });

  test("a typed name in another letter case adds the saved player", async () => {
    await renderNewGame({ players: buildPlayers(["Ana"]) });

    await addPlayers(" ana ");

    expect(listDraftNames()).toEqual(["Ana"]);
  });

  test("Remove takes a player off the list", async () => {
    await renderNewGame(buildActiveGameData());

    await pressButton("Remove Ana");

    expect(listDraftNames()).toEqual(["Ben"]);
  });

  test.each([
    ["Move up", ["Ben", "Ana", "Cleo"]],
    ["Move down", ["Ana", "Cleo", "Ben"]],
  ])("%s reorders a player", async (actionLabel, expectedNames) => {
    await renderNewGame(buildActiveGameData({ scores: { Ana: {}, Ben: {}, Cleo: {} } }));
    const row = screen.getByLabelText("Ben, player 2");
    const action = row.props.accessibilityActions.find(({ label }) => label === actionLabel);

    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: action.name } });
    await waitUntilIdle();

    expect(listDraftNames()).toEqual(expectedNames);
  });

  test("the first player cannot move up, and the last cannot move down", async () => {
    await renderNewGame(buildActiveGameData());

    const actionLabels = screen
      .getAllByLabelText(/, player \d$/)
      .map((row) => row.props.accessibilityActions.map(({ label }) => label));

    expect(actionLabels).toEqual([["Move down"], ["Move up"]]);
  });
});

describe("Start", () => {
  test("asks for a player when the list is empty", async () => {
    await renderNewGame();

    await pressButton("Start");

    expect(screen.getByRole("alert")).toHaveTextContent("Add at least one player to start.");
  });

  test("adds a name that was typed but not added", async () => {
    await renderNewGame();
    await addPlayers("Ana");
    typeName("Ben");

    await pressButton("Start");

    expect(listLabels(/, total /)).toEqual(["Ana, total 0", "Ben, total 0"]);
  });

  test("stays on New game when the typed name is invalid", async () => {
    await renderNewGame();
    await addPlayers("Ana");
    typeName("ANA");

    await pressButton("Start");

    expect(screen.getByRole("alert")).toHaveTextContent(/already a player/);
    expect(getNameField()).toHaveDisplayValue("ANA");
  });

  test("starts one game on a double tap", async () => {
    const { usageSink } = await renderNewGame({ settings: { analyticsConsent: true } });
    await addPlayers("Ana");

    await doublePressButton("Start");
    await abandonGame();

    const eventNames = usageSink.deliveredEvents.map(({ name }) => name);
    expect(eventNames).toEqual(["game_started", "game_abandoned"]);
    expectHomeScreen();
  });

  test("leaves Home, not New game, beneath the Sheet", async () => {
    await renderNewGame();
    await addPlayers("Ana");

    await pressButtons("Start", "Back");

    expectHomeScreen();
  });

  test("leaves Home beneath the Sheet when New game was opened from History", async () => {
    await renderApp({ players: buildPlayers(["Ana"]) });
    await openTab("History");

    await pressButtons("New game", "Add Ana", "Start", "Back");

    expectHomeScreen();
  });
});

describe("Back with a new name in the list", () => {
  beforeEach(async () => {
    await renderNewGame();
    await addPlayers("Ana");
    await pressButton("Back");
  });

  test("keeps the name after Cancel", async () => {
    await pressButton("Cancel");

    expect(screen.getByLabelText("Ana, player 1")).toBeOnTheScreen();
  });

  test("goes Home after Discard", async () => {
    await pressButton("Discard");

    expectHomeScreen();
  });
});

test("New game from a filter without games selects that rule set", async () => {
  await renderApp();
  await openTab("History");
  await selectOption("Yacht");

  await pressButton("New game");

  expect(screen.getByRole("radio", { name: "Yacht" })).toBeChecked();
});
