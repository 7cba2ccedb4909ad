import { act } from "@testing-library/react-native";

import { MOTION_DURATION_MS } from "../../../src/theme/tokens";

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the results of pending promises, then runs the timers and animations that they start. */
export async function waitUntilIdle() {
  await advanceTime(0);
  await advanceTime(MOTION_DURATION_MS);
}

/** A promise that resolves to value after delayMs of fake time. */
export function resolveAfter<T>(delayMs: number, value?: T) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}
