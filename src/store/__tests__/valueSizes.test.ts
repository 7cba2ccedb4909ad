import { buildColumn, buildFinishedGame, buildPlayer } from "../../../test/builders";
import {
  launchStore,
  listFinishedGameIds,
  restartStore,
  restoreBackupText,
} from "../../../test/storeDriver";
import { RULE_SETS } from "../../game/ruleSets";
import { encodeBackup, MAX_SAVED_PLAYERS } from "../../storage/backup";

const buildLongestId = (index) => String(index).padStart(64, "0");

// JSON escapes a lone surrogate to 6 bytes, the most for any code point.
function buildLongestName(index) {
  const digits = String(index).padStart(20, "0");
  return digits.replace(/\d/g, (digit) => String.fromCharCode(0xd800 + Number(digit)));
}

const players = Array.from({ length: MAX_SAVED_PLAYERS }, (_, index) =>
  buildPlayer(buildLongestName(index), { id: buildLongestId(index) })
);

function buildLargestGame(gameIndex) {
  const gamePlayers = players.slice(0, 8);
  const scores = Object.fromEntries(
    RULE_SETS.scandinavian.boxes.map((box) => [box.key, box.getAllowedValues().at(-1)])
  );
  return buildFinishedGame({
    id: buildLongestId(gameIndex),
    rematchOf: buildLongestId(gameIndex + 1),
    ruleSet: "scandinavian",
    playerIds: gamePlayers.map((player) => player.id),
    playerNames: gamePlayers.map((player) => player.name),
    columns: gamePlayers.map(() => buildColumn(scores)),
  });
}

function getLargestByteCount(store, keyPattern) {
  const writes = store.services.storage.writes.filter(({ key }) => keyPattern.test(key));
  return Math.max(...writes.map(({ value }) => Buffer.byteLength(value ?? "")));
}

async function restoreLargestRecords() {
  const games = Array.from({ length: 500 }, (_, index) => buildLargestGame(index));
  const store = await launchStore();
  const preview = await restoreBackupText(
    store,
    encodeBackup({ players, games }, games[0].finishedAt)
  );
  expect(preview).toMatchObject({ newPlayerCount: MAX_SAVED_PLAYERS, newGameCount: 500 });
  return store;
}

test("the largest legal page is below 0.5 MB", async () => {
  const store = await restoreLargestRecords();

  expect(getLargestByteCount(store, /^history/)).toBeLessThan(500_000);
});

test("a restore of the largest legal records keeps every value and journal below 1 MB", async () => {
  const store = await restoreLargestRecords();

  expect(getLargestByteCount(store, /./)).toBeLessThan(1_000_000);
});

test("changes to many pages that queue behind a failed write stay below 1 MB", async () => {
  const store = await restoreLargestRecords();
  store.services.storage.failWrites();
  store.actions.updateSettings({ theme: "light" });
  store.actions.deletePlayer(players[0].id);
  for (const [game] of store.getState().pages) store.actions.deleteGame(game.id);
  await store.actions.flushWrites();

  store.services.storage.clearFaults();

  expect(listFinishedGameIds(await restartStore(store))).toHaveLength(495);
  expect(getLargestByteCount(store, /./)).toBeLessThan(1_000_000);
});
