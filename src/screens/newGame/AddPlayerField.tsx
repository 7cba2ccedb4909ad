import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { NameField } from "../../components/NameField";
import { Touchable } from "../../components/Touchable";
import { createThemedStyles } from "../../theme/theme";
import { MIN_TOUCH_SIZE, radius } from "../../theme/tokens";
import type { GameDraft } from "./useGameDraft";

interface AddPlayerFieldProps {
  draft: GameDraft;
  onFocusChange(isFocused: boolean): void;
}

export function AddPlayerField({ draft, onFocusChange }: AddPlayerFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <NameField
      value={draft.typedName}
      error={draft.error}
      onChangeText={draft.setTypedName}
      onSubmitEditing={draft.addTypedPlayer}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      trailing={
        <Touchable ignoresDoubleTap style={styles.addButton} onPress={draft.addTypedPlayer}>
          <AppText variant="labelStrong">{t("newGame.add")}</AppText>
        </Touchable>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  addButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    margin: 3,
    paddingHorizontal: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
