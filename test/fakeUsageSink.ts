type SinkMode = "record" | "refuse" | "timeout";

/** A test can assign mode at any time. In "timeout" mode flushEvents never settles. */
export function createFakeUsageSink(mode: SinkMode = "record") {
  const sink = {
    mode,
    callCount: 0,
    deliveredEvents: [],
    async flushEvents(events) {
      sink.callCount += 1;
      if (sink.mode === "refuse") throw new Error(`sink refused ${events.length} events`);
      if (sink.mode === "timeout") await new Promise(() => {});
      sink.deliveredEvents.push(...events);
    },
  };
  return sink;
}
