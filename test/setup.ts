import { format } from "node:util";
import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);

// Jest computes no layout, so FlashList is given a fixed viewport and row size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 700 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 70 }),
  };
});

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: jest.requireActual("../app.json").expo },
}));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

// Warnings are collected and thrown after the test, where no catch block can swallow them.
const warnings: string[] = [];

function recordWarning(...args: unknown[]) {
  warnings.push(format(...args));
}

function assertNoWarnings() {
  if (warnings.length > 0) {
    throw new Error(`console.error or console.warn was called:\n${warnings.splice(0).join("\n")}`);
  }
}

console.error = recordWarning;
console.warn = recordWarning;
afterEach(assertNoWarnings);
afterAll(assertNoWarnings);
