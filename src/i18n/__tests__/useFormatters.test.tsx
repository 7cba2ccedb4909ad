import { renderHook } from "@testing-library/react-native";
import { format } from "date-fns/format";
import { I18nextProvider } from "react-i18next";
import { createI18n } from "../createI18n";
import { LOCALES } from "../locales";
import { useFormatters } from "../useFormatters";

// Local noon, so that the calendar date is the same in every time zone.
const TIMESTAMP = new Date(2026, 9, 5, 12).toISOString();

function renderFormatters(language) {
  const i18n = createI18n(language);
  const { result } = renderHook(useFormatters, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
  return result.current;
}

describe.each([
  ["en", "5 Oct", "5 Oct 2026", "October 2026"],
  ["sv", "5 okt.", "5 okt. 2026", "oktober 2026"],
  ["nb", "5. okt.", "5. okt. 2026", "oktober 2026"],
  ["da", "5. okt.", "5. okt. 2026", "oktober 2026"],
  ["fi", "5.10.", "5.10.2026", "lokakuu 2026"],
  ["de", "5. Okt.", "5. Okt. 2026", "Oktober 2026"],
  ["nl", "5 okt.", "5 okt. 2026", "oktober 2026"],
  ["fr", "5 oct.", "5 oct. 2026", "octobre 2026"],
  ["es", "5 oct", "5 oct 2026", "octubre de 2026"],
])("dates in %s", (language, expectedDay, expectedDate, expectedMonth) => {
  test(`dayPattern gives ${expectedDay}`, () => {
    const { translation, dateLocale } = LOCALES[language];

    expect(format(TIMESTAMP, translation.dates.dayPattern, { locale: dateLocale })).toBe(
      expectedDay
    );
  });

  test(`formatDate returns ${expectedDate}`, () => {
    expect(renderFormatters(language).formatDate(TIMESTAMP)).toBe(expectedDate);
  });

  test(`formatMonth returns ${expectedMonth}`, () => {
    expect(renderFormatters(language).formatMonth(TIMESTAMP)).toBe(expectedMonth);
  });
});

describe.each([
  ["en", "12,345", "16.7", "38%"],
  ["sv", "12\u00a0345", "16,7", "38\u00a0%"],
  ["nb", "12\u00a0345", "16,7", "38\u00a0%"],
  ["da", "12.345", "16,7", "38\u00a0%"],
  ["fi", "12\u00a0345", "16,7", "38\u00a0%"],
  ["de", "12.345", "16,7", "38\u00a0%"],
  ["nl", "12.345", "16,7", "38%"],
  ["fr", "12\u202f345", "16,7", "38\u00a0%"],
  ["es", "12.345", "16,7", "38\u00a0%"],
])("numbers in %s", (language, expectedCount, expectedAverage, expectedPercent) => {
  test("formatCount groups thousands", () => {
    expect(renderFormatters(language).formatCount(12_345)).toBe(expectedCount);
  });

  test("formatAverage rounds to one decimal", () => {
    expect(renderFormatters(language).formatAverage(50 / 3)).toBe(expectedAverage);
  });

  test("formatPercent rounds to an integer percentage", () => {
    expect(renderFormatters(language).formatPercent(9 / 24)).toBe(expectedPercent);
  });
});

test("formatAverage keeps one decimal for an integer", () => {
  expect(renderFormatters("en").formatAverage(25)).toBe("25.0");
});
