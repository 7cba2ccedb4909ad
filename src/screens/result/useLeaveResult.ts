import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useActions } from "../../store/hooks";

interface LeaveResult {
  isLeaving: boolean;
  /** Offers the game's ad, then calls navigate. Further calls do nothing. */
  leaveAfterAd(navigate: () => void): void;
}

/** Also routes every back action, the system's included, through leaveAfterAd. */
export function useLeaveResult(): LeaveResult {
  const navigation = useNavigation();
  const { requestAd } = useActions();
  const [isLeaving, setIsLeaving] = useState(false);
  const pendingNavigation = useRef<(() => void) | null>(null);

  function leaveAfterAd(navigate: () => void): void {
    if (pendingNavigation.current) return;
    pendingNavigation.current = navigate;
    setIsLeaving(true);
    void requestAd().then(() => pendingNavigation.current?.());
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type !== "RESET") return leaveAfterAd(() => navigation.dispatch(action));
    // Reopen and links reset the stack. They show no ad, and cancel a navigation that awaits one.
    pendingNavigation.current = null;
    navigation.dispatch(action);
  });

  return { isLeaving, leaveAfterAd };
}
