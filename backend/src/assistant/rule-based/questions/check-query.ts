import { CALENDAR_UNITS } from '../../../answers/period-math.js';
import type { Query } from '../../query.js';
import { STATUS_METRICS } from './read-metric.js';
import { containsType, filterByType, isType, type Word } from './word.js';

/** Some words have a meaning only for some metrics. Ignoring one would answer another question. */
export function isFaithfulQuery(query: Query, words: Word[], today: string): boolean {
  // "How many pesos in a dollar?" is about exchange rates.
  if (
    filterByType(words, 'money').length > 1 &&
    !containsType(words, 'spend', 'spending', 'earn')
  ) {
    return false;
  }
  if (STATUS_METRICS.has(query.metric)) {
    return !hasIgnoredFilter(query, today);
  }
  return !(
    hasStrayUnit(query, words) ||
    comparesIncomeWithSpending(words) ||
    countsGroups(query, words) ||
    namesUnknownAccount(query, words) ||
    isExclamation(words)
  );
}

/** "My balance yesterday", "my budget with Sam". */
function hasIgnoredFilter(query: Query, today: string): boolean {
  if (query.metric === 'goal_progress') {
    return false;
  }
  const isPastBalance =
    query.metric === 'balance' && query.period !== undefined && query.period.to < today;
  const ignoresCategory = query.metric !== 'budget_left' && query.category !== undefined;
  return (
    isPastBalance ||
    ignoresCategory ||
    (query.person ?? query.place ?? query.activityKey ?? query.searchText) !== undefined
  );
}

/** "Per year" and "which week" name a unit that no query divides or ranks by. */
function hasStrayUnit(query: Query, words: Word[]): boolean {
  const usesDay = query.measure === 'days' || query.metric === 'last_time';
  const usedUnits = [query.groupBy, query.averagePer, usesDay ? 'day' : undefined];
  return CALENDAR_UNITS.some((unit) => containsType(words, unit) && !usedUnits.includes(unit));
}

/** In "how much is in my Acme account?", "Acme" is no merchant. */
function namesUnknownAccount(query: Query, words: Word[]): boolean {
  return (
    query.searchText !== undefined &&
    containsType(words, 'accounts') &&
    !containsType(words, 'spend', 'spending', 'earn', 'earnings')
  );
}

function comparesIncomeWithSpending(words: Word[]): boolean {
  return (
    containsType(words, 'earn', 'earnings') &&
    containsType(words, 'spend', 'spending') &&
    containsType(words, 'and', 'compare')
  );
}

/** "How many people did I see?" counts people, not entries. */
function countsGroups(query: Query, words: Word[]): boolean {
  const countsPeople = words.some(
    (word, index) => word.type === 'people' && isType(words[index - 1], 'how_many'),
  );
  return query.metric !== 'top' && (countsPeople || containsType(words, 'places', 'categories'));
}

/** "Ne güzel bir gün" has a question word and asks nothing. */
function isExclamation(words: Word[]): boolean {
  return (
    containsType(words, 'mood_name', 'symptom') &&
    !containsType(words, 'how_many', 'times', 'when', 'opener')
  );
}
