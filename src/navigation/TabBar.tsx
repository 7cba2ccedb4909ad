import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { AppText } from "../components/AppText";
import { Icon, type IconName } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { createThemedStyles } from "../theme/theme";
import { MAX_CONTENT_WIDTH, radius, spacing } from "../theme/tokens";
import type { TabParamList } from "./routes";

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: "Home", icon: "home" },
  { name: "History", icon: "history" },
  { name: "Stats", icon: "leaderboard" },
  { name: "Rules", icon: "menu-book" },
];

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={icon} size={22} color={isSelected ? "onPrimary" : "textSecondary"} />
              </View>
              <AppText
                variant="captionStrong"
                color={isSelected ? "textPrimary" : "textSecondary"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tabs: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: "row",
    paddingHorizontal: spacing.md,
  },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingTop: 10 },
  pill: {
    width: 60,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    overflow: "hidden",
  },
  selectedPill: { backgroundColor: colors.primary },
}));
