import { buildFullScores, buildGame } from "../../../test/builders";
import { getBoxValue } from "../column";
import { setEntry, undoLastStep } from "../entries";
import { abandonGame, createGame, finishGame, reopenGame } from "../lifecycle";
import { computeTotals } from "../score";

const CHANGE = { autoTurn: true, timestamp: "2026-03-01T18:30:00.000Z" };
const LAST_CELL = { playerIndex: 1, boxKey: "chance" };

function fillLastBox() {
  const scores = {
    Ana: buildFullScores("classic"),
    Ben: buildFullScores("classic", { chance: null }),
  };
  return setEntry(buildGame({ scores, activeIndex: 1 }), LAST_CELL, 20, CHANGE);
}

test.each([0, 9])("createGame rejects %i players", (playerCount) => {
  const playerIds = Array.from({ length: playerCount }, (_, index) => `player-${index}`);

  expect(() => createGame({ playerIds })).toThrow(`playerCount ${playerCount} is not between`);
});

test("createGame rejects a repeated player id", () => {
  expect(() => createGame({ playerIds: ["ana", "ana"] })).toThrow("duplicate");
});

test("filling the last empty box finishes the game", () => {
  expect(fillLastBox()).toMatchObject({ status: "finished", finishedAt: CHANGE.timestamp });
});

test("reopenGame makes the game active and clears finishedAt", () => {
  expect(reopenGame(fillLastBox())).toMatchObject({ status: "active", finishedAt: null });
});

test("a reopened full sheet stays active through corrections", () => {
  const game = [21, 22, 0].reduce(
    (nextGame, value) => setEntry(nextGame, LAST_CELL, value, CHANGE),
    reopenGame(fillLastBox())
  );

  expect(game.status).toBe("active");
});

test("undoLastStep works after reopenGame", () => {
  const game = undoLastStep(reopenGame(fillLastBox()), CHANGE);

  expect(getBoxValue(game.columns[1], "chance")).toBeNull();
});

test("an early finish counts empty boxes as 0", () => {
  const game = buildGame({ scores: { Ana: { sixes: 18 }, Ben: {} } });

  expect(computeTotals(finishGame(game, CHANGE.timestamp))).toEqual([18, 0]);
});

test("a game with no entry can only be abandoned", () => {
  expect(() => finishGame(buildGame(), CHANGE.timestamp)).toThrow("can only be abandoned");
  expect(abandonGame(buildGame()).status).toBe("abandoned");
});

test("reopenGame rejects an abandoned game", () => {
  expect(() => reopenGame(abandonGame(buildGame()))).toThrow("expected finished");
});
