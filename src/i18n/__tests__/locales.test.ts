import { LANGUAGES } from "../languages";
import { LOCALES } from "../locales";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const BRAND_NAME = /yah?tz(ee|y|i)|jatsi|kniffel|\byam['’]?s?\b/i;

/** Returns [key, text] pairs, with nested keys joined by dots. */
function flattenTranslation(translation, keyPrefix = ""): [string, string][] {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, value]]
      : flattenTranslation(value, `${keyPrefix}${key}.`)
  );
}

function getEntries(language) {
  return flattenTranslation(LOCALES[language].translation);
}

function getKeys(language) {
  return getEntries(language).map(([key]) => key);
}

function getPluralKeys(language) {
  return getKeys(language).filter((key) => PLURAL_SUFFIX.test(key));
}

function removePluralSuffixes(keys) {
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, "")))].sort();
}

function getPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

function findMatchingEntries(language, pattern) {
  return getEntries(language).filter(([, text]) => pattern.test(text));
}

describe.each(LANGUAGES.filter((language) => language !== "en"))("%s", (language) => {
  test("has the same keys as en", () => {
    expect(removePluralSuffixes(getKeys(language))).toEqual(removePluralSuffixes(getKeys("en")));
  });

  test("has the same placeholders as en in every key", () => {
    const englishTexts = Object.fromEntries(getEntries("en"));

    for (const [key, text] of getEntries(language)) {
      const englishText = englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX, "_other")];
      expect({ [key]: getPlaceholders(text) }).toEqual({ [key]: getPlaceholders(englishText) });
    }
  });
});

describe.each(LANGUAGES)("%s", (language) => {
  test("has exactly the plural forms that Intl.PluralRules lists", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = removePluralSuffixes(getPluralKeys("en")).flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`)
    );

    expect(getPluralKeys(language).sort()).toEqual(expectedKeys.sort());
  });

  test("has no blank text", () => {
    expect(findMatchingEntries(language, /^\s*$/)).toEqual([]);
  });

  test("has no brand name", () => {
    expect(findMatchingEntries(language, BRAND_NAME)).toEqual([]);
  });
});

test("fr has a no-break space before every colon, semicolon, question and exclamation mark", () => {
  const invalidEntries = findMatchingEntries("fr", /[^\u00a0][:;?!]/).filter(
    ([key]) => !key.startsWith("numbers.")
  );

  expect(invalidEntries).toEqual([]);
});
