import { startOfDay } from "date-fns/startOfDay";
import { createContext, use, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Services } from "./types";

export const ClockContext = createContext<Services["getCurrentTime"]>(() => new Date());

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** The start of the current day in milliseconds. Updates when the app returns to the foreground. */
export function useToday(): number {
  const getCurrentTime = use(ClockContext);
  return useSyncExternalStore(subscribeToAppState, () => startOfDay(getCurrentTime()).getTime());
}
