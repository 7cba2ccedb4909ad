import { expect } from "@playwright/test";
import { getButton, openApp, pickBackupFile, pressControls, test } from "./driver";
import { buildSeasonValues } from "./storedStates";

async function readStats(page) {
  await pressControls(page, "Back", "Stats");
  return getButton(page, /^Ana, /).getAttribute("aria-label");
}

test("a saved backup file gives a fresh install the same stats", async ({ page, browser }) => {
  await openApp(page, buildSeasonValues());
  const download = page.waitForEvent("download");
  await pressControls(page, "Settings", "Save a backup");
  const backupPath = await (await download).path();

  const freshPage = await browser.newPage();
  await openApp(freshPage);
  await pressControls(freshPage, "Settings");
  await pickBackupFile(freshPage, backupPath);
  await pressControls(freshPage, "Restore", "OK");

  expect(await readStats(freshPage)).toBe(await readStats(page));
  await freshPage.close();
});
