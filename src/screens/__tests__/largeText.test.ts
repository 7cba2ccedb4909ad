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
  openPicker,
  openTab,
  pressButton,
  renderApp,
  renderSheet,
  setWindow,
} from "../../../test/acceptance/support";
import { buildFinishedGames } from "../../../test/builders";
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
});
