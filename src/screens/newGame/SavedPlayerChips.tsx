import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { SectionHeading } from "../../components/SectionHeading";
import { Touchable } from "../../components/Touchable";
import { getNameKey } from "../../game/players";
import { useStoreState } from "../../store/hooks";
import { createThemedStyles } from "../../theme/theme";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../theme/tokens";
import type { GameDraft } from "./useGameDraft";

const MAX_CHIP_COUNT = 30;

/** The saved players who are not in the draft. A typed name narrows them to its completions. */
export function SavedPlayerChips({ draft }: { draft: GameDraft }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const savedPlayers = useStoreState((state) => state.players);
  const typedKey = getNameKey(draft.typedName);
  const candidates = savedPlayers.filter(
    (player) => !draft.players.includes(player) && getNameKey(player.name).startsWith(typedKey)
  );

  function addSavedPlayer(name: string): void {
    if (draft.addPlayer(name)) draft.setTypedName("");
  }

  if (candidates.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("newGame.savedPlayers")} />
      <View style={styles.chips}>
        {candidates.slice(0, MAX_CHIP_COUNT).map(({ id, name, colorIndex }) => (
          <Touchable
            key={id}
            aria-label={t("newGame.addPlayer", { name })}
            ignoresDoubleTap
            style={styles.chip}
            onPress={() => addSavedPlayer(name)}
          >
            <Avatar name={name} colorIndex={colorIndex} size={28} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <Icon name="add" size={18} color="textSecondary" />
          </Touchable>
        ))}
        {candidates.length > MAX_CHIP_COUNT && (
          <AppText variant="label" color="textSecondary">
            {t("newGame.moreSavedPlayers")}
          </AppText>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  chip: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1, fontSize: 14 },
}));
