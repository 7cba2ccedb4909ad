import { addPlayers, pickBackupFile, pressControls } from "./driver";
import { failNextRender, failWrites, stallHistoryReads } from "./faults";
import {
  buildFullSheetValues,
  buildOverfullValues,
  buildSeasonValues,
  buildSoloValues,
  LONG_NAMES,
} from "./storedStates";

const SEASON = buildSeasonValues();
const OVERFULL = buildOverfullValues();
const SOLO = buildSoloValues();
const NEWER_VALUE = JSON.stringify({ version: 2 });

const [LONG_NAME, WIDEST_NAME] = LONG_NAMES;
const FINISH_NOW = ["Resume", "More", "Finish now", "Finish now"];

const addIda = (page) => addPlayers(page, ["Ida"]);
const pickBackup = (page) => pickBackupFile(page, "test/fixtures/backup-v1.json");
const pickForeignFile = (page) => pickBackupFile(page, "app.json");
const waitForCrash = (page) => page.getByText("Something went wrong").waitFor();

/** A step is the accessible name of a control to press, or a function of the page. */
function defineState(values, steps = []) {
  async function navigate(page) {
    for (const step of steps) {
      await (typeof step === "function" ? step(page) : pressControls(page, step));
    }
  }
  return { values, navigate };
}

/** The screen states: the storage contents of each, and the steps to it from Home. */
export const SCREEN_STATES = {
  home: defineState(SEASON),
  "home-empty": defineState({}),
  "home-idle": defineState(buildSeasonValues(false)),
  "home-solo": defineState(SOLO),
  "home-overfull": defineState(OVERFULL),
  "home-corrupt-record": defineState({ players: "{" }),
  "home-loading": defineState(SEASON, [stallHistoryReads]),
  crash: defineState(SOLO, [failNextRender, "Resume", waitForCrash]),
  "load-error": defineState({ players: NEWER_VALUE }),
  "new-game": defineState(SEASON, ["New game"]),
  "new-game-empty": defineState({}, ["New game", "Start"]),
  "new-game-overfull": defineState(OVERFULL, ["New game", addIda]),
  "new-game-discard": defineState({}, ["New game", addIda, "Back"]),
  "new-game-prompt": defineState(SEASON, ["New game", "Start"]),
  sheet: defineState(SEASON, ["Resume"]),
  "sheet-solo": defineState(SOLO, ["Resume"]),
  "sheet-overfull": defineState(OVERFULL, ["Resume"]),
  "sheet-full": defineState(buildFullSheetValues(), ["Resume"]),
  "sheet-box-info": defineState(SEASON, ["Resume", "About Five of a kind"]),
  "sheet-menu": defineState(SEASON, ["Resume", "More"]),
  "sheet-undo": defineState(SEASON, ["Resume", "Undo"]),
  "sheet-save-error": defineState(SEASON, ["Resume", failWrites, "Undo"]),
  "sheet-finish": defineState(SEASON, ["Resume", "More", "Finish now"]),
  "sheet-abandon": defineState(SEASON, ["Resume", "More", "Abandon"]),
  picker: defineState(SEASON, ["Resume", /^Ben, \w+s, empty/]),
  "picker-other-turn": defineState(SEASON, ["Resume", /^Dag, Small straight, empty/]),
  "picker-filled": defineState(OVERFULL, ["Resume", `${WIDEST_NAME}, Chance, 30`]),
  "picker-extra-five": defineState(OVERFULL, ["Resume", `${LONG_NAME}, Five of a kind, 50`]),
  result: defineState(SEASON, FINISH_NOW),
  "result-solo": defineState(SOLO, FINISH_NOW),
  "result-overfull": defineState(OVERFULL, FINISH_NOW),
  history: defineState(SEASON, ["History"]),
  "history-empty": defineState({}, ["History"]),
  "history-no-match": defineState(OVERFULL, ["History", "Scandinavian"]),
  "history-overfull": defineState(OVERFULL, [...FINISH_NOW, "Home", "History"]),
  "history-loading": defineState(SEASON, [stallHistoryReads, "History"]),
  "history-load-error": defineState({ "history.0": NEWER_VALUE }, ["History"]),
  "finished-game": defineState(SEASON, ["History", / won, \d+, Scandinavian/]),
  "finished-game-overfull": defineState(OVERFULL, ["History", / won, /]),
  "finished-game-reopenable": defineState(SEASON, [...FINISH_NOW, "View sheet"]),
  "finished-game-delete": defineState(SEASON, ["History", / won, /, "Delete"]),
  stats: defineState(SEASON, ["Stats"]),
  "stats-empty": defineState({}, ["Stats"]),
  "stats-overfull": defineState(OVERFULL, ["Stats"]),
  "player-stats": defineState(SEASON, ["Stats", /^Ana, .*Win rate/]),
  "player-stats-solo": defineState(SOLO, [...FINISH_NOW, "Home", "Stats", /Win rate/]),
  "player-stats-overfull": defineState(OVERFULL, ["Stats", /Win rate/]),
  rules: defineState({}, ["Rules"]),
  "rules-from-sheet": defineState(SOLO, ["Resume", "Rules"]),
  settings: defineState(SEASON, ["Settings"]),
  "settings-language": defineState({}, ["Settings", "Language"]),
  "restore-preview": defineState({}, ["Settings", pickBackup]),
  "restore-done": defineState({}, ["Settings", pickBackup, "Restore"]),
  "restore-nothing-new": defineState({}, ["Settings", pickBackup, "Restore", "OK", pickBackup]),
  "restore-error": defineState({}, ["Settings", pickForeignFile]),
  "players-empty": defineState({}, ["Settings", "Players"]),
  "players-overfull": defineState(OVERFULL, ["Settings", "Players"]),
  "players-rename": defineState(OVERFULL, ["Settings", "Players", `Rename ${LONG_NAME}`]),
  "players-delete": defineState(OVERFULL, ["Settings", "Players", `Delete ${WIDEST_NAME}`]),
};
