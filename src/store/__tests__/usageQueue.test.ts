import { createFakeUsageSink } from "../../../test/fakeUsageSink";
import {
  launchStore,
  launchStoreWithData,
  playShortGame,
  restartStore,
  startGame,
  waitForWrites,
} from "../../../test/storeDriver";
import { TEST_START_TIME } from "../../../test/testServices";
import { USAGE_SINK_TIMEOUT_MS } from "../usageQueue";

const SEVEN_DAYS_MS = 7 * 24 * 60 * 60 * 1000;

const buildEvent = (name) => ({ name, at: TEST_START_TIME });
const GAME_EVENTS = ["game_started", "game_finished"].map(buildEvent);

function launchWithConsent(sinkMode, usageEvents = []) {
  const data = { settings: { analyticsConsent: true }, usageEvents };
  return launchStoreWithData(data, { usageSink: createFakeUsageSink(sinkMode) });
}

async function readStoredEvents(store) {
  await jest.advanceTimersByTimeAsync(USAGE_SINK_TIMEOUT_MS);
  await waitForWrites(store);
  const rawValue = store.services.storage.getValues().usageEvents;
  return rawValue ? JSON.parse(rawValue).records : [];
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test("nothing is queued or sent without consent", async () => {
  const store = await launchStore();

  playShortGame(store);
  await store.actions.shareText("ranking");

  expect(await readStoredEvents(store)).toEqual([]);
  expect(store.services.usageSink.callCount).toBe(0);
});

test("each event holds only its name and time", async () => {
  const store = await launchWithConsent("refuse");

  playShortGame(store);
  await store.actions.shareText("ranking");
  store.actions.startRematch();
  store.actions.abandonGame();

  const names = ["game_started", "game_finished", "share_opened", "game_started", "game_abandoned"];
  expect(await readStoredEvents(store)).toEqual(names.map(buildEvent));
});

test("withdrawing consent deletes the queue", async () => {
  const store = await launchWithConsent("refuse", GAME_EVENTS);

  store.actions.updateSettings({ analyticsConsent: false });

  expect(await readStoredEvents(store)).toEqual([]);
});

test("the queue is delivered at launch", async () => {
  const store = await launchWithConsent("record", GAME_EVENTS);

  expect(await readStoredEvents(store)).toEqual([]);
  expect(store.services.usageSink.deliveredEvents).toEqual(GAME_EVENTS);
});

test("the queue is delivered after a game", async () => {
  const store = await launchWithConsent("record");

  playShortGame(store);

  expect(await readStoredEvents(store)).toEqual([]);
  expect(store.services.usageSink.deliveredEvents).toEqual(GAME_EVENTS);
});

test("an event that is recorded during a delivery stays queued", async () => {
  const store = await launchWithConsent("record");

  playShortGame(store);
  store.actions.startRematch();

  expect(await readStoredEvents(store)).toEqual([buildEvent("game_started")]);
});

describe.each(["refuse", "timeout"])("with a sink in %s mode", (sinkMode) => {
  test("events stay queued", async () => {
    const store = await launchWithConsent(sinkMode);

    playShortGame(store);

    expect(await readStoredEvents(store)).toEqual(GAME_EVENTS);
  });

  test("events are offered again after the next game", async () => {
    const store = await launchWithConsent(sinkMode, GAME_EVENTS);
    await jest.advanceTimersByTimeAsync(USAGE_SINK_TIMEOUT_MS);
    store.services.usageSink.mode = "record";

    playShortGame(store);

    expect(store.services.usageSink.deliveredEvents).toEqual([...GAME_EVENTS, ...GAME_EVENTS]);
  });
});

test.each([
  ["kept just before", SEVEN_DAYS_MS - 1, GAME_EVENTS],
  ["dropped at", SEVEN_DAYS_MS, []],
])("events are %s 7 days", async (_, ageMs, expectedEvents) => {
  const store = await launchWithConsent("refuse", GAME_EVENTS);

  store.services.clock.advanceTime(ageMs);

  expect(await readStoredEvents(await restartStore(store))).toEqual(expectedEvents);
});

test("a full queue drops its oldest event", async () => {
  const newerEvents = Array.from({ length: 999 }, () => buildEvent("share_opened"));
  const store = await launchWithConsent("refuse", [buildEvent("game_abandoned"), ...newerEvents]);

  startGame(store);

  expect(await readStoredEvents(store)).toEqual([...newerEvents, buildEvent("game_started")]);
});
