import { useEffect } from "react";
import { AppState } from "react-native";
import { useActions } from "../store/hooks";

/** Loads the store, and retries failed writes when the app leaves the foreground. */
export function usePersistence(): void {
  const { loadCollections, flushWrites } = useActions();

  useEffect(() => {
    void loadCollections();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") void flushWrites();
    });
    return () => subscription.remove();
  }, [loadCollections, flushWrites]);
}
