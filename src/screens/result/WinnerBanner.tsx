import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Die } from "../../components/Die";
import { Icon } from "../../components/Icon";
import { ScaleIn } from "../../components/ScaleIn";
import { rankPlayers } from "../../game/ranking";
import { isSheetFull } from "../../game/turns";
import type { FinishedGame } from "../../game/types";
import { formatOutcome, joinDetails } from "../../i18n/gameText";
import { useFormatters } from "../../i18n/useFormatters";
import { createThemedStyles } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import type { TextVariant } from "../../theme/typography";
import { useIsShortWindow } from "./useIsShortWindow";

const MAX_DISPLAY_TITLE_LENGTH = 18;

function getTitleVariant(title: string, isShortWindow: boolean): TextVariant {
  if (title.length > MAX_DISPLAY_TITLE_LENGTH) return isShortWindow ? "title" : "headline";
  return isShortWindow ? "headline" : "display";
}

export function WinnerBanner({ game }: { game: FinishedGame }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const trophySize = isShortWindow ? 36 : 56;

  const title = formatOutcome(t, game, "result");
  const [first, second] = rankPlayers(game);
  const margin = first && second ? first.total - second.total : 0;
  const details = joinDetails([
    margin > 0 && t("result.margin", { count: margin }),
    t(`ruleSets.${game.ruleSet}`),
    formatDate(game.finishedAt),
    !isSheetFull(game) && t("common.endedEarly"),
  ]);
  return (
    <View style={styles.banner}>
      <ScaleIn initialScale={0.4} style={styles.illustration}>
        <Die face={6} size={34} rotationDegrees={-18} style={styles.die} />
        <View style={[styles.trophy, { padding: trophySize * 0.36 }]}>
          <Icon name="emoji-events" size={trophySize} color="onPrimary" />
        </View>
        <Die face={5} size={34} rotationDegrees={16} style={styles.die} />
      </ScaleIn>
      <AppText role="heading" variant={getTitleVariant(title, isShortWindow)} style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {details}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, paddingVertical: spacing.lg },
  illustration: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: 14,
    marginBottom: spacing.md,
  },
  trophy: { borderRadius: radius.pill, backgroundColor: colors.primary },
  die: { marginTop: 28 },
  text: { textAlign: "center" },
}));
