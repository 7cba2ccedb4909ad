import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { MAX_NAME_LENGTH, MAX_PLAYERS, type NameError } from "../game/players";
import { ColorSchemeContext, createThemedStyles, useColors } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";
import { typography } from "../theme/typography";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

export type NameFieldError = NameError | "tooManyPlayers" | "noPlayers";

interface NameFieldProps extends TextInputProps {
  error: NameFieldError | null;
  trailing?: ReactNode;
}

function ErrorMessage({ error }: { error: NameFieldError }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t(`nameField.${error}`, { maxLength: MAX_NAME_LENGTH, maxPlayers: MAX_PLAYERS });
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="error-outline" size={18} color="negative" />
      <AppText role="alert" variant="label" color="negative" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

export function NameField({ error, trailing, ...props }: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View>
      <View style={[styles.field, error !== null && styles.invalidField]}>
        <TextInput
          aria-label={t("nameField.label")}
          placeholder={t("nameField.placeholder")}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={use(ColorSchemeContext)}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          style={styles.input}
          {...props}
        />
        {trailing}
      </View>
      {error && <ErrorMessage error={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sheet,
  },
  invalidField: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 20,
    borderRadius: radius.sheet,
    fontFamily: typography.label.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  error: {
    flexDirection: "row",
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
  },
  errorText: { flex: 1 },
}));
