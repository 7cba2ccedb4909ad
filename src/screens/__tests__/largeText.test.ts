import { screen, within } from "@testing-library/react-native";

import {
  addPlayers,
  buildEmptyScores,
  EIGHT_NAMES,
  enterScore,
  expectTurn,
  finishGameEarly,
  getButton,
  getHeading,
  listLabels,
  openPicker,
  openTab,
  pressButton,
  pressButtons,
  renderApp,
  renderSheet,
  selectOption,
  setWindow,
  typeName,
} from "../../../test/acceptance/support";
import { buildFinishedGames, buildPlayers } from "../../../test/builders";
import { MAX_GRID_FONT_SCALE } from "../../components/scoreGrid/gridLayout";

describe("at a fontScale of 2", () => {
  beforeEach(() => setWindow({ fontScale: 2 }));

  test("a game can be started, scored, finished and rematched", async () => {
    await renderApp();
    await pressButton("New game");
    await addPlayers("Ana", "Ben");
    await pressButton("Start");
    await enterScore("Ana", "Chance", 22);

    await finishGameEarly();
    expect(getHeading("Ana wins")).toBeOnTheScreen();

    await pressButton("Rematch");
    expectTurn("Ana");
  });

  test("the grid shows short labels under the full accessible names", async () => {
    await renderSheet({ scores: buildEmptyScores(EIGHT_NAMES.slice(0, 4)) });

    expect(getButton("About Three of a kind")).toHaveTextContent(/^3 of a kind/);
  });

  test("font scaling is capped in a grid cell but not in the picker", async () => {
    await renderSheet({ scores: { Ana: { fours: 12 } } });
    const cellText = within(getButton("Ana, Fours, 12")).getByText("12");

    await openPicker("Ana", "Fours");

    expect(cellText).toHaveProp("maxFontSizeMultiplier", MAX_GRID_FONT_SCALE);
    expect(screen.getByText("12")).not.toHaveProp("maxFontSizeMultiplier");
  });

  test("a Stats card still shows its win rate", async () => {
    await renderApp({ finishedGames: buildFinishedGames(1) });

    await openTab("Stats");

    expect(within(getButton(/^Ana, /)).getByText("100%")).toBeOnTheScreen();
  });

  test("a player's recent totals are listed as text", async () => {
    await renderApp({ finishedGames: buildFinishedGames(2) });
    await openTab("Stats");

    await pressButton(/^Ana, /);

    expect(screen.getByText("Totals, oldest first: 24, 24")).toBeOnTheScreen();
  });

  test("the Language row in Settings still shows the chosen language", async () => {
    await renderApp({ settings: { language: "en" } });

    await pressButton("Settings");

    expect(within(getButton(/^Language/)).getByText("English")).toBeOnTheScreen();
  });

  test("a player can be renamed in Players", async () => {
    await renderApp({ players: buildPlayers(["Ana"]) });
    await pressButtons("Settings", "Players", "Rename Ana");

    typeName("Anna");
    await pressButton("Save");

    expect(screen.getByText("Anna")).toBeOnTheScreen();
  });

  test("a History row still shows the winner and the total", async () => {
    await renderApp({ finishedGames: buildFinishedGames(1) });

    await openTab("History");

    const row = within(getButton(/^Ana won/));
    expect(row.getByText("Ana won")).toBeOnTheScreen();
    expect(row.getByText("24")).toBeOnTheScreen();
  });

  test("Rules has an example for each box of the selected rule set", async () => {
    await renderApp();
    await openTab("Rules");

    await selectOption("Scandinavian");

    expect(listLabels(/^Example: /)).toHaveLength(15);
  });

  test("a finished game shows its ranking", async () => {
    await renderApp({ finishedGames: buildFinishedGames(1) });
    await openTab("History");

    await pressButton(/^Ana won/);

    expect(listLabels(/^Rank/)).toEqual(["Rank 1, Ana, 24", "Rank 2, Ben, 18"]);
  });
});
