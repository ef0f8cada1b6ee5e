/** Returns the element at `fraction` (0 to 1) of the sorted `values`, or 0 when there is none. */
export function getQuantile(values: number[], fraction: number): number {
  const sorted = Float64Array.from(values).toSorted();
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))] ?? 0;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the first item with the highest score. */
export function findMaximum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  return items.toSorted((first, second) => getScore(second) - getScore(first))[0];
}
