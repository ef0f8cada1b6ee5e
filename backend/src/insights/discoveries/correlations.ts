import { mean, median } from 'simple-statistics';
import { describeMoney } from '../../answers/wording/quantities.js';
import { formatNumber } from '../../i18n/format.js';
import type { ReportContext } from '../../reports/report-context.js';
import type { Discovery } from '../insights.dto.js';
import type { Comparison } from './comparisons.js';
import { runRankSumTest } from './rank-sum-test.js';

const MIN_GROUP_SIZE = 6;
/**
 * At most 1% of patternless journals may yield a correlation. The nominal rate is stricter, since
 * the test's normal approximation understates the p-value of heavily tied values.
 */
const FAMILY_WISE_ERROR_RATE = 0.0025;
const MIN_MOOD_DIFFERENCE = 0.4;
const MIN_SPENDING_DIFFERENCE_RATIO = 0.2;

export function hasMinimumSample({ matchingValues, otherValues }: Comparison): boolean {
  return Math.min(matchingValues.length, otherValues.length) >= MIN_GROUP_SIZE;
}

/** Returns the significant comparisons, the strongest first. Each of `comparisons` has the minimum sample. */
export function selectCorrelations(comparisons: Comparison[]): Comparison[] {
  // The Bonferroni correction: the comparisons share one error rate.
  const maxPValue = FAMILY_WISE_ERROR_RATE / comparisons.length;
  return comparisons
    .map((comparison) => ({
      comparison,
      ...runRankSumTest(comparison.matchingValues, comparison.otherValues),
    }))
    .filter(
      ({ comparison, pValue, direction }) =>
        pValue <= maxPValue && hasVisibleEffect(comparison, direction),
    )
    .toSorted((a, b) => a.pValue - b.pValue)
    .map(({ comparison }) => comparison);
}

/** Spending takes the median, since a few large payments dominate its mean. */
function getTypicalValues(comparison: Comparison): [matchingValue: number, otherValue: number] {
  const summarize = comparison.measure === 'mood' ? mean : median;
  return [summarize(comparison.matchingValues), summarize(comparison.otherValues)];
}

/** Whether the figures that the user will read differ clearly, and in the tested `direction`. */
function hasVisibleEffect(comparison: Comparison, direction: number): boolean {
  const [matchingValue, otherValue] = getTypicalValues(comparison);
  const minDifference =
    comparison.measure === 'mood'
      ? MIN_MOOD_DIFFERENCE
      : MIN_SPENDING_DIFFERENCE_RATIO * Math.max(matchingValue, otherValue);
  return (matchingValue - otherValue) * direction > minDifference;
}

export function describeCorrelation(context: ReportContext, comparison: Comparison): Discovery {
  const { translateInsight, locale } = context;
  const { kind, measure, name } = comparison;
  const [matchingValue, otherValue] = getTypicalValues(comparison);
  const formatValue = (value: number): string =>
    measure === 'mood' ? formatNumber(value, locale, 1) : describeMoney(context, value);
  const values = {
    days: translateInsight(`discoveries.days.${kind}`, { name }),
    value: formatValue(matchingValue),
    otherValue: formatValue(otherValue),
  };
  const direction = matchingValue > otherValue ? 'higher' : 'lower';

  return {
    kind,
    text: translateInsight(`discoveries.${measure}.${direction}`, values),
    evidence: translateInsight(`discoveries.${measure}.evidence`, {
      dayCount: comparison.matchingValues.length,
      otherDayCount: comparison.otherValues.length,
    }),
    bars: [
      {
        label: translateInsight(`discoveries.labels.${kind}`, { name }),
        value: matchingValue,
        valueLabel: values.value,
      },
      {
        label: translateInsight('discoveries.labels.otherDays'),
        value: otherValue,
        valueLabel: values.otherValue,
      },
    ],
  };
}
