export function getAt<T>(items: readonly T[], index: number): T {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

export function replaceAt<T>(items: readonly T[], index: number, replacement: T): T[] {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

export function removeAt<T>(items: readonly T[], index: number): T[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** Returns first, first + step, … up to and including last. */
export function createRange(first: number, last: number, step = 1): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

/** Keeps each item whose key is not yet in seenKeys, and adds that key to seenKeys. */
export function removeDuplicates<T>(
  items: readonly T[],
  getKey: (item: T) => string,
  seenKeys = new Set<string>()
): T[] {
  return items.filter((item) => {
    const key = getKey(item);
    const isNew = !seenKeys.has(key);
    seenKeys.add(key);
    return isNew;
  });
}
