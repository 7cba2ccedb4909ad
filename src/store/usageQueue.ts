import type { UsageEvent } from "../storage/schemas";
import type { ActionContext } from "./state";
import { runWithTimeout } from "./timeout";

const MAX_USAGE_EVENTS = 1000;
const USAGE_EVENT_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
export const USAGE_SINK_TIMEOUT_MS = 10_000;

export interface UsageQueue {
  recordEvent(name: UsageEvent["name"]): void;
  /** Drops expired events, offers the rest to the sink, and removes those that it accepts. */
  flushEvents(): Promise<void>;
}

export function createUsageQueue({
  services,
  getState,
  commitChanges,
  getTimestamp,
}: ActionContext): UsageQueue {
  let isFlushing = false;

  function hasConsent(): boolean {
    return getState().settings.analyticsConsent;
  }

  function isExpired(event: UsageEvent): boolean {
    return services.getCurrentTime().getTime() - Date.parse(event.at) >= USAGE_EVENT_MAX_AGE_MS;
  }

  function removeEvents(shouldRemove: (event: UsageEvent) => boolean): void {
    const { usageEvents } = getState();
    if (usageEvents.some(shouldRemove)) {
      commitChanges({ usageEvents: usageEvents.filter((event) => !shouldRemove(event)) });
    }
  }

  function recordEvent(name: UsageEvent["name"]): void {
    if (!hasConsent()) return;
    const usageEvents = [...getState().usageEvents, { name, at: getTimestamp() }];
    commitChanges({ usageEvents: usageEvents.slice(-MAX_USAGE_EVENTS) });
  }

  async function flushEvents(): Promise<void> {
    removeEvents((event) => !hasConsent() || isExpired(event));
    const events = getState().usageEvents;
    if (isFlushing || events.length === 0) return;

    isFlushing = true;
    const isDelivered = await runWithTimeout(
      () => services.usageSink.flushEvents(events),
      USAGE_SINK_TIMEOUT_MS
    );
    isFlushing = false;
    if (isDelivered) removeEvents((event) => events.includes(event));
  }

  return { recordEvent, flushEvents };
}
