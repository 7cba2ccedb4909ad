import {
  launchStore,
  listFinishedGameIds,
  playShortGame,
  restartStore,
  startGame,
} from "../../../test/storeDriver";

let store;
let game;
let showAd;

beforeEach(async () => {
  store = await launchStore();
  game = playShortGame(store);
  showAd = store.services.adGate.showOnLeaveResult;
});

afterEach(() => {
  jest.useRealTimers();
});

describe("reopenGame", () => {
  test("removes the game from the finished games", () => {
    store.actions.reopenGame();

    expect(listFinishedGameIds(store)).toEqual([]);
  });

  test("and finishing again count the game once", async () => {
    store.actions.reopenGame();
    store.actions.finishGame();
    store.actions.startRematch();

    expect(listFinishedGameIds(await restartStore(store))).toEqual([game.id]);
  });

  test("keeps the undo steps across a restart", async () => {
    const { actions } = await restartStore(store);

    actions.reopenGame();

    expect(actions.undoLastStep().columns[0].values).toEqual([]);
  });

  test("does nothing once another game has started", () => {
    startGame(store);
    const abandonedGame = store.actions.abandonGame();

    store.actions.reopenGame();

    expect(store.getState().currentGame).toBe(abandonedGame);
  });
});

describe("requestAd", () => {
  test("calls the ad gate once for a game", async () => {
    await store.actions.requestAd();
    await store.actions.requestAd();

    expect(showAd.mock.calls).toEqual([[game.id]]);
  });

  test("asks for no second ad after a reopen, a restart and a second finish", async () => {
    await store.actions.requestAd();
    store.actions.reopenGame();
    const { actions } = await restartStore(store);
    actions.finishGame();

    await actions.requestAd();

    expect(showAd).toHaveBeenCalledTimes(1);
  });

  test("calls the ad gate again for the next game", async () => {
    await store.actions.requestAd();
    const nextGame = playShortGame(store);

    await store.actions.requestAd();

    expect(showAd.mock.calls).toEqual([[game.id], [nextGame.id]]);
  });

  test("does not call the ad gate while a game is active", async () => {
    store.actions.startRematch();

    await store.actions.requestAd();

    expect(showAd).not.toHaveBeenCalled();
  });

  test("resolves when the ad gate rejects", async () => {
    showAd.mockRejectedValue(new Error("no ad loaded"));

    await expect(store.actions.requestAd()).resolves.toBeUndefined();
  });

  test("resolves when the ad gate throws", async () => {
    showAd.mockImplementation(() => {
      throw new Error("ad network is not initialized");
    });

    await expect(store.actions.requestAd()).resolves.toBeUndefined();
  });

  test("resolves after 3 seconds when the ad gate never settles", async () => {
    jest.useFakeTimers();
    showAd.mockReturnValue(new Promise(() => {}));
    const onResolved = jest.fn();
    store.actions.requestAd().then(onResolved);

    await jest.advanceTimersByTimeAsync(2999);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalled();
  });

  test("makes a second call wait for the pending ad", async () => {
    jest.useFakeTimers();
    showAd.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000)));
    const onResolved = jest.fn();
    store.actions.requestAd();
    store.actions.requestAd().then(onResolved);

    await jest.advanceTimersByTimeAsync(999);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalled();
  });
});

test("shareText passes the text to the share sheet", async () => {
  await store.actions.shareText("Classic — 1. Ana 18");

  expect(store.services.shareText).toHaveBeenCalledWith("Classic — 1. Ana 18");
});

test("neither shareText nor reopenGame calls the ad gate", async () => {
  await store.actions.shareText("Classic — 1. Ana 18");
  store.actions.reopenGame();

  expect(showAd).not.toHaveBeenCalled();
});
