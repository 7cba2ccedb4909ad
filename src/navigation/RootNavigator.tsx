import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from "@react-navigation/native";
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
import { useActions } from "../store/hooks";
import { useColors } from "../theme/theme";
import { useLinkingOptions } from "./linking";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

// From iOS 26 a swipe back starts anywhere, which conflicts with scrolling and dragging.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** Without initialState, the first screen is Home or the target of the launch link. */
export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { loadHistory } = useActions();
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const linking = useLinkingOptions(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={loadHistory}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewGame" component={NewGameScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="Sheet" component={SheetScreen} options={EDGE_SWIPE_ONLY} />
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
