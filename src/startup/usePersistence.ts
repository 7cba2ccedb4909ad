import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useShowToast } from "../components/Toast";
import type { StorageFault } from "../storage/database";
import { useActions, useAppState } from "../store/hooks";

/** Loads the store, retries failed writes when the app leaves the foreground, and reports faults. */
export function usePersistence(): void {
  const { t } = useTranslation();
  const { loadCollections, flushWrites } = useActions();
  const showToast = useShowToast();
  const lastFault = useAppState((state) => state.lastFault);

  useEffect(() => {
    void loadCollections();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") void flushWrites();
    });
    return () => subscription.remove();
  }, [loadCollections, flushWrites]);

  const reportFault = useEffectEvent((fault: StorageFault) => {
    showToast({ message: t(`errors.${fault}`), isError: true });
  });
  useEffect(() => {
    if (lastFault) reportFault(lastFault.kind);
  }, [lastFault]);
}
