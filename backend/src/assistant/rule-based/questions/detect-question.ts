import type { Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import { lookUpTerms } from '../lexicon/look-up-terms.js';
import { containsMarker } from '../lexicon/term.js';
import { containsType, isType, type Word, type WordType } from './word.js';

const INTERROGATIVES: WordType[] = ['what', 'when', 'who', 'where'];
const FIGURE_NOUNS: WordType[] = ['total', 'average', 'balance', 'breakdown', 'can_spend'];
const RECORD_NOUNS: WordType[] = [
  'spending',
  'earnings',
  'money',
  'budget',
  'remaining',
  'net',
  'streak',
  'distance',
  'miles',
  'duration',
  'hours',
  'steps',
  'times',
];

/** Decides for a sentence that maps to a query but has no question mark. A log must never pass. */
export function readsAsQuestion(
  text: string,
  words: Word[],
  language: Locale,
  context: InterpreterContext,
): boolean {
  if (
    containsType(words, 'opener', 'overview', 'how_much', 'how_many') ||
    hasInterrogative(words, language)
  ) {
    return true;
  }
  if (containsType(words, 'request')) {
    const isWish =
      isType(words[1], 'to') ||
      (containsType(words, 'compare') && !words.some(({ range }) => range));
    return (
      !isWish && containsType(words, ...FIGURE_NOUNS, 'spending', 'earnings', 'budget', 'largest')
    );
  }
  const { terms } = lookUpTerms(text, language);
  const statesHabit = containsMarker(terms, 'self') && containsMarker(terms, 'habit', 'present');
  if (text.includes('!') || statesHabit || containsMarker(terms, 'intention', 'plan')) {
    return false;
  }
  const reportsEvent = containsMarker(terms, 'past');
  const isFollowUp = Boolean(context.previousTurn?.query) && isType(words[0], 'follow_up', 'and');
  return (isFollowUp && !reportsEvent) || isFigureName(words, language, reportsEvent);
}

function hasInterrogative(words: Word[], language: Locale): boolean {
  // "When I got home I ran" and "c'est lui qui a payé" ask nothing.
  if (containsType(words, 'who')) {
    return (
      language === 'tr' ||
      containsType(words, 'most') ||
      (containsType(words, 'see') && words.some(({ range }) => range))
    );
  }
  if (containsType(words, 'when')) {
    return language === 'tr' || containsType(words, 'last', 'past', 'first', 'most');
  }
  return language === 'en'
    ? isType(words[0], ...INTERROGATIVES) && !isType(words[1], 'one') && words.length > 2
    : containsType(words, ...INTERROGATIVES);
}

/** A phrase with no question word asks for the figure that it names: "coffee spending this month". */
function isFigureName(words: Word[], language: Locale, reportsEvent: boolean): boolean {
  const spansDays = words.some(({ range }) => range && range.from !== range.to);
  if (
    containsType(words, ...FIGURE_NOUNS) ||
    (words.length === 1 && isType(words[0], 'budget', 'streak', 'spending'))
  ) {
    return true;
  }
  if (containsType(words, 'last', 'past')) {
    return language === 'tr' ? !reportsEvent : isType(words[0], 'last', 'past');
  }
  if (containsType(words, 'largest', 'smallest', 'most', 'compare')) {
    // "Best run ever" and "longest run today" are logs.
    const isTimeless =
      !reportsEvent &&
      !containsType(words, 'ever', 'period', 'compare') &&
      containsType(words, 'activity', 'category');
    return (
      spansDays || isTimeless || containsType(words, 'spending', 'earnings', 'categories', 'streak')
    );
  }
  if (containsType(words, 'goal')) {
    // "My goal is a marathon in April" states a goal.
    return (
      !reportsEvent &&
      !containsType(
        words.slice(words.findIndex(({ type }) => type === 'goal')),
        'activity',
        'item',
        'category',
        'to',
        'net',
      )
    );
  }
  if (containsType(words, ...RECORD_NOUNS)) {
    return (
      words.length > 1 &&
      !containsType(words, 'first', 'one') &&
      ((!reportsEvent && !containsType(words, 'spend')) ||
        (spansDays && isType(words[0], ...RECORD_NOUNS)))
    );
  }
  // In "rent 2025", the number may as well be an amount.
  const hasBareYear = words.some(({ type, text }) => type === 'year_period' && text !== '');
  return (
    spansDays &&
    !reportsEvent &&
    !hasBareYear &&
    containsType(words, 'category') &&
    words.every(
      (word) => word.range ?? isType(word, 'category', 'item', 'since', 'between', 'to', 'and'),
    )
  );
}

/** Decides for a sentence that maps to no query. */
export function isUnsupportedQuestion(
  text: string,
  words: Word[],
  hasQuestionMark: boolean,
  language: Locale,
): boolean {
  const asksForFigure = containsType(words, 'how_much', 'how_many');
  if (isType(words[0], 'how_much', 'how_many') && language !== 'tr') {
    return true;
  }
  const hasAmount = containsType(words, 'number');
  if (!hasQuestionMark) {
    const isOpened =
      isType(words[0], 'opener', 'request') &&
      isType(words[1], ...INTERROGATIVES, 'how_much', 'how_many');
    const isAboutRecords =
      asksForFigure &&
      language !== 'en' &&
      containsType(words, 'spend', 'spending', 'earn', 'times');
    return !hasAmount && (isOpened || isAboutRecords);
  }
  // "Can you delete that?" and "lunch 12?" are for the other interpreters.
  const isCommand = containsMarker(
    lookUpTerms(text, language).terms,
    'greeting',
    'thanks',
    'help',
    'correction',
    'deletion',
  );
  const isOpenQuestion = isType(words[0], ...INTERROGATIVES) || isType(words[1], ...INTERROGATIVES);
  return asksForFigure || (!isCommand && (!hasAmount || isOpenQuestion));
}

/** Decides for a coaching phrase with no question mark. Turkish may end with it, as with any verb. */
export function requestsAdvice(words: Word[], language: Locale): boolean {
  // The cues of one phrase share its text.
  const edgeTexts = language === 'tr' ? [words[0]?.text, words.at(-1)?.text] : [words[0]?.text];
  return (
    isType(words[0], 'opener', 'request') ||
    words.some((word) => isType(word, 'advice', 'overview') && edgeTexts.includes(word.text))
  );
}
