import { fireEvent, screen } from "@testing-library/react-native";

import { createDelayedAdGate, createFailingAdGate } from "../../../../dev/adGates";
import {
  advanceTime,
  doublePressButton,
  enterScore,
  expectHomeScreen,
  finishGameEarly,
  getButton,
  getHeading,
  listLabels,
  openLink,
  pressButton,
  pressButtons,
  pressSystemBack,
  renderResult,
  restartApp,
  waitUntilIdle,
} from "../../../../test/acceptance/support";
import { buildGame } from "../../../../test/builders";
import { AD_TIMEOUT_MS } from "../../../services/types";

const AD_DURATION_MS = 1000;

const showDelayedAd = createDelayedAdGate(AD_DURATION_MS).showOnLeaveResult;
const rejectAd = createFailingAdGate().showOnLeaveResult;

function throwAdError() {
  throw new Error("ad network is not initialized");
}

async function renderResultWithAd(showAd) {
  const services = await renderResult();
  services.adGate.showOnLeaveResult.mockImplementation(showAd);
  return services;
}

function expectResultScreen() {
  expect(screen.getByText("Ana wins")).toBeOnTheScreen();
}

function expectEmptySheet() {
  expect(listLabels(/, total /)).toEqual(["Ana, total 0", "Ben, total 0"]);
}

describe.each([
  ["Home", () => pressButton("Home"), expectHomeScreen],
  ["Rematch", () => pressButton("Rematch"), expectEmptySheet],
  ["the system's back action", pressSystemBack, expectHomeScreen],
])("leaving Result by %s", (_title, leaveResult, expectDestination) => {
  test("waits for an ad that resolves", async () => {
    const { adGate } = await renderResultWithAd(showDelayedAd);

    await leaveResult();
    expectResultScreen();

    await advanceTime(AD_DURATION_MS);
    expectDestination();
    expect(adGate.showOnLeaveResult.mock.calls).toEqual([[buildGame().id]]);
  });

  test.each([
    ["rejects", rejectAd],
    ["throws", throwAdError],
  ])("continues at once when the ad %s", async (_behavior, showAd) => {
    const { adGate } = await renderResultWithAd(showAd);

    await leaveResult();

    expectDestination();
    expect(adGate.showOnLeaveResult).toHaveBeenCalledTimes(1);
  });

  test("continues after AD_TIMEOUT_MS when the ad never settles", async () => {
    await renderResultWithAd(() => new Promise(() => {}));

    await leaveResult();
    expectResultScreen();

    await advanceTime(AD_TIMEOUT_MS);
    expectDestination();
  });
});

test("a swipe back on iOS requests the ad and goes Home", async () => {
  const { adGate } = await renderResult();

  // The native stack reports a swipe on a screen that prevents its removal as this event.
  fireEvent(getHeading("Ana wins"), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
  await waitUntilIdle();

  expect(adGate.showOnLeaveResult).toHaveBeenCalledTimes(1);
  expectHomeScreen();
});

test("no game is active while Rematch waits for the ad", async () => {
  const services = await renderResultWithAd(showDelayedAd);

  await pressButton("Rematch");

  const storedGames = JSON.parse(services.storage.getValues().games).records;
  expect(services.adGate.showOnLeaveResult).toHaveBeenCalled();
  expect(storedGames).toMatchObject([{ status: "finished" }]);
});

test("Reopen is disabled while an ad is pending", async () => {
  await renderResultWithAd(showDelayedAd);

  await pressButton("Home");

  expect(getButton("Reopen game")).toBeDisabled();
});

test("the system's back action does not override a Rematch that waits for its ad", async () => {
  await renderResultWithAd(showDelayedAd);
  await pressButton("Rematch");

  await pressSystemBack();
  await advanceTime(AD_DURATION_MS);

  expectEmptySheet();
});

test("a rematch gets an ad of its own", async () => {
  const { adGate } = await renderResult();
  await pressButton("Rematch");
  await enterScore("Ana", "Ones", 3);
  await finishGameEarly();

  await pressButton("Home");

  expect(new Set(adGate.showOnLeaveResult.mock.calls.flat()).size).toBe(2);
});

test("a double tap on Rematch requests one ad and opens one Sheet", async () => {
  const { adGate } = await renderResult();

  await doublePressButton("Rematch");

  expect(adGate.showOnLeaveResult).toHaveBeenCalledTimes(1);
  expectEmptySheet();
  await pressButton("Back");
  expectHomeScreen();
});

test.each([
  ["Reopen game", ["Reopen game"]],
  ["Share as text", ["Share as text"]],
  ["View sheet and Back", ["View sheet", "Back"]],
  ["Reopen game on the read-only sheet", ["View sheet", "Reopen game"]],
])("%s requests no ad", async (_title, buttonNames) => {
  const { adGate } = await renderResult();

  await pressButtons(...buttonNames);

  expect(adGate.showOnLeaveResult).not.toHaveBeenCalled();
});

test("a link leaves Result without an ad", async () => {
  const { adGate } = await renderResult();

  await openLink("fivefold://new-game");

  expect(getHeading("New game")).toBeOnTheScreen();
  expect(adGate.showOnLeaveResult).not.toHaveBeenCalled();
});

test("a link cancels a Rematch that waits for its ad", async () => {
  await renderResultWithAd(showDelayedAd);
  await pressButton("Rematch");

  await openLink("fivefold://new-game");
  await advanceTime(AD_TIMEOUT_MS);

  expect(getHeading("New game")).toBeOnTheScreen();
  await pressButton("Back");
  expect(screen.queryByLabelText("Resume")).not.toBeOnTheScreen();
});

test("reopening, restarting and finishing again requests no second ad", async () => {
  const services = await renderResult();
  await pressButtons("Home", /^Ana won/, "Reopen game");
  await restartApp(services);

  await pressButtons("Resume", "Finish game", "Home");

  expectHomeScreen();
  expect(services.adGate.showOnLeaveResult).toHaveBeenCalledTimes(1);
});
