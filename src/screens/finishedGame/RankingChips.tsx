import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { AccessibleGroup } from "../../components/AccessibleGroup";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { rankPlayers } from "../../game/ranking";
import type { FinishedGame } from "../../game/types";
import { createThemedStyles } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";

export function RankingChips({ game }: { game: FinishedGame }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {rankPlayers(game).map(({ playerId, rank, name, total }) => (
        <AccessibleGroup
          key={playerId}
          label={t("result.rank", { rank, name, total })}
          style={[styles.chip, rank === 1 && styles.winnerChip]}
        >
          {rank === 1 && <Icon name="emoji-events" size={16} color="onPrimary" />}
          <AppText variant="labelStrong" color={rank === 1 ? "onPrimary" : "textPrimary"}>
            {rank}. {name}
          </AppText>
        </AccessibleGroup>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.sm, paddingBottom: 6 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  winnerChip: { backgroundColor: colors.primary },
}));
