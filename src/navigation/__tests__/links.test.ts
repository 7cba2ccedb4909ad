import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  advanceTime,
  buildActiveGameData,
  expectHomeScreen,
  expectTurn,
  getButton,
  getHeading,
  getNameField,
  openLink,
  openPicker,
  openTab,
  pressButton,
  pressSystemBack,
  READ_DELAY_MS,
  renderApp,
  renderAppWithSlowRead,
  renderResult,
  renderSheet,
  resolveAfter,
  simulateAndroid,
  typeName,
} from "../../../test/acceptance/support";

async function launchWithLink(url: string, data = {}) {
  Linking.getInitialURL.mockResolvedValue(url);
  await renderApp(data);
}

async function openLinkFromSettings(url: string, data = {}) {
  await renderApp(data);
  await pressButton("Settings");
  await openLink(url);
}

async function expectHomeBeneath() {
  await pressButton("Back");
  expectHomeScreen();
}

describe.each([
  ["a cold start", launchWithLink],
  ["a warm start", openLinkFromSettings],
])("on %s", (_title, followLink) => {
  test.each(["fivefold://sheet", "fivefold://sheet/?source=widget"])(
    "%s opens the active game above Home",
    async (url) => {
      await followLink(url, buildActiveGameData());

      expectTurn("Ana");
      await expectHomeBeneath();
    }
  );

  test("fivefold://sheet opens New game above Home when no game is active", async () => {
    await followLink("fivefold://sheet");

    expect(getHeading("New game")).toBeOnTheScreen();
    await expectHomeBeneath();
  });

  test("fivefold://new-game opens New game above Home", async () => {
    await followLink("fivefold://new-game");

    expect(getHeading("New game")).toBeOnTheScreen();
    await expectHomeBeneath();
  });

  test.each(["fivefold://", "fivefold://Result", "fivefold://sheet/%"])(
    "%s opens Home",
    async (url) => {
      await followLink(url, buildActiveGameData());

      expectHomeScreen();
    }
  );
});

describe("an outdated widget", () => {
  test("that offers to resume a finished game opens New game", async () => {
    await renderResult();

    await openLink("fivefold://sheet");

    expect(getHeading("New game")).toBeOnTheScreen();
  });

  test("that offers New game does not replace the active game without asking", async () => {
    await launchWithLink("fivefold://new-game", buildActiveGameData());

    await pressButton("Start");

    expect(getHeading("A game is still in progress")).toBeOnTheScreen();
  });
});

test("a link to the open Sheet stacks no second Sheet", async () => {
  await renderSheet();

  await openLink("fivefold://sheet");

  expect(screen.getAllByLabelText("Undo", { includeHiddenElements: true })).toHaveLength(1);
  await expectHomeBeneath();
});

test("a link that arrives on another tab leaves Home beneath the Sheet", async () => {
  await renderApp(buildActiveGameData());
  await openTab("Stats");

  await openLink("fivefold://sheet");

  await expectHomeBeneath();
});

test("a link to the Sheet closes an open picker without a score", async () => {
  await renderSheet();
  await openPicker("Ana", "Fours");

  await openLink("fivefold://sheet");

  expect(getButton("Ana, Fours, empty")).toBeOnTheScreen();
});

test("a picker that a link closed no longer intercepts Android's back action", async () => {
  simulateAndroid();
  await renderSheet();
  await openPicker("Ana", "Fours");
  await openLink("fivefold://new-game");

  await pressSystemBack();

  expectHomeScreen();
});

test("a slow initial URL still opens its screen", async () => {
  const delayMs = 2000;
  Linking.getInitialURL.mockImplementation(() => resolveAfter(delayMs, "fivefold://sheet"));
  await renderApp(buildActiveGameData());

  await advanceTime(delayMs);

  expectTurn("Ana");
});

test("a cold link waits for slow storage to find the active game", async () => {
  Linking.getInitialURL.mockResolvedValue("fivefold://sheet");
  await renderAppWithSlowRead("games", buildActiveGameData());

  await advanceTime(READ_DELAY_MS);

  expectTurn("Ana");
});

test("the app opens Home when getInitialURL rejects", async () => {
  Linking.getInitialURL.mockRejectedValue(new Error("activity is not available"));

  await renderApp();

  expectHomeScreen();
});

test("a link to New game keeps the name that is being typed there", async () => {
  await renderApp();
  await pressButton("New game");
  typeName("An");

  await openLink("fivefold://new-game");

  expect(getNameField()).toHaveDisplayValue("An");
});
