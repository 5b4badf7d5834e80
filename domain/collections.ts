/** Firestore allows this many values in one `in` or `array-contains-any` filter. */
export const MAX_IN_VALUES = 30;

export function chunk<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) => items.slice(i * size, (i + 1) * size));
}

/** The values that are present, each once, in first-seen order. */
export function distinct<Item>(items: Iterable<Item | null | undefined>): Item[] {
  return [...new Set(items)].filter((item): item is Item => item !== null && item !== undefined);
}

/** Looks up a key that someone else chose. With `record[key]`, "constructor" would be found in every record. */
export function ownValue<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}
