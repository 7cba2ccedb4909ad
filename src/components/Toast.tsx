import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../theme/theme";
import { MAX_CONTENT_WIDTH, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { ScaleIn } from "./ScaleIn";

const INFO_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

interface Toast {
  message: string;
  isError?: boolean;
}

const ToastContext = createContext<Dispatch<SetStateAction<Toast | null>>>(() => {});

export function useShowToast(): (toast: Toast) => void {
  return use(ToastContext);
}

/** Hides an informational toast on mount, so that it does not cover the caller's controls. */
export function useDismissInfoToast(): void {
  const setToast = use(ToastContext);
  useEffect(() => setToast((toast) => (toast?.isError ? toast : null)), [setToast]);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  // On the Sheet, neither position covers a box.
  const position = toast?.isError
    ? { top: insets.top + spacing.xs }
    : { bottom: insets.bottom + spacing.xs };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : INFO_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View role="alert" style={[styles.container, position]}>
          <ScaleIn key={toast.message} initialScale={0.95} style={styles.toast}>
            <Icon name={toast.isError ? "error-outline" : "check"} size={20} color="background" />
            <AppText variant="labelStrong" color="background" style={styles.message}>
              {toast.message}
            </AppText>
          </ScaleIn>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: 20,
    backgroundColor: colors.textPrimary,
  },
  message: { flexShrink: 1 },
}));
