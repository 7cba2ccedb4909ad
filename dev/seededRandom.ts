import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";
import { getAt } from "../src/game/arrays";

export interface SeededRandom {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<T>(items: readonly T[]): T;
  /** An id in the form of a version 4 UUID. */
  createId(): string;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const pickInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: (items) => getAt(items, pickInteger(0, items.length - 1)),
    createId: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => pickInteger(0, 15).toString(16)),
  };
}
