// Hermes lacks Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import type { Language } from "./languages";
import { LOCALES, type Translation } from "./locales";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: LOCALES[language].translation } },
    initAsync: false,
    // Text components draw strings literally, so HTML escaping would show up in names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
