import { useIsFocused } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";
import { useStoreState } from "../../store/hooks";

/** Keeps the screen awake while the calling screen is focused and the setting is on. */
export function useScreenAwake(): void {
  const tag = useId();
  const isFocused = useIsFocused();
  const isEnabled = useStoreState((state) => state.settings.keepAwake);

  useEffect(() => {
    if (!isFocused || !isEnabled) return;
    // The system can refuse either call, which only leaves its own screen timeout in force.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  }, [isFocused, isEnabled, tag]);
}
