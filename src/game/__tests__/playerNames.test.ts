import { buildFinishedGames, buildPlayer } from "../../../test/builders";
import { getPlayerNames } from "../playerNames";

test("a saved player has the saved name", () => {
  const players = [buildPlayer("Anna", { id: "ana" })];

  expect(getPlayerNames(players, buildFinishedGames(1)).get("ana")).toBe("Anna");
});

test("a deleted player has the name of the latest game", () => {
  const [oldest, middle, newest] = buildFinishedGames(3);
  const games = [oldest, { ...newest, playerNames: ["Anna", "Ben"] }, middle];

  expect(getPlayerNames([], games).get("ana")).toBe("Anna");
});
