export const LANGUAGES = ["en", "sv", "nb", "da", "fi", "de", "nl", "fr", "es"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  sv: "Svenska",
  nb: "Norsk bokmål",
  da: "Dansk",
  fi: "Suomi",
  de: "Deutsch",
  nl: "Nederlands",
  fr: "Français",
  es: "Español",
};

// Phones also report Norwegian as the macrolanguage "no" or as Nynorsk.
const LANGUAGE_ALIASES: Partial<Record<string, Language>> = { no: "nb", nn: "nb" };

/** The first of the phone's preferred languageCodes that the app supports, otherwise English. */
export function findSupportedLanguage(languageCodes: readonly (string | null)[]): Language {
  for (const code of languageCodes) {
    const language =
      LANGUAGES.find((candidate) => candidate === code) ?? LANGUAGE_ALIASES[code ?? ""];
    if (language) return language;
  }
  return "en";
}
