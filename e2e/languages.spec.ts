import { expect } from "@playwright/test";
import { RULE_SET_IDS } from "../src/game/ruleSets";
import { LOCALES } from "../src/i18n/locales";
import { buildGame, buildStoredValues } from "../test/builders";
import { findClippedTexts, openApp, pressControls, test, waitForAnimations } from "./driver";

const SCORES = { Ana: {}, Ben: { fives: 0, sixes: 0 }, Chloé: {}, Dag: {} };

for (const [language, { translation }] of Object.entries(LOCALES)) {
  test.describe(`on a phone set to ${language}`, () => {
    test.use({ locale: language });

    for (const ruleSet of RULE_SET_IDS) {
      test(`no label of the four-player ${ruleSet} sheet is cut off`, async ({ page }) => {
        const currentGame = buildGame({ ruleSet, scores: SCORES });
        await openApp(page, buildStoredValues({ currentGame }));
        await pressControls(page, translation.home.resume);
        // A word that is too long then overflows, instead of breaking in the middle.
        await page.addStyleTag({ content: "* { overflow-wrap: normal !important }" });

        for (const width of [320, 360, 390]) {
          await page.setViewportSize({ width, height: 640 });
          await waitForAnimations(page);
          expect.soft(await findClippedTexts(page), `at ${width} points`).toEqual([]);
        }
      });
    }
  });
}
