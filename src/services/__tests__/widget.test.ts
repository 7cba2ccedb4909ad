import { requireOptionalNativeModule } from "expo";

import type { WidgetSnapshot } from "../types";
import { nativeWidget } from "../widget";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

const SNAPSHOT: WidgetSnapshot = {
  title: "Resume:",
  subtitle: "Classic, round 7",
  url: "fivefold://sheet",
  hasActiveGame: true,
};

function mockNativeModules(modulesByName: Record<string, object>): void {
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((moduleName) => modulesByName[moduleName] ?? null);
}

test("publishSnapshot passes the snapshot to the HomeWidget module as JSON", async () => {
  const publishSnapshot = jest.fn().mockResolvedValue(undefined);
  mockNativeModules({ HomeWidget: { publishSnapshot } });

  await nativeWidget.publishSnapshot(SNAPSHOT);

  expect(publishSnapshot).toHaveBeenCalledWith(JSON.stringify(SNAPSHOT));
});

test("publishSnapshot resolves when the HomeWidget module is missing", async () => {
  mockNativeModules({});

  await expect(nativeWidget.publishSnapshot(SNAPSHOT)).resolves.toBeUndefined();
});

test("publishSnapshot rejects with the error of the HomeWidget module", async () => {
  const nativeError = new Error("the React context is lost");
  mockNativeModules({ HomeWidget: { publishSnapshot: jest.fn().mockRejectedValue(nativeError) } });

  await expect(nativeWidget.publishSnapshot(SNAPSHOT)).rejects.toBe(nativeError);
});
