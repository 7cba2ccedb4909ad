import { type PropsWithChildren, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { ScaleIn } from "./ScaleIn";
import { Scrim } from "./Scrim";
import { useAndroidBack } from "./useAndroidBack";
import { useAnnouncement } from "./useAnnouncement";

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Called by the system's back and escape actions. Without it the dialog cannot be dismissed. */
  onDismiss?: () => void;
}

/** An in-tree overlay, because iOS can freeze when one Modal opens while another closes. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  useAndroidBack(true, onDismiss);
  useAnnouncement(title);
  const margins = { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onDismiss}
    >
      <Scrim />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScaleIn initialScale={0.94} style={[styles.frame, margins]}>
          <Card hasAccent style={styles.card}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="textSecondary" style={styles.message}>
                  {message}
                </AppText>
              )}
              {children}
            </ScrollView>
          </Card>
        </ScaleIn>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { width: "86%", maxWidth: 420, flexShrink: 1 },
  card: { flexShrink: 1, padding: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
  message: { marginBottom: spacing.xs },
});
