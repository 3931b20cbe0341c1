/** The first item with the lowest score. */
export function lowestBy<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.min(...scores))];
}

/** Drops the gaps from a list built with `condition && item`. */
export function present<T>(items: readonly (T | null | undefined | false | '')[]): T[] {
  return items.filter((item): item is T => Boolean(item));
}

export function recordOf<K extends string, V>(keys: readonly K[], value: (key: K) => V) {
  return Object.fromEntries(keys.map((key) => [key, value(key)])) as Record<K, V>;
}
