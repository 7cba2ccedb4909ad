import {
  buildFinishedGames,
  buildGame,
  buildPlayers,
  buildStoredValues,
} from "../../../test/builders";
import { createFaultyStorage } from "../../../test/faultyStorage";
import {
  launchStore,
  launchStoreWithValues,
  listFinishedGameIds,
  restartStore,
  startGame,
  waitForWrites,
} from "../../../test/storeDriver";
import { createTestServices } from "../../../test/testServices";
import { encodeRecords } from "../../storage/records";
import { LAUNCH_KEYS } from "./launchKeys";

const NEWER_VALUE = JSON.stringify({ version: 2, rows: [] });

const currentGame = buildGame({ scores: { Ana: { ones: 3 }, Ben: {} } });
const VALUES = buildStoredValues({
  players: buildPlayers(["Ana", "Ben"]),
  currentGame,
  finishedGames: buildFinishedGames(101),
});

function launchWithFailingRead(failingKey, values = VALUES) {
  const storage = createFaultyStorage(values);
  storage.failReads((key) => key === failingKey);
  return launchStore(createTestServices({ storage }));
}

async function finishAndRematch(store) {
  store.actions.finishGame();
  store.actions.startRematch();
  await waitForWrites(store);
}

function listPageWrites(store) {
  return store.services.storage.writes.filter(({ key }) => key.includes("history."));
}

describe("a collection that cannot load", () => {
  test.each(LAUNCH_KEYS)("after a failed read of %s is reported, with no write", async (key) => {
    const store = await launchWithFailingRead(key);

    expect(store.getState().loadStatus).toBe("readFailed");
    expect(store.services.storage.writes).toEqual([]);
  });

  test.each(LAUNCH_KEYS)("with a newer version of %s is reported, with no write", async (key) => {
    const store = await launchStoreWithValues({ ...VALUES, [key]: NEWER_VALUE });

    expect(store.getState().loadStatus).toBe("newerVersion");
    expect(store.services.storage.writes).toEqual([]);
  });

  test("blocks every change", async () => {
    const store = await launchWithFailingRead("games");

    expect(() => startGame(store)).toThrow("loadStatus is readFailed");
    expect(store.services.storage.writes).toEqual([]);
  });

  test.each(["players", "history.0"])("blocks the repair of %s", async (corruptKey) => {
    const store = await launchWithFailingRead("games", { ...VALUES, [corruptKey]: "{" });

    expect(store.services.storage.writes).toEqual([]);
  });

  test("loads on the next attempt", async () => {
    const store = await launchWithFailingRead("entries");
    store.services.storage.clearFaults();

    await store.actions.loadCollections();

    expect(store.getState()).toMatchObject({ loadStatus: "ready", currentGame });
  });

  test("does not let loadHistory read a page that the journal replaces", async () => {
    const journal = encodeRecords([["history.0", encodeRecords(buildFinishedGames(2))]]);
    const values = { ...buildStoredValues({ finishedGames: buildFinishedGames(1) }), journal };
    const store = await launchWithFailingRead("journal", values);
    store.services.storage.clearFaults();

    await store.actions.loadCollections();
    await store.actions.loadHistory();

    expect(listFinishedGameIds(store)).toEqual(["game-0", "game-1"]);
  });
});

describe("a page that cannot load", () => {
  test("after a failed read is reported, and no page is shown", async () => {
    const store = await launchWithFailingRead("history.1");

    expect(store.getState()).toMatchObject({
      loadStatus: "ready",
      historyStatus: "readFailed",
      pages: [],
    });
  });

  test("with a newer version is reported, and play writes no page", async () => {
    const store = await launchStoreWithValues({ ...VALUES, "history.1": NEWER_VALUE });

    await finishAndRematch(store);

    expect(store.getState().historyStatus).toBe("newerVersion");
    expect(listPageWrites(store)).toEqual([]);
  });

  test("blocks the repair of an earlier page", async () => {
    const store = await launchWithFailingRead("history.1", { ...VALUES, "history.0": "{" });

    expect(listPageWrites(store)).toEqual([]);
  });

  test("loads on the next attempt, with the games that finished meanwhile", async () => {
    const store = await launchWithFailingRead("history.1");
    await finishAndRematch(store);
    store.services.storage.clearFaults();

    await store.actions.loadHistory();

    expect(store.getState().historyStatus).toBe("ready");
    expect(listFinishedGameIds(await restartStore(store))).toHaveLength(102);
  });
});
