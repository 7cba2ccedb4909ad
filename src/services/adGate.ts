import type { AdGate } from "./types";

/** The app has no ad network, so there is never an ad to show. */
export const noopAdGate: AdGate = {
  showOnLeaveResult: () => Promise.resolve(),
};
