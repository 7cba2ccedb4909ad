import { buildFullScores, buildGame, buildPlayers } from "../../builders";
import { createServices, enterScore, launchApp, pressButton, renderApp } from "./driver";
import { resolveAfter } from "./time";

export const EIGHT_NAMES = ["Ana", "Ben", "Cleo", "Dev", "Eli", "Fay", "Gus", "Hana"];
export const READ_DELAY_MS = 2000;

/** The scores option of buildGame for players who have entered nothing. */
export function buildEmptyScores(names: string[]) {
  return Object.fromEntries(names.map((name) => [name, {}]));
}

/** Stored data with an active game and its players. Takes the options of buildGame. */
export function buildActiveGameData(gameOptions = {}) {
  const currentGame = buildGame(gameOptions);
  return { currentGame, players: buildPlayers(currentGame.playerNames) };
}

/** Launches the app with an active game, by default Classic for Ana and Ben, and resumes it. */
export async function renderSheet(gameOptions = {}, data = {}, serviceOverrides = {}) {
  const storedData = { ...buildActiveGameData(gameOptions), ...data };
  const services = await renderApp(storedData, serviceOverrides);
  await pressButton("Resume");
  return services;
}

/** Fills the last box of a Classic game, which Ana wins against Ben by 24 to 20. */
export async function renderResult(data = {}, serviceOverrides = {}) {
  const scores = {
    Ana: buildFullScores("classic", { sixes: 24 }),
    Ben: buildFullScores("classic", { chance: null }),
  };
  const services = await renderSheet({ scores, activeIndex: 1 }, data, serviceOverrides);
  await enterScore("Ben", "Chance", 20);
  return services;
}

/** Launches the app on storage that takes READ_DELAY_MS to read slowKey. */
export function renderAppWithSlowRead(slowKey: string, data = {}) {
  const services = createServices(data);
  const { getItem } = services.storage;
  services.storage.getItem = (key) =>
    key === slowKey ? resolveAfter(READ_DELAY_MS, getItem(key)) : getItem(key);
  return launchApp(services);
}

/** Launches the app on storage that fails to read failingKey until clearFaults is called. */
export function renderAppWithFailingRead(failingKey: string, data = {}) {
  const services = createServices(data);
  services.storage.failReads((key) => key === failingKey);
  return launchApp(services);
}
