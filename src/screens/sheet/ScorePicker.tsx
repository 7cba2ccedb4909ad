import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { PlayerAvatar } from "../../components/Avatar";
import { BottomSheet, type BottomSheetControl } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { ExtraFiveStepper } from "../../components/scoreGrid/ExtraFiveStepper";
import { getAt } from "../../game/arrays";
import { getBoxValue, getMaxExtraFives } from "../../game/column";
import { isExtraFiveBox, type BoxDef } from "../../game/ruleSets";
import { EXTRA_FIVE_POINTS } from "../../game/score";
import type { Sheet } from "../../game/types";
import { joinText } from "../../i18n/gameText";
import { spacing } from "../../theme/tokens";
import { ValueTiles } from "./ValueTiles";

interface ScorePickerProps extends BottomSheetControl {
  game: Sheet;
  playerIndex: number;
  box: BoxDef;
  /** null clears the box. */
  onSelect(value: number | null): void;
  onExtraFiveStep(delta: 1 | -1): void;
}

export function ScorePicker({
  game,
  playerIndex,
  box,
  onSelect,
  onExtraFiveStep,
  ...control
}: ScorePickerProps): ReactNode {
  const { t } = useTranslation();
  // The picker keeps its content while it slides out over the changed game.
  const [{ ruleSet, playerIds, playerNames, columns, activeIndex }] = useState(game);
  const { extraFiveCount } = getAt(game.columns, playerIndex);

  const name = getAt(playerNames, playerIndex);
  const column = getAt(columns, playerIndex);
  const value = getBoxValue(column, box.key);
  const maxExtraFives = isExtraFiveBox(ruleSet, box.key) ? getMaxExtraFives(ruleSet, column) : 0;
  const currentValueText = value !== null && t("picker.currentValue", { value });

  return (
    <BottomSheet
      title={joinText([name, t(`boxes.${box.key}`)])}
      subtitle={joinText([currentValueText, t(`scoringRules.${box.ruleKey}`)], " ")}
      leading={<PlayerAvatar playerId={getAt(playerIds, playerIndex)} name={name} size={40} />}
      {...control}
    >
      {value === null && playerIndex !== activeIndex && (
        <View style={styles.row}>
          <Icon name="info-outline" size={18} color="primary" />
          <AppText variant="labelStrong" color="primary" style={styles.text}>
            {t("picker.otherTurn", { name: getAt(playerNames, activeIndex) })}
          </AppText>
        </View>
      )}
      <ValueTiles box={box} selectedValue={value} onSelect={onSelect} />
      {maxExtraFives > 0 && (
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t("rules.extraFiveTitle")}</AppText>
            <AppText variant="label" color="textSecondary">
              {extraFiveCount} × {EXTRA_FIVE_POINTS}
            </AppText>
          </View>
          <ExtraFiveStepper
            isLarge
            playerName={name}
            count={extraFiveCount}
            maxCount={maxExtraFives}
            onStep={onExtraFiveStep}
          />
        </View>
      )}
      {value !== null && (
        <Button
          variant="destructive"
          icon="backspace"
          label={t("picker.clear")}
          onPress={() => onSelect(null)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
