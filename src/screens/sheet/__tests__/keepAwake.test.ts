import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import {
  buildActiveGameData,
  expectHomeScreen,
  isScreenKeptAwake,
  pressButton,
  pressButtons,
  renderApp,
  renderSheet,
  toggleSwitch,
} from "../../../../test/acceptance/support";

test("the screen stays awake until the Sheet closes", async () => {
  await renderSheet();
  expect(isScreenKeptAwake()).toBe(true);

  await pressButton("Back");
  expect(isScreenKeptAwake()).toBe(false);
});

test("the screen may sleep while Rules covers the Sheet", async () => {
  await renderSheet();

  await pressButton("Rules");
  expect(isScreenKeptAwake()).toBe(false);

  await pressButton("Back");
  expect(isScreenKeptAwake()).toBe(true);
});

test("the screen may sleep when the setting is off", async () => {
  await renderApp(buildActiveGameData());
  await pressButton("Settings");
  await toggleSwitch("Keep screen awake");

  await pressButtons("Back", "Resume");

  expect(isScreenKeptAwake()).toBe(false);
});

test("the Sheet opens and closes when the keep-awake calls reject", async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error("activity is not available"));
  deactivateKeepAwake.mockRejectedValue(new Error("activity is not available"));
  await renderSheet();

  await pressButton("Back");

  expectHomeScreen();
});
