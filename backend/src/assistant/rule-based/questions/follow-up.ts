import type { Query } from '../../query.js';
import type { Filters } from './read-filters.js';
import { STATUS_METRICS, type Metric } from './read-metric.js';
import type { Periods } from './read-periods.js';
import { containsType, isType, type Word } from './word.js';

/** A follow-up leaves out the subject or the metric: "and in May?", "how many times?", "peki kahve?". */
export function isFollowUp(words: Word[], filters: Filters, metric: Metric | null): boolean {
  if (metric && STATUS_METRICS.has(metric.metric)) {
    return false;
  }
  const isMarked = isType(words[0], 'follow_up', 'and') || isType(words.at(-1), 'follow_up');
  const hasVerb = containsType(words, 'spend', 'earn', 'see', 'opener');
  return isMarked
    ? !(metric && hasVerb && words.some(({ range }) => range))
    : !filters.subject && !hasVerb && !metric?.groupBy;
}

export function mergeFollowUp(
  previous: Query,
  filters: Filters,
  periods: Periods,
  metric: Metric | null,
): Query {
  const { category, additionalCategories, searchText, hasSearchFallback, activityKey, entryKind } =
    filters;
  const hasNewTopic = (category ?? searchText ?? activityKey ?? entryKind) !== undefined;
  const hasNewSubject = filters.subject !== undefined && filters.subject !== previous.subject;
  const keepsMetric = !(hasNewSubject && STATUS_METRICS.has(previous.metric));
  const base: Query = hasNewSubject
    ? {
        metric: keepsMetric ? previous.metric : 'total',
        subject: previous.subject,
        period: previous.period,
      }
    : {
        ...previous,
        ...(hasNewTopic && {
          category,
          additionalCategories,
          searchText,
          hasSearchFallback,
          activityKey,
          entryKind,
        }),
      };
  if (activityKey && activityKey !== previous.activityKey) {
    // Each activity has its own usual quantity, such as kilometres or minutes.
    base.measure = undefined;
  }
  const comparesWithPrevious =
    periods.comparisonPeriod &&
    previous.period &&
    periods.comparisonPeriod.from !== previous.period.from &&
    !metric;
  return removeUndefined({
    ...base,
    ...removeUndefined(filters),
    ...(periods.period && { comparisonPeriod: undefined, ...periods }),
    ...(comparesWithPrevious && { period: previous.period }),
    ...(metric && { groupBy: undefined, averagePer: undefined, isAscending: undefined, ...metric }),
    ...(metric?.metric === 'count' && { measure: metric.measure }),
  });
}

function removeUndefined<Value extends object>(value: Value): Value {
  return Object.fromEntries(
    Object.entries(value).filter(([, field]) => field !== undefined),
  ) as Value;
}
