import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "../../components/Card";
import { StackHeader } from "../../components/headers";
import { MenuRow } from "../../components/MenuRow";
import { RadioIcon } from "../../components/RadioIcon";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { LANGUAGE_NAMES } from "../../i18n/languages";
import { LANGUAGE_SETTINGS } from "../../storage/schemas";
import { useActions, useStoreState } from "../../store/hooks";

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const language = useStoreState((state) => state.settings.language);
  return (
    <Screen>
      <StackHeader title={t("settings.language")} />
      <ScreenScrollView>
        <View role="radiogroup" aria-label={t("settings.language")}>
          <ListCard>
            {LANGUAGE_SETTINGS.map((option) => (
              <MenuRow
                key={option}
                role="radio"
                aria-checked={option === language}
                label={option === "system" ? t("settings.systemLanguage") : LANGUAGE_NAMES[option]}
                trailing={<RadioIcon isSelected={option === language} />}
                onPress={() => updateSettings({ language: option })}
              />
            ))}
          </ListCard>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
