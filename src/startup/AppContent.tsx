import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { iconFontFiles } from "../components/Icon";
import { NavigationErrorBoundary } from "../navigation/NavigationErrorBoundary";
import { LoadErrorScreen } from "../screens/error/LoadErrorScreen";
import type { Widget } from "../services/types";
import { useStoreState } from "../store/hooks";
import { fontFiles } from "../theme/typography";
import { usePersistence } from "./usePersistence";
import { useStorageFaultToast } from "./useStorageFaultToast";
import { useWidgetPublisher } from "./useWidgetPublisher";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the first load of the store have settled. */
export function AppContent({ widget }: { widget: Widget }): ReactNode {
  usePersistence();
  useStorageFaultToast();
  useWidgetPublisher(widget);
  const loadStatus = useStoreState((state) => state.loadStatus);
  // After a fontError the app runs with the system font.
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFontFiles });
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && (areFontsLoaded || fontError) && loadStatus !== "loading") setHasStarted(true);

  useEffect(() => {
    if (hasStarted) SplashScreen.hide();
  }, [hasStarted]);

  if (!hasStarted) return null;
  return loadStatus === "ready" ? (
    <NavigationErrorBoundary />
  ) : (
    <LoadErrorScreen status={loadStatus} />
  );
}
