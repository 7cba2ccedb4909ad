import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "chrome",
  "chrome.exe",
];

/** Returns the path of the Chromium executable: CHROMIUM_PATH, or else the first match on PATH. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH is ${configuredPath}, which does not exist`);
    }
    return configuredPath;
  }

  const searchPath: string = process.env.PATH ?? "";
  const executablePath = searchPath
    .split(path.delimiter)
    .filter((directory) => directory !== "")
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(", ")} is on PATH: install Chromium or set CHROMIUM_PATH`
    );
  }
  return executablePath;
}
