import assert from "node:assert/strict";
import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../dist/native");
const PLATFORMS = ["ios", "android"] as const;
const MAX_BYTECODE_BYTES = 4_900_000;

// Metro writes each source as a path from the project root, with a leading slash.
const APP_SOURCE = "/src/App.tsx";
const DEVELOPMENT_SOURCE = /^\/(dev|test)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<T>(filePath: string): T {
  assert.ok(existsSync(filePath), `${filePath} does not exist: run npm run export:native`);
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function getBundlePath(platform: Platform): string {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(EXPORT_DIRECTORY, "metadata.json"));
  return path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
}

function listSources(platform: Platform): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`);
  return sources.map((source) => source.replaceAll(path.sep, "/"));
}

for (const platform of PLATFORMS) {
  test(`the ${platform} bytecode is at most ${MAX_BYTECODE_BYTES} bytes`, (context) => {
    const byteCount = statSync(getBundlePath(platform)).size;
    context.diagnostic(`${byteCount} bytes`);
    assert.ok(byteCount <= MAX_BYTECODE_BYTES, `${byteCount - MAX_BYTECODE_BYTES} bytes too large`);
  });

  test(`the ${platform} bundle holds no module from dev/ or test/`, () => {
    const sources = listSources(platform);
    assert.ok(sources.includes(APP_SOURCE), `the source map does not list ${APP_SOURCE}`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    assert.deepEqual(developmentSources, []);
  });
}
