import { buildFullScores, buildGame } from "../../../test/builders";
import { setEntry } from "../entries";
import { getRound, giveTurn } from "../turns";

const FULL = buildFullScores("classic");

function enterOnes(game, playerIndex, value, autoTurn = true) {
  const change = { autoTurn, timestamp: game.startedAt };
  return setEntry(game, { playerIndex, boxKey: "ones" }, value, change);
}

describe("with autoTurn", () => {
  test.each([3, 0])("entering %i for the active player moves the turn", (value) => {
    expect(enterOnes(buildGame(), 0, value).activeIndex).toBe(1);
  });

  test("the turn wraps around after the last player", () => {
    expect(enterOnes(buildGame({ activeIndex: 1 }), 1, 3).activeIndex).toBe(0);
  });

  test("an entry for another player does not move the turn", () => {
    const game = buildGame({ scores: { Ana: {}, Ben: {}, Dag: {} } });

    expect(enterOnes(game, 1, 3).activeIndex).toBe(0);
  });

  test.each([4, null])("changing a filled box to %s does not move the turn", (value) => {
    const game = buildGame({ scores: { Ana: { ones: 3 }, Ben: {} } });

    expect(enterOnes(game, 0, value).activeIndex).toBe(0);
  });

  test("the turn skips a full column", () => {
    const game = buildGame({ scores: { Ana: {}, Ben: FULL, Dag: {} } });

    expect(enterOnes(game, 0, 3).activeIndex).toBe(2);
  });

  test("the only player with empty boxes keeps the turn", () => {
    expect(enterOnes(buildGame({ scores: { Ana: {}, Ben: FULL } }), 0, 3).activeIndex).toBe(0);
  });

  test("clearing a box of a full sheet moves the turn to its column", () => {
    expect(enterOnes(buildGame({ scores: { Ana: FULL, Ben: FULL } }), 1, null).activeIndex).toBe(1);
  });

  test("giveTurn ignores a full column", () => {
    const game = buildGame({ scores: { Ana: {}, Ben: FULL, Dag: {} } });

    expect(giveTurn(game, 1, true).activeIndex).toBe(0);
  });
});

describe("without autoTurn", () => {
  test("an entry does not move the turn", () => {
    expect(enterOnes(buildGame(), 0, 3, false).activeIndex).toBe(0);
  });

  test("giveTurn accepts a full column", () => {
    expect(giveTurn(buildGame({ scores: { Ana: {}, Ben: FULL } }), 1, false).activeIndex).toBe(1);
  });
});

test.each([true, false])("giveTurn moves the turn when autoTurn is %s", (autoTurn) => {
  expect(giveTurn(buildGame(), 1, autoTurn).activeIndex).toBe(1);
});

describe("getRound", () => {
  test("is the lowest filled-box count plus one", () => {
    const scores = { Ana: { ones: 1, twos: 2, threes: 3 }, Ben: { ones: 0 } };

    expect(getRound(buildGame({ scores }))).toBe(2);
  });

  test.each([
    ["classic", 13],
    ["scandinavian", 15],
    ["yacht", 12],
  ])("of a full %s sheet is %i", (ruleSet, expectedRound) => {
    const game = buildGame({ ruleSet, scores: { Ana: buildFullScores(ruleSet) } });

    expect(getRound(game)).toBe(expectedRound);
  });
});
