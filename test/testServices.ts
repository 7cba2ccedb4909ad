import { createFakeUsageSink } from "./fakeUsageSink";
import { createFaultyStorage } from "./faultyStorage";

export const TEST_START_TIME = "2026-03-14T18:00:00.000Z";

/** A clock that moves only when a test moves it. */
function createTestClock() {
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    getCurrentTime: () => new Date(timeMs),
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

/** What backupFiles.pickFile resolves to for a file that holds text. */
export function createPickedFile(text: string) {
  return { byteCount: Buffer.byteLength(text), readText: async () => text };
}

/**
 * Services for one simulated phone: pass the same object to a second store to restart the app.
 * The ad, widget, share and file functions are Jest mocks. The file picker is cancelled by default.
 */
export function createTestServices(overrides = {}) {
  const clock = createTestClock();
  let idCount = 0;
  return {
    storage: createFaultyStorage(),
    adGate: { showOnLeaveResult: jest.fn(async () => {}) },
    usageSink: createFakeUsageSink(),
    widget: { publishSnapshot: jest.fn(async () => {}) },
    backupFiles: { saveFile: jest.fn(async () => true), pickFile: jest.fn(async () => null) },
    shareText: jest.fn(async () => {}),
    clock,
    getCurrentTime: clock.getCurrentTime,
    createId: () => `id-${String(++idCount).padStart(4, "0")}`,
    ...overrides,
  };
}
