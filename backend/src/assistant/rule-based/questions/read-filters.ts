import { ACCOUNT_KINDS } from '../../../common/enums.js';
import { normalizeText } from '../../../common/text.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Query } from '../../query.js';
import { hasMarker } from '../lexicon/term.js';
import { findCategoryType, MEASURES, readSubject } from './read-subject.js';
import { containsType, filterByType, type Word, type WordType } from './word.js';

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

const MAX_NAME_LENGTH = 80;
const MAX_CATEGORY_COUNT = 5;

/** Returns null when `words` name more than one query can filter by. */
export function readFilters(words: Word[], context: InterpreterContext): Filters | null {
  const [person, place, goalId] = (['person', 'place', 'goal_title'] as const).map((type) =>
    listReferences(words, type),
  );
  const accountIds = listAccountIds(words, context);
  const topics = filterByType(words, 'item', 'symptom', 'mood_name');
  const activityKeys = new Set(
    filterByType(words, 'activity').map(({ activityKey }) => activityKey),
  );
  if (
    !accountIds ||
    [person, place, accountIds, topics, [...activityKeys]].some((list) => list && list.length > 1)
  ) {
    return null;
  }
  const subject = readSubject(words, context);
  const filters =
    subject === 'entry' ? readEntryFilters(words) : readMoneyFilters(words, subject, context);
  if (!filters || (subject === 'entry' && accountIds.length > 0)) {
    return null;
  }
  return {
    ...filters,
    subject,
    person: person?.[0]?.slice(0, MAX_NAME_LENGTH),
    place: place?.[0]?.slice(0, MAX_NAME_LENGTH),
    accountId: accountIds[0],
    goalId: goalId?.[0],
  };
}

function listReferences(words: Word[], type: WordType): string[] {
  return [...new Set(filterByType(words, type).flatMap(({ reference }) => reference ?? []))];
}

/** Returns null when the user has no account of a kind that `words` name. */
function listAccountIds(words: Word[], { accounts }: InterpreterContext): string[] | null {
  const namedIds = listReferences(words, 'account');
  const kinds = ACCOUNT_KINDS.filter((kind) => containsType(words, kind));
  if (namedIds.length > 0 && !containsType(words, 'and')) {
    return namedIds;
  }
  const kindIds = accounts.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id);
  return kinds.length > 0 && kindIds.length === 0 ? null : [...new Set([...namedIds, ...kindIds])];
}

/** Drops a plural ending or Turkish suffixes, and keeps the user's accents for the reply. */
function getSearchText({ text, term }: Word): string {
  const stem = term?.stem ?? normalizeText(text);
  const keepsSpelling = normalizeText(text).startsWith(stem) && !stem.endsWith('-');
  return (keepsSpelling ? text.slice(0, stem.length) : stem.replace(/-$/, '')).slice(
    0,
    MAX_NAME_LENGTH,
  );
}

function readEntryFilters(words: Word[]): Filters | null {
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

function readMoneyFilters(
  words: Word[],
  subject: Query['subject'] | undefined,
  context: InterpreterContext,
): Filters | null {
  const categories = listReferences(words, 'category').map((key) =>
    subject === 'income' && key === 'gifts' ? 'gift_income' : key,
  );
  const [item] = filterByType(words, 'item', 'activity');
  const itemCategory =
    item?.term?.category ??
    (item?.activityKey && (item.activityKey === 'read' ? 'education' : 'fitness'));
  if (categories.length > 0) {
    // "Taxi rides" names one topic twice, whereas "taxis and trains" names two.
    const listsItem = itemCategory && containsType(words, 'and', 'compare');
    const [category, ...additionalCategories] = removeGenericCategory(
      listsItem ? [...categories, itemCategory] : categories,
      words,
    );
    const hasOtherType = categories.some(
      (reference) => findCategoryType(reference, context) !== subject,
    );
    if (hasOtherType || categories.length >= MAX_CATEGORY_COUNT) {
      return null;
    }
    const narrowsCategory =
      item &&
      !listsItem &&
      (!itemCategory ||
        hasMarker(item.term, 'merchant') ||
        categories[0] === 'bills' ||
        categories[0] === 'subscriptions');
    if (!narrowsCategory) {
      return {
        category,
        additionalCategories: additionalCategories.length > 0 ? additionalCategories : undefined,
      };
    }
  }
  if (!item) {
    return containsType(words, 'exercise')
      ? { category: 'fitness' }
      : { ...(containsType(words, 'eat') && { category: 'eating_out' }) };
  }
  const category = findCategoryType(itemCategory, context) === subject ? itemCategory : undefined;
  if (category && item.activityKey === 'gym') {
    return { category };
  }
  return {
    searchText: getSearchText(item),
    category,
    hasSearchFallback: category ? true : undefined,
  };
}

/** In "insurance bills" and "food shopping", the second category only describes the first. */
function removeGenericCategory(categories: string[], words: Word[]): string[] {
  const specificCategories = categories.filter(
    (key) => key !== 'bills' && key !== 'shopping' && key !== 'fees',
  );
  return [
    ...new Set(
      specificCategories.length === 0 || containsType(words, 'and', 'compare')
        ? categories
        : specificCategories,
    ),
  ];
}
