import { expect } from "@playwright/test";
import { RULE_SET_IDS, RULE_SETS } from "../src/game/ruleSets";
import english from "../src/i18n/locales/en.json";
import {
  addPlayers,
  applyPhoneInsets,
  countOverflowingScrollViews,
  getButton,
  openApp,
  pressControls,
  startGame,
  test,
  waitForAnimations,
} from "./driver";

const EIGHT_NAMES = ["Ana", "Ben", "Chloé", "Dag", "Elif", "Finn", "Gro", "Hugo"];
const FOUR_NAMES = EIGHT_NAMES.slice(0, 4);

/** The names of the controls for each turn. Ana scores each box's maximum and the others scratch. */
function listTurns(ruleSet, names) {
  return RULE_SETS[ruleSet].boxes.flatMap((box) =>
    names.map((name) => [
      `${name}, ${english.boxes[box.key]}, empty`,
      name === "Ana" ? `${box.getAllowedValues().at(-1)}` : "0, Scratch",
    ])
  );
}

function listCellNames(page) {
  return getButton(page, /, (\d+|empty)$/).evaluateAll((cells) =>
    cells.map((cell) => cell.ariaLabel)
  );
}

/** Without this, Playwright itself scrolls towards a tile that is still sliding in. */
async function waitUntilTappable(page, name) {
  await page.waitForFunction(
    (button) => {
      const { x, y, width, height, bottom } = button.getBoundingClientRect();
      return (
        bottom <= innerHeight &&
        button.contains(document.elementFromPoint(x + width / 2, y + height / 2))
      );
    },
    await getButton(page, name).elementHandle()
  );
}

test.beforeEach(({ page }) => openApp(page));

test("a four-player Classic game takes 104 taps, no scroll and no key", async ({ page }) => {
  await startGame(page, "Classic", FOUR_NAMES);
  const eventCounts = await page.evaluateHandle(() => {
    const counts = { click: 0, scroll: 0, keydown: 0 };
    for (const type of Object.keys(counts)) addEventListener(type, () => counts[type]++, true);
    return counts;
  });

  for (const name of listTurns("classic", FOUR_NAMES).flat()) {
    await waitUntilTappable(page, name);
    await pressControls(page, name);
  }

  await expect(page.getByLabel("Rank 1, Ana, 375")).toBeVisible();
  expect(await eventCounts.jsonValue()).toEqual({ click: 104, scroll: 0, keydown: 0 });
});

test("an eight-player Scandinavian game survives a reload midway", async ({ page }) => {
  const turns = listTurns("scandinavian", EIGHT_NAMES);
  await startGame(page, "Scandinavian", EIGHT_NAMES);
  await pressControls(page, ...turns.slice(0, 61).flat());
  const expectedCellNames = await listCellNames(page);

  await page.reload();
  await pressControls(page, "Resume");

  await expect(page.getByRole("heading", { name: "Finn’s turn" })).toBeVisible();
  expect(expectedCellNames).toHaveLength(120);
  expect(await listCellNames(page)).toEqual(expectedCellNames);
  await pressControls(page, ...turns.slice(61).flat());
  await expect(page.getByLabel("Rank 1, Ana, 374")).toBeVisible();
});

for (const ruleSet of RULE_SET_IDS) {
  test(`the four-player ${ruleSet} sheet fits between a phone's insets`, async ({ page }) => {
    await applyPhoneInsets(page);
    await startGame(page, english.ruleSets[ruleSet], FOUR_NAMES);

    const total = await page.getByLabel("Dag, total 0").boundingBox();
    expect(total.y + total.height).toBeLessThanOrEqual(844 - 34);
    expect(await countOverflowingScrollViews(page)).toBe(0);
  });
}

test("the active column scrolls into view with its name and total", async ({ page }) => {
  await startGame(page, "Yacht", EIGHT_NAMES);

  await pressControls(page, ...listTurns("yacht", EIGHT_NAMES).slice(0, 6).flat());

  for (const name of ["Gro’s turn", "Gro, Ones, empty", "Gro, total 0", "About Ones"]) {
    await expect(page.getByLabel(name)).toBeInViewport({ ratio: 0.99 });
  }
});

test("names and totals stay in view when the rows scroll", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startGame(page, "Scandinavian", FOUR_NAMES);

  await getButton(page, "Ana, Five of a kind, empty").scrollIntoViewIfNeeded();

  await expect(getButton(page, "Ana, Ones, empty")).not.toBeInViewport();
  await expect(getButton(page, "Ana’s turn")).toBeInViewport();
  await expect(page.getByLabel("Ana, total 0")).toBeInViewport();
});

test("a double tap on a value does not open the box beneath it", async ({ page }) => {
  await startGame(page, "Scandinavian", FOUR_NAMES);
  await pressControls(page, "Ana, Fours, empty");

  await getButton(page, "8").dblclick({ delay: 30 });

  await expect(getButton(page, "Ana, Fours, 8")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a double tap on Close does not reach the sheet beneath it", async ({ page }) => {
  await startGame(page, "Scandinavian", FOUR_NAMES);
  await pressControls(page, "Ana, Fours, empty");

  await getButton(page, "Close").dblclick({ delay: 30 });

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a double tap on Add does not remove the added player", async ({ page }) => {
  await pressControls(page, "New game");
  await addPlayers(page, ["Ana", "Ben"]);
  await page.getByLabel("Player name").fill("Chloé");

  await getButton(page, "Add").dblclick({ delay: 60 });

  await expect(page.getByLabel("Chloé, player 3")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("dragging a player changes the turn order", async ({ page }) => {
  await pressControls(page, "New game");
  await addPlayers(page, FOUR_NAMES);
  await waitForAnimations(page);
  const firstRow = await page.getByLabel("Ana, player 1").boundingBox();
  const thirdRow = await page.getByLabel("Chloé, player 3").boundingBox();
  const handleX = firstRow.x - 25;

  await page.mouse.move(handleX, thirdRow.y + thirdRow.height / 2);
  await page.mouse.down();
  await waitForAnimations(page);
  await page.mouse.move(handleX, firstRow.y, { steps: 20 });
  await waitForAnimations(page);
  await page.mouse.up();

  await expect(page.getByLabel("Chloé, player 1")).toBeVisible();
});
