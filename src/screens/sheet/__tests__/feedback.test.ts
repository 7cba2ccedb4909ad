import * as Haptics from "expo-haptics";

import {
  enterScore,
  getButton,
  getLastAnnouncement,
  pressButton,
  pressButtons,
  renderResult,
  renderSheet,
} from "../../../../test/acceptance/support";
import { buildFullScores } from "../../../../test/builders";

describe("haptics", () => {
  test("a score gives a light haptic", async () => {
    await renderSheet();

    await enterScore("Ana", "Fours", 12);

    expect(Haptics.impactAsync.mock.calls).toEqual([[Haptics.ImpactFeedbackStyle.Light]]);
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });

  test.each([
    ["the bonus", { fives: 25, sixes: 30 }, "Fours", 8],
    ["five of a kind", {}, "Five of a kind", 50],
    ["the end of the game", buildFullScores("classic", { ones: null }), "Ones", 0],
  ])("%s gives a success haptic", async (_title, playerScores, boxName, value) => {
    await renderSheet({ scores: { Ana: playerScores } });

    await enterScore("Ana", boxName, value);

    expect(Haptics.notificationAsync.mock.calls).toEqual([
      [Haptics.NotificationFeedbackType.Success],
    ]);
    expect(Haptics.impactAsync).not.toHaveBeenCalled();
  });

  test("a score is entered when the haptic rejects", async () => {
    Haptics.impactAsync.mockRejectedValue(new Error("device has no vibration motor"));
    await renderSheet();

    await enterScore("Ana", "Fours", 12);

    expect(getButton("Ana, Fours, 12")).toBeOnTheScreen();
  });
});

describe("announcements", () => {
  test("a score is announced with the next turn", async () => {
    await renderSheet();

    await enterScore("Ana", "Fours", 12);

    expect(getLastAnnouncement()).toBe("Ana · Fours 12. Ben’s turn");
  });

  test("the last score is announced without a turn", async () => {
    await renderResult();

    expect(getLastAnnouncement()).toBe("Ben · Chance 20");
  });

  test("an extra five of a kind is announced as +100", async () => {
    await renderSheet({ scores: { Ana: { fiveOfAKind: 50 } } });

    await pressButton("Ana, add 100");

    expect(getLastAnnouncement()).toBe("Ana · Five of a kind +100. Ana’s turn");
  });

  test("Undo announces the change that it took back", async () => {
    await renderSheet({ scores: { Ana: { fours: 12 } } });
    await pressButtons("Ana, Fours, 12", "Clear");

    await pressButton("Undo");

    expect(getLastAnnouncement()).toBe("Took back Ana · Fours cleared");
  });
});
