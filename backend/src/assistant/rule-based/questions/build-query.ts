import { getCalendarRange } from '../../../common/dates.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Query } from '../../query.js';
import { readFilters, type Filters } from './read-filters.js';
import { readMetric, type Metric } from './read-metric.js';
import { combinePeriods, type Periods } from './read-periods.js';
import { containsType, isType, type Word, type WordType } from './word.js';

const UNMAPPED_TYPES: WordType[] = [
  'unknown',
  'unsupported',
  'number',
  'numeric_date',
  'quarter',
  'half',
  'before_last',
  'end',
  'saving',
];
const STATUS_METRICS = new Set<Query['metric']>([
  'net',
  'balance',
  'budget_left',
  'goal_progress',
  'streak',
  'best_streak',
]);

/** Returns null unless the query accounts for every one of `words`. */
export function buildQuery(words: Word[], context: InterpreterContext): Query | null {
  const filters = readFilters(words, context);
  const periods = combinePeriods(words, context.today);
  if (!filters || !periods || containsType(words, ...UNMAPPED_TYPES)) {
    return null;
  }
  const metric = readMetric(words, filters);
  const previousQuery = context.previousTurn?.query;
  if (previousQuery && isFollowUp(words, filters, metric)) {
    return mergeFollowUp(previousQuery, filters, periods, metric);
  }
  const subject = filters.subject ?? inferSubject(words, filters, metric);
  if (!subject) {
    return null;
  }
  const defaultMetric = subject === 'entry' ? 'count' : 'total';
  const query: Query = {
    ...filters,
    subject,
    ...periods,
    ...(metric ?? { metric: defaultMetric }),
  };
  if (query.metric === 'top' && query.groupBy === 'category') {
    query.comparisonPeriod = undefined;
  }
  return leavesWordsUnused(query, words, context.today)
    ? null
    : removeUndefined({
        ...query,
        period: query.period ?? getDefaultPeriod(query, words, context.today),
      });
}

function inferSubject(
  words: Word[],
  filters: Filters,
  metric: Metric | null,
): Query['subject'] | null {
  if (!metric) {
    return (filters.person ?? filters.place)
      ? 'entry'
      : containsType(words, 'compare', 'money')
        ? 'expense'
        : null;
  }
  if (STATUS_METRICS.has(metric.metric)) {
    return 'expense';
  }
  if (metric.groupBy === 'person' || metric.groupBy === 'place') {
    return 'entry';
  }
  const isAboutMoney =
    containsType(words, 'how_much', 'money', 'categories', 'breakdown') ||
    filters.accountId !== undefined;
  if (isAboutMoney || containsType(words, 'total', 'largest', 'smallest', 'average')) {
    return 'expense';
  }
  return (filters.person ?? filters.place) ? 'entry' : null;
}

/** Some words have a meaning only for some metrics. */
function leavesWordsUnused(query: Query, words: Word[], today: string): boolean {
  const isStatus = STATUS_METRICS.has(query.metric);
  const hasStrayUnit = words.some(
    (word, index) =>
      isType(word, 'day', 'week', 'month', 'year') &&
      !(
        word.type === query.groupBy ||
        word.type === query.averagePer ||
        (word.type === 'day' && query.measure === 'days')
      ) &&
      !(
        isStatus ||
        (query.metric === 'last_time' && word.type === 'day' && isType(words[index - 1], 'what'))
      ),
  );
  const comparesTypes =
    !isStatus &&
    containsType(words, 'earn', 'earnings') &&
    containsType(words, 'spending', 'spend') &&
    containsType(words, 'and', 'compare');
  const isPastBalance =
    query.metric === 'balance' && query.period !== undefined && query.period.to < today;
  const hasUnusedFilter =
    isStatus &&
    query.metric !== 'goal_progress' &&
    (query.person ?? query.place ?? query.activityKey) !== undefined;
  const countsGroups =
    query.metric !== 'top' &&
    (containsType(words, 'places', 'categories') ||
      words.some((word, index) => word.type === 'people' && isType(words[index - 1], 'how_many')));
  const isExclamation =
    containsType(words, 'mood_name', 'symptom') &&
    !containsType(words, 'how_many', 'times', 'when', 'opener');
  return (
    hasStrayUnit ||
    comparesTypes ||
    isPastBalance ||
    hasUnusedFilter ||
    countsGroups ||
    isExclamation
  );
}

/** "How much on taxis?" is about this month, as the Money screen is. A rarer subject covers all records. */
function getDefaultPeriod(query: Query, words: Word[], today: string): Query['period'] {
  const isAllTime =
    containsType(words, 'ever', 'start') ||
    (containsType(words, 'total') && query.category !== undefined);
  const isRareSubject =
    query.subject === 'entry' || (query.person ?? query.place ?? query.searchText) !== undefined;
  const isMonthly =
    ['total', 'count', 'list', 'net'].includes(query.metric) ||
    query.groupBy === 'category' ||
    query.averagePer === 'day';
  return isMonthly && !isAllTime && !isRareSubject ? getCalendarRange(today, 'month') : undefined;
}

/** A follow-up leaves out the subject or the metric: "and in May?", "how many times?", "peki kahve?". */
function isFollowUp(words: Word[], filters: Filters, metric: Metric | null): boolean {
  if (metric && STATUS_METRICS.has(metric.metric)) {
    return false;
  }
  const isMarked = isType(words[0], 'follow_up', 'and') || isType(words.at(-1), 'follow_up');
  const hasVerb = containsType(words, 'spend', 'earn', 'see', 'opener');
  return isMarked
    ? !(metric && hasVerb && words.some(({ range }) => range))
    : !filters.subject && !hasVerb && !metric?.groupBy;
}

function mergeFollowUp(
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
