import { createMemoryStorage } from "../../../dev/memoryStorage";
import { buildFinishedGames, buildGame, buildStoredValues } from "../../../test/builders";
import {
  launchStore,
  launchStoreWithData,
  listFinishedGameIds,
  playShortGame,
  restartStore,
  waitForWrites,
} from "../../../test/storeDriver";
import { createTestServices } from "../../../test/testServices";
import { yieldToEventLoop } from "../../storage/eventLoop";

const ONES = { playerIndex: 0, boxKey: "ones" };
const TWOS = { playerIndex: 1, boxKey: "twos" };

let store;
let storage;

const listWrittenKeys = () => storage.writes.map((write) => write.key);

async function enterAndWait(cell, value) {
  store.actions.setEntry(cell, value);
  await yieldToEventLoop();
}

async function readStoredGame() {
  return (await launchStore(store.services)).getState().currentGame;
}

beforeEach(async () => {
  store = await launchStoreWithData({ currentGame: buildGame() });
  storage = store.services.storage;
});

describe("every change is written at once by one serial queue", () => {
  test("a launch writes nothing", () => {
    expect(storage.writes).toEqual([]);
  });

  test("a score writes only the keys that it changes, without a flush", async () => {
    await enterAndWait(ONES, 3);

    expect(listWrittenKeys()).toEqual(["journal", "games", "entries", "undoSteps", "journal"]);
  });

  test("an action that changes nothing writes nothing", async () => {
    store.actions.updateSettings({ theme: "dark" });
    store.actions.undoLastStep();
    await waitForWrites(store);

    expect(storage.writes).toEqual([]);
  });

  test("writes to a slow storage never overlap", async () => {
    const memoryStorage = createMemoryStorage(buildStoredValues({ currentGame: buildGame() }));
    let pendingCount = 0;
    let maxPendingCount = 0;
    async function setItem(key, value) {
      maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
      await yieldToEventLoop();
      await memoryStorage.setItem(key, value);
      pendingCount -= 1;
    }
    store = await launchStore(createTestServices({ storage: { ...memoryStorage, setItem } }));

    for (const value of [1, 2, 3, 4, 5]) await enterAndWait(ONES, value);
    await waitForWrites(store);

    expect(maxPendingCount).toBe(1);
    expect((await readStoredGame()).columns[0].values).toEqual([5]);
  });

  test("a score writes the same bytes with 0 and 1,000 finished games", async () => {
    const finishedGames = buildFinishedGames(1000);
    const largeStore = await launchStoreWithData({ currentGame: buildGame(), finishedGames });

    largeStore.actions.setEntry(ONES, 3);
    await enterAndWait(ONES, 3);

    expect(largeStore.services.storage.writes).toEqual(storage.writes);
  });
});

describe("a failed write", () => {
  beforeEach(async () => {
    storage.failWrites((key) => key === "entries");
    await enterAndWait(ONES, 3);
  });

  test("stops the queue", async () => {
    store.actions.updateSettings({ theme: "light" });

    expect(await store.actions.flushWrites()).toBe(false);
    expect(new Set(listWrittenKeys())).toEqual(new Set(["journal", "games"]));
  });

  test("keeps the state in memory", () => {
    expect(store.getState().currentGame.columns[0].values).toEqual([3]);
  });

  test("is reported once while writes keep failing", async () => {
    const { lastFault } = store.getState();

    await enterAndWait(TWOS, 4);

    expect(lastFault).toEqual({ kind: "writeFailed" });
    expect(store.getState().lastFault).toBe(lastFault);
  });

  test("is reported again after a successful write", async () => {
    const { lastFault } = store.getState();
    storage.clearFaults();
    await waitForWrites(store);

    storage.failWrites();
    await enterAndWait(TWOS, 4);

    expect(store.getState().lastFault).toEqual({ kind: "writeFailed" });
    expect(store.getState().lastFault).not.toBe(lastFault);
  });

  test("is retried on the next change, also of another key", async () => {
    storage.clearFaults();

    store.actions.updateSettings({ theme: "light" });
    await yieldToEventLoop();

    expect(JSON.parse(storage.getValues().entries).records).toMatchObject([{ value: 3 }]);
  });

  test("is retried by flushWrites", async () => {
    storage.clearFaults();

    expect(await store.actions.flushWrites()).toBe(true);
    expect(JSON.parse(storage.getValues().entries).records).toMatchObject([{ value: 3 }]);
  });

  test("loses none of the games that are played before storage recovers", async () => {
    const gameIds = [
      store.actions.finishGame().id,
      playShortGame(store).id,
      playShortGame(store).id,
    ];
    await yieldToEventLoop();

    storage.clearFaults();

    expect(listFinishedGameIds(await restartStore(store))).toEqual(gameIds);
  });
});
