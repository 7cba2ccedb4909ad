// No compiler checks names across TypeScript, Swift and Kotlin, so these tests read the sources.
import { readFileSync } from "node:fs";
import path from "node:path";

const PROJECT_ROOT = path.join(__dirname, "..", "..", "..");
const KOTLIN_DIRECTORY = "modules/home-widget/android/src/main/java/com/fivefold/homewidget";

const typeScriptTypes = readSource("src/services/types.ts");
const typeScriptModule = readSource("src/services/widget.ts");
const swiftSnapshot = readSource("targets/widget/WidgetSnapshot.swift");
const swiftModule = readSource("modules/home-widget/ios/HomeWidgetModule.swift");
const kotlinSnapshot = readSource(`${KOTLIN_DIRECTORY}/WidgetSnapshot.kt`);
const kotlinModule = readSource(`${KOTLIN_DIRECTORY}/HomeWidgetModule.kt`);

function readSource(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), "utf8");
}

function getCapture(source: string, pattern: RegExp): string {
  const capture = pattern.exec(source)?.[1];
  if (capture === undefined) {
    throw new Error(`source has no match for pattern ${pattern}`);
  }
  return capture;
}

/** Maps the `key` group of each match to its `type` group, spelled as in TypeScript. */
function parseFields(source: string, fieldPattern: RegExp): Record<string, string> {
  return Object.fromEntries(
    [...source.matchAll(fieldPattern)].map(({ groups }) => [
      groups?.key,
      groups?.type === "Bool" ? "boolean" : groups?.type?.toLowerCase(),
    ])
  );
}

describe("WidgetSnapshot", () => {
  const expectedFields = parseFields(
    getCapture(typeScriptTypes, /interface WidgetSnapshot \{([^}]+)\}/),
    /(?<key>\S+): (?<type>.+);/g
  );

  test("Swift decodes the keys and types that TypeScript declares", () => {
    const structBody = getCapture(swiftSnapshot, /struct WidgetSnapshot: Decodable \{([^}]+)\}/);

    expect(parseFields(structBody, /(?<key>\w+): (?<type>\S+)/g)).toEqual(expectedFields);
  });

  test("Kotlin reads the keys and types that TypeScript declares", () => {
    const fields = parseFields(kotlinSnapshot, /json\.get(?<type>\w+)\("(?<key>\w+)"\)/g);

    expect(fields).toEqual(expectedFields);
  });
});

describe.each([
  { language: "Swift", moduleSource: swiftModule, snapshotSource: swiftSnapshot },
  { language: "Kotlin", moduleSource: kotlinModule, snapshotSource: kotlinSnapshot },
])("$language", ({ moduleSource, snapshotSource }) => {
  test("registers the module name that TypeScript requires", () => {
    const expectedName = getCapture(typeScriptModule, /requireOptionalNativeModule<\w+>\("(\w+)"/);

    expect(getCapture(moduleSource, /\bName\("(\w+)"\)/)).toBe(expectedName);
  });

  test("exports the function that TypeScript calls", () => {
    const expectedName = getCapture(typeScriptModule, /homeWidgetModule\?\.(\w+)\(/);

    expect(getCapture(moduleSource, /AsyncFunction\("(\w+)"\)/)).toBe(expectedName);
  });

  test("links to New game until a snapshot is published", () => {
    expect(getCapture(snapshotSource, /url(?::| =) "(.+)"/)).toBe("fivefold://new-game");
  });
});

test("the iOS extension reads the UserDefaults key that the module writes", () => {
  const keyPattern = /let snapshotKey = "(.+)"/;

  expect(getCapture(swiftSnapshot, keyPattern)).toBe(getCapture(swiftModule, keyPattern));
});
