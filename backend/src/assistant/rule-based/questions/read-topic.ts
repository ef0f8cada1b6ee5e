import type { BuiltInCategoryKey } from '../../../categories/built-in-categories.js';
import { normalizeText } from '../../../common/text.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Query } from '../../query.js';
import { hasMarker } from '../lexicon/term.js';
import { findCategoryType, MEASURES } from './read-subject.js';
import {
  containsType,
  filterByType,
  isType,
  listReferences,
  type Word,
  type WordType,
} from './word.js';

export type Filters = Omit<Query, 'metric' | 'subject' | 'period' | 'comparisonPeriod'> & {
  /** Absent when no word says which records are meant. */
  subject?: Query['subject'];
};

const ENTRY_KINDS: [WordType, Query['entryKind']][] = [
  ['exercise', 'activity'],
  ['mood', 'mood'],
  ['mood_name', 'mood'],
  ['health', 'health'],
  ['symptom', 'health'],
  ['eat', 'meal'],
  ['notes', 'note'],
];

const IMPLIED_CATEGORIES: [WordType, BuiltInCategoryKey][] = [
  ['exercise', 'fitness'],
  ['eat', 'eating_out'],
];

const GENERIC_CATEGORIES = new Set(['bills', 'shopping', 'fees']);
const MAX_CATEGORY_COUNT = 5;

/** Drops a plural ending or Turkish suffixes, and keeps the user's accents for the reply. */
function getSearchText({ text, term }: Word): string {
  const stem = term?.stem ?? normalizeText(text);
  const keepsSpelling = normalizeText(text).startsWith(stem) && !stem.endsWith('-');
  return keepsSpelling ? text.slice(0, stem.length) : stem.replace(/-$/, '');
}

export function readEntryFilters(words: Word[]): Filters | null {
  const [activity] = filterByType(words, 'activity');
  const [topic, otherTopic] = filterByType(words, 'item', 'category', 'symptom', 'mood_name');
  // Meetings have no duration, so the most time with someone is the most meetings.
  const measure = containsType(words, 'who', 'people')
    ? undefined
    : MEASURES.find(([type]) => containsType(words, type))?.[1];
  if (otherTopic || (containsType(words, 'distance') && containsType(words, 'spending', 'money'))) {
    return null;
  }
  if (measure?.measure === 'steps' || measure?.measure === 'sleep') {
    return { ...measure, displayUnit: undefined };
  }
  if (activity) {
    // "How many books did I read?" asks for a count that no entry holds.
    const countsTopic = topic && words[words.indexOf(topic) - 1]?.type === 'how_many';
    return countsTopic ? null : { ...measure, activityKey: activity.activityKey };
  }
  const entryKind = ENTRY_KINDS.find(([type]) => containsType(words, type))?.[1];
  const hasCompany = containsType(words, 'person', 'place', 'who');
  if (topic) {
    return {
      ...measure,
      entryKind: entryKind === 'meal' ? undefined : entryKind,
      searchText: getSearchText(topic),
      hasSearchFallback: hasCompany || undefined,
    };
  }
  if (entryKind === 'mood' && !containsType(words, 'how_many', 'times')) {
    return { measure: 'mood' };
  }
  if (hasCompany) {
    return { ...measure, entryKind: entryKind === 'meal' ? undefined : entryKind };
  }
  return {
    ...measure,
    entryKind: entryKind ?? (containsType(words, 'see') ? 'social' : measure && 'activity'),
  };
}

export function readMoneyFilters(
  words: Word[],
  subject: Query['subject'] | undefined,
  context: InterpreterContext,
): Filters | null {
  const categories = listReferences(words, 'category').map((key) =>
    subject === 'income' && key === 'gifts' ? 'gift_income' : key,
  );
  const [item] = filterByType(words, 'item', 'activity');
  const itemCategory = item && getItemCategory(item);
  // "Taxis and trains" names two topics, whereas "Netflix subscription" names one.
  const isList = categories.length > 0 && joinsTopics(words);
  if (item && !(isList && itemCategory) && narrowsCategory(item, categories[0])) {
    const category = findCategoryType(itemCategory, context) === subject ? itemCategory : undefined;
    return category && item.activityKey === 'gym'
      ? { category }
      : { searchText: getSearchText(item), category, hasSearchFallback: category && true };
  }
  if (categories.length === 0) {
    return { category: IMPLIED_CATEGORIES.find(([type]) => containsType(words, type))?.[1] };
  }
  const hasOtherType = categories.some(
    (reference) => findCategoryType(reference, context) !== subject,
  );
  // "How much of my salary went on books?" asks for a share.
  const spendsIncome = subject === 'income' && item?.isObject && containsType(words, 'spend');
  if (hasOtherType || spendsIncome || categories.length >= MAX_CATEGORY_COUNT) {
    return null;
  }
  const [category, ...others] = isList
    ? new Set([...categories, ...(itemCategory ? [itemCategory] : [])])
    : removeGenericCategories(categories);
  return { category, additionalCategories: others.length > 0 ? others : undefined };
}

function joinsTopics(words: Word[]): boolean {
  const isTopic = (word: Word): boolean => isType(word, 'category', 'item', 'activity');
  const span = words.slice(words.findIndex(isTopic), words.findLastIndex(isTopic));
  return containsType(span, 'and', 'compare', 'with', 'what');
}

function getItemCategory({ term, activityKey }: Word): BuiltInCategoryKey | undefined {
  const isLearning = activityKey === 'read' || activityKey === 'study';
  return term?.category ?? (activityKey && (isLearning ? 'education' : 'fitness'));
}

/** "Uber" narrows "taxis" and "water" narrows "bills", but "dinner" only describes "restaurants". */
function narrowsCategory(item: Word, category: string | undefined): boolean {
  const isUmbrella = category === undefined || category === 'bills' || category === 'subscriptions';
  return isUmbrella || hasMarker(item.term, 'merchant') || !getItemCategory(item);
}

/** In "insurance bills" and "clothes shopping", the second category only describes the first. */
function removeGenericCategories(categories: string[]): string[] {
  const specificCategories = categories.filter((key) => !GENERIC_CATEGORIES.has(key));
  return specificCategories.length > 0 ? specificCategories : categories;
}
