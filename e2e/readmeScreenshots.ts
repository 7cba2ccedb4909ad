import { buildStoredValues } from "../test/builders";
import { applyPhoneInsets, openApp, test as defineTask, waitForAnimations } from "./driver";
import { SCREEN_STATES } from "./screenStates";

const THEMES_BY_STATE = { home: "dark", sheet: "dark", picker: "light", "player-stats": "light" };

for (const [stateName, theme] of Object.entries(THEMES_BY_STATE)) {
  defineTask(`write docs/screenshots/${stateName}.png`, async ({ page }) => {
    const { values, navigate } = SCREEN_STATES[stateName];
    await applyPhoneInsets(page);
    await openApp(page, { ...values, ...buildStoredValues({ settings: { theme } }) });
    await navigate(page);
    await waitForAnimations(page);
    await page.screenshot({ path: `docs/screenshots/${stateName}.png` });
  });
}
