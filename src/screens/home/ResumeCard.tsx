import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AccessibleGroup } from "../../components/AccessibleGroup";
import { AppText } from "../../components/AppText";
import { PlayerAvatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { createRange, getAt } from "../../game/arrays";
import { computeTotals } from "../../game/score";
import { getRound, getRoundCount } from "../../game/turns";
import type { Sheet } from "../../game/types";
import { formatRound, joinText } from "../../i18n/gameText";
import { createThemedStyles } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { useIsLargeText } from "../../theme/useIsLargeText";

interface PlayerTotalProps {
  playerId: string;
  name: string;
  total: number;
}

function PlayerTotal({ playerId, name, total }: PlayerTotalProps): ReactNode {
  const styles = useStyles();
  const width = useIsLargeText() ? "50%" : "25%";
  return (
    <AccessibleGroup label={`${name}, ${total}`} style={[styles.player, { width }]}>
      <PlayerAvatar playerId={playerId} name={name} size={36} />
      <AppText variant="label" color="textSecondary" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="title">{total}</AppText>
    </AccessibleGroup>
  );
}

export function ResumeCard({ game, onResume }: { game: Sheet; onResume(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = computeTotals(game);
  const currentRound = getRound(game);
  return (
    <Card hasAccent style={styles.card}>
      <View>
        <AppText role="heading" variant="overline" color="primary">
          {t("home.inProgress")}
        </AppText>
        <View style={styles.titleRow}>
          <AppText variant="headline" numberOfLines={1} adjustsFontSizeToFit>
            {t(`ruleSets.${game.ruleSet}`)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {joinText([t("common.playerCount", { count: totals.length }), formatRound(t, game)])}
          </AppText>
        </View>
      </View>
      <View style={styles.rounds}>
        {createRange(1, getRoundCount(game)).map((round) => (
          <View key={round} style={[styles.round, round <= currentRound && styles.reachedRound]} />
        ))}
      </View>
      <View style={styles.players}>
        {game.playerIds.map((playerId, index) => (
          <PlayerTotal
            key={playerId}
            playerId={playerId}
            name={getAt(game.playerNames, index)}
            total={getAt(totals, index)}
          />
        ))}
      </View>
      <Button icon="play-arrow" label={t("home.resume")} onPress={onResume} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 14, paddingTop: 20, marginBottom: spacing.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  rounds: { flexDirection: "row", gap: 3 },
  round: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  reachedRound: { backgroundColor: colors.primary },
  players: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: spacing.md },
  player: { alignItems: "center", gap: 2, paddingHorizontal: spacing.xs },
}));
