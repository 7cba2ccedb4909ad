import { screen } from "@testing-library/react-native";

import {
  getButton,
  getHeading,
  openTab,
  pressButtons,
  renderApp,
  renderResult,
  selectOption,
} from "../../../../test/acceptance/support";
import { buildFinishedGame, buildFinishedGames, buildFullScores } from "../../../../test/builders";

const FINISHED_GAMES = [
  buildFinishedGame({ id: "ended-early", finishedAt: "2026-03-05T12:00:00.000Z" }),
  buildFinishedGame({
    id: "full-sheet",
    ruleSet: "yacht",
    startedAt: "2026-02-10T11:00:00.000Z",
    finishedAt: "2026-02-10T12:00:00.000Z",
    scores: { Ana: buildFullScores("yacht"), Ben: buildFullScores("yacht", { yacht: 50 }) },
  }),
  buildFinishedGame({
    id: "newest",
    finishedAt: "2026-03-08T12:00:00.000Z",
    scores: { Ana: {}, Cleo: { ones: 3 } },
  }),
];

async function renderHistory(finishedGames = FINISHED_GAMES) {
  await renderApp({ finishedGames });
  await openTab("History");
}

function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

test("games are listed newest first under month headings", async () => {
  await renderHistory();

  expect(listTexts(/ won$|^\w+ 2026$/)).toEqual([
    "March 2026",
    "Cleo won",
    "Ana won",
    "February 2026",
    "Ben won",
  ]);
});

test("a row gives the winner, the total, the rule set, the player count and the date", async () => {
  await renderHistory();

  expect(getButton(/^Ben won, 50, Yacht, 2 players, \d+ Feb$/)).toBeOnTheScreen();
});

test("a game with empty boxes is marked as ended early", async () => {
  await renderHistory();

  expect(getButton(/^Ana won/)).toHaveTextContent(/Ended early/);
});

test("the filter keeps the games of one rule set", async () => {
  await renderHistory();

  await selectOption("Yacht");

  expect(listTexts(/ won$/)).toEqual(["Ben won"]);
});

test("a long history mounts only the rows near the screen", async () => {
  await renderHistory(buildFinishedGames(500));

  expect(screen.getAllByText("Ana won").length).toBeLessThan(40);
});

test("a reopened game leaves History, and is listed once after it finishes again", async () => {
  await renderResult();

  await pressButtons("Reopen game", "Back");
  await openTab("History");
  expect(getHeading("Finished games appear here.")).toBeOnTheScreen();

  await openTab("Home");
  await pressButtons("Resume", "Finish game", "Home");
  await openTab("History");
  expect(listTexts(/ won$/)).toEqual(["Ana won"]);
});
