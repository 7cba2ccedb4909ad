import { screen } from "@testing-library/react-native";

import {
  getHeading,
  listLabels,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from "../../../../test/acceptance/support";
import { buildFinishedGame, buildFinishedGames } from "../../../../test/builders";

const FINISHED_GAMES = [
  { Ana: { fullHouse: 25, threes: 9 }, Ben: { chance: 10 } },
  { Ana: { fullHouse: 0, threes: 6 }, Ben: { chance: 6 } },
  { Ana: { fullHouse: 25, threes: 3 }, Ben: { chance: 10 }, Cleo: { chance: 30 } },
].map((scores, index) =>
  buildFinishedGame({
    id: `game-${index}`,
    finishedAt: `2026-03-0${index + 2}T12:00:00.000Z`,
    scores,
  })
);

async function renderPlayerStats(finishedGames = FINISHED_GAMES) {
  await renderApp({ finishedGames });
  await openTab("Stats");
  await pressButton(/^Ana, /);
}

test("the recent totals are read out, oldest first", async () => {
  await renderPlayerStats();

  expect(screen.getByLabelText("Totals, oldest first: 34, 6, 28")).toBeOnTheScreen();
});

test("the record against each opponent is read out", async () => {
  await renderPlayerStats();

  expect(listLabels(/^Against/)).toEqual([
    "Against Ben: ahead 2, tied 1, behind 0",
    "Against Cleo: ahead 0, tied 0, behind 1",
  ]);
});

test("box averages are read out, with par for an upper box", async () => {
  await renderPlayerStats();

  expect(listLabels(/^(Threes|Full house),/)).toEqual([
    "Threes, average 6.0, par 9",
    "Full house, average 16.7",
  ]);
});

test("a player without opponents gets a hint in place of the records", async () => {
  await renderPlayerStats(buildFinishedGames(1, { scores: { Ana: { ones: 0 } } }));

  expect(screen.getByText("Play against someone to compare results.")).toBeOnTheScreen();
});

test("the screen opens on the rule set of the player's latest game", async () => {
  const yachtGame = buildFinishedGame({ ruleSet: "yacht", finishedAt: "2026-03-10T12:00:00.000Z" });

  await renderPlayerStats([yachtGame, ...FINISHED_GAMES]);

  expect(screen.getByRole("radio", { name: "Yacht" })).toBeChecked();
});

test("a rule set that the player has not played shows the no-match state", async () => {
  await renderPlayerStats();

  await selectOption("Scandinavian");

  expect(getHeading("No Scandinavian games yet")).toBeOnTheScreen();
});

test("Yacht box averages have no par", async () => {
  await renderPlayerStats(buildFinishedGames(1, { ruleSet: "yacht" }));

  expect(listLabels(/^Sixes,/)).toEqual(["Sixes, average 24.0"]);
});
