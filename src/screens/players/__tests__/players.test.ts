import { screen } from "@testing-library/react-native";

import {
  buildActiveGameData,
  enterScore,
  getButton,
  getHeading,
  getNameField,
  listLabels,
  openTab,
  pressButton,
  pressButtons,
  renderApp,
  typeName,
} from "../../../../test/acceptance/support";
import { buildFinishedGames } from "../../../../test/builders";

async function renderPlayers(
  data = { ...buildActiveGameData(), finishedGames: buildFinishedGames(1) }
) {
  await renderApp(data);
  await pressButtons("Settings", "Players");
}

async function renamePlayer(name: string, newName: string) {
  await pressButton(`Rename ${name}`);
  typeName(newName);
  await pressButton("Save");
}

function deletePlayer(name: string) {
  return pressButtons(`Delete ${name}`, "Delete player");
}

function listSavedNames() {
  return listLabels(/^Rename /).map((label) => label.replace("Rename ", ""));
}

test("a fresh install shows the empty state", async () => {
  await renderPlayers({});

  expect(getHeading("No saved players yet")).toBeOnTheScreen();
});

test("Rename changes the name in the list", async () => {
  await renderPlayers();

  await renamePlayer("Ana", " Anna ");

  expect(listSavedNames()).toEqual(["Anna", "Ben"]);
});

test.each([
  ["an empty name", "", "Type a name first."],
  ["a name of 21 characters", "x".repeat(21), "A name can have up to 20 characters."],
  ["another player's name", "BEN", "There’s already a player with that name."],
])("Rename rejects %s, says why and keeps the text", async (_title, name, expectedMessage) => {
  await renderPlayers();

  await renamePlayer("Ana", name);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getNameField()).toHaveDisplayValue(name);
});

test("Stats shows a renamed player under the new name", async () => {
  await renderPlayers();
  await renamePlayer("Ana", "Anna");

  await pressButtons("Back", "Back");
  await openTab("Stats");

  expect(getButton(/^Anna, 1 win in 1 game/)).toBeOnTheScreen();
});

test("Delete removes the player from the list", async () => {
  await renderPlayers();

  await deletePlayer("Ana");

  expect(listSavedNames()).toEqual(["Ben"]);
});

test("a canceled Delete keeps the player", async () => {
  await renderPlayers();

  await pressButtons("Delete Ana", "Cancel");

  expect(listSavedNames()).toEqual(["Ana", "Ben"]);
});

describe.each([
  ["renamed", () => renamePlayer("Ana", "Anna")],
  ["deleted", () => deletePlayer("Ana")],
])("after a player is %s", (_title, changePlayer) => {
  beforeEach(async () => {
    await renderPlayers();
    await changePlayer();
    await pressButtons("Back", "Back");
  });

  test("a past game keeps the name", () => {
    expect(getButton(/^Ana won/)).toBeOnTheScreen();
  });

  test("the active game continues under the original name", async () => {
    await pressButton("Resume");

    await enterScore("Ana", "Fours", 12);

    expect(screen.getByLabelText("Ana, total 12")).toBeOnTheScreen();
  });
});
