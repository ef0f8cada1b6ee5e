import { getPrecedingPeriod } from '../../../answers/period-math.js';
import type { Query } from '../../query.js';
import type { Filters } from './read-topic.js';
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
  today: string,
): Query {
  const newFilters = removeUndefined(filters);
  const namesOnlyPastPeriod =
    !metric && Object.keys(newFilters).length === 0 && (periods.period?.to ?? today) < today;
  const query = {
    ...keepContext(previous, filters),
    ...newFilters,
    ...mergePeriods(previous, periods, namesOnlyPastPeriod),
  };
  if (!metric) {
    return query;
  }
  const measure = metric.metric === 'count' ? undefined : query.measure;
  return {
    ...query,
    measure,
    groupBy: undefined,
    averagePer: undefined,
    isAscending: undefined,
    ...metric,
  };
}

/** Returns the part of `previous` that still applies beside the new `filters`. */
function keepContext(previous: Query, filters: Filters): Query {
  const {
    subject = previous.subject,
    category,
    additionalCategories,
    searchText,
    hasSearchFallback,
    activityKey,
    entryKind,
  } = filters;
  if (subject !== previous.subject) {
    return { metric: STATUS_METRICS.has(previous.metric) ? 'total' : previous.metric, subject };
  }
  if ((category ?? searchText ?? activityKey ?? entryKind) === undefined) {
    return previous;
  }
  // Each activity has its own usual quantity, such as kilometres or minutes.
  const measure = subject === 'entry' ? undefined : previous.measure;
  return {
    ...previous,
    category,
    additionalCategories,
    searchText,
    hasSearchFallback,
    activityKey,
    entryKind,
    measure,
  };
}

function mergePeriods(
  previous: Query,
  { period, comparisonPeriod }: Periods,
  namesOnlyPastPeriod: boolean,
): Periods {
  if (!period || !previous.period) {
    return {
      period: period ?? previous.period,
      comparisonPeriod: comparisonPeriod ?? previous.comparisonPeriod,
    };
  }
  // "And compared to May?" keeps the period that was asked about.
  if (comparisonPeriod && comparisonPeriod.from !== previous.period.from) {
    return { period: previous.period, comparisonPeriod };
  }
  // After a question about last month, "and the month before?" counts from that month.
  const isRepeated =
    !comparisonPeriod && period.from === previous.period.from && period.to === previous.period.to;
  return {
    period: isRepeated && namesOnlyPastPeriod ? getPrecedingPeriod(period) : period,
    comparisonPeriod,
  };
}

function removeUndefined<Value extends object>(value: Value): Value {
  return Object.fromEntries(
    Object.entries(value).filter(([, field]) => field !== undefined),
  ) as Value;
}
