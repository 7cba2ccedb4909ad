import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";

import {
  advanceTime,
  buildActiveGameData,
  createServices,
  enterScore,
  getButton,
  getHeading,
  launchApp,
  pressButton,
  pressButtons,
  READ_DELAY_MS,
  renderAppWithFailingRead,
  renderAppWithSlowRead,
  renderSheet,
  restartApp,
  setAppStatus,
} from "../../../test/acceptance/support";

describe("launch", () => {
  test("the splash screen stays until the settings have loaded", async () => {
    await renderAppWithSlowRead("settings");
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await advanceTime(READ_DELAY_MS);

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  test("a failed read replaces the splash screen with the load-error screen", async () => {
    await renderAppWithFailingRead("games");

    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(getHeading("Couldn’t open your games")).toBeOnTheScreen();
  });

  test("Try again stays on the load-error screen while reads fail", async () => {
    await renderAppWithFailingRead("games");

    await pressButton("Try again");

    expect(getHeading("Couldn’t open your games")).toBeOnTheScreen();
  });

  test("Try again opens the saved game once reads succeed", async () => {
    const data = buildActiveGameData({ scores: { Ana: { sixes: 18 } } });
    const { storage } = await renderAppWithFailingRead("games", data);
    storage.clearFaults();

    await pressButtons("Try again", "Resume");

    expect(getButton("Ana, Sixes, 18")).toBeOnTheScreen();
  });

  test("data of a newer version asks for an update", async () => {
    const services = createServices();
    await services.storage.setItem("players", '{"version":2,"records":[]}');

    await launchApp(services);

    expect(screen.getByText(/saved by a newer Fivefold/)).toBeOnTheScreen();
  });

  test("a corrupt record shows a toast, and the other data opens", async () => {
    const services = createServices(buildActiveGameData());
    await services.storage.setItem("players", '{"version":1,"records":[{"id":7}]}');

    await launchApp(services);

    expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
    expect(getButton("Resume")).toBeOnTheScreen();
  });
});

describe("a failed write", () => {
  async function renderUnsavedScore() {
    const services = await renderSheet();
    services.storage.failWrites();
    await enterScore("Ana", "Fours", 12);
    services.storage.clearFaults();
    return services;
  }

  test("shows a toast and keeps the score on the Sheet", async () => {
    await renderUnsavedScore();

    expect(screen.getByText(/^Couldn’t save just now/)).toBeOnTheScreen();
    expect(getButton("Ana, Fours, 12")).toBeOnTheScreen();
  });

  test("is retried when the app goes to the background", async () => {
    const services = await renderUnsavedScore();

    await setAppStatus("background");
    await restartApp(services);
    await pressButton("Resume");

    expect(getButton("Ana, Fours, 12")).toBeOnTheScreen();
  });
});
