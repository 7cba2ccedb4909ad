import { screen } from "@testing-library/react-native";

import { createFailingAdGate } from "../../dev/adGates";
import { createFakeUsageSink } from "../fakeUsageSink";
import {
  addPlayers,
  buildActiveGameData,
  enterScore,
  expectTurn,
  finishGameEarly,
  getButton,
  getHeading,
  listLabels,
  listPickerValues,
  openPicker,
  openTab,
  pressButton,
  pressButtons,
  renderApp,
  renderResult,
  renderSheet,
  restartApp,
  selectOption,
  toggleSwitch,
} from "./support";
import { buildFinishedGame, buildFinishedGames } from "../builders";

const YACHT_BOX_NAMES = [
  "Ones",
  "Twos",
  "Threes",
  "Fours",
  "Fives",
  "Sixes",
  "Full house",
  "Four of a kind",
  "Little straight",
  "Big straight",
  "Choice",
  "Yacht",
];

test("1. Auto-turn on a fresh game: a score moves the turn and shows the par delta", async () => {
  await renderApp();
  await pressButton("New game");
  await selectOption("Classic");
  await addPlayers("Ana", "Ben", "Cleo");
  await pressButton("Start");

  await enterScore("Ana", "Threes", 3);

  expectTurn("Ben");
  expect(screen.getByLabelText("Ana, upper total 3, par −6")).toHaveTextContent(/−6/);
});

test("2. Picker limits: a Classic full house offers only 0 and 25", async () => {
  await renderSheet({ ruleSet: "classic" });

  await openPicker("Ana", "Full house");

  expect(listPickerValues()).toEqual([0, 25]);
});

test("3. Scandinavian values: two pairs offers 0 and the even values from 6 to 22", async () => {
  await renderSheet({ ruleSet: "scandinavian" });

  await openPicker("Ana", "Two pairs");

  expect(listPickerValues()).toEqual([0, 6, 8, 10, 12, 14, 16, 18, 20, 22]);
});

test("4. Upper bonus: 63 in the upper section earns 35 and needs no more", async () => {
  const upperScores = { ones: 3, twos: 6, threes: 9, fours: 12, fives: 15, sixes: 18 };

  await renderSheet({ scores: { Ana: upperScores } });

  expect(screen.getByLabelText("Ana, bonus 35")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ana, total 98")).toBeOnTheScreen();
  expect(screen.queryByText(/^Need/)).not.toBeOnTheScreen();
});

test("5. Extra five-of-a-kind: +100 twice adds 200, and Stats counts three", async () => {
  await renderSheet({ scores: { Ana: { fiveOfAKind: 50 }, Ben: {} } });

  await pressButtons("Ana, add 100", "Ana, add 100");
  expect(screen.getByLabelText("Ana, total 250")).toBeOnTheScreen();

  await finishGameEarly();
  await pressButton("Home");
  await openTab("Stats");
  expect(getButton(/^Ana, /)).toHaveAccessibleName(/Five of a kind 3,/);
});

test("6. Undo: clears the last entry and restores the turn", async () => {
  await renderSheet();
  await enterScore("Ana", "Threes", 9);

  await pressButton("Undo");

  expect(getButton("Ana, Threes, empty")).toBeOnTheScreen();
  expectTurn("Ana");
});

test("7. Resume after closing: the Resume card opens the same sheet at round 5", async () => {
  const scores = {
    Ana: { ones: 3, twos: 6, threes: 9, fours: 12 },
    Ben: { ones: 2, twos: 4, threes: 6 },
  };
  const services = await renderSheet({ scores, activeIndex: 1 });
  await enterScore("Ben", "Chance", 22);
  const expectedLabels = listLabels(/Ana|Ben/);

  await restartApp(services);
  expect(screen.getByText(/Round 5 of 13/)).toBeOnTheScreen();
  await pressButton("Resume");

  expect(getButton("Ben, Chance, 22")).toBeOnTheScreen();
  expect(listLabels(/Ana|Ben/)).toEqual(expectedLabels);
});

test("8. Reopen: the game is active again and its boxes can be edited", async () => {
  await renderResult();

  await pressButton("Reopen game");
  await enterScore("Ana", "Sixes", 30);

  expect(screen.getByLabelText("Ana, total 30")).toBeOnTheScreen();
  await pressButton("Back");
  expect(getHeading("Game in progress")).toBeOnTheScreen();
});

test("9. Rematch: starts an empty sheet with the same players and rule set", async () => {
  await renderSheet({ ruleSet: "yacht", scores: { Ben: { ones: 2 }, Ana: { yacht: 50 } } });
  await finishGameEarly();

  await pressButton("Rematch");

  const expectedLabels = ["Ben", "Ana"].flatMap((playerName) =>
    YACHT_BOX_NAMES.map((boxName) => `${playerName}, ${boxName}, empty`)
  );
  expect(screen.getByText("Yacht · Round 1 of 12")).toBeOnTheScreen();
  expect(listLabels(/, empty$/)).toEqual(expectedLabels);
});

test("10. Stats filter: Yacht counts only the Yacht game", async () => {
  const yachtGame = buildFinishedGame({
    ruleSet: "yacht",
    scores: { Ana: { choice: 10 }, Ben: { choice: 30 } },
  });
  await renderApp({ finishedGames: [...buildFinishedGames(2), yachtGame] });
  await openTab("Stats");
  expect(getButton(/^Ana, 2 wins in 3 games/)).toBeOnTheScreen();

  await selectOption("Yacht");

  expect(getButton(/^Ana, 0 wins in 1 game, .*Average 10\.0/)).toBeOnTheScreen();
  expect(getButton(/^Ben, 1 win in 1 game, .*Average 30\.0/)).toBeOnTheScreen();
});

test("11. Auto-turn off: the turn stays with the player who scored", async () => {
  await renderApp(buildActiveGameData());
  await pressButton("Settings");
  await toggleSwitch("Auto-turn");
  await pressButtons("Back", "Resume");

  await enterScore("Ana", "Threes", 9);

  expect(getButton("Ana, Threes, 9")).toBeOnTheScreen();
  expectTurn("Ana");
});

test("12. Ads and offline: a full Yacht game requests no ad and ends on Result", async () => {
  const adGate = createFailingAdGate();
  jest.spyOn(adGate, "showOnLeaveResult");
  await renderSheet(
    { ruleSet: "yacht", scores: { Ana: {} } },
    { settings: { analyticsConsent: true } },
    { adGate, usageSink: createFakeUsageSink("refuse") }
  );

  for (const boxName of YACHT_BOX_NAMES) {
    await enterScore("Ana", boxName, boxName === "Yacht" ? 50 : 0);
  }

  expect(getHeading("Ana scores 50")).toBeOnTheScreen();
  expect(adGate.showOnLeaveResult).not.toHaveBeenCalled();
});
