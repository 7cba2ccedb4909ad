// Each operation acts on the store and the model, unless the app offers no control for it.

import { isDeepStrictEqual } from "node:util";
import {
  listCells,
  restoreBackupText,
  saveBackupText,
  startGame,
} from "../../../../test/storeDriver";
import { RULE_SETS } from "../../../game/ruleSets";
import * as reference from "./model";
import { advanceModel } from "./simulation";

const NAME_LISTS = [["Ana"], ["Ben", "Ana"], ["Dag", "Elif"]];

const hasStatus = ({ model }, status) => model.game?.status === status;
const hasHistory = ({ store }) => store.getState().historyStatus === "ready";

function pickValue({ ruleSet }, { boxKey }, random) {
  return random.pickItem(RULE_SETS[ruleSet].boxesByKey[boxKey].getAllowedValues());
}

function setEntry(simulation, cell, value) {
  simulation.store.actions.setEntry(cell, value);
  advanceModel(simulation, reference.setEntry(simulation.model, cell, value));
}

function listCellsByState(game, isFilled) {
  return listCells(game).filter(
    ({ playerIndex, boxKey }) =>
      Object.hasOwn(game.columns[playerIndex].scores, boxKey) === isFilled
  );
}

export const USER_OPERATIONS = {
  startGame(simulation, random) {
    if (hasStatus(simulation, "active")) return;
    const ruleSet = random.pickItem(["classic", "classic", "scandinavian", "yacht"]);
    const playerNames = random.pickItem(NAME_LISTS);
    startGame(simulation.store, ruleSet, playerNames);
    const setup = { id: simulation.store.getState().currentGame.id, ruleSet, playerNames };
    advanceModel(simulation, reference.startGame(simulation.model, setup, playerNames));
  },

  startRematch(simulation) {
    if (!hasStatus(simulation, "finished")) return;
    simulation.store.actions.startRematch();
    const setup = { ...simulation.model.game, id: simulation.store.getState().currentGame.id };
    advanceModel(simulation, reference.startGame(simulation.model, setup, []));
  },

  enterScore(simulation, random) {
    if (!hasStatus(simulation, "active")) return;
    const { game } = simulation.model;
    const cell = random.pickItem(listCells(game));
    setEntry(simulation, cell, pickValue(game, cell, random));
  },

  editScore(simulation, random) {
    if (!hasStatus(simulation, "active")) return;
    const { game } = simulation.model;
    const filledCells = listCellsByState(game, true);
    if (filledCells.length === 0) return;
    const cell = random.pickItem(filledCells);
    setEntry(simulation, cell, random.pickItem([null, pickValue(game, cell, random)]));
  },

  fillSheet(simulation, random) {
    if (!hasStatus(simulation, "active")) return;
    const { game } = simulation.model;
    for (const cell of listCellsByState(game, false)) {
      setEntry(simulation, cell, pickValue(game, cell, random));
    }
  },

  stepExtraFives(simulation, random) {
    if (!hasStatus(simulation, "active") || simulation.model.game.ruleSet !== "classic") return;
    const delta = random.pickItem([1, 1, -1]);
    setEntry(simulation, { playerIndex: 0, boxKey: "fiveOfAKind" }, 50);
    if (!hasStatus(simulation, "active")) return;
    simulation.store.actions.stepExtraFives(0, delta);
    advanceModel(simulation, reference.stepExtraFives(simulation.model, 0, delta));
  },

  undoLastStep(simulation) {
    if (!hasStatus(simulation, "active")) return;
    simulation.store.actions.undoLastStep();
    advanceModel(simulation, reference.undoLastStep(simulation.model));
  },

  finishGame(simulation) {
    if (!hasStatus(simulation, "active")) return;
    if (listCellsByState(simulation.model.game, true).length === 0) return;
    simulation.store.actions.finishGame();
    advanceModel(simulation, reference.setStatus(simulation.model, "finished"));
  },

  abandonGame(simulation) {
    if (!hasStatus(simulation, "active")) return;
    simulation.store.actions.abandonGame();
    advanceModel(simulation, reference.setStatus(simulation.model, "abandoned"));
  },

  reopenGame(simulation) {
    if (!hasStatus(simulation, "finished")) return;
    simulation.store.actions.reopenGame();
    advanceModel(simulation, reference.setStatus(simulation.model, "active"));
  },

  deletePlayer(simulation, random) {
    const { players } = simulation.store.getState();
    if (players.length === 0) return;
    const { id, name } = random.pickItem(players);
    simulation.store.actions.deletePlayer(id);
    advanceModel(simulation, reference.deletePlayer(simulation.model, name));
  },

  deleteGame(simulation, random) {
    const latestGameIds = reference.listGameIds(simulation.model).slice(-6);
    if (!hasHistory(simulation) || latestGameIds.length === 0) return;
    const gameId = random.pickItem(latestGameIds);
    simulation.store.actions.deleteGame(gameId);
    advanceModel(simulation, reference.deleteGame(simulation.model, gameId));
  },

  async saveBackup(simulation) {
    if (hasHistory(simulation)) simulation.backupText = await saveBackupText(simulation.store);
  },

  async restoreBackup(simulation) {
    if (!hasHistory(simulation)) return;
    const { store, model, backupText } = simulation;
    let reachedModels = reference.listRestoreStates(model, JSON.parse(backupText));
    try {
      await restoreBackupText(store, backupText);
    } catch (error) {
      if (error.failure !== "writeFailed") throw error;
      const actualModel = reference.toModel(store.getState());
      const stopIndex = reachedModels.findIndex((next) => isDeepStrictEqual(next, actualModel));
      reachedModels = reachedModels.slice(0, stopIndex + 1);
    }
    for (const reachedModel of reachedModels) advanceModel(simulation, reachedModel);
  },
};
