import type { Player } from "./types";

export const MAX_PLAYERS = 8;
export const MAX_NAME_LENGTH = 20;
export const PLAYER_COLOR_COUNT = 8;

export type NameError = "empty" | "tooLong" | "duplicate";

// Control characters, the soft hyphen, zero-width spaces and direction marks, which pasted text
// can carry. The joiners U+200C and U+200D stay: emoji and some scripts need them.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

// Spaces, joiners, the blank Braille pattern, the Hangul filler and the emoji variation selector.
const BLANK_NAME = /^[\s\u200c\u200d\u2800\u3164\ufe0f]*$/;

// A flag, or one character with its combining marks, skin tone, tags and joined emoji.
const FIRST_GRAPHEME =
  /^(?:[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.)*)/u;

export function normalizeName(input: string): string {
  return input.replace(INVISIBLE_CHARACTERS, "").replace(/\s+/g, " ").trim().normalize("NFC");
}

/** Names with the same key belong to one player. */
export function getNameKey(name: string): string {
  // Upper-casing first folds ß to ss. Turkish İ would lower-case to i with a combining dot.
  // iOS keyboards type ’ where others type '.
  return normalizeName(name).toUpperCase().replaceAll("İ", "I").toLowerCase().replaceAll("’", "'");
}

export function hasDuplicateNames(names: readonly string[]): boolean {
  return new Set(names.map(getNameKey)).size < names.length;
}

export function findByName<T extends { name: string }>(
  players: readonly T[],
  name: string
): T | undefined {
  const nameKey = getNameKey(name);
  return players.find((player) => getNameKey(player.name) === nameKey);
}

/** Returns null when input is a valid name that none of otherPlayers has. */
export function validateName(
  input: string,
  otherPlayers: readonly { name: string }[]
): NameError | null {
  const name = normalizeName(input);
  if (BLANK_NAME.test(name)) return "empty";
  if ([...name].length > MAX_NAME_LENGTH) return "tooLong";
  return findByName(otherPlayers, name) ? "duplicate" : null;
}

export function getInitial(name: string): string {
  return FIRST_GRAPHEME.exec(name.toUpperCase())?.[0] ?? "";
}

export function getLeastUsedColorIndex(players: readonly Pick<Player, "colorIndex">[]): number {
  const useCounts = new Array<number>(PLAYER_COLOR_COUNT).fill(0);
  for (const { colorIndex } of players) useCounts[colorIndex] = (useCounts[colorIndex] ?? 0) + 1;
  return useCounts.indexOf(Math.min(...useCounts));
}
