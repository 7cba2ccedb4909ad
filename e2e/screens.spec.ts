import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { buildStoredValues } from "../test/builders";
import {
  applyPhoneInsets,
  findClippedTexts,
  openApp,
  PHONE_INSETS,
  test,
  waitForAnimations,
} from "./driver";
import { SCREEN_STATES } from "./screenStates";
import { LONG_NAMES } from "./storedStates";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 820, height: 1180 },
];

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** A 20-character name may end in an ellipsis. No other text may. */
async function findClippedLabels(page) {
  const texts = await findClippedTexts(page);
  return texts.filter((text) => !LONG_NAMES.some((name) => text.startsWith(name)));
}

for (const theme of ["dark", "light"]) {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${stateName} is accessible and unclipped in the ${theme} theme`, async ({ page }) => {
      await openApp(page, { ...state.values, ...buildStoredValues({ settings: { theme } }) });
      await state.navigate(page);
      const setInsets = await applyPhoneInsets(page);

      for (const viewport of VIEWPORTS) {
        const sizeName = `${viewport.width}x${viewport.height}`;
        await page.setViewportSize(viewport);
        await setInsets(viewport.height === 844 ? PHONE_INSETS : {});
        await waitForAnimations(page);
        await page.screenshot({ path: `dist/screens/${sizeName}-${theme}/${stateName}.png` });

        expect.soft(await findClippedLabels(page), `clipped text at ${sizeName}`).toEqual([]);
        expect.soft(await findViolations(page), `axe violations at ${sizeName}`).toEqual([]);
      }
    });
  }
}
