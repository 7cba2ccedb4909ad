import { DefaultTheme, NavigationContainer, type InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { FinishedGameScreen } from "../screens/finishedGame/FinishedGameScreen";
import { LanguageScreen } from "../screens/language/LanguageScreen";
import { NewGameScreen } from "../screens/newGame/NewGameScreen";
import { PlayersScreen } from "../screens/players/PlayersScreen";
import { PlayerStatsScreen } from "../screens/playerStats/PlayerStatsScreen";
import { ResultScreen } from "../screens/result/ResultScreen";
import { GameRulesScreen } from "../screens/rules/RulesScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { SheetScreen } from "../screens/sheet/SheetScreen";
import { useAppStore } from "../store/hooks";
import { selectActiveGame } from "../store/selectors";
import { useColors } from "../theme/theme";
import { createLinking } from "./linking";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

/** Without initialState, the first screen is Home or the target of the launch link. */
export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { actions, getState } = useAppStore();
  const { background } = useColors();
  return (
    <NavigationContainer
      initialState={initialState}
      linking={createLinking(() => selectActiveGame(getState()) !== null)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={actions.loadHistory}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewGame" component={NewGameScreen} />
        <Stack.Screen
          name="Sheet"
          component={SheetScreen}
          // From iOS 26 a swipe back starts anywhere, which conflicts with scrolling the columns.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="GameRules" component={GameRulesScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="FinishedGame" component={FinishedGameScreen} />
        <Stack.Screen name="PlayerStats" component={PlayerStatsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Players" component={PlayersScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
