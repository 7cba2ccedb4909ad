import { findSupportedLanguage, LANGUAGES } from "../languages";

describe("findSupportedLanguage", () => {
  test.each(LANGUAGES)("accepts the code %s", (language) => {
    expect(findSupportedLanguage([language])).toBe(language);
  });

  test("returns the first supported code in preference order", () => {
    expect(findSupportedLanguage(["ja", "fr", "sv"])).toBe("fr");
  });

  test.each(["no", "nn"])("maps the Norwegian code %s to nb", (code) => {
    expect(findSupportedLanguage([code, "en"])).toBe("nb");
  });

  test("skips a null code", () => {
    expect(findSupportedLanguage([null, "de"])).toBe("de");
  });

  test("returns en when no code is supported", () => {
    expect(findSupportedLanguage(["ja", "pt"])).toBe("en");
  });

  test("returns en for an empty list", () => {
    expect(findSupportedLanguage([])).toBe("en");
  });
});
