import {
  buildFinishedGames,
  buildFullScores,
  buildGame,
  buildPlayers,
} from "../../../test/builders";
import {
  launchStore,
  launchStoreWithData,
  playShortGame,
  restartStore,
} from "../../../test/storeDriver";
import { computeStats } from "../../game/stats";
import { listFinishedGames } from "../selectors";

const players = buildPlayers(["Ana", "Ben"]);

test("a fresh install has the default settings", async () => {
  expect((await launchStore()).getState().settings).toEqual({
    theme: "dark",
    autoTurn: true,
    keepAwake: true,
    analyticsConsent: false,
    language: "system",
  });
});

test("changed settings survive a restart", async () => {
  const store = await launchStore();

  store.actions.updateSettings({ theme: "light" });
  store.actions.updateSettings({ language: "sv" });

  const { settings } = (await restartStore(store)).getState();
  expect(settings).toMatchObject({ theme: "light", language: "sv", autoTurn: true });
});

test("enabling autoTurn moves the turn off a full column", async () => {
  const currentGame = buildGame({ scores: { Ana: buildFullScores("classic"), Ben: {} } });
  const store = await launchStoreWithData({ currentGame, settings: { autoTurn: false } });

  store.actions.updateSettings({ autoTurn: true });

  expect(store.getState().currentGame.activeIndex).toBe(1);
});

test.each([
  ["  Ana  Maria ", "Ana Maria"],
  ["ANA", "ANA"],
])("renamePlayer saves %j as %j", async (input, expectedName) => {
  const store = await launchStoreWithData({ players });

  expect(store.actions.renamePlayer("ana", input)).toBeNull();
  expect((await restartStore(store)).getState().players[0].name).toBe(expectedName);
});

test.each([
  [" ben ", "duplicate"],
  [" ", "empty"],
  ["x".repeat(21), "tooLong"],
])("renamePlayer rejects %j as %s", async (input, expectedError) => {
  const store = await launchStoreWithData({ players });

  expect(store.actions.renamePlayer("ana", input)).toBe(expectedError);
  expect(store.getState().players).toEqual(players);
});

test("a renamed player keeps one stats row", async () => {
  const store = await launchStoreWithData({ players });
  playShortGame(store, "classic", ["Ana"]);

  store.actions.renamePlayer("ana", "Anna");
  playShortGame(store, "classic", ["Anna"]);

  const rows = computeStats(listFinishedGames(store.getState()));
  expect(rows).toMatchObject([{ playerId: "ana", gameCount: 2 }]);
});

test("deletePlayer removes only that player", async () => {
  const store = await launchStoreWithData({ players });

  store.actions.deletePlayer("ana");

  expect((await restartStore(store)).getState().players).toEqual([players[1]]);
});

test("renaming and deleting players change no game", async () => {
  const currentGame = buildGame({ scores: { Ana: { ones: 3 }, Ben: { twos: 4 } } });
  const finishedGames = buildFinishedGames(1);
  const store = await launchStoreWithData({ players, currentGame, finishedGames });

  store.actions.renamePlayer("ana", "Anna");
  store.actions.deletePlayer("ben");

  const state = (await restartStore(store)).getState();
  expect(state).toMatchObject({ currentGame, pages: [finishedGames], lastFault: null });
});
