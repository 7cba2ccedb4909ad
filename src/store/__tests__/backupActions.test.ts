import * as fc from "fast-check";
import { createSampleValues } from "../../../dev/sampleGames";
import {
  buildFinishedGame,
  buildFinishedGames,
  buildGame,
  buildPlayer,
  buildPlayers,
} from "../../../test/builders";
import {
  launchStore,
  launchStoreWithData,
  launchStoreWithValues,
  listFinishedGameIds,
  playShortGame,
  previewBackupText,
  restartStore,
  restoreBackupText,
  saveBackupText,
} from "../../../test/storeDriver";
import { TEST_START_TIME } from "../../../test/testServices";
import { sortNewestFirst } from "../../game/history";
import { computeStats } from "../../game/stats";
import { encodeBackup, MAX_SAVED_PLAYERS } from "../../storage/backup";
import { listFinishedGames } from "../selectors";
import { readVisibleState } from "./visibleState";

const players = buildPlayers(["Ana", "Ben"]);

const LOCAL_DATA = {
  players: [buildPlayer("ANA", { id: "local-ana" })],
  currentGame: buildGame({ scores: { ANA: { ones: 3 } }, playerIds: ["local-ana"] }),
  finishedGames: [buildFinishedGame({ scores: { ANA: { twos: 4 } }, playerIds: ["local-ana"] })],
};

function buildBackupText(gameCount) {
  return encodeBackup({ players, games: buildFinishedGames(gameCount) }, TEST_START_TIME);
}

function readHistoryAndStats(store) {
  const games = listFinishedGames(store.getState());
  return {
    players: store.getState().players,
    history: sortNewestFirst(games),
    stats: computeStats(games),
  };
}

test("backup, wipe and restore give the same players, history and stats", async () => {
  const scenarioArbitrary = fc.record({
    seed: fc.nat(),
    gameCount: fc.nat(8),
    newName: fc.string({ unit: "binary", maxLength: 20 }),
    deletedPlayerCount: fc.nat(6),
    hasActiveGame: fc.boolean(),
  });
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const values = createSampleValues({ ...scenario, now: new Date(TEST_START_TIME) });
    const store = await launchStoreWithValues(values);
    const savedPlayers = store.getState().players;
    store.actions.finishGame();
    store.actions.renamePlayer(savedPlayers.at(-1).id, scenario.newName);
    for (const { id } of savedPlayers.slice(0, scenario.deletedPlayerCount)) {
      store.actions.deletePlayer(id);
    }
    const wipedStore = await launchStore();

    await restoreBackupText(wipedStore, await saveBackupText(store));

    expect(readHistoryAndStats(await restartStore(wipedStore))).toEqual(readHistoryAndStats(store));
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

describe("saveBackup", () => {
  test("saves the players and finished games, without the active game", async () => {
    const store = await launchStoreWithData(LOCAL_DATA);

    expect(JSON.parse(await saveBackupText(store))).toEqual({
      format: "fivefold-backup",
      version: 1,
      createdAt: TEST_START_TIME,
      players: LOCAL_DATA.players,
      games: LOCAL_DATA.finishedGames,
    });
  });

  test("names the file after the local time", async () => {
    const getCurrentTime = () => new Date(2026, 2, 4, 19, 5, 9);
    const { actions, services } = await launchStoreWithData({}, { getCurrentTime });

    await actions.saveBackup();

    expect(services.backupFiles.saveFile.mock.lastCall[0]).toBe("fivefold-2026-03-04-190509.json");
  });

  test("resolves to false when the user cancels", async () => {
    const store = await launchStore();
    store.services.backupFiles.saveFile.mockResolvedValue(false);

    expect(await store.actions.saveBackup()).toBe(false);
  });

  test("rejects with saveFailed when the file cannot be written", async () => {
    const store = await launchStore();
    store.services.backupFiles.saveFile.mockRejectedValue(new Error("disk is full"));

    await expect(store.actions.saveBackup()).rejects.toMatchObject({ failure: "saveFailed" });
  });

  test("saves no partial file when a page has not loaded", async () => {
    const store = await launchStoreWithValues({ "history.0": '{"version":2}' });

    await expect(store.actions.saveBackup()).rejects.toThrow("historyStatus is newerVersion");
    expect(store.services.backupFiles.saveFile).not.toHaveBeenCalled();
  });
});

describe("previewRestore", () => {
  test("counts the additions and writes nothing", async () => {
    const store = await launchStoreWithData({
      players: [players[0]],
      finishedGames: buildFinishedGames(1),
    });

    const preview = await previewBackupText(store, buildBackupText(3));

    expect(preview).toMatchObject({ newPlayerCount: 1, newGameCount: 2 });
    expect(store.services.storage.writes).toEqual([]);
  });

  test("resolves to null when the user cancels", async () => {
    expect(await (await launchStore()).actions.previewRestore()).toBeNull();
  });

  test.each([
    ["empty", ""],
    ["truncated", buildBackupText(3).slice(0, -100)],
    ["foreign", '{"name":"other-app"}'],
    ["newerVersion", '{"format":"fivefold-backup","version":2}'],
  ])("rejects with %s and changes nothing", async (failure, text) => {
    const store = await launchStoreWithData(LOCAL_DATA);
    const state = store.getState();

    await expect(previewBackupText(store, text)).rejects.toMatchObject({ failure });
    expect(store.getState()).toBe(state);
    expect(store.services.storage.writes).toEqual([]);
  });

  test("rejects a file over 50 MB without reading it", async () => {
    const store = await launchStore();
    const file = { byteCount: 50_000_001, readText: jest.fn() };
    store.services.backupFiles.pickFile.mockResolvedValue(file);

    await expect(store.actions.previewRestore()).rejects.toMatchObject({ failure: "tooLarge" });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test("rejects with readFailed when the picker fails", async () => {
    const store = await launchStore();
    store.services.backupFiles.pickFile.mockRejectedValue(new Error("permission denied"));

    await expect(store.actions.previewRestore()).rejects.toMatchObject({ failure: "readFailed" });
  });

  test("rejects with readFailed when the file cannot be read", async () => {
    const store = await launchStore();
    const file = { byteCount: 10, readText: () => Promise.reject(new Error("file is offline")) };
    store.services.backupFiles.pickFile.mockResolvedValue(file);

    await expect(store.actions.previewRestore()).rejects.toMatchObject({ failure: "readFailed" });
  });

  test("rejects a file that would exceed MAX_SAVED_PLAYERS", async () => {
    const names = Array.from({ length: MAX_SAVED_PLAYERS - 1 }, (_, index) => `Player${index}`);
    const store = await launchStoreWithData({ players: buildPlayers(names) });

    await expect(previewBackupText(store, buildBackupText(0))).rejects.toMatchObject({
      failure: "tooManyPlayers",
    });
  });
});

describe("restoreBackup", () => {
  test("changes no local player, finished game or active game", async () => {
    const localGame = buildFinishedGame({ id: "game-0", scores: { Ana: { ones: 1 }, Ben: {} } });
    const localPlayer = buildPlayer("Anna", { id: "ana", colorIndex: 7 });
    const { currentGame } = LOCAL_DATA;
    const store = await launchStoreWithData({
      players: [localPlayer],
      finishedGames: [localGame],
      currentGame,
    });

    await restoreBackupText(store, buildBackupText(2));

    expect((await restartStore(store)).getState()).toMatchObject({
      players: [localPlayer, players[1]],
      pages: [[localGame, { id: "game-1" }]],
      currentGame,
    });
  });

  test("keeps one stats row for a player who matches by name", async () => {
    const store = await launchStoreWithData(LOCAL_DATA);

    await restoreBackupText(store, buildBackupText(2));

    expect(readHistoryAndStats(store).stats).toMatchObject([
      { playerId: "local-ana", gameCount: 3 },
      { playerId: "ben", gameCount: 2 },
    ]);
  });

  test("adds nothing the second time", async () => {
    const store = await launchStoreWithData(LOCAL_DATA);
    await restoreBackupText(store, buildBackupText(3));
    const values = store.services.storage.getValues();

    const preview = await restoreBackupText(store, buildBackupText(3));

    expect(preview).toMatchObject({ newPlayerCount: 0, newGameCount: 0 });
    expect(store.services.storage.getValues()).toEqual(values);
  });

  test("reports progress after each page", async () => {
    const store = await launchStoreWithData(LOCAL_DATA);
    const onProgress = jest.fn();

    await restoreBackupText(store, buildBackupText(250), onProgress);

    expect(onProgress.mock.calls).toEqual([[99], [199], [250]]);
  });

  test("keeps a game that finishes during the restore", async () => {
    const store = await launchStore();
    const playedIds = [];

    await restoreBackupText(store, buildBackupText(250), () =>
      playedIds.push(playShortGame(store).id)
    );

    expect(listFinishedGameIds(await restartStore(store)).slice(250)).toEqual(playedIds);
  });

  test("counts a game once that was reopened after the backup", async () => {
    const store = await launchStore();
    const { id } = playShortGame(store);
    const text = await saveBackupText(store);
    store.actions.reopenGame();

    await restoreBackupText(store, text);
    store.actions.finishGame();

    expect(listFinishedGameIds(store)).toEqual([id]);
  });

  test("restores a game that was reopened and abandoned after the backup", async () => {
    const store = await launchStore();
    const { id } = playShortGame(store);
    const text = await saveBackupText(store);
    store.actions.reopenGame();
    store.actions.abandonGame();

    await restoreBackupText(store, text);

    expect(listFinishedGameIds(await restartStore(store))).toEqual([id]);
  });

  test("completes on a second attempt after a failed write", async () => {
    const store = await launchStore();
    const text = buildBackupText(250);
    store.services.storage.failWrites((key) => key === "history.1");
    await expect(restoreBackupText(store, text)).rejects.toMatchObject({ failure: "writeFailed" });
    store.services.storage.clearFaults();

    await restoreBackupText(store, text);

    expect(listFinishedGameIds(await restartStore(store))).toHaveLength(250);
  });

  test("loses nothing at a kill after any write, and a second restore completes it", async () => {
    const text = buildBackupText(210);
    const completeStore = await launchStoreWithData(LOCAL_DATA);
    await restoreBackupText(completeStore, text);
    const expectedState = readVisibleState(completeStore.getState());
    const writeCount = completeStore.services.storage.writes.length;
    expect(expectedState.finishedGames).toHaveLength(211);

    for (let writeLimit = 0; writeLimit < writeCount; writeLimit++) {
      const killedStore = await launchStoreWithData(LOCAL_DATA);
      killedStore.services.storage.stopAfterWrites(writeLimit);
      await expect(restoreBackupText(killedStore, text)).rejects.toThrow("writeFailed");

      const store = await launchStoreWithValues(killedStore.services.storage.getValues());
      await restoreBackupText(store, text);

      expect(readVisibleState(store.getState())).toEqual(expectedState);
      expect(store.getState().lastFault).toBeNull();
    }
  });
});
