import { buildFinishedGames, buildStoredValues } from "../../../test/builders";
import { createFaultyStorage } from "../../../test/faultyStorage";
import {
  launchStore,
  launchStoreWithData,
  listFinishedGameIds,
  playShortGame,
  restartStore,
  startGame,
  waitForWrites,
} from "../../../test/storeDriver";
import { createTestServices } from "../../../test/testServices";
import { createAppStore } from "../createAppStore";

const listPageLengths = (store) => store.getState().pages.map((page) => page.length);

async function launchWithoutHistory(finishedGames) {
  const storage = createFaultyStorage(buildStoredValues({ finishedGames }));
  const services = createTestServices({ storage });
  const store = { ...createAppStore(services), services };
  await store.actions.loadCollections();
  return store;
}

describe("archiving", () => {
  test("stores a finished game on a page, without undo steps and entry times", async () => {
    const store = await launchStore();
    const game = playShortGame(store);

    startGame(store);
    await waitForWrites(store);

    const { records } = JSON.parse(store.services.storage.getValues()["history.0"]);
    expect(records).toEqual([{ ...game, undoSteps: undefined, entryTimes: undefined }]);
  });

  test("drops an abandoned game when the next one starts", async () => {
    const store = await launchStore();
    startGame(store);
    store.actions.setEntry({ playerIndex: 0, boxKey: "ones" }, 3);
    const { id } = store.actions.abandonGame();

    startGame(store);
    await waitForWrites(store);

    expect(JSON.stringify(store.services.storage.getValues())).not.toContain(id);
  });

  test.each([
    [99, [100]],
    [100, [100, 1]],
  ])("after %i games gives pages of %j", async (gameCount, expectedLengths) => {
    const store = await launchStoreWithData({ finishedGames: buildFinishedGames(gameCount) });

    playShortGame(store);
    store.actions.startRematch();

    expect(listPageLengths(await restartStore(store))).toEqual(expectedLengths);
  });
});

describe("before the pages have loaded", () => {
  test("finished games wait, and loadHistory archives them", async () => {
    const store = await launchWithoutHistory(buildFinishedGames(1));
    const gameIds = [playShortGame(store).id, playShortGame(store).id];
    startGame(store);
    await waitForWrites(store);
    expect(store.getState().unarchivedGames).toHaveLength(2);

    await store.actions.loadHistory();

    expect(store.getState().unarchivedGames).toEqual([]);
    expect(listFinishedGameIds(await restartStore(store))).toEqual(["game-0", ...gameIds]);
  });

  test("a game that finishes during loadHistory is kept", async () => {
    const store = await launchWithoutHistory(buildFinishedGames(150));

    const loading = store.actions.loadHistory();
    playShortGame(store);
    store.actions.startRematch();
    await loading;

    expect(listPageLengths(await restartStore(store))).toEqual([100, 51]);
  });

  test("deleteGame does not remove a game that has just finished", async () => {
    const store = await launchWithoutHistory(buildFinishedGames(1));
    const { id } = playShortGame(store);

    store.actions.deleteGame(id);

    expect(listFinishedGameIds(await restartStore(store))).toEqual(["game-0", id]);
  });
});

describe("deleteGame", () => {
  test("removes a game from its page", async () => {
    const store = await launchStoreWithData({ finishedGames: buildFinishedGames(3) });

    store.actions.deleteGame("game-1");

    expect(listFinishedGameIds(await restartStore(store))).toEqual(["game-0", "game-2"]);
  });

  test("removes the latest game", async () => {
    const store = await launchStore();

    store.actions.deleteGame(playShortGame(store).id);

    expect(listFinishedGameIds(await restartStore(store))).toEqual([]);
  });

  test("removes a game that is about to be archived", async () => {
    const store = await launchStore();
    const { id } = playShortGame(store);
    store.actions.startRematch();

    store.actions.deleteGame(id);

    expect(listFinishedGameIds(await restartStore(store))).toEqual([]);
  });

  test("does not remove a reopened game", async () => {
    const store = await launchStore();
    const { id } = playShortGame(store);
    store.actions.reopenGame();

    store.actions.deleteGame(id);

    expect(store.getState().currentGame.id).toBe(id);
  });

  test("keeps an emptied page, so that later pages load", async () => {
    const finishedGames = buildFinishedGames(101);
    const store = await launchStoreWithData({ finishedGames });

    for (const { id } of finishedGames.slice(0, 100)) store.actions.deleteGame(id);

    expect(listPageLengths(await restartStore(store))).toEqual([0, 1]);
  });
});
