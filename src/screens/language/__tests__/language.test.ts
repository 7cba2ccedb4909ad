import { screen } from "@testing-library/react-native";

import {
  getButton,
  getHeading,
  openTab,
  pressButtons,
  renderApp,
  restartApp,
  selectOption,
  setPhonePreferences,
} from "../../../../test/acceptance/support";
import { buildFinishedGame } from "../../../../test/builders";
import { LOCALES } from "../../../i18n/locales";

const finishedGames = [buildFinishedGame({ finishedAt: "2026-03-05T12:00:00.000Z" })];
const german = LOCALES.de.translation;

test("the language follows the phone while the app runs", async () => {
  await renderApp({ finishedGames });
  await openTab("History");

  await setPhonePreferences({ languageCode: "de" });

  expect(getHeading(german.tabs.History)).toBeOnTheScreen();
  expect(getHeading("März 2026")).toBeOnTheScreen();
});

test("a phone in an unsupported language gets English", async () => {
  await setPhonePreferences({ languageCode: "ja" });

  await renderApp();

  expect(getButton("New game")).toBeOnTheScreen();
});

test("a chosen language overrides the phone's", async () => {
  await renderApp({ finishedGames });
  await pressButtons("Settings", "Language");

  await selectOption("Deutsch");
  await pressButtons(german.common.back, german.common.back);
  await openTab(german.tabs.History);

  expect(getHeading("März 2026")).toBeOnTheScreen();
});

test("a chosen language survives a restart", async () => {
  const services = await renderApp({ finishedGames });
  await pressButtons("Settings", "Language");

  await selectOption("Deutsch");
  await restartApp(services);
  await openTab(german.tabs.History);

  expect(getHeading("März 2026")).toBeOnTheScreen();
});

test("numbers follow the language", async () => {
  await renderApp({ finishedGames, settings: { language: "de" } });

  await openTab(german.tabs.Stats);

  expect(screen.getByText("24,0")).toBeOnTheScreen();
});
