import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { AppText } from "../../components/AppText";
import { scrollContentStyle } from "../../components/Screen";
import { SectionHeading } from "../../components/SectionHeading";
import { MAX_PLAYERS } from "../../game/players";
import { spacing } from "../../theme/tokens";
import { AddPlayerField } from "./AddPlayerField";
import { DraftPlayerList } from "./DraftPlayerList";
import { RuleSetCards } from "./RuleSetCards";
import { SavedPlayerChips } from "./SavedPlayerChips";
import type { GameDraft } from "./useGameDraft";

// The heading and the first row of saved players, which complete a typed name.
const SUGGESTIONS_HEIGHT = 92;

export function GameDraftForm({ draft }: { draft: GameDraft }): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [fieldBottom, setFieldBottom] = useState(0);
  const [isFieldFocused, setIsFieldFocused] = useState(false);

  // The keyboard shrinks the viewport, and each added player moves the name field down.
  useEffect(() => {
    const y = fieldBottom + (isFieldFocused ? SUGGESTIONS_HEIGHT : spacing.sm) - viewportHeight;
    if (y > 0 && (isFieldFocused || draft.error)) scrollViewRef.current?.scrollTo({ y });
  }, [fieldBottom, viewportHeight, isFieldFocused, draft.error, scrollViewRef]);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={scrollContentStyle}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View onLayout={({ nativeEvent }) => setFieldBottom(nativeEvent.layout.height)}>
        <SectionHeading title={t("common.ruleSet")} isFirst />
        <RuleSetCards value={draft.ruleSet} onChange={draft.setRuleSet} />
        <SectionHeading title={t("newGame.turnOrder")}>
          <AppText variant="label" color="textSecondary">
            {t("newGame.playerLimit", {
              playerCount: draft.players.length,
              maxPlayers: MAX_PLAYERS,
            })}
          </AppText>
        </SectionHeading>
        <View style={styles.players}>
          <DraftPlayerList
            players={draft.players}
            scrollViewRef={scrollViewRef}
            onChange={draft.setPlayers}
          />
          <AddPlayerField draft={draft} onFocusChange={setIsFieldFocused} />
        </View>
      </View>
      <SavedPlayerChips draft={draft} />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  players: { gap: spacing.md },
});
