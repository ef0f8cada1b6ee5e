/** A smaller change rounds to 0%. */
const MIN_CHANGE_RATIO = 0.005;

export type TrendDirection = 'up' | 'down' | 'flat';

/** `change` is 0.25 for a quarter more than before. */
export function getTrendDirection(change: number): TrendDirection {
  if (Math.abs(change) < MIN_CHANGE_RATIO) {
    return 'flat';
  }
  return change > 0 ? 'up' : 'down';
}
