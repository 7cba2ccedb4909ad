import { getInitial, getLeastUsedColorIndex, normalizeName, validateName } from "../players";

test.each([
  ["outer spaces", "  Ana ", "Ana"],
  ["inner spaces", "Ana   Maria", "Ana Maria"],
  ["a no-break space, a tab and a line break", "Ana\u00a0\tMaria\r\n", "Ana Maria"],
  ["an ideographic space", "山田\u3000花子", "山田 花子"],
  ["a combining accent", "Chloe\u0301", "Chlo\u00e9"],
  ["direction marks", "\u202aAna\u202c\u200e", "Ana"],
  ["an Arabic letter mark", "\u061cعلي", "علي"],
  ["a zero-width space", "A\u200bna", "Ana"],
  ["a byte-order mark", "\ufeffAna", "Ana"],
])("normalizeName normalizes %s", (_, input, expectedName) => {
  expect(normalizeName(input)).toBe(expectedName);
});

test.each(["👩‍👩‍👧", "علی\u200cرضا", "<b>{{name}}</b>", "O’Brien"])(
  "normalizeName keeps %s",
  (name) => {
    expect(normalizeName(name)).toBe(name);
  }
);

describe("validateName", () => {
  test.each(["", "   ", "\n", "\u200b", "\u200d", "\u3164"])("rejects %j as empty", (input) => {
    expect(validateName(input, [])).toBe("empty");
  });

  test.each(["a", "🎲", "李", "e\u0301"])("allows %s 20 times but not 21", (character) => {
    expect(validateName(` ${character.repeat(20)} `, [])).toBeNull();
    expect(validateName(character.repeat(21), [])).toBe("tooLong");
  });

  test.each([
    [" ana ", "Ana"],
    ["CHLOE\u0301", "Chloé"],
    ["STRAUSS", "Strauß"],
    ["ΝΊΚΟΣ", "Νίκος"],
    ["ilker", "İlker"],
    ["o'brien", "O’Brien"],
  ])("rejects %j as a duplicate of %s", (input, name) => {
    expect(validateName(input, [{ name }])).toBe("duplicate");
  });

  test("accepts a name that differs by a diacritic", () => {
    expect(validateName("Åsa", [{ name: "Asa" }])).toBeNull();
  });
});

test.each([
  ["ana", "A"],
  ["élise", "É"],
  ["ßen", "S"],
  ["ольга", "О"],
  ["李明", "李"],
  ["민준", "민"],
  ["علي", "ع"],
  ["किरण", "कि"],
  ["🎲 Dag", "🎲"],
  ["❤️Ana", "❤️"],
  ["👍🏽 Ben", "👍🏽"],
  ["👩‍👩‍👧 Team", "👩‍👩‍👧"],
  ["🇸🇪🇳🇴", "🇸🇪"],
  ["1️⃣ Finn", "1️⃣"],
])("getInitial of %s is %s", (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

test.each([
  [[], 0],
  [[0, 1, 3], 2],
  [[0, 1, 2, 3, 4, 5, 6, 7, 0], 1],
])("getLeastUsedColorIndex of %j is %i", (colorIndexes, expectedIndex) => {
  const players = colorIndexes.map((colorIndex) => ({ colorIndex }));

  expect(getLeastUsedColorIndex(players)).toBe(expectedIndex);
});
