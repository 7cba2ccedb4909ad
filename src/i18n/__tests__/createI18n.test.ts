import { createI18n } from "../createI18n";

test.each(["{{box}}", "{{name}}", "$t(common.back)", "$&", "<b>"])(
  "the name %s is interpolated literally",
  (name) => {
    const { t } = createI18n("en");

    expect(t("grid.filledCell", { name, box: "Threes", value: 9 })).toBe(`${name}, Threes, 9`);
  }
);

test.each([
  ["en", 0, "0 games"],
  ["en", 1, "1 game"],
  ["de", 1200, "1.200 Spiele"],
  ["fi", 2, "2 peliä"],
  ["fr", 0, "0 partie"],
  ["fr", 2, "2 parties"],
  ["fr", 1_000_000, "1\u202f000\u202f000 de parties"],
  ["es", 0, "0 partidas"],
  ["es", 1_000_000, "1.000.000 de partidas"],
])("%s pluralizes a count of %d as %s", (language, count, expectedText) => {
  expect(createI18n(language).t("common.gameCount", { count })).toBe(expectedText);
});

test.each([
  ["de", "9 Siege in 24 Spielen"],
  ["fi", "9 voittoa 24 pelissä"],
])(
  "stats.record in %s has playedCount in the required grammatical case",
  (language, expectedText) => {
    const { t } = createI18n(language);
    const wins = t("stats.winCount", { count: 9 });
    const games = t("stats.playedCount", { count: 24 });

    expect(t("stats.record", { wins, games })).toBe(expectedText);
  }
);
