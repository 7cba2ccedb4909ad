import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "../theme/tokens";
import { useIsLargeText } from "../theme/useIsLargeText";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** The Back button, children and trailing buttons. Large text gives children a row of their own. */
export function Toolbar({
  trailing,
  children,
}: PropsWithChildren<{ trailing: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={styles.toolbar}>
        <IconButton
          icon="arrow-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.fill}>{!isLargeText && children}</View>
        {trailing}
      </View>
      {isLargeText && <View style={styles.secondRow}>{children}</View>}
    </>
  );
}

export function ToolbarTitle({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <>
      <AppText role="heading" variant="score" numberOfLines={1} ellipsizeMode="middle">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {subtitle}
      </AppText>
    </>
  );
}

export function StackHeader({ title }: { title: string }): ReactNode {
  return (
    <Toolbar trailing={<View style={styles.backButtonSpacer} />}>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.centeredTitle}>
        {title}
      </AppText>
    </Toolbar>
  );
}

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.tabHeader}>
      {leading}
      <AppText
        role="heading"
        variant="headline"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.fill}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 48, flexDirection: "row", alignItems: "center", paddingHorizontal: 6 },
  fill: { flex: 1 },
  secondRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  backButtonSpacer: { width: MIN_TOUCH_SIZE },
  centeredTitle: { textAlign: "center" },
  tabHeader: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: 20,
    paddingRight: 10,
  },
});
