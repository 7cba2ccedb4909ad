import type { UsageSink } from "./types";

/** The app has no usage endpoint, so events stay queued until they expire. */
export const rejectingUsageSink: UsageSink = {
  flushEvents: () => Promise.reject(new Error("no usage endpoint is configured")),
};
