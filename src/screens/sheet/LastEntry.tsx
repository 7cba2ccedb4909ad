import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AccessibleGroup } from "../../components/AccessibleGroup";
import { GridText } from "../../components/scoreGrid/GridText";
import { getLastChange } from "../../game/entries";
import type { CurrentGame } from "../../game/types";
import { formatChange } from "../../i18n/gameText";

// A longer name would push the box and its score out of the corner's two lines.
const MAX_CORNER_NAME_LENGTH = 8;

function abbreviateName(name: string): string {
  const codePoints = [...name];
  if (codePoints.length <= MAX_CORNER_NAME_LENGTH) return name;
  return `${codePoints.slice(0, MAX_CORNER_NAME_LENGTH - 2).join("")}…`;
}

/** The change that Undo takes back, for the corner of the grid. */
export function LastEntry({ game }: { game: CurrentGame }): ReactNode {
  const { t } = useTranslation();
  const change = getLastChange(game);
  const describeChange = (playerNames: string[]): string =>
    change ? formatChange(t, playerNames, change) : t("grid.noEntry");
  return (
    <AccessibleGroup label={`${t("grid.lastEntry")}, ${describeChange(game.playerNames)}`}>
      <GridText variant="overline" color="textSecondary" style={styles.heading}>
        {t("grid.lastEntry")}
      </GridText>
      <GridText variant="captionStrong" numberOfLines={2}>
        {describeChange(game.playerNames.map(abbreviateName))}
      </GridText>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  heading: { fontSize: 10 },
});
