import { getCalendarRange } from '../../../common/dates.js';
import type { InterpreterContext } from '../../interpreter.js';
import { querySchema, type Query } from '../../query.js';
import { isFaithfulQuery } from './check-query.js';
import { isFollowUp, mergeFollowUp } from './follow-up.js';
import { readFilters } from './read-filters.js';
import { readMetric, STATUS_METRICS, type Metric } from './read-metric.js';
import { combinePeriods, type Periods } from './read-periods.js';
import type { Filters } from './read-topic.js';
import { containsType, type Word, type WordType } from './word.js';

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

/** With no other subject, these words are about spending. */
const MONEY_TYPES: WordType[] = [
  'how_much',
  'money',
  'categories',
  'breakdown',
  'total',
  'largest',
  'smallest',
  'average',
  'compare',
];

const BILL_CATEGORIES = new Set([
  'utilities',
  'internet_phone',
  'insurance',
  'rent',
  'subscriptions',
]);

/** Returns null unless the query accounts for every one of `words`. */
export function buildQuery(words: Word[], context: InterpreterContext): Query | null {
  if (containsType(words, ...UNMAPPED_TYPES)) {
    return null;
  }
  const filters = readFilters(words, context);
  const periods = combinePeriods(words, context.today);
  if (!filters || !periods) {
    return null;
  }
  const metric = readMetric(words, filters);
  const previousQuery = context.previousTurn?.query;
  const query =
    previousQuery && isFollowUp(words, filters, metric)
      ? mergeFollowUp(previousQuery, filters, periods, metric, context.today)
      : createQuery(words, filters, periods, metric, context.today);
  // The schema bounds the length of the names that the user typed.
  const isValid = query !== null && querySchema.safeParse(query).success;
  return isValid && isFaithfulQuery(query, words, context.today) ? query : null;
}

function createQuery(
  words: Word[],
  filters: Filters,
  periods: Periods,
  metric: Metric | null,
  today: string,
): Query | null {
  const subject = filters.subject ?? inferSubject(words, filters, metric);
  // A bare "how much?" refers to something that was not understood.
  if (!subject || (words.length === 1 && containsType(words, 'how_much'))) {
    return null;
  }
  const defaultMetric = subject === 'entry' ? 'count' : 'total';
  const query: Query = {
    ...filters,
    subject,
    ...periods,
    ...(metric ?? { metric: defaultMetric }),
  };
  return asksForLatestBill(query, words)
    ? { ...query, metric: 'latest' }
    : { ...query, period: query.period ?? getDefaultPeriod(query, words, today) };
}

/** "How much is my water bill?" asks for one bill, not for the sum of them all. */
function asksForLatestBill(query: Query, words: Word[]): boolean {
  return (
    query.metric === 'total' &&
    !query.period &&
    query.searchText !== undefined &&
    BILL_CATEGORIES.has(query.category ?? '') &&
    !containsType(words, 'spend', 'spending', 'total', 'ever')
  );
}

function inferSubject(
  words: Word[],
  filters: Filters,
  metric: Metric | null,
): Query['subject'] | null {
  if (metric?.groupBy === 'person' || metric?.groupBy === 'place') {
    return 'entry';
  }
  const isStatus = metric !== null && STATUS_METRICS.has(metric.metric);
  const namesAccount = metric !== null && filters.accountId !== undefined;
  if (isStatus || namesAccount || containsType(words, ...MONEY_TYPES)) {
    return 'expense';
  }
  return (filters.person ?? filters.place) ? 'entry' : null;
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
