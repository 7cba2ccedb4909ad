import { buildFullScores, buildGame } from "../../../test/builders";
import { launchStoreWithData, listFinishedGameIds, restartStore } from "../../../test/storeDriver";

const CHANCE = { playerIndex: 0, boxKey: "chance" };

test.each([
  [true, 1],
  [false, 0],
])("setEntry with autoTurn %s leaves activeIndex at %i", async (autoTurn, expectedIndex) => {
  const store = await launchStoreWithData({ currentGame: buildGame(), settings: { autoTurn } });

  expect(store.actions.setEntry(CHANCE, 20).activeIndex).toBe(expectedIndex);
});

test("a repeated entry in the last box finishes the game once", async () => {
  const scores = { Ana: buildFullScores("classic", { chance: null }) };
  const store = await launchStoreWithData({ currentGame: buildGame({ scores }) });
  store.actions.setEntry(CHANCE, 20);

  expect(store.actions.setEntry(CHANCE, 20)).toBeNull();
  expect(listFinishedGameIds(store)).toEqual(["game"]);
});

test("an abandoned game is not a finished game", async () => {
  const store = await launchStoreWithData({ currentGame: buildGame() });
  store.actions.setEntry(CHANCE, 20);

  store.actions.abandonGame();

  expect(listFinishedGameIds(await restartStore(store))).toEqual([]);
});

test("scores, extra fives, the turn and undo steps survive a restart", async () => {
  const store = await launchStoreWithData({ currentGame: buildGame() });
  store.actions.setEntry(CHANCE, 20);
  store.actions.setEntry({ playerIndex: 1, boxKey: "fiveOfAKind" }, 50);
  store.actions.stepExtraFives(1, 1);
  const game = store.actions.giveTurn(1);

  expect((await restartStore(store)).getState().currentGame).toEqual(game);
});

test("a rejected value changes neither the state nor storage", async () => {
  const store = await launchStoreWithData({ currentGame: buildGame() });

  expect(() => store.actions.setEntry(CHANCE, 31)).toThrow("value 31 is not allowed");
  expect(store.getState().currentGame).toEqual(buildGame());
  expect(store.services.storage.writes).toEqual([]);
});
