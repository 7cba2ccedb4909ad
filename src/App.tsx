import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DoubleTapGuard } from "./components/DoubleTapGuard";
import { ToastProvider } from "./components/Toast";
import type { Services } from "./services/types";
import { ClockContext } from "./services/useToday";
import { AppContent } from "./startup/AppContent";
import { SettingsProvider } from "./startup/SettingsProvider";
import { createAppStore } from "./store/createAppStore";
import { StoreContext } from "./store/hooks";

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView role="main">
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreContext value={store}>
          <ClockContext value={services.getCurrentTime}>
            <SettingsProvider>
              <DoubleTapGuard>
                <ToastProvider>
                  <AppContent widget={services.widget} />
                </ToastProvider>
              </DoubleTapGuard>
            </SettingsProvider>
          </ClockContext>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
