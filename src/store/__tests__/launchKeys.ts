/** The storage keys that loadCollections reads. */
export const LAUNCH_KEYS = [
  "journal",
  "players",
  "unarchivedGames",
  "games",
  "entries",
  "extraFives",
  "undoSteps",
  "settings",
  "usageEvents",
];
