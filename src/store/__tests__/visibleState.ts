import { listFinishedGames } from "../selectors";

/** The saved data that screens can show, independent of which storage key holds each game. */
export function readVisibleState(state) {
  const { players, settings, currentGame } = state;
  return {
    players,
    settings,
    currentGame: currentGame && { ...currentGame, entryTimes: [] },
    finishedGames: listFinishedGames(state),
  };
}
