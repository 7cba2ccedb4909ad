import * as fc from "fast-check";
import { buildFinishedGame, buildFinishedGames } from "../../../test/builders";
import { filterByRuleSet, getLatestGames, sortNewestFirst } from "../history";

const listIds = (games) => games.map((game) => game.id);

test("sortNewestFirst orders by finishedAt", () => {
  const [oldest, middle, newest] = buildFinishedGames(3);

  expect(sortNewestFirst([middle, oldest, newest])).toEqual([newest, middle, oldest]);
});

test("sortNewestFirst orders games with the same finishedAt by id", () => {
  const games = ["b", "c", "a"].map((id) => buildFinishedGame({ id }));

  expect(listIds(sortNewestFirst(games))).toEqual(["c", "b", "a"]);
});

test("getLatestGames equals the start of sortNewestFirst for any storage order", () => {
  const property = fc.property(
    fc.shuffledSubarray(buildFinishedGames(20)),
    fc.integer({ min: 1, max: 12 }),
    (games, gameCount) => {
      expect(getLatestGames(games, gameCount)).toEqual(sortNewestFirst(games).slice(0, gameCount));
    }
  );

  fc.assert(property, { seed: 1 });
});

test.each([
  ["all", ["classic", "yacht"]],
  ["yacht", ["yacht"]],
  ["scandinavian", []],
])("filterByRuleSet with %s keeps %j", (filter, expectedIds) => {
  const games = ["classic", "yacht"].map((ruleSet) => buildFinishedGame({ id: ruleSet, ruleSet }));

  expect(listIds(filterByRuleSet(games, filter))).toEqual(expectedIds);
});
