import { RULE_SET_IDS } from "../../../game/ruleSets";
import { computeGridLayout, computeRevealOffset, MAX_GRID_FONT_SCALE } from "../gridLayout";

const HORIZONTAL_MARGINS = 16;
// An 844-point screen without its insets, the toolbar and the grid's bottom margin.
const AVAILABLE_HEIGHT = 844 - 47 - 34 - 56 - 4;

function computeLayout({ windowWidth = 390, ...overrides } = {}) {
  return computeGridLayout({
    ruleSet: "classic",
    playerCount: 4,
    width: windowWidth - HORIZONTAL_MARGINS,
    fontScale: 1,
    isEditable: true,
    ...overrides,
  });
}

describe("computeGridLayout", () => {
  test.each([1, 2, 3, 4])("%i columns share 390 points beside full labels", (playerCount) => {
    const layout = computeLayout({ playerCount });

    expect(layout).toMatchObject({ hasHiddenColumns: false, isCompact: false });
    expect(layout.labelWidth + playerCount * layout.columnWidth).toBeCloseTo(
      390 - HORIZONTAL_MARGINS
    );
  });

  test.each(RULE_SET_IDS)("the rows of %s fit 844 points", (ruleSet) => {
    const { rows, headerHeight, footerHeight } = computeLayout({ ruleSet });

    const rowsHeight = rows.reduce((height, row) => height + row.style.height, 0);

    expect(headerHeight + rowsHeight + footerHeight).toBeLessThanOrEqual(AVAILABLE_HEIGHT);
  });

  test.each([5, 6, 7, 8])(
    "with %i players a part of the fifth column is visible",
    (playerCount) => {
      const { viewportWidth, columnWidth, hasHiddenColumns } = computeLayout({ playerCount });

      expect(hasHiddenColumns).toBe(true);
      expect(viewportWidth / columnWidth).toBeGreaterThan(4.1);
      expect(viewportWidth / columnWidth).toBeLessThan(4.9);
    }
  );

  test.each([320, 360])("compact labels keep four columns in view at %i points", (windowWidth) => {
    expect(computeLayout({ windowWidth })).toMatchObject({
      isCompact: true,
      hasHiddenColumns: false,
    });
  });

  test("a tablet shows all eight columns", () => {
    expect(computeLayout({ windowWidth: 820, playerCount: 8 }).hasHiddenColumns).toBe(false);
  });

  test("row heights follow fontScale up to MAX_GRID_FONT_SCALE", () => {
    const expectedHeights = computeLayout().rows.map(
      (row) => row.style.height * MAX_GRID_FONT_SCALE
    );

    const { rows } = computeLayout({ fontScale: 2 });

    expect(rows.map((row) => row.style.height)).toEqual(expectedHeights);
  });

  test("at a fontScale of 2 four columns widen and scroll", () => {
    const layout = computeLayout({ fontScale: 2 });

    expect(layout.columnWidth).toBeGreaterThan(computeLayout().columnWidth);
    expect(layout.hasHiddenColumns).toBe(true);
  });

  test("at a fontScale of 2 a 320-point screen still shows a whole column", () => {
    const layout = computeLayout({ windowWidth: 320, playerCount: 8, fontScale: 2 });

    expect(layout.viewportWidth / layout.columnWidth).toBeGreaterThan(1);
  });

  test("a fontScale below 1 does not shrink the grid", () => {
    expect(computeLayout({ fontScale: 0.8 })).toEqual(computeLayout());
  });

  test.each([true, false])("the stepper row is present only if isEditable (%s)", (isEditable) => {
    const { rows } = computeLayout({ isEditable });

    expect(rows.some((row) => row.kind === "extraFive")).toBe(isEditable);
  });
});

describe("computeRevealOffset", () => {
  const layout = { columnWidth: 100, viewportWidth: 430 };

  test("keeps the offset when the column is in view", () => {
    expect(computeRevealOffset(layout, 3, 150)).toBe(150);
  });

  test("scrolls forward until the column and a part of the next are in view", () => {
    expect(computeRevealOffset(layout, 4, 0)).toBeCloseTo(100);
  });

  test("scrolls back to the left edge of an earlier column", () => {
    expect(computeRevealOffset(layout, 1, 370)).toBe(100);
  });
});
