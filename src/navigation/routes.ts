import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { getAt } from "../game/arrays";
import type { RuleSetId } from "../game/ruleSets";

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Stats: undefined;
  Rules: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewGame: { ruleSet: RuleSetId } | undefined;
  Sheet: undefined;
  GameRules: { ruleSet: RuleSetId };
  Result: undefined;
  FinishedGame: { gameId: string };
  PlayerStats: { playerId: string; ruleSet: RuleSetId };
  Settings: undefined;
  Players: undefined;
  Language: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type StackNavigation = ScreenProps<keyof StackParamList>["navigation"];

/** An action that leaves only Home beneath routeName, so that Back from there goes Home. */
export function resetStackTo(
  routeName: "Sheet" | "Result"
): (state: NavigationState) => NavigationAction {
  return (state) => {
    const tabsRoute = { ...getAt(state.routes, 0), params: { screen: "Home" } };
    return CommonActions.reset({ ...state, index: 1, routes: [tabsRoute, { name: routeName }] });
  };
}
