import { expect } from "@playwright/test";
import { buildFinishedGames, buildStoredValues } from "../test/builders";
import { getButton, openApp, pressControls, test, waitForAnimations } from "./driver";

test("History mounts only the rows near the screen, also after Back from a game", async ({
  page,
}) => {
  await openApp(page, buildStoredValues({ finishedGames: buildFinishedGames(5000) }));

  await pressControls(page, "History");
  await getButton(page, / won, /)
    .first()
    .hover();
  await page.mouse.wheel(0, 3000);
  await waitForAnimations(page);
  await page.mouse.click(200, 500);
  await waitForAnimations(page);
  await pressControls(page, "Back");
  await waitForAnimations(page);

  const rowCount = await page.getByLabel(/ won, /).count();
  expect(rowCount).toBeGreaterThan(5);
  expect(rowCount).toBeLessThan(40);
});
