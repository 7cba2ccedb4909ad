import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useActions } from "../store/hooks";
import type { LoadFailure } from "../store/state";
import { useColors } from "../theme/theme";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { EmptyState, IconIllustration } from "./EmptyState";

interface LoadStateProps {
  status: "loading" | LoadFailure;
  failureTitle: string;
  onRetry(): void;
}

/** Shown in place of stored data while it loads, or after it failed to. */
export function LoadState({ status, failureTitle, onRetry }: LoadStateProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  if (status === "loading") {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <AppText color="textSecondary">{t("history.loading")}</AppText>
      </View>
    );
  }
  const icon = status === "newerVersion" ? "system-update" : "sync-problem";
  return (
    <EmptyState
      illustration={<IconIllustration icon={icon} />}
      title={failureTitle}
      message={t(`errors.${status}`)}
    >
      <Button icon="refresh" label={t("common.tryAgain")} onPress={onRetry} />
    </EmptyState>
  );
}

export function HistoryLoadState({ status }: Pick<LoadStateProps, "status">): ReactNode {
  const { t } = useTranslation();
  const { loadHistory } = useActions();
  return (
    <LoadState status={status} failureTitle={t("history.failedTitle")} onRetry={loadHistory} />
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
