// A reference model of the saved data. Its transitions are pure and call none of the app's logic.

import { RULE_SETS } from "../../../game/ruleSets";

const MAX_UNDO_STEPS = 50;
const MAX_EXTRA_FIVES = 12;

/** Each column becomes { scores, extraFiveCount }, with scores by box key. */
function toModelGame({ id, ruleSet, status, playerNames, columns }) {
  const modelColumns = columns.map(({ boxKeys, values, extraFiveCount }) => ({
    scores: Object.fromEntries(boxKeys.map((boxKey, index) => [boxKey, values[index]])),
    extraFiveCount,
  }));
  return { id, ruleSet, status, playerNames, columns: modelColumns };
}

export function toModel({ players, currentGame, pages, unarchivedGames }) {
  return {
    playerNames: players.map((player) => player.name),
    game: currentGame && toModelGame(currentGame),
    undoSteps: (currentGame?.undoSteps ?? []).map((step) => ({
      cell: { playerIndex: currentGame.playerIds.indexOf(step.playerId), boxKey: step.boxKey },
      value: step.previousValue,
      extraFiveCount: step.previousExtraFiveCount,
    })),
    olderGames: [...pages.flat(), ...unarchivedGames].map(toModelGame),
  };
}

function addPlayerNames(model, names) {
  return { ...model, playerNames: [...new Set([...model.playerNames, ...names])] };
}

function readCell(model, cell) {
  const { scores, extraFiveCount } = model.game.columns[cell.playerIndex];
  return { cell, value: scores[cell.boxKey] ?? null, extraFiveCount };
}

function writeCell(model, { cell, value, extraFiveCount }) {
  const scores = { ...model.game.columns[cell.playerIndex].scores, [cell.boxKey]: value };
  if (value === null) delete scores[cell.boxKey];
  const columns = model.game.columns.with(cell.playerIndex, { scores, extraFiveCount });
  return { ...model, game: { ...model.game, columns } };
}

function writeCellWithUndo(model, content) {
  const undoSteps = [...model.undoSteps, readCell(model, content.cell)].slice(-MAX_UNDO_STEPS);
  return writeCell({ ...model, undoSteps }, content);
}

export function setStatus(model, status) {
  return { ...model, game: { ...model.game, status } };
}

export function startGame(model, { id, ruleSet, playerNames }, namesToSave) {
  const columns = playerNames.map(() => ({ scores: {}, extraFiveCount: 0 }));
  const finishedGames = model.game?.status === "finished" ? [model.game] : [];
  return {
    ...addPlayerNames(model, namesToSave),
    game: { id, ruleSet, status: "active", playerNames, columns },
    undoSteps: [],
    olderGames: [...model.olderGames, ...finishedGames],
  };
}

export function setEntry(model, cell, value) {
  const previous = readCell(model, cell);
  if (previous.value === value) return model;

  const extraFiveCount = cell.boxKey === "fiveOfAKind" ? 0 : previous.extraFiveCount;
  const nextModel = writeCellWithUndo(model, { cell, value, extraFiveCount });
  const boxCount = RULE_SETS[model.game.ruleSet].boxes.length;
  const isFull = nextModel.game.columns.every(
    ({ scores }) => Object.keys(scores).length === boxCount
  );
  return isFull && previous.value === null ? setStatus(nextModel, "finished") : nextModel;
}

export function stepExtraFives(model, playerIndex, delta) {
  const previous = readCell(model, { playerIndex, boxKey: "fiveOfAKind" });
  const extraFiveCount = previous.extraFiveCount + delta;
  const hasStepper = model.game.ruleSet === "classic" && previous.value === 50;
  return hasStepper && extraFiveCount >= 0 && extraFiveCount <= MAX_EXTRA_FIVES
    ? writeCellWithUndo(model, { ...previous, extraFiveCount })
    : model;
}

export function undoLastStep(model) {
  const step = model.undoSteps.at(-1);
  return step ? writeCell({ ...model, undoSteps: model.undoSteps.slice(0, -1) }, step) : model;
}

export function deletePlayer(model, name) {
  return { ...model, playerNames: model.playerNames.filter((otherName) => otherName !== name) };
}

export function deleteGame(model, gameId) {
  return model.game?.id === gameId && model.game.status === "finished"
    ? { ...model, game: null, undoSteps: [] }
    : { ...model, olderGames: model.olderGames.filter(({ id }) => id !== gameId) };
}

/** The ids of all games but an abandoned one. */
export function listGameIds({ olderGames, game }) {
  const games = game && game.status !== "abandoned" ? [...olderGames, game] : olderGames;
  return games.map(({ id }) => id);
}

/** Every state that a restore may pass through: the players first, then a prefix of the games. */
export function listRestoreStates(model, backup) {
  const withPlayers = addPlayerNames(
    model,
    backup.players.map((player) => player.name)
  );
  const knownIds = new Set(listGameIds(model));
  const newGames = backup.games.filter(({ id }) => !knownIds.has(id)).map(toModelGame);
  return Array.from({ length: newGames.length + 1 }, (_, gameCount) => ({
    ...withPlayers,
    olderGames: [...model.olderGames, ...newGames.slice(0, gameCount)],
  }));
}
