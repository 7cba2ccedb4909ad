import { buildColumn, buildGame } from "../../../test/builders";
import { setEntry, stepExtraFives } from "../entries";

const CHANGE = { autoTurn: true, timestamp: "2026-03-01T18:30:00.000Z" };
const ONES = { playerIndex: 0, boxKey: "ones" };
const FIVE_OF_A_KIND = { playerIndex: 0, boxKey: "fiveOfAKind" };

describe("setEntry", () => {
  test("fills only the addressed cell", () => {
    const game = setEntry(buildGame(), ONES, 3, CHANGE);

    expect(game.columns).toEqual([buildColumn({ ones: 3 }), buildColumn()]);
  });

  test("keeps the identity of the other columns", () => {
    const game = buildGame();

    expect(setEntry(game, ONES, 3, CHANGE).columns[1]).toBe(game.columns[1]);
  });

  test("keeps the entry order on a correction", () => {
    const game = setEntry(buildGame({ scores: { Ana: { ones: 1, twos: 4 } } }), ONES, 0, CHANGE);

    expect(game.columns[0]).toMatchObject({ boxKeys: ["ones", "twos"], values: [0, 4] });
  });

  test("clears a box with a value of null", () => {
    const game = setEntry(buildGame({ scores: { Ana: { ones: 1, twos: 4 } } }), ONES, null, CHANGE);

    expect(game.columns[0]).toEqual(buildColumn({ twos: 4 }));
  });

  test("acts once when it is repeated", () => {
    const game = setEntry(buildGame(), ONES, 3, CHANGE);

    expect(setEntry(game, ONES, 3, CHANGE)).toBe(game);
  });

  test.each([
    ["classic", "fullHouse", 26],
    ["classic", "twos", 3],
    ["classic", "ones", -1],
    ["classic", "chance", 5.5],
    ["classic", "chance", NaN],
    ["classic", "onePair", 0],
    ["yacht", "fullHouse", 25],
  ])("in %s rejects %s with value %d", (ruleSet, boxKey, value) => {
    expect(() =>
      setEntry(buildGame({ ruleSet }), { playerIndex: 0, boxKey }, value, CHANGE)
    ).toThrow(`value ${value} is not allowed for boxKey ${boxKey} in ruleSet ${ruleSet}`);
  });

  test.each(["finished", "abandoned"])("rejects a game with status %s", (status) => {
    expect(() => setEntry(buildGame({ status }), ONES, 3, CHANGE)).toThrow("expected active");
  });

  test.each([0, null])("resets extraFiveCount when a 50 becomes %s", (value) => {
    const game = buildGame({ scores: { Ana: { fiveOfAKind: 50, extraFiveCount: 2 } } });

    expect(setEntry(game, FIVE_OF_A_KIND, value, CHANGE).columns[0].extraFiveCount).toBe(0);
  });

  test("keeps extraFiveCount when another box changes", () => {
    const game = buildGame({ scores: { Ana: { fiveOfAKind: 50, extraFiveCount: 2 } } });

    expect(setEntry(game, ONES, 5, CHANGE).columns[0].extraFiveCount).toBe(2);
  });
});

describe("stepExtraFives", () => {
  test.each([
    [0, 1, 1],
    [11, 1, 12],
    [12, 1, 12],
    [1, -1, 0],
    [0, -1, 0],
  ])("from %i with delta %i gives %i", (extraFiveCount, delta, expectedCount) => {
    const game = buildGame({ scores: { Ana: { fiveOfAKind: 50, extraFiveCount } } });

    expect(stepExtraFives(game, 0, delta, CHANGE).columns[0].extraFiveCount).toBe(expectedCount);
  });

  test("does not move the turn", () => {
    const game = buildGame({ scores: { Ana: { fiveOfAKind: 50 }, Ben: {} } });

    expect(stepExtraFives(game, 0, 1, CHANGE).activeIndex).toBe(0);
  });

  test.each([
    ["classic", {}],
    ["classic", { fiveOfAKind: 0 }],
    ["scandinavian", { fiveOfAKind: 50 }],
    ["yacht", { yacht: 50 }],
  ])("changes nothing in %s with %j", (ruleSet, scores) => {
    const game = buildGame({ ruleSet, scores: { Ana: scores } });

    expect(stepExtraFives(game, 0, 1, CHANGE)).toBe(game);
  });
});
