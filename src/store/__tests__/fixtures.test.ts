// The fixtures hold released formats. Every version of the app must open them unchanged.

import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
  launchStore,
  launchStoreWithValues,
  restartStore,
  restoreBackupText,
} from "../../../test/storeDriver";
import { computeTotals } from "../../game/score";
import { listFinishedGames } from "../selectors";

function readFixture(fileName) {
  return readFileSync(join(__dirname, "../../../test/fixtures", fileName), "utf8");
}

const ANA_ID = "f4963377-c9e7-489e-8aa8-7640f7c0b7a6";
const CHLOE_ID = "3ccf5887-50bd-4028-89e6-4e9733830100";

const EXPECTED_PLAYERS = [
  { id: ANA_ID, name: "Ana", createdAt: "2026-03-01T18:00:00.000Z", colorIndex: 0 },
  { id: CHLOE_ID, name: "Chloé", createdAt: "2026-03-01T18:00:00.000Z", colorIndex: 1 },
];

const EXPECTED_HISTORY = [
  ["2026-03-01T18:26:00.000Z", "classic", ["Ana", "Chloé"], [385, 132]],
  ["2026-03-08T18:15:00.000Z", "scandinavian", ["Dag 🎲"], [247]],
  ["2026-03-10T18:12:00.000Z", "yacht", ["Chloé"], [198]],
  ["2026-03-14T17:02:00.000Z", "classic", ["Ana", "Chloé"], [3, 4]],
];

function summarizeHistory(store) {
  return listFinishedGames(store.getState()).map((game) => [
    game.finishedAt,
    game.ruleSet,
    game.playerNames,
    computeTotals(game),
  ]);
}

describe("storage format 1", () => {
  const values = JSON.parse(readFixture("storage-v1.json"));
  let store;

  beforeEach(async () => {
    store = await launchStoreWithValues(values);
  });

  test("opens without a skipped record", () => {
    expect(store.getState()).toMatchObject({ historyStatus: "ready", lastFault: null });
  });

  test("gives the players", () => {
    expect(store.getState().players).toEqual(EXPECTED_PLAYERS);
  });

  test("gives the settings", () => {
    expect(store.getState().settings).toMatchObject({
      theme: "light",
      autoTurn: true,
      keepAwake: false,
      analyticsConsent: true,
      language: "sv",
    });
  });

  test("gives the games of every page and the unarchived game", () => {
    expect(summarizeHistory(store)).toEqual(EXPECTED_HISTORY);
  });

  test("gives the active game", () => {
    expect(store.getState().currentGame).toMatchObject({
      id: "83779ccd-475a-496f-8bb2-fc053d057f1d",
      rematchOf: "6a15f16c-98c6-4f59-8754-bc9b68155ebc",
      ruleSet: "classic",
      status: "active",
      playerIds: [ANA_ID, CHLOE_ID],
      activeIndex: 1,
      columns: [
        { boxKeys: ["fiveOfAKind", "fours"], values: [50, 20], extraFiveCount: 1 },
        { boxKeys: ["fullHouse"], values: [0], extraFiveCount: 0 },
      ],
    });
  });

  test("gives the undo steps", () => {
    const totals = Array.from({ length: 4 }, () => computeTotals(store.actions.undoLastStep())[0]);

    expect(totals).toEqual([150, 50, 50, 0]);
  });

  test("gives the usage events", () => {
    expect(store.services.usageSink.deliveredEvents).toEqual([
      { name: "game_started", at: "2026-03-14T17:30:00.000Z" },
    ]);
  });
});

describe("storage format 1 with a pending journal", () => {
  // The second fixture holds the keys that one more score wrote before a kill.
  const values = {
    ...JSON.parse(readFixture("storage-v1.json")),
    ...JSON.parse(readFixture("storage-v1-pending-journal.json")),
  };

  test("completes the interrupted score", async () => {
    const store = await restartStore(await launchStoreWithValues(values));

    expect(store.getState().currentGame).toMatchObject({
      activeIndex: 0,
      columns: [{ values: [50, 20] }, { boxKeys: ["fullHouse", "chance"], values: [0, 23] }],
    });
  });

  test("removes the journal", async () => {
    const store = await launchStoreWithValues(values);

    expect(values).toHaveProperty("journal");
    expect(store.services.storage.getValues()).not.toHaveProperty("journal");
  });
});

test("backup version 1 restores its players and games", async () => {
  const store = await launchStore();

  await restoreBackupText(store, readFixture("backup-v1.json"));

  expect(store.getState().players).toEqual(EXPECTED_PLAYERS);
  expect(summarizeHistory(store)).toEqual(EXPECTED_HISTORY);
});
