import type { LinkingOptions, NavigationContainerRef } from "@react-navigation/native";
import { Linking } from "react-native";
import { useAppStore } from "../store/hooks";
import { selectActiveGame } from "../store/selectors";
import type { StackParamList } from "./routes";

const LINK_PREFIX = "fivefold://";
const SHEET_PATH = "sheet";
const NEW_GAME_PATH = "new-game";

export const SHEET_URL = LINK_PREFIX + SHEET_PATH;
export const NEW_GAME_URL = LINK_PREFIX + NEW_GAME_PATH;

/** A stack of Home and, above it, the screens in routeNames. */
export function createStackState(...routeNames: ("Sheet" | "NewGame")[]): {
  routes: { name: string }[];
} {
  return { routes: ["Tabs", ...routeNames].map((name) => ({ name })) };
}

export function useLinkingOptions(
  navigationRef: NavigationContainerRef<StackParamList>
): LinkingOptions<StackParamList> {
  const { getState } = useAppStore();

  function isNewGameOpen(): boolean {
    return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "NewGame";
  }

  function listRouteNames(pathWithQuery: string): ("Sheet" | "NewGame")[] {
    const path = pathWithQuery.replace(/[?#].*/, "").replace(/^\/|\/$/g, "");
    if (path === SHEET_PATH && selectActiveGame(getState())) return ["Sheet"];
    return path === SHEET_PATH || path === NEW_GAME_PATH ? ["NewGame"] : [];
  }

  return {
    prefixes: [LINK_PREFIX],
    // The default gives up after 150 ms, which can lose the link of a cold start.
    getInitialURL: () => Linking.getInitialURL().catch(() => null),
    // Reopening New game would discard what has been typed there.
    filter: (url) =>
      !(isNewGameOpen() && listRouteNames(url.slice(LINK_PREFIX.length)).includes("NewGame")),
    getStateFromPath: (path) => createStackState(...listRouteNames(path)),
    // Without an action, React Navigation resets the stack, so a link never adds a second Sheet.
    getActionFromState: () => undefined,
    // Links only lead into the app: no screen has an address of its own.
    getPathFromState: () => "/",
  };
}
