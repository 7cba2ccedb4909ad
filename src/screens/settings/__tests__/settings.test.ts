import { screen } from "@testing-library/react-native";
import { StatusBar } from "react-native";

import appConfig from "../../../../app.json";
import {
  getHeading,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  setPhonePreferences,
  toggleSwitch,
} from "../../../../test/acceptance/support";
import { palettes } from "../../../theme/tokens";

async function renderSettings() {
  const services = await renderApp();
  await pressButton("Settings");
  return services;
}

function expectColorScheme(colorScheme: "dark" | "light") {
  const expectedBarStyle = colorScheme === "dark" ? "light-content" : "dark-content";
  expect(getHeading("Settings")).toHaveStyle({ color: palettes[colorScheme].textPrimary });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedBarStyle);
}

describe.each([
  ["Auto-turn", true],
  ["Keep screen awake", true],
  ["Usage statistics", false],
])("%s", (name, isOnByDefault) => {
  test(`defaults to ${isOnByDefault}`, async () => {
    await renderSettings();

    expect(screen.getByRole("switch", { name, checked: isOnByDefault })).toBeOnTheScreen();
  });

  test("keeps a change across a restart", async () => {
    const services = await renderSettings();

    await toggleSwitch(name);
    await restartApp(services);
    await pressButton("Settings");

    expect(screen.getByRole("switch", { name, checked: !isOnByDefault })).toBeOnTheScreen();
  });
});

test("the theme is Felt dark by default, also on a phone set to light", async () => {
  await setPhonePreferences({ colorScheme: "light" });

  await renderSettings();

  expectColorScheme("dark");
});

test("Light changes the colors and the status bar", async () => {
  await renderSettings();

  await selectOption("Light");

  expectColorScheme("light");
});

test("System follows the phone while the app runs", async () => {
  await renderSettings();
  await selectOption("System");
  expectColorScheme("light");

  await setPhonePreferences({ colorScheme: "dark" });

  expectColorScheme("dark");
});

test("the app's version is shown", async () => {
  await renderSettings();

  expect(screen.getByText(`Fivefold ${appConfig.expo.version}`)).toBeOnTheScreen();
});
