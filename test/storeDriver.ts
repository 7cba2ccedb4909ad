import { RULE_SETS } from "../src/game/ruleSets";
import { createAppStore } from "../src/store/createAppStore";
import { listFinishedGames } from "../src/store/selectors";
import { buildStoredValues } from "./builders";
import { createFaultyStorage } from "./faultyStorage";
import { createPickedFile, createTestServices } from "./testServices";

/** Also waits for the archiving that follows the write of a new game. */
export async function waitForWrites(store) {
  return (await store.actions.flushWrites()) && store.actions.flushWrites();
}

/** Creates a store and loads it as the app does at launch. The result also holds services. */
export async function launchStore(services = createTestServices()) {
  const store = { ...createAppStore(services), services };
  await store.actions.loadCollections();
  await store.actions.loadHistory();
  await waitForWrites(store);
  return store;
}

export function launchStoreWithValues(values, serviceOverrides = {}) {
  const storage = createFaultyStorage(values);
  return launchStore(createTestServices({ storage, ...serviceOverrides }));
}

/** data takes the options of buildStoredValues. */
export function launchStoreWithData(data, serviceOverrides = {}) {
  return launchStoreWithValues(buildStoredValues(data), serviceOverrides);
}

export async function restartStore(store) {
  await waitForWrites(store);
  return launchStore(store.services);
}

export function startGame(store, ruleSet = "classic", names = ["Ana", "Ben"]) {
  const drafts = names.map((name, colorIndex) => ({ name, colorIndex }));
  store.actions.startGame(ruleSet, drafts);
}

/** Every cell of game, in the order of play. */
export function listCells(game) {
  return RULE_SETS[game.ruleSet].boxes.flatMap((box) =>
    game.playerNames.map((_, playerIndex) => ({ playerIndex, boxKey: box.key }))
  );
}

/** Starts a game, enters one score and finishes early. Returns the finished game. */
export function playShortGame(store, ruleSet = "classic", names = ["Ana", "Ben"]) {
  startGame(store, ruleSet, names);
  store.actions.setEntry({ playerIndex: 0, boxKey: "sixes" }, 18);
  return store.actions.finishGame();
}

export function listFinishedGameIds(store) {
  return listFinishedGames(store.getState()).map((game) => game.id);
}

/** Resolves to the text of the saved file. */
export async function saveBackupText(store) {
  await store.actions.saveBackup();
  return store.services.backupFiles.saveFile.mock.lastCall[1];
}

export function previewBackupText(store, text) {
  store.services.backupFiles.pickFile.mockResolvedValueOnce(createPickedFile(text));
  return store.actions.previewRestore();
}

/** Resolves to the preview of the restore. */
export async function restoreBackupText(store, text, onProgress = () => {}) {
  const preview = await previewBackupText(store, text);
  await store.actions.restoreBackup(preview.backup, onProgress);
  return preview;
}
