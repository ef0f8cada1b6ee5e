import type { Query } from '../../query.js';
import { CALENDAR_UNITS } from '../../../answers/period-math.js';
import type { Filters } from './read-topic.js';
import { containsType, filterByType, isType, type Word, type WordType } from './word.js';

export type Metric = Pick<Query, 'metric' | 'averagePer' | 'groupBy' | 'isAscending'> &
  Partial<Pick<Query, 'measure'>>;

/** The metrics that describe the user's standing and select no records. */
export const STATUS_METRICS = new Set<Query['metric']>([
  'net',
  'balance',
  'budget_left',
  'goal_progress',
  'streak',
  'best_streak',
]);

const PLURAL_WORD = /\p{L}s(?!\p{L})|\p{L}{3}l[ae]r/u;

const GROUP_NOUNS: [WordType, Query['groupBy']][] = [
  ['who', 'person'],
  ['people', 'person'],
  ['places', 'place'],
  ['categories', 'category'],
  ['breakdown', 'category'],
  ['day', 'day'],
  ['month', 'month'],
];

/** Returns null when no word selects a metric, as in the follow-up "and in May?". */
export function readMetric(words: Word[], filters: Filters): Metric | null {
  return (
    readStatusMetric(words, filters) ??
    readRankingMetric(words, filters) ??
    readTimeMetric(words) ??
    readTotalMetric(words, filters)
  );
}

function readStatusMetric(words: Word[], filters: Filters): Metric | null {
  const has = (...types: WordType[]): boolean => containsType(words, ...types);
  const hasPeriod = words.some(({ range }) => range);
  if (has('streak')) {
    return { metric: has('largest') ? 'best_streak' : 'streak' };
  }
  if (has('goal', 'goal_title')) {
    return { metric: 'goal_progress' };
  }
  if (has('budget', 'can_spend')) {
    return { metric: 'budget_left' };
  }
  if (has('net') && !has('balance') && filters.subject !== 'entry' && !filters.category) {
    // "Net income" and "bilan des dépenses" name only one side.
    return has('earn', 'earnings') === has('spend', 'spending') ? { metric: 'net' } : null;
  }
  if (has('remaining') && filters.subject !== 'entry') {
    return {
      metric: (filters.accountId || has('accounts')) && !has('spend') ? 'balance' : 'budget_left',
    };
  }
  const isAboutAccounts = has('have', 'accounts', 'account') || filters.accountId !== undefined;
  const asksAmount = has('how_much', 'how_many', 'money', 'total', 'what');
  return has('balance') || (isAboutAccounts && asksAmount && !filters.subject && !hasPeriod)
    ? { metric: 'balance' }
    : null;
}

function findGroup(words: Word[], filters: Filters): Query['groupBy'] {
  const nouns = words.filter((_, index) => !isType(words[index - 1], 'per', 'one', 'how_many'));
  const group = GROUP_NOUNS.find(([type]) => containsType(nouns, type))?.[1];
  if (group) {
    return group === 'category' && filters.subject === 'entry' ? 'activity' : group;
  }
  if (containsType(words, 'where')) {
    return filters.subject === 'expense' ||
      filters.subject === 'income' ||
      containsType(words, 'money')
      ? 'category'
      : 'place';
  }
  if (containsType(words, 'accounts') && !filters.accountId) {
    return containsType(words, 'most', 'least') ? 'account' : undefined;
  }
  return containsType(words, 'exercise') && containsType(words, 'most', 'least')
    ? 'activity'
    : undefined;
}

function readRankingMetric(words: Word[], filters: Filters): Metric | null {
  const has = (...types: WordType[]): boolean => containsType(words, ...types);
  const isAscending = has('least', 'smallest') || undefined;
  const groupBy = findGroup(words, filters);
  const isRanked = has('most', 'least', 'largest', 'smallest');
  if (groupBy && (isRanked || has('who', 'where', 'breakdown'))) {
    return has('who', 'where') && has('last', 'past')
      ? { metric: 'list' }
      : { metric: 'top', groupBy, isAscending };
  }
  if (
    filters.additionalCategories &&
    has('compare') &&
    words.filter(({ range }) => range).length < 2
  ) {
    return { metric: 'top', groupBy: 'category' };
  }
  if (!isRanked) {
    return null;
  }
  if (has('largest', 'smallest')) {
    return { metric: isAscending ? 'smallest' : 'largest' };
  }
  if (has('when')) {
    return { metric: 'top', groupBy: 'day', isAscending };
  }
  const isNarrow = filters.activityKey ?? filters.measure ?? filters.category ?? filters.searchText;
  if (isNarrow || has('how_much', 'how_many')) {
    return { metric: isAscending ? 'smallest' : 'largest' };
  }
  return {
    metric: 'top',
    groupBy: filters.subject !== 'entry' ? 'category' : has('see') ? 'person' : 'activity',
    isAscending,
  };
}

function readTimeMetric(words: Word[]): Metric | null {
  if (containsType(words, 'first')) {
    return { metric: 'first_time' };
  }
  if (containsType(words, 'when')) {
    return { metric: 'last_time' };
  }
  if (!containsType(words, 'last', 'past')) {
    return null;
  }
  const asksForFigure = containsType(
    words,
    'how_much',
    'how_many',
    'total',
    'spending',
    'distance',
    'what',
  );
  return { metric: asksForFigure && !containsType(words, 'day') ? 'latest' : 'last_time' };
}

function readTotalMetric(words: Word[], filters: Filters): Metric | null {
  const has = (...types: WordType[]): boolean => containsType(words, ...types);
  const findUnitAfter = (...types: WordType[]): WordType | undefined =>
    CALENDAR_UNITS.find((unit) =>
      words.some((word, index) => word.type === unit && isType(words[index - 1], ...types)),
    );
  const perUnit = findUnitAfter('per', 'one', 'average');
  const averagePer =
    perUnit === 'day' || perUnit === 'week' || perUnit === 'month' ? perUnit : undefined;
  const asksCount =
    !filters.measure &&
    (has('times') ||
      totalsSessions(words, filters) ||
      (has('how_many') && !asksForAmount(words, filters)));

  if (averagePer || has('average')) {
    const isPerRecord =
      !averagePer && (has('per') || filters.measure !== undefined || !has('how_many'));
    return {
      metric: 'average',
      averagePer,
      ...(asksCount && !isPerRecord && { measure: 'count' }),
    };
  }
  if (findUnitAfter('how_many') === 'day' && filters.subject === 'entry') {
    return { metric: 'count', measure: 'days' };
  }
  if (asksCount) {
    return { metric: 'count' };
  }
  if (filters.measure === 'mood') {
    return { metric: 'average' };
  }
  if (has('how_much', 'how_many', 'total') || filters.measure) {
    return { metric: 'total' };
  }
  return has('list', 'do') || (has('what') && has('eat', 'exercise', 'notes', 'entries'))
    ? { metric: 'list' }
    : null;
}

/** "Total runs" counts them, whereas "total running" adds up a distance. */
function totalsSessions(words: Word[], { subject }: Filters): boolean {
  return (
    subject === 'entry' &&
    containsType(words, 'total') &&
    !containsType(words, 'how_much') &&
    filterByType(words, 'activity').some(({ text }) => PLURAL_WORD.test(text))
  );
}

/** "Combien de" and "kaç" mean both "how many" and "how much". */
function asksForAmount(words: Word[], filters: Filters): boolean {
  const next = words[words.findIndex(({ type }) => type === 'how_many') + 1];
  const isSingular = filters.subject !== 'entry' && !/[sx]\b/.test(next?.text ?? '');
  const isPaid =
    filters.subject === 'income' || (filters.subject === 'expense' && containsType(words, 'spend'));
  return (
    containsType(words, 'money') ||
    isType(next, 'spend', 'earn') ||
    (!next && filters.subject !== 'entry') ||
    (containsType(words, 'how_much') && (isPaid || isType(next, 'spending') || isSingular))
  );
}
