import {
  buildEmptyScores,
  EIGHT_NAMES,
  enterScore,
  openPicker,
  pressButton,
  renderSheet,
} from "../../../../test/acceptance/support";
import { PlayerColumn } from "../../../components/scoreGrid/PlayerColumn";
import { ScoreCell } from "../../../components/scoreGrid/ScoreCell";

/** Returns spies that record each render after the Sheet has opened. */
async function renderEightPlayerSheet() {
  // The type property of a memo component is the function that React calls to render it.
  const columnSpy = jest.spyOn(PlayerColumn, "type");
  const cellSpy = jest.spyOn(ScoreCell, "type");
  await renderSheet({ scores: buildEmptyScores(EIGHT_NAMES) });
  for (const spy of [columnSpy, cellSpy]) {
    expect(new Set(listRenderedNames(spy))).toEqual(new Set(EIGHT_NAMES));
    spy.mockClear();
  }
  return { columnSpy, cellSpy };
}

function listRenderedNames(spy) {
  return spy.mock.calls.map(([props]) => props.playerName);
}

test("opening and closing the picker renders no column and no cell", async () => {
  const { columnSpy, cellSpy } = await renderEightPlayerSheet();

  await openPicker("Ana", "Fours");
  await pressButton("Close");

  expect(listRenderedNames(columnSpy)).toEqual([]);
  expect(listRenderedNames(cellSpy)).toEqual([]);
});

test("a score renders its own column and the column that gets the turn", async () => {
  const { columnSpy } = await renderEightPlayerSheet();

  await enterScore("Ana", "Fours", 12);

  expect(listRenderedNames(columnSpy)).toEqual(["Ana", "Ben"]);
});

test("a score in turn renders exactly one cell", async () => {
  const { cellSpy } = await renderEightPlayerSheet();

  await enterScore("Ana", "Fours", 12);

  expect(listRenderedNames(cellSpy)).toEqual(["Ana"]);
});

test("a score out of turn renders one column and one cell", async () => {
  const { columnSpy, cellSpy } = await renderEightPlayerSheet();

  await enterScore("Eli", "Fours", 12);

  expect(listRenderedNames(columnSpy)).toEqual(["Eli"]);
  expect(listRenderedNames(cellSpy)).toEqual(["Eli"]);
});
