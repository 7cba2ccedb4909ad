import { buildColumn, buildPlayers } from "../../../test/builders";
import {
  launchStore,
  launchStoreWithData,
  listFinishedGameIds,
  playShortGame,
  restartStore,
  startGame,
} from "../../../test/storeDriver";
import { TEST_START_TIME } from "../../../test/testServices";

describe("startGame", () => {
  test("saves a new name as a player", async () => {
    const store = await launchStore();

    store.actions.startGame("yacht", [{ name: "  Ana  Maria ", colorIndex: 5 }]);

    expect((await restartStore(store)).getState().players).toEqual([
      { id: expect.any(String), name: "Ana Maria", createdAt: TEST_START_TIME, colorIndex: 5 },
    ]);
  });

  test("uses the saved player for a name in another letter case", async () => {
    const store = await launchStoreWithData({ players: buildPlayers(["Ana"]) });

    startGame(store, "classic", [" ana "]);

    expect(store.getState()).toMatchObject({
      players: buildPlayers(["Ana"]),
      currentGame: { playerIds: ["ana"], playerNames: ["Ana"] },
    });
  });

  test("does nothing while a game is active", async () => {
    const store = await launchStore();
    startGame(store);
    const state = store.getState();

    startGame(store, "yacht", ["Dag"]);

    expect(store.getState()).toBe(state);
  });

  test.each([
    [["Ana", " ana "], "duplicate"],
    [["Dag", " dag "], "duplicate"],
    [["Dag", " "], "empty"],
    [["x".repeat(21)], "tooLong"],
    [[..."ABCDEFGHI"], "playerCount 9"],
    [[], "playerCount 0"],
  ])("rejects the names %j and changes nothing", async (names, expectedMessage) => {
    const store = await launchStoreWithData({ players: buildPlayers(["Ana"]) });
    const state = store.getState();

    expect(() => startGame(store, "classic", names)).toThrow(expectedMessage);
    expect(store.getState()).toBe(state);
  });
});

describe("startRematch", () => {
  test("starts an empty sheet with the same rule set and player order", async () => {
    const store = await launchStore();
    const game = playShortGame(store, "yacht", ["Ben", "Ana"]);

    store.actions.startRematch();

    expect(store.getState().currentGame).toMatchObject({
      status: "active",
      ruleSet: "yacht",
      playerIds: game.playerIds,
      playerNames: ["Ben", "Ana"],
      rematchOf: game.id,
      activeIndex: 0,
      columns: [buildColumn(), buildColumn()],
      undoSteps: [],
    });
  });

  test("acts once when it is repeated", async () => {
    const store = await launchStore();
    const game = playShortGame(store);

    store.actions.startRematch();
    store.actions.startRematch();

    expect(store.getState().currentGame.rematchOf).toBe(game.id);
    expect(listFinishedGameIds(store)).toEqual([game.id]);
  });

  test("uses the new name of a renamed player", async () => {
    const store = await launchStore();
    const [, benId] = playShortGame(store).playerIds;
    store.actions.renamePlayer(benId, "Benny");

    store.actions.startRematch();

    expect(store.getState().currentGame.playerNames).toEqual(["Ana", "Benny"]);
  });

  test("uses the last name of a deleted player", async () => {
    const store = await launchStore();
    const [anaId] = playShortGame(store).playerIds;
    store.actions.deletePlayer(anaId);

    store.actions.startRematch();

    expect(store.getState().currentGame.playerNames).toEqual(["Ana", "Ben"]);
  });

  test("keeps the previous names when a player took the name of a deleted one", async () => {
    const store = await launchStore();
    const [anaId, benId] = playShortGame(store).playerIds;
    store.actions.deletePlayer(anaId);
    store.actions.renamePlayer(benId, "Ana");

    store.actions.startRematch();

    expect(store.getState().currentGame.playerNames).toEqual(["Ana", "Ben"]);
  });
});
