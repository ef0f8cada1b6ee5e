import { errorFunction, sum } from 'simple-statistics';

/** With fewer values that differ from the most frequent one, the normal approximation is unusable. */
const MIN_NON_MODAL_COUNT = 10;
const CONTINUITY_CORRECTION = 0.5;

export interface RankSumResult {
  /** Two-sided. */
  pValue: number;
  /** 1 when the values of `first` tend to be the larger ones, -1 when the smaller, else 0. */
  direction: number;
}

/**
 * The Mann–Whitney U test, with a correction for ties. It reads ranks, so one outlier such as a
 * rent payment cannot create a pattern.
 */
export function runRankSumTest(first: number[], second: number[]): RankSumResult {
  const values = [...first, ...second];
  const tieCounts = [...new Set(values)].map(
    (value) => values.filter((other) => other === value).length,
  );
  const valueCount = values.length;
  if (valueCount - Math.max(0, ...tieCounts) < MIN_NON_MODAL_COUNT) {
    return { pValue: 1, direction: 0 };
  }

  let centeredU = 0;
  for (const firstValue of first) {
    for (const secondValue of second) {
      centeredU += Math.sign(firstValue - secondValue) / 2;
    }
  }
  const tieCorrection =
    sum(tieCounts.map((count) => count ** 3 - count)) / (valueCount * (valueCount - 1));
  const variance = ((first.length * second.length) / 12) * (valueCount + 1 - tieCorrection);
  const zScore = Math.max(0, Math.abs(centeredU) - CONTINUITY_CORRECTION) / Math.sqrt(variance);
  return { pValue: 1 - errorFunction(zScore / Math.SQRT2), direction: Math.sign(centeredU) };
}
