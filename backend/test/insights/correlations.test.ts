import { describe, expect, it } from 'vitest';
import { SeededRandom } from '../../dev/demo/seeded-random.js';
import type { Comparison } from '../../src/insights/discoveries/comparisons.js';
import { selectCorrelations } from '../../src/insights/discoveries/correlations.js';
import { runRankSumTest } from '../../src/insights/discoveries/rank-sum-test.js';

const JOURNAL_COUNT = 1000;
const DAY_COUNT = 84;
const MATCHING_DAY_COUNTS = [6, 8, 12, 12, 12, 12, 12, 12, 12, 20, 30, 42];

function drawComparisons(measure: Comparison['measure'], drawValue: () => number): Comparison[] {
  return MATCHING_DAY_COUNTS.map((dayCount) => ({
    kind: 'moodByExercise',
    measure,
    matchingValues: Array.from({ length: dayCount }, drawValue),
    otherValues: Array.from({ length: DAY_COUNT - dayCount }, drawValue),
  }));
}

describe('selectCorrelations', () => {
  it.each<[string, Comparison['measure'], (random: SeededRandom) => number]>([
    ['evenly spread moods', 'mood', (random) => random.drawInteger(1, 5)],
    ['mostly equal moods', 'mood', (random) => (random.drawBoolean(0.85) ? 4 : 2)],
    ['skewed spending', 'spending', (random) => Math.exp(random.drawNumber(5, 11))],
    [
      'rare spending',
      'spending',
      (random) => (random.drawBoolean(0.2) ? random.drawInteger(100, 9000) : 0),
    ],
  ])('accepts a pattern in at most 1% of random journals with %s', (_, measure, drawValue) => {
    const random = new SeededRandom(1234);

    const falsePositives = Array.from({ length: JOURNAL_COUNT }, () =>
      selectCorrelations(drawComparisons(measure, () => drawValue(random))),
    ).filter((correlations) => correlations.length > 0);

    expect(falsePositives.length).toBeLessThanOrEqual(JOURNAL_COUNT / 100);
  });
});

describe('runRankSumTest', () => {
  it('gives the normal approximation for two separated samples', () => {
    // U = 0, with a mean of 18 and a variance of 39, so z = 17.5 / sqrt(39) = 2.802.
    const result = runRankSumTest([1, 2, 3, 4, 5, 6], [7, 8, 9, 10, 11, 12]);

    expect(result).toEqual({ pValue: expect.closeTo(0.005_07, 4), direction: -1 });
  });
});
