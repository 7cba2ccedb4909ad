import { screen } from "@testing-library/react-native";

import {
  expectHomeScreen,
  expectTurn,
  getButton,
  getLastAnnouncement,
  openPicker,
  pressButtons,
  pressSystemBack,
  renderSheet,
  simulateAndroid,
} from "../../../../test/acceptance/support";

// Android ignores aria-modal, so only aria-hidden hides content on both platforms.
function hasAriaHiddenAncestor({ parent }) {
  return parent !== null && (parent.props["aria-hidden"] === true || hasAriaHiddenAncestor(parent));
}

describe.each([
  ["the picker", ["Ana, Fours, empty"], "Ana · Fours"],
  ["a box's rule", ["About Fours"], "Fours"],
  ["the menu", ["More"], "End this game"],
  ["a confirmation", ["More", "Abandon"], "Abandon this game?"],
])("%s", (_title, buttonNames, overlayName) => {
  test("closes on Android's back action, which stays on the Sheet", async () => {
    simulateAndroid();
    await renderSheet();
    await pressButtons(...buttonNames);
    expect(screen.getByLabelText(overlayName)).toBeOnTheScreen();

    await pressSystemBack();

    expect(screen.queryByLabelText(overlayName)).not.toBeOnTheScreen();
    expectTurn("Ana");
  });

  test("is announced", async () => {
    await renderSheet();

    await pressButtons(...buttonNames);

    expect(getLastAnnouncement()).toBe(overlayName);
  });

  test("hides the grid from screen readers", async () => {
    await renderSheet();
    const cell = getButton("Ben, Ones, empty");

    await pressButtons(...buttonNames);

    expect(hasAriaHiddenAncestor(cell)).toBe(true);
  });
});

test("Android's back action goes Home once the overlay has closed", async () => {
  simulateAndroid();
  await renderSheet();
  await openPicker("Ana", "Fours");

  await pressSystemBack();
  await pressSystemBack();

  expectHomeScreen();
});
