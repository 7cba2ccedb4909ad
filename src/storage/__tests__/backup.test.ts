import { buildFinishedGames, buildPlayers } from "../../../test/builders";
import { TEST_START_TIME } from "../../../test/testServices";
import { decodeBackup, encodeBackup } from "../backup";

const players = buildPlayers(["Chloé", "Dag 🎲"]);
const games = buildFinishedGames(2, {
  scores: { Chloé: { twos: 4, chance: 20, ones: 1 }, "Dag 🎲": { sixes: 18 } },
});
const TEXT = encodeBackup({ players, games }, TEST_START_TIME);

function sortKeys(_, value) {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).sort()) : value;
}

const escapeCharacter = (character) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;

test.each([
  ["no change", TEXT],
  ["a byte-order mark", `\ufeff${TEXT}`],
  ["indentation", JSON.stringify(JSON.parse(TEXT), null, "\t")],
  ["CRLF", `${JSON.stringify(JSON.parse(TEXT), null, 2)}\n`.replaceAll("\n", "\r\n")],
  ["sorted keys", JSON.stringify(JSON.parse(TEXT), sortKeys)],
  ["escaped characters", TEXT.replace(/[^ -~]/g, escapeCharacter)],
  ["unknown fields", TEXT.replaceAll('"id":', '"note":"x","id":')],
])("a file that was saved again with %s decodes to the same records", async (_, text) => {
  expect(await decodeBackup(text)).toEqual({
    players,
    games,
    invalidPlayerCount: 0,
    invalidGameCount: 0,
  });
});

test.each([
  ["", "empty"],
  ["\ufeff \r\n", "empty"],
  ["name,total\nAna,254", "foreign"],
  ["%PDF-1.7", "foreign"],
  ["{\\rtf1\\ansi Shopping list}", "foreign"],
  ["null", "foreign"],
  ["[]", "foreign"],
  ['{"version":1,"players":[],"games":[]}', "foreign"],
  ['{"format":"other-backup","version":2}', "foreign"],
  ['{"format":"fivefold-backup","version":2}', "newerVersion"],
  ['{"format":"fivefold-backup","version":1,"players":[]}', "truncated"],
])("the file %j is rejected as %s", async (text, failure) => {
  await expect(decodeBackup(text)).rejects.toMatchObject({ failure });
});

test("a file that ends at any earlier index is rejected as truncated", async () => {
  for (let length = 1; length < TEXT.length; length++) {
    await expect(decodeBackup(TEXT.slice(0, length))).rejects.toMatchObject({
      failure: "truncated",
    });
  }
});

test("invalid games are skipped and counted", async () => {
  const mixedGames = [games[0], null, { ...games[0], ruleSet: "maxi" }, games[1]];

  const backup = await decodeBackup(encodeBackup({ players, games: mixedGames }, TEST_START_TIME));

  expect(backup).toEqual({ players, games, invalidPlayerCount: 0, invalidGameCount: 2 });
});

test("an invalid player is skipped, and that player's games are kept", async () => {
  const mixedPlayers = [{ ...players[0], colorIndex: -1 }, players[1]];

  const backup = await decodeBackup(
    encodeBackup({ players: mixedPlayers, games }, TEST_START_TIME)
  );

  expect(backup).toEqual({
    players: [players[1]],
    games,
    invalidPlayerCount: 1,
    invalidGameCount: 0,
  });
});
