import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ListCard } from "../../components/Card";
import { StackHeader } from "../../components/headers";
import { MenuRow } from "../../components/MenuRow";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { SectionHeading } from "../../components/SectionHeading";
import { SegmentedControl } from "../../components/SegmentedControl";
import { findSupportedLanguage, LANGUAGE_NAMES } from "../../i18n/languages";
import type { ScreenProps } from "../../navigation/routes";
import { THEME_SETTINGS } from "../../storage/schemas";
import { useActions, useStoreState } from "../../store/hooks";
import { spacing } from "../../theme/tokens";
import { BackupDialog } from "./BackupDialog";
import { LinkRow } from "./LinkRow";
import { SwitchRow } from "./SwitchRow";
import { useBackupFlow } from "./useBackupFlow";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { t, i18n } = useTranslation();
  const { updateSettings, loadHistory } = useActions();
  const theme = useStoreState((state) => state.settings.theme);
  const playerCount = useStoreState((state) => state.players.length);
  const historyStatus = useStoreState((state) => state.historyStatus);
  const { step, saveBackup, pickBackup, restoreBackup, closeFlow } = useBackupFlow();

  const isHistoryReady = historyStatus === "ready";
  const loadingHint = historyStatus === "loading" && !step ? t("history.loading") : undefined;
  const hasHistoryFailed = !isHistoryReady && historyStatus !== "loading";

  return (
    <Screen
      overlay={step && <BackupDialog step={step} onRestore={restoreBackup} onClose={closeFlow} />}
    >
      <StackHeader title={t("settings.title")} />
      <ScreenScrollView>
        <SectionHeading title={t("settings.theme")} isFirst />
        <SegmentedControl
          label={t("settings.theme")}
          options={THEME_SETTINGS}
          value={theme}
          getOptionLabel={(option) => t(`settings.themes.${option}`)}
          onChange={(option) => updateSettings({ theme: option })}
        />

        <SectionHeading title={t("settings.play")} />
        <ListCard>
          <SwitchRow
            setting="autoTurn"
            icon="skip-next"
            label={t("settings.autoTurn")}
            hint={t("settings.autoTurnHint")}
          />
          <SwitchRow
            setting="keepAwake"
            icon="light-mode"
            label={t("settings.keepAwake")}
            hint={t("settings.keepAwakeHint")}
          />
          <LinkRow
            icon="group"
            label={t("players.title")}
            value={`${playerCount}`}
            onPress={() => navigation.navigate("Players")}
          />
          <LinkRow
            icon="language"
            label={t("settings.language")}
            value={LANGUAGE_NAMES[findSupportedLanguage([i18n.language])]}
            onPress={() => navigation.navigate("Language")}
          />
        </ListCard>

        <SectionHeading title={t("settings.data")} />
        <ListCard>
          {hasHistoryFailed && (
            <MenuRow
              icon="sync-problem"
              label={t("common.tryAgain")}
              hint={t("history.failedTitle")}
              onPress={loadHistory}
            />
          )}
          <LinkRow
            icon="save-alt"
            label={t("backup.save")}
            hint={loadingHint ?? t("backup.saveHint")}
            disabled={!isHistoryReady}
            onPress={saveBackup}
          />
          <LinkRow
            icon="restore"
            label={t("backup.restore")}
            hint={loadingHint}
            disabled={!isHistoryReady}
            onPress={pickBackup}
          />
          <SwitchRow
            setting="analyticsConsent"
            icon="insights"
            label={t("settings.usage")}
            hint={t("settings.usageHint")}
          />
        </ListCard>

        <AppText variant="label" color="textSecondary" style={styles.version}>
          {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.md, textAlign: "center" },
});
