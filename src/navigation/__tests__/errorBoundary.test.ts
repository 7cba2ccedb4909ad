import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  buildActiveGameData,
  enterScore,
  expectHomeScreen,
  expectTurn,
  getButton,
  getHeading,
  openTab,
  pressButton,
  renderApp,
  renderSheet,
} from "../../../test/acceptance/support";
import { RulesContent } from "../../screens/rules/RulesContent";

jest.mock("../../screens/rules/RulesContent", () => ({ RulesContent: jest.fn() }));

/** Calls openRules while Rules throws on render, and expects React to log that error only. */
async function crashRules(openRules: () => Promise<void>) {
  const error = new Error("RulesContent failed to render");
  RulesContent.mockImplementation(() => {
    throw error;
  });
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await openRules();
  expect(consoleError.mock.calls).toEqual([expect.arrayContaining([error])]);
  consoleError.mockRestore();
}

test("Resume on the crash screen returns to the game with its scores", async () => {
  await renderSheet();
  await enterScore("Ana", "Fours", 12);
  await crashRules(() => pressButton("Rules"));
  expect(getHeading("Something went wrong")).toBeOnTheScreen();

  await pressButton("Resume");

  expect(getButton("Ana, Fours, 12")).toBeOnTheScreen();
  expectTurn("Ben");
});

test("the crash screen does not offer Resume without an active game", async () => {
  await renderApp();

  await crashRules(() => openTab("Rules"));

  expect(getHeading("Something went wrong")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Resume")).not.toBeOnTheScreen();
});

test("Home on the crash screen does not follow the launch link again", async () => {
  Linking.getInitialURL.mockResolvedValue("fivefold://sheet");
  await renderApp(buildActiveGameData());
  await crashRules(() => pressButton("Rules"));

  await pressButton("Home");

  expectHomeScreen();
});
