import {
  buildFinishedGame,
  buildFinishedGames,
  buildGame,
  buildPlayers,
  buildStoredValues,
} from "../../../test/builders";
import { createFaultyStorage } from "../../../test/faultyStorage";
import {
  launchStore,
  launchStoreWithData,
  launchStoreWithValues,
  listFinishedGameIds,
  restartStore,
} from "../../../test/storeDriver";
import { createTestServices } from "../../../test/testServices";
import { encodeRecords } from "../../storage/records";
import { createAppStore } from "../createAppStore";

const undoStep = {
  playerId: "ben",
  boxKey: "twos",
  previousValue: null,
  previousActiveIndex: 1,
  previousExtraFiveCount: 0,
};
const players = buildPlayers(["Ana", "Ben"]);
const finishedGames = buildFinishedGames(2);
const currentGame = buildGame({
  scores: { Ana: { fiveOfAKind: 50, extraFiveCount: 1 }, Ben: { twos: 4 } },
  undoSteps: [undoStep],
});
const VALUES = buildStoredValues({ players, currentGame, finishedGames });

/** VALUES with a changed copy of the first record of key inserted after that record. */
function insertRecord(key, changes) {
  const [firstRecord, ...otherRecords] = JSON.parse(VALUES[key]).records;
  const records = [firstRecord, { ...firstRecord, ...changes }, ...otherRecords];
  return { ...VALUES, [key]: encodeRecords(records) };
}

function listCorruptCopies(storage) {
  return Object.entries(storage.getValues())
    .filter(([key]) => key.startsWith("corrupt."))
    .map(([, value]) => value);
}

describe.each([
  ["players", { id: "dag", name: "" }],
  ["players", { id: "dag", name: "Dag", colorIndex: 8 }],
  ["players", { name: "Same id" }],
  ["games", { id: "other-game", ruleSet: "maxi" }],
  ["entries", { boxKey: "fullHouse", value: 26 }],
  ["entries", { boxKey: "onePair", value: 12 }],
  ["entries", { playerId: "unknown" }],
  ["entries", { gameId: "other-game", boxKey: "ones", value: 1 }],
  ["entries", { value: 0 }],
  ["extraFives", { playerId: "ben" }],
  ["undoSteps", { previousActiveIndex: 2 }],
  ["undoSteps", { previousValue: 3 }],
  ["history.0", { id: "other-game", finishedAt: "yesterday" }],
  ["history.0", { id: "game-0" }],
  ["history.0", { id: currentGame.id }],
])("a record in %s with %j", (key, changes) => {
  const values = insertRecord(key, changes);

  test("is skipped and reported, and its neighbors load", async () => {
    const store = await launchStoreWithValues(values);

    expect(store.getState()).toMatchObject({
      players,
      currentGame,
      pages: [finishedGames],
      lastFault: { kind: "recordsSkipped" },
    });
  });

  test("is preserved in exactly one copy after a restart", async () => {
    const store = await restartStore(await launchStoreWithValues(values));

    expect(listCorruptCopies(store.services.storage)).toEqual([values[key]]);
  });

  test("is not reported again after a restart", async () => {
    const store = await restartStore(await launchStoreWithValues(values));

    expect(store.getState().lastFault).toBeNull();
  });
});

test.each(["", "{", "null", "[]", '{"version":1}', '{"version":0,"records":[]}'])(
  "settings with the value %j fall back to the defaults",
  async (settings) => {
    const store = await launchStoreWithValues({ ...VALUES, settings });

    expect(store.getState()).toMatchObject({ settings: { theme: "dark" }, currentGame });
    expect(listCorruptCopies(store.services.storage)).toEqual([settings]);
  }
);

test("an unreadable page does not hide later pages", async () => {
  const values = { "history.0": "{", "history.1": encodeRecords(finishedGames) };

  const store = await restartStore(await launchStoreWithValues(values));

  expect(store.getState().pages).toEqual([[], finishedGames]);
});

test("the entries of an unreadable game are preserved", async () => {
  const store = await launchStoreWithValues({ ...VALUES, games: "{" });

  expect(listCorruptCopies(store.services.storage)).toContain(VALUES.entries);
});

test("a corrupt journal is preserved and no part of it is replayed", async () => {
  const journal = encodeRecords([["players", encodeRecords([])], ["games"]]);

  const store = await restartStore(await launchStoreWithValues({ ...VALUES, journal }));

  expect(store.getState()).toMatchObject({ players, lastFault: null });
  expect(listCorruptCopies(store.services.storage)).toEqual([journal]);
});

test("a game that unarchivedGames holds twice counts once", async () => {
  const store = await launchStoreWithData({
    unarchivedGames: [buildFinishedGame(), buildFinishedGame()],
  });

  expect(listFinishedGameIds(store)).toEqual(["finished-game"]);
});

test("a game that is both current and in unarchivedGames counts once", async () => {
  const game = buildFinishedGame();

  const store = await launchStoreWithData({
    currentGame: buildGame(game),
    unarchivedGames: [game],
  });

  expect(listFinishedGameIds(store)).toEqual(["finished-game"]);
});

test("corrupt values in a collection and a page are reported once", async () => {
  const storage = createFaultyStorage({ ...VALUES, players: "{", settings: "{", "history.0": "{" });
  const store = createAppStore(createTestServices({ storage }));
  const faults = new Set();
  store.subscribe(({ lastFault }) => lastFault && faults.add(lastFault));

  await store.actions.loadCollections();
  await store.actions.loadHistory();

  expect([...faults]).toEqual([{ kind: "recordsSkipped" }]);
});

test("no change overwrites a corrupt value until its copy is stored", async () => {
  const values = insertRecord("players", { id: "" });
  const storage = createFaultyStorage(values);
  storage.failWrites((key) => key.startsWith("corrupt."));
  const store = await launchStore(createTestServices({ storage }));

  store.actions.renamePlayer("ana", "Anna");
  await store.actions.flushWrites();

  expect(storage.getValues()).toEqual(values);
});
