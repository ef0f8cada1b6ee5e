import { countDays } from '../../../answers/period-math.js';
import type { Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import { lookUpCachedTerms } from '../lexicon/look-up-cached-terms.js';
import { containsMarker, hasMarker, type Term } from '../lexicon/term.js';
import { containsType, isType, type Word, type WordType } from './word.js';

export const INTERROGATIVES: WordType[] = ['what', 'when', 'who', 'where'];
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

const TOPIC_PHRASE_TYPES: WordType[] = [
  'category',
  'item',
  'activity',
  'since',
  'between',
  'to',
  'and',
  'spend',
  'earn',
  'receive',
];
const MAX_MONTH_DAY_COUNT = 31;

/** Decides for a sentence that maps to a query but has no question mark. A log must never pass. */
export function readsAsQuestion(
  text: string,
  words: Word[],
  language: Locale,
  context: InterpreterContext,
): boolean {
  if (
    containsType(words, 'opener', 'overview', 'how_much', 'how_many') ||
    isType(words[0], 'imperative') ||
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
  const { terms } = lookUpCachedTerms(text, language, context);
  if (text.includes('!') || isStatement(terms, words)) {
    return false;
  }
  const reportsEvent = containsMarker(terms, 'past');
  const isFollowUp = Boolean(context.previousTurn?.query) && isType(words[0], 'follow_up', 'and');
  // Nobody logs one event for a whole year, so "rent paid this year" has a participle.
  const hasFiniteVerb =
    reportsEvent &&
    (containsMarker(terms, 'self') ||
      !spansLongPeriod(words) ||
      isType(words[0], 'spend', 'earn', 'receive'));
  return (isFollowUp && !reportsEvent) || isFigureName(words, language, hasFiniteVerb);
}

/** A habit, a plan, a feeling or a description, however many question words it has. */
function isStatement(terms: Term[], words: Word[]): boolean {
  const startsWithSubject = hasMarker(terms[0], 'self') && terms[0]?.language !== 'tr';
  const statesHabit = containsMarker(terms, 'self')
    ? containsMarker(terms, 'habit', 'present')
    : containsMarker(terms, 'habit') && containsMarker(terms, 'copula');
  const namesFavorite =
    containsType(words, 'most') &&
    isType(words.at(-1), 'place', 'person') &&
    !containsType(words, 'with');
  const ratesDay =
    containsType(words, 'average') &&
    words.every(
      (word) => isType(word, 'average', 'day') || (word.range && countDays(word.range) === 1),
    );
  return (
    startsWithSubject ||
    statesHabit ||
    namesFavorite ||
    ratesDay ||
    containsMarker(terms, 'intention', 'plan', 'feel')
  );
}

function spansLongPeriod(words: Word[]): boolean {
  return (
    containsType(words, 'since') ||
    words.some(({ range }) => range && countDays(range) > MAX_MONTH_DAY_COUNT)
  );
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
    ? isType(words.at(-1), 'what') ||
        (isType(words[0], ...INTERROGATIVES) && !isType(words[1], 'one') && words.length > 2)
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
      ((!reportsEvent && (spansDays || !containsType(words, 'spend'))) ||
        (spansDays && isType(words[0], ...RECORD_NOUNS)))
    );
  }
  return spansDays && !reportsEvent && isTopicWithPeriod(words);
}

/** "Groceries since October", "runs this year". */
function isTopicWithPeriod(words: Word[]): boolean {
  // In "rent 2025", the number may as well be an amount.
  const hasBareYear = words.some(({ type, text }) => type === 'year_period' && text !== '');
  const statesHabit = containsType(words, 'activity') && containsType(words, 'since');
  return (
    !hasBareYear &&
    !statesHabit &&
    (containsType(words, 'category') || spansLongPeriod(words)) &&
    words.every((word) => word.range ?? isType(word, ...TOPIC_PHRASE_TYPES))
  );
}

/** Decides for a coaching phrase with no question mark. Turkish may end with it, as with any verb. */
export function requestsAdvice(words: Word[], language: Locale): boolean {
  // The cues of one phrase share its text.
  const edgeTexts = language === 'tr' ? [words[0]?.text, words.at(-1)?.text] : [words[0]?.text];
  return (
    isType(words[0], 'opener', 'imperative', 'request') ||
    (!containsType(words, 'person') &&
      words.some((word) => isType(word, 'advice', 'overview') && edgeTexts.includes(word.text)))
  );
}
