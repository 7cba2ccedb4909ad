import * as fc from "fast-check";
import {
  buildColumn,
  buildFinishedGame,
  buildGame,
  buildPlayer,
  buildPlayers,
} from "../../../test/builders";
import { findMissingRecords } from "../merge";

const NO_RECORDS = { players: [], games: [] };

/** players holds names by player id, and games holds such an object for each game id. */
function buildRecords({ players = {}, games = {} }) {
  return {
    players: Object.entries(players).map(([id, name]) => buildPlayer(name, { id })),
    games: Object.entries(games).map(([id, names]) =>
      buildFinishedGame({
        id,
        playerIds: Object.keys(names),
        playerNames: Object.values(names),
        columns: Object.keys(names).map(() => buildColumn({ ones: 1 })),
      })
    ),
  };
}

function findAdditions(local, incoming) {
  return findMissingRecords(buildRecords(local), null, buildRecords(incoming));
}

function addRecords(local, additions) {
  return {
    players: [...local.players, ...additions.players],
    games: [...local.games, ...additions.games],
  };
}

test("a player matches by id before name", () => {
  const additions = findAdditions(
    { players: { a: "Anna", b: "Ana" } },
    { players: { a: "Ana" }, games: { first: { a: "Ana" } } }
  );

  expect(additions).toEqual(buildRecords({ games: { first: { a: "Ana" } } }));
});

test("a player with an unknown id matches by name, without letter case", () => {
  const additions = findAdditions(
    { players: { a: "Ana" } },
    { players: { x: "ANA", y: "Ben" }, games: { first: { x: "ANA", y: "Ben" } } }
  );

  expect(additions).toEqual({
    ...buildRecords({ games: { first: { a: "ANA", y: "Ben" } } }),
    players: [buildPlayer("Ben", { id: "y", colorIndex: 1 })],
  });
});

test("a deleted local player matches by the name in a game", () => {
  const { games } = findAdditions(
    { games: { first: { a: "Ana" } } },
    { games: { second: { x: "Ana" } } }
  );

  expect(games[0].playerIds).toEqual(["a"]);
});

test("a saved local player matches before a deleted one of the same name", () => {
  const { games } = findAdditions(
    { players: { saved: "Ana" }, games: { first: { deleted: "Ana" } } },
    { games: { second: { x: "Ana" } } }
  );

  expect(games[0].playerIds).toEqual(["saved"]);
});

test("two players of one game stay apart when one matches by id and the other by name", () => {
  const { games } = findAdditions(
    { players: { a: "Ben" } },
    { players: { a: "Ana", y: "Ben" }, games: { first: { a: "Ana", y: "Ben" } } }
  );

  expect(games[0].playerIds).toEqual(["a", "y"]);
});

test("a player who was matched by name and then renamed matches in a later backup", () => {
  const additions = findAdditions(
    { players: { a: "Anna" }, games: { first: { a: "Ana" } } },
    { players: { x: "Ana" }, games: { first: { x: "Ana" }, second: { x: "Ana" } } }
  );

  expect(additions).toEqual(buildRecords({ games: { second: { a: "Ana" } } }));
});

test("a record that incoming holds twice is added once", () => {
  const records = buildRecords({ players: { a: "Ana" }, games: { first: { a: "Ana" } } });

  expect(findMissingRecords(NO_RECORDS, null, addRecords(records, records))).toEqual(records);
});

test("the finished version of the active game is not added", () => {
  const incoming = buildRecords({ games: { first: { ana: "Ana" } } });

  expect(findMissingRecords(NO_RECORDS, buildGame({ id: "first" }), incoming)).toEqual(NO_RECORDS);
});

describe("for any overlap of ids and names", () => {
  const namesArbitrary = fc
    .tuple(
      fc.shuffledSubarray(["a", "b", "c", "d", "e", "f"], { minLength: 1, maxLength: 3 }),
      fc.shuffledSubarray(["Ana", "Ben", "Dag", "Elif"], { minLength: 3 })
    )
    .map(([ids, names]) => Object.fromEntries(ids.map((id, index) => [id, names[index]])));

  const recordsArbitrary = fc
    .record({
      players: namesArbitrary,
      games: fc.dictionary(fc.constantFrom("g1", "g2", "g3", "g4"), namesArbitrary, { maxKeys: 3 }),
    })
    .map(buildRecords);

  function assertForAnyMerge(assertion) {
    const property = fc.property(recordsArbitrary, recordsArbitrary, (local, incoming) => {
      assertion(addRecords(local, findMissingRecords(local, null, incoming)), incoming);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  test("two players of one game never merge", () => {
    assertForAnyMerge(({ games }) => {
      for (const { playerIds } of games) expect([...new Set(playerIds)]).toEqual(playerIds);
    });
  });

  test.each(["id", "name"])("no two saved players have the same %s", (field) => {
    assertForAnyMerge(({ players }) => {
      expect(new Set(players.map((player) => player[field])).size).toBe(players.length);
    });
  });

  test("a second merge adds nothing", () => {
    assertForAnyMerge((merged, incoming) => {
      expect(findMissingRecords(merged, null, incoming)).toEqual(NO_RECORDS);
    });
  });
});

test("a new player gives up a color that a local player has", () => {
  const local = { players: buildPlayers(["Ana", "Ben"]), games: [] };
  const incoming = { players: buildPlayers(["Cy", "Di", "Eve"]), games: [] };

  const { players } = findMissingRecords(local, null, incoming);

  expect(players.map((player) => player.colorIndex)).toEqual([3, 4, 2]);
});
