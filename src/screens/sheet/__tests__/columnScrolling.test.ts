import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import {
  buildEmptyScores,
  EIGHT_NAMES,
  enterScore,
  renderSheet,
} from "../../../../test/acceptance/support";

/** Jest computes no layout, so this also reports a content size to the columns' scroll view. */
async function renderMeasuredSheet(playerCount: number, activeIndex: number) {
  await renderSheet({ scores: buildEmptyScores(EIGHT_NAMES.slice(0, playerCount)), activeIndex });
  fireEvent(screen.getByLabelText("Ana, Ones, empty"), "contentSizeChange", 480, 600);
}

function getRequestedOffset() {
  return ScrollView.prototype.scrollTo.mock.lastCall?.[0].x ?? 0;
}

test("the columns scroll when the turn reaches the fifth player", async () => {
  await renderMeasuredSheet(8, 3);
  expect(getRequestedOffset()).toBeCloseTo(0);

  await enterScore("Dev", "Ones", 3);

  expect(getRequestedOffset()).toBeGreaterThan(1);
});

test("four columns do not scroll", async () => {
  await renderMeasuredSheet(4, 2);

  await enterScore("Cleo", "Ones", 3);

  expect(getRequestedOffset()).toBe(0);
});
