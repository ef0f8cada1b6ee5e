import { getCalendarRange } from '../../../common/dates.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Query } from '../../query.js';
import { isFollowUp, mergeFollowUp } from './follow-up.js';
import { readFilters, type Filters } from './read-filters.js';
import { readMetric, STATUS_METRICS, type Metric } from './read-metric.js';
import { combinePeriods } from './read-periods.js';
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
    : {
        ...query,
        period: query.period ?? getDefaultPeriod(query, words, context.today),
      };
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
