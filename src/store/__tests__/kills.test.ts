import { buildFinishedGames, buildStoredValues } from "../../../test/builders";
import { createFaultyStorage } from "../../../test/faultyStorage";
import {
  launchStore,
  launchStoreWithValues,
  listCells,
  startGame,
  waitForWrites,
} from "../../../test/storeDriver";
import { createTestServices } from "../../../test/testServices";
import { listFinishedGames } from "../selectors";
import { readVisibleState } from "./visibleState";

const FIVE_OF_A_KIND = { playerIndex: 0, boxKey: "fiveOfAKind" };
const ALL_CELLS = listCells({ ruleSet: "classic", playerNames: ["Ana", "Ben"] });

/** A whole game with every kind of change, its finish, a rematch and the archiving. */
const STEPS = [
  (store) => startGame(store),
  ({ actions }) => actions.setEntry(FIVE_OF_A_KIND, 50),
  ({ actions }) => actions.stepExtraFives(0, 1),
  ({ actions }) => actions.setEntry(FIVE_OF_A_KIND, null),
  ({ actions }) => actions.undoLastStep(),
  ...ALL_CELLS.map(
    (cell) =>
      ({ actions }) =>
        actions.setEntry(cell, cell.boxKey === "fiveOfAKind" ? 50 : 0)
  ),
  ({ actions }) => actions.reopenGame(),
  ({ actions }) => actions.setEntry({ playerIndex: 1, boxKey: "chance" }, 22),
  ({ actions }) => actions.finishGame(),
  ({ actions }) => actions.requestAd(),
  ({ actions }) => actions.startRematch(),
  ({ actions }) => actions.setEntry(FIVE_OF_A_KIND, 0),
];

/** Returns the state after each step, with the number of writes that precede the step. */
async function runSteps(initialValues, writeLimit) {
  const store = await launchStoreWithValues(initialValues);
  const { storage } = store.services;
  storage.stopAfterWrites(writeLimit);
  const checkpoints = [{ precedingWriteCount: -1, state: store.getState() }];
  for (const runStep of STEPS) {
    const precedingWriteCount = storage.writes.length;
    await runStep(store);
    if (!(await waitForWrites(store))) break;
    checkpoints.push({ precedingWriteCount, state: store.getState() });
  }
  return { checkpoints, storage };
}

describe.each([0, 1])("with %i archived games", (gameCount) => {
  const initialValues = buildStoredValues({ finishedGames: buildFinishedGames(gameCount) });
  const killPoints = [];

  beforeAll(async () => {
    const { checkpoints, storage } = await runSteps(initialValues, Infinity);
    for (let writeLimit = 0; writeLimit <= storage.writes.length; writeLimit++) {
      // The first write of a step is its journal, which makes the whole step durable.
      const { state } = checkpoints.findLast((step) => step.precedingWriteCount < writeLimit);
      const killedRun = await runSteps(initialValues, writeLimit);
      killPoints.push({ values: killedRun.storage.getValues(), expectedState: state });
    }
  });

  test("the steps end with one more archived game and an active rematch", () => {
    const { expectedState } = killPoints.at(-1);

    expect(expectedState.pages[0]).toHaveLength(gameCount + 1);
    expect(expectedState.currentGame.rematchOf).toBe(listFinishedGames(expectedState).at(-1).id);
  });

  test("a kill after any write keeps every step that began writing, and no part of another", async () => {
    for (const { values, expectedState } of killPoints) {
      const state = (await launchStoreWithValues(values)).getState();

      expect(readVisibleState(state)).toEqual(readVisibleState(expectedState));
      expect(state.lastFault).toBeNull();
    }
  });

  test("a second kill after any write of the next launch gives the same state", async () => {
    for (const { values, expectedState } of killPoints) {
      const { writes } = (await launchStoreWithValues(values)).services.storage;
      for (let writeLimit = 1; writeLimit < writes.length; writeLimit++) {
        const storage = createFaultyStorage(values);
        storage.stopAfterWrites(writeLimit);
        await launchStore(createTestServices({ storage }));

        const state = (await launchStoreWithValues(storage.getValues())).getState();

        expect(readVisibleState(state)).toEqual(readVisibleState(expectedState));
      }
    }
  });

  test("the next launch gives the same state when it cannot write", async () => {
    for (const { values, expectedState } of killPoints) {
      const storage = createFaultyStorage(values);
      storage.failWrites();

      const state = (await launchStore(createTestServices({ storage }))).getState();

      expect(readVisibleState(state)).toEqual(readVisibleState(expectedState));
    }
  });
});
