import { BUILT_IN_CATEGORIES } from '../../../categories/built-in-categories.js';
import type { CategoryType } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Query } from '../../query.js';
import { hasMarker } from '../lexicon/term.js';
import { containsType, filterByType, type Word, type WordType } from './word.js';

export const MEASURES: [WordType, Pick<Query, 'measure' | 'displayUnit'>][] = [
  ['steps', { measure: 'steps' }],
  ['sleep', { measure: 'sleep' }],
  ['miles', { measure: 'distance', displayUnit: 'miles' }],
  ['distance', { measure: 'distance' }],
  ['hours', { measure: 'duration', displayUnit: 'hours' }],
  ['duration', { measure: 'duration' }],
];

export function findCategoryType(
  reference: string | undefined,
  context: InterpreterContext,
): CategoryType | undefined {
  return (
    BUILT_IN_CATEGORIES.find(({ key }) => key === reference) ??
    context.customCategories.find(({ id }) => id === reference)
  )?.type;
}

/** Decides which records `words` are about. The first test that holds wins. */
export function readSubject(
  words: Word[],
  context: InterpreterContext,
): Query['subject'] | undefined {
  const [topic] = filterByType(words, 'category', 'item');
  const categoryType = findCategoryType(topic?.reference ?? topic?.term?.category, context);
  if (
    containsType(words, ...MEASURES.map(([type]) => type), 'mood', 'mood_name', 'symptom', 'health')
  ) {
    return 'entry';
  }
  const asksActivityCost =
    containsType(words, 'how_much') &&
    !containsType(words, 'how_many') &&
    filterByType(words, 'activity').some(
      ({ isObject, term }) => isObject || hasMarker(term, 'dative'),
    );
  const namesSpending = containsType(words, 'spend', 'spending') || asksActivityCost;
  // "Money received as gifts" is income, though gifts are also an expense.
  if (
    topic?.reference === 'gifts' &&
    containsType(words, 'receive') &&
    containsType(words, 'money')
  ) {
    return 'income';
  }
  // "How much did I make at Acme?" names a payer that no vocabulary has.
  const namesPayer =
    containsType(words, 'receive') &&
    topic?.type === 'item' &&
    !topic.term &&
    topic.isObject &&
    !namesSpending;
  if (containsType(words, 'earn', 'earnings') || categoryType === 'income' || namesPayer) {
    return 'income';
  }
  const isCounted = containsType(
    words,
    'how_many',
    'times',
    'when',
    'who',
    'last',
    'past',
    'first',
  );
  if (namesSpending && !(containsType(words, 'who') && containsType(words, 'see'))) {
    return 'expense';
  }
  const isPastime =
    topic?.term !== undefined &&
    (topic.term.activityKey !== undefined || !categoryType || hasMarker(topic.term, 'pastime'));
  const isMeeting = containsType(words, 'see', 'person', 'place', 'who') && isCounted;
  if (
    containsType(words, 'activity', 'exercise', 'entries', 'notes', 'do') ||
    isMeeting ||
    (isPastime && isCounted)
  ) {
    return containsType(words, 'money') ? 'expense' : 'entry';
  }
  if (containsType(words, 'eat') && (isCounted || !topic) && topic?.type !== 'category') {
    return 'entry';
  }
  if (topic || containsType(words, 'list')) {
    return topic || !containsType(words, 'see') ? 'expense' : 'entry';
  }
  if (containsType(words, 'see')) {
    return 'entry';
  }
  return containsType(words, 'receive') && containsType(words, 'how_much', 'what', 'total')
    ? 'income'
    : undefined;
}
