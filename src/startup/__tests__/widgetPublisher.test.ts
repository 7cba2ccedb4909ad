import {
  abandonGame,
  buildActiveGameData,
  enterScore,
  getButton,
  pressButton,
  pressButtons,
  renderApp,
  renderAppWithFailingRead,
  renderResult,
  renderSheet,
  selectOption,
} from "../../../test/acceptance/support";
import { buildPlayers } from "../../../test/builders";
import { LOCALES } from "../../i18n/locales";

const NEW_GAME_SNAPSHOT = {
  title: "New game",
  subtitle: "Fivefold",
  url: "fivefold://new-game",
  hasActiveGame: false,
};

function buildResumeSnapshot(subtitle: string) {
  return { title: "Resume:", subtitle, url: "fivefold://sheet", hasActiveGame: true };
}

test("a launch without an active game publishes New game", async () => {
  const { widget } = await renderApp();

  expect(widget.publishSnapshot.mock.calls).toEqual([[NEW_GAME_SNAPSHOT]]);
});

test("a launch with an active game publishes only its rule set and round", async () => {
  const data = buildActiveGameData({ ruleSet: "yacht", scores: { Ana: { ones: 1, twos: 2 } } });

  const { widget } = await renderApp(data);

  expect(widget.publishSnapshot.mock.calls).toEqual([[buildResumeSnapshot("Yacht, round 3")]]);
});

test("a launch that fails to load publishes nothing", async () => {
  const { widget } = await renderAppWithFailingRead("games", buildActiveGameData());

  expect(widget.publishSnapshot).not.toHaveBeenCalled();
});

test("starting a game publishes round 1", async () => {
  const { widget } = await renderApp({ players: buildPlayers(["Ana"]) });

  await pressButtons("New game", "Add Ana", "Start");

  expect(widget.publishSnapshot).toHaveBeenLastCalledWith(buildResumeSnapshot("Classic, round 1"));
});

test("a new round is published", async () => {
  const { widget } = await renderSheet({ scores: { Ana: {} } });

  await enterScore("Ana", "Fours", 12);

  expect(widget.publishSnapshot).toHaveBeenLastCalledWith(buildResumeSnapshot("Classic, round 2"));
});

test("an undo into the previous round is published", async () => {
  const { widget } = await renderSheet({ scores: { Ana: {} } });
  await enterScore("Ana", "Fours", 12);
  widget.publishSnapshot.mockClear();

  await pressButton("Undo");

  expect(widget.publishSnapshot).toHaveBeenLastCalledWith(buildResumeSnapshot("Classic, round 1"));
});

test("finishing publishes New game", async () => {
  const { widget } = await renderResult();

  expect(widget.publishSnapshot).toHaveBeenLastCalledWith(NEW_GAME_SNAPSHOT);
});

test("reopening publishes the last round", async () => {
  const { widget } = await renderResult();

  await pressButton("Reopen game");

  expect(widget.publishSnapshot).toHaveBeenLastCalledWith(buildResumeSnapshot("Classic, round 13"));
});

test("abandoning publishes New game", async () => {
  const { widget } = await renderSheet();

  await abandonGame();

  expect(widget.publishSnapshot).toHaveBeenLastCalledWith(NEW_GAME_SNAPSHOT);
});

test("a change of language publishes the translated text", async () => {
  const { widget } = await renderApp();
  await pressButtons("Settings", "Language");

  await selectOption("Svenska");

  const title = LOCALES.sv.translation.common.newGame;
  expect(widget.publishSnapshot).toHaveBeenNthCalledWith(2, { ...NEW_GAME_SNAPSHOT, title });
});

test("a score within a round publishes nothing", async () => {
  const { widget } = await renderSheet();
  widget.publishSnapshot.mockClear();

  await enterScore("Ana", "Fours", 12);

  expect(widget.publishSnapshot).not.toHaveBeenCalled();
});

test.each([
  ["rejects", () => Promise.reject(new Error("App Group is not available"))],
  [
    "throws",
    () => {
      throw new Error("App Group is not available");
    },
  ],
])("play continues when publishSnapshot %s", async (_title, publishSnapshot) => {
  await renderSheet({ scores: { Ana: {} } }, {}, { widget: { publishSnapshot } });

  await enterScore("Ana", "Fours", 12);

  expect(getButton("Ana, Fours, 12")).toBeOnTheScreen();
});
