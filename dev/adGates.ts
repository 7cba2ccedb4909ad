import type { AdGate } from "../src/services/types";

export function createDelayedAdGate(delayMs: number): AdGate {
  return { showOnLeaveResult: () => new Promise((resolve) => setTimeout(resolve, delayMs)) };
}

export function createFailingAdGate(): AdGate {
  return {
    showOnLeaveResult: (gameId) => Promise.reject(new Error(`no ad loaded for gameId ${gameId}`)),
  };
}
