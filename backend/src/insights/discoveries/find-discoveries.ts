import { describeMoney } from '../../answers/wording/quantities.js';
import type { ReportContext } from '../../reports/report-context.js';
import type { Discovery } from '../insights.dto.js';
import { listComparisons } from './comparisons.js';
import { describeCorrelation, hasMinimumSample, selectCorrelations } from './correlations.js';
import { SAMPLE_WEEK_COUNT, type DiscoverySample, type VisitCost } from './discovery-sample.js';
import { findRecordWeeks } from './record-weeks.js';

const MIN_VISIT_COUNT = 4;

/** Returns correlations, then records, then costs. With none of them, it returns the reason. */
export function findDiscoveries(
  context: ReportContext,
  sample: DiscoverySample,
): [Discovery, ...Discovery[]] {
  const comparisons = listComparisons(context, sample).filter(hasMinimumSample);
  const [strongest, ...others] = [
    ...selectCorrelations(comparisons).map((comparison) =>
      describeCorrelation(context, comparison),
    ),
    ...findRecordWeeks(context, sample),
    ...sample.visitCosts.filter(hasKnownCost).map((cost) => describeVisitCost(context, cost)),
  ];
  if (strongest) {
    return [strongest, ...others];
  }
  const kind = comparisons.length === 0 ? 'insufficientData' : 'noPattern';
  return [
    {
      kind,
      text: context.translateInsight(`discoveries.${kind}.text`),
      evidence: context.translateInsight(`discoveries.${kind}.evidence`),
      bars: [],
    },
  ];
}

function hasKnownCost({ visitCount, total }: VisitCost): boolean {
  return visitCount >= MIN_VISIT_COUNT && total.amountMinor > 0 && total.unconvertedCount === 0;
}

function describeVisitCost(
  context: ReportContext,
  { kind, name, visitCount, total }: VisitCost,
): Discovery {
  const values = {
    name,
    visitCount,
    weekCount: SAMPLE_WEEK_COUNT,
    total: describeMoney(context, total.amountMinor),
    average: describeMoney(context, total.amountMinor / visitCount),
  };
  return {
    kind,
    text: context.translateInsight(`discoveries.${kind}.text`, values),
    evidence: context.translateInsight(`discoveries.${kind}.evidence`, values),
    bars: [],
  };
}
