import * as fc from "fast-check";
import { buildColumn, buildFullScores, buildGame } from "../../../test/builders";
import { getBoxValue } from "../column";
import { getLastChange, setEntry, stepExtraFives, undoLastStep } from "../entries";
import { reopenGame } from "../lifecycle";
import { RULE_SET_IDS, RULE_SETS } from "../ruleSets";

const CHANGE = { autoTurn: true, timestamp: "2026-03-01T18:30:00.000Z" };
const CHANCE = { playerIndex: 0, boxKey: "chance" };
const FIVE_OF_A_KIND = { playerIndex: 0, boxKey: "fiveOfAKind" };

const GAME_WITH_EXTRAS = buildGame({ scores: { Ana: { fiveOfAKind: 50, extraFiveCount: 2 } } });

describe("undoLastStep", () => {
  test("clears the last entry and restores the previous activeIndex", () => {
    const game = undoLastStep(setEntry(buildGame(), CHANCE, 20, CHANGE), CHANGE);

    expect(game).toMatchObject({ activeIndex: 0, columns: [buildColumn(), buildColumn()] });
  });

  test("changes nothing without a step", () => {
    expect(undoLastStep(GAME_WITH_EXTRAS, CHANGE)).toBe(GAME_WITH_EXTRAS);
  });

  test.each([0, null])("restores a 50 that became %s, with its extraFiveCount", (value) => {
    const game = setEntry(GAME_WITH_EXTRAS, FIVE_OF_A_KIND, value, CHANGE);

    expect(undoLastStep(game, CHANGE).columns).toEqual(GAME_WITH_EXTRAS.columns);
  });

  test.each([1, -1])("reverts an extra five step of %i", (delta) => {
    const game = stepExtraFives(GAME_WITH_EXTRAS, 0, delta, CHANGE);

    expect(undoLastStep(game, CHANGE).columns).toEqual(GAME_WITH_EXTRAS.columns);
  });

  test("reverts only the latest 50 of 53 changes", () => {
    const values = Array.from({ length: 53 }, (_, index) => 5 + (index % 26));
    const game = values.reduce((next, value) => setEntry(next, CHANCE, value, CHANGE), buildGame());

    const revertedGame = values.reduce((next) => undoLastStep(next, CHANGE), game);

    expect(revertedGame.columns[0].values).toEqual([values[2]]);
  });
});

describe("getLastChange", () => {
  test("is null without a step", () => {
    expect(getLastChange(buildGame())).toBeNull();
  });

  test.each([
    [0, { kind: "score", value: 0 }],
    [null, { kind: "clear" }],
  ])("describes an entry of %s", (value, expectedChange) => {
    const game = setEntry(GAME_WITH_EXTRAS, FIVE_OF_A_KIND, value, CHANGE);

    expect(getLastChange(game)).toEqual({ ...FIVE_OF_A_KIND, ...expectedChange });
  });

  test.each([1, -1])("describes an extra five step of %i", (delta) => {
    const game = stepExtraFives(GAME_WITH_EXTRAS, 0, delta, CHANGE);

    expect(getLastChange(game)).toEqual({ ...FIVE_OF_A_KIND, kind: "extraFive", delta });
  });
});

describe("any sequence of up to 50 score changes", () => {
  const editArbitrary = fc.record({
    kind: fc.constantFrom("score", "score", "score", "clear", "addExtra", "removeExtra"),
    isFiveOfAKind: fc.boolean(),
    playerChoice: fc.nat(),
    boxChoice: fc.nat(),
    valueChoice: fc.nat(),
  });

  const scenarioArbitrary = fc.record({
    ruleSet: fc.constantFrom(...RULE_SET_IDS),
    playerCount: fc.integer({ min: 1, max: 8 }),
    startsFull: fc.boolean(),
    autoTurn: fc.boolean(),
    edits: fc.array(editArbitrary, { minLength: 1, maxLength: 50, size: "max" }),
  });

  function applyEdit(game, edit, change) {
    const playerIndex = edit.playerChoice % game.playerIds.length;
    if (edit.kind === "addExtra") return stepExtraFives(game, playerIndex, 1, change);
    if (edit.kind === "removeExtra") return stepExtraFives(game, playerIndex, -1, change);

    const { boxes, boxesByKey, fiveOfAKindKey } = RULE_SETS[game.ruleSet];
    const box = edit.isFiveOfAKind
      ? boxesByKey[fiveOfAKindKey]
      : boxes[edit.boxChoice % boxes.length];
    const values = box.getAllowedValues();
    const value = edit.kind === "clear" ? null : values[edit.valueChoice % values.length];
    const changedGame = setEntry(game, { playerIndex, boxKey: box.key }, value, change);
    return changedGame.status === "finished" ? reopenGame(changedGame) : changedGame;
  }

  function readSheet({ ruleSet, activeIndex, columns }) {
    const { boxes } = RULE_SETS[ruleSet];
    return {
      activeIndex,
      values: columns.map((column) => boxes.map((box) => getBoxValue(column, box.key))),
      extraFiveCounts: columns.map((column) => column.extraFiveCount),
    };
  }

  test("is undone to each earlier sheet and turn", () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const { ruleSet, playerCount, startsFull, autoTurn, edits } = scenario;
      const change = { ...CHANGE, autoTurn };
      const playerScores = startsFull ? buildFullScores(ruleSet) : {};
      const scores = Object.fromEntries(
        Array.from({ length: playerCount }, (_, index) => [`Player${index}`, playerScores])
      );
      let game = buildGame({ ruleSet, scores });
      const earlierSheets = [];
      for (const edit of edits) {
        const changedGame = applyEdit(game, edit, change);
        if (changedGame !== game) earlierSheets.unshift(readSheet(game));
        game = changedGame;
      }

      for (const expectedSheet of earlierSheets) {
        game = undoLastStep(game, change);
        expect(readSheet(game)).toEqual(expectedSheet);
      }
      expect(game.undoSteps).toEqual([]);
    });

    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
