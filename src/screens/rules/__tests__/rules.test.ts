import { screen } from "@testing-library/react-native";

import {
  addPlayers,
  listLabels,
  openTab,
  pressButtons,
  renderApp,
  selectOption,
} from "../../../../test/acceptance/support";

async function renderRules(ruleSetName: string) {
  await renderApp();
  await openTab("Rules");
  await selectOption(ruleSetName);
}

test.each([
  ["Classic", 13],
  ["Scandinavian", 15],
  ["Yacht", 12],
])("%s has an example for each of its %i boxes", async (ruleSetName, boxCount) => {
  await renderRules(ruleSetName);

  expect(listLabels(/^Example: (\d, ){4}\d scores \d+ points$/)).toHaveLength(boxCount);
});

test.each([
  ["Classic", /Reach 63 .* bonus of 35/],
  ["Scandinavian", /Reach 63 .* bonus of 50/],
  ["Yacht", /has no upper bonus/],
])("%s explains its bonus rule", async (ruleSetName, expectedText) => {
  await renderRules(ruleSetName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the extra five of a kind and the joker are explained for Classic only", async () => {
  const headingPattern = /^(Extra five of a kind|Scoring it as a joker)$/;
  await renderRules("Classic");
  expect(screen.queryAllByText(headingPattern)).toHaveLength(2);

  await selectOption("Scandinavian");

  expect(screen.queryAllByText(headingPattern)).toHaveLength(0);
});

test("the tab follows the rule set of a newly started game", async () => {
  await renderRules("Scandinavian");
  await pressButtons("Home", "New game");
  await selectOption("Yacht");
  await addPlayers("Ana");
  await pressButtons("Start", "Back");

  await openTab("Rules");

  expect(screen.getByRole("radio", { name: "Yacht" })).toBeChecked();
});
