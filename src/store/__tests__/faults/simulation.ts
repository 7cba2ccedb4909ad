import { isDeepStrictEqual } from "node:util";
import { buildFinishedGames, buildPlayers } from "../../../../test/builders";
import { createFaultyStorage } from "../../../../test/faultyStorage";
import {
  launchStore,
  launchStoreWithData,
  launchStoreWithValues,
} from "../../../../test/storeDriver";
import { TEST_START_TIME } from "../../../../test/testServices";
import { encodeBackup } from "../../../storage/backup";
import { listGameIds, toModel } from "./model";

const OTHER_PHONE_BACKUP = encodeBackup(
  {
    players: buildPlayers(["Ana", "Ben"]),
    games: buildFinishedGames(4).map((game) => ({ ...game, id: `other-${game.id}` })),
  },
  TEST_START_TIME
);

function assertIsOneOf(actualModel, expectedModels) {
  // Jest's deep equality is slow, so it runs only to print a difference.
  if (!expectedModels.some((model) => isDeepStrictEqual(model, actualModel))) {
    expect(expectedModels).toContainEqual(actualModel);
  }
}

/** A store beside its model, with every state in which a kill may leave storage. */
export async function createSimulation(archivedGameCount) {
  const store = await launchStoreWithData({ finishedGames: buildFinishedGames(archivedGameCount) });
  const model = toModel(store.getState());
  return { store, model, recoverableModels: [model], backupText: OTHER_PHONE_BACKUP };
}

export function advanceModel(simulation, model) {
  simulation.model = model;
  simulation.recoverableModels.push(model);
}

/** After a successful flush, a kill may no longer return to an earlier state. */
export async function flushWrites(simulation) {
  if (await simulation.store.actions.flushWrites())
    simulation.recoverableModels = [simulation.model];
}

/** Returns the contents that a kill leaves now, after checking that they are recoverable. */
export async function killStore(simulation) {
  const values = simulation.store.services.storage.getValues();
  const state = (await launchStoreWithValues(values)).getState();
  const model = toModel(state);
  expect(state.lastFault).toBeNull();
  assertIsOneOf(model, simulation.recoverableModels);
  Object.assign(simulation, { model, recoverableModels: [model] });
  return values;
}

export async function relaunchStore(simulation, values, injectFault = () => {}) {
  const storage = createFaultyStorage(values);
  injectFault(storage);
  simulation.store = await launchStore({ ...simulation.store.services, storage });
}

export function assertInvariants({ store, model }) {
  const state = store.getState();
  const actualModel = toModel(state);
  // Until the pages load, the store holds only a part of the older games.
  const olderGames = state.historyStatus === "ready" ? model.olderGames : actualModel.olderGames;
  assertIsOneOf(actualModel, [{ ...model, olderGames }]);

  const gameIds = listGameIds(actualModel);
  expect(new Set(gameIds).size).toBe(gameIds.length);
  expect(actualModel.olderGames.some((game) => game.status !== "finished")).toBe(false);
}
