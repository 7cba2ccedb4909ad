import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { createI18n } from "../i18n/createI18n";
import { findSupportedLanguage, type Language } from "../i18n/languages";
import { useStoreState } from "../store/hooks";
import { ColorSchemeContext } from "../theme/theme";
import { palettes, type ColorScheme } from "../theme/tokens";

function useSelectedColorScheme(): ColorScheme {
  const theme = useStoreState((state) => state.settings.theme);
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  return theme === "system" ? systemScheme : theme;
}

function useSelectedLanguage(): Language {
  const language = useStoreState((state) => state.settings.language);
  const systemLanguage = findSupportedLanguage(useLocales().map((locale) => locale.languageCode));
  return language === "system" ? systemLanguage : language;
}

/** Applies the theme and language settings. Set to "system", each follows the phone live. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const colorScheme = useSelectedColorScheme();
  const language = useSelectedLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    // The native root view shows during rotation and behind the keyboard.
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
        {children}
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
