import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../components/Toast";
import type { StorageFault } from "../storage/database";
import { useStoreState } from "../store/hooks";

export function useStorageFaultToast(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const lastFault = useStoreState((state) => state.lastFault);

  const reportFault = useEffectEvent((fault: StorageFault) => {
    showToast({ message: t(`errors.${fault}`), isError: true });
  });
  useEffect(() => {
    if (lastFault) reportFault(lastFault.kind);
  }, [lastFault]);
}
