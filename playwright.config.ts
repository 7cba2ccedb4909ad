import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/findChromium";

const ADDRESS = "127.0.0.1:4573";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  reporter: "list",
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "readmeScreenshots.ts", use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: `http://${ADDRESS}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
  },
  webServer: {
    command: `serve --single --no-clipboard --listen tcp://${ADDRESS} dist/web`,
    env: { NO_UPDATE_CHECK: "1" },
    url: `http://${ADDRESS}`,
  },
});
