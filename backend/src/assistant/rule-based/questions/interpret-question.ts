import { getCalendarRange } from '../../../common/dates.js';
import type { Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Operation } from '../../operations.js';
import { lookUpTerms } from '../lexicon/look-up-terms.js';
import { containsMarker } from '../lexicon/term.js';
import { tokenize } from '../lexicon/tokenize.js';
import { buildQuery } from './build-query.js';
import { readCoachingTopic } from './read-coaching-topic.js';
import { reducePeriods } from './read-periods.js';
import { readUnknownWords } from './read-unknown-words.js';
import { detectLanguage, readWords } from './read-words.js';
import { containsType, isType, type Word, type WordType } from './word.js';

const MAX_TOKEN_COUNT = 50;
const INTERROGATIVES: WordType[] = ['what', 'when', 'who', 'where'];
/** Nouns that make a verbless phrase a request: "coffee spending this month". */
const FIGURE_NOUNS: WordType[] = [
  'total',
  'average',
  'largest',
  'smallest',
  'most',
  'balance',
  'breakdown',
  'can_spend',
  'compare',
];
const RECORD_NOUNS: WordType[] = [
  'spending',
  'earnings',
  'budget',
  'goal',
  'streak',
  'distance',
  'miles',
  'duration',
  'hours',
  'steps',
  'times',
  'remaining',
  'net',
];

/** Returns null when `sentenceText` is not a question. */
export function interpretQuestion(
  sentenceText: string,
  context: InterpreterContext,
): Operation[] | null {
  const tokens = tokenize(sentenceText);
  if (tokens.length > MAX_TOKEN_COUNT) {
    return null;
  }
  const language = detectLanguage(tokens, context.locale);
  const allWords = readUnknownWords(
    readWords(sentenceText, tokens, language, context),
    language,
    context,
  );
  const words = readPeriodWords(allWords, language, context.today);
  const hasQuestionMark = tokens.some(({ text }) => text === '?');
  if (containsType(words, 'help') && words.length === 1) {
    return [{ operation: 'respond', intent: 'help' }];
  }

  const topic = readCoachingTopic(words);
  if (
    topic &&
    (hasQuestionMark ||
      isType(language === 'tr' ? words.at(-1) : words[0], 'advice', 'overview', 'opener', 'saving'))
  ) {
    return [{ operation: 'give_coaching', topic }];
  }
  const query =
    containsType(words, 'advice') && !containsType(words, 'how_much')
      ? null
      : buildQuery(words, context);
  if (query && (hasQuestionMark || readsAsQuestion(words, language, context))) {
    return [{ operation: 'run_query', query }];
  }
  return isUnsupportedQuestion(sentenceText, words, hasQuestionMark, language)
    ? [{ operation: 'respond', intent: 'unsupported_question' }]
    : null;
}

function readPeriodWords(allWords: Word[], language: Locale, today: string): Word[] {
  const words = reducePeriods(
    allWords.filter((word) => !isType(word, 'filler', 'on')),
    { today, language },
  )
    // The answer to "top 3" already names the runners-up.
    .filter((word, index, all) => !(word.type === 'number' && isType(all[index - 1], 'most')));
  const isRanking = containsType(words, 'most', 'least')
    ? !containsType(words, 'who', 'where', 'categories', 'people', 'places')
    : containsType(words, 'largest', 'smallest') &&
      !containsType(words, 'spending', 'earnings', 'activity', 'category');
  if (isRanking || words.some(({ range }) => range)) {
    return words;
  }
  // A unit with no modifier is the current one: "spending for the week", "les dépenses du mois".
  return words.map((word, index) =>
    (word.type === 'week' ||
      word.type === 'month' ||
      word.type === 'year' ||
      word.type === 'day') &&
    !isType(words[index - 1], 'per', 'one', 'what', 'how_many', 'average')
      ? { ...word, type: 'period', range: getCalendarRange(today, word.type) }
      : word,
  );
}

/** Decides for a sentence that maps to a query but has no question mark. */
function readsAsQuestion(
  words: Word[],
  language: Locale,
  { previousTurn }: InterpreterContext,
): boolean {
  if (containsType(words, 'opener', 'how_much', 'how_many')) {
    return true;
  }
  if (isType(words[0], 'follow_up', ...INTERROGATIVES)) {
    return !isSubordinateClause(words, language);
  }
  const hasLateInterrogative =
    language === 'tr'
      ? containsType(words, ...INTERROGATIVES)
      : isType(words.at(-1), ...INTERROGATIVES);
  if (hasLateInterrogative || containsType(words, ...FIGURE_NOUNS)) {
    return true;
  }
  if (containsType(words, 'last', 'past')) {
    return language === 'tr' || isType(words[0], 'last', 'past');
  }
  const reportsEvent = containsType(
    words,
    'first',
    'earn',
    'receive',
    'see',
    'eat',
    'list',
    'sleep',
    'mood',
    'mood_name',
    'person',
  );
  if (containsType(words, ...RECORD_NOUNS)) {
    return !containsType(words, 'first', 'receive', 'one');
  }
  const spansDays = words.some(({ range }) => range && range.from !== range.to);
  const isFollowUp =
    previousTurn?.query !== null && previousTurn !== null && isType(words[0], 'and');
  const hasVerb = containsType(words, 'spend') || containsType(words, 'list', 'activity');
  return isFollowUp
    ? !hasVerb
    : spansDays &&
        !reportsEvent &&
        !hasVerb &&
        words.length === 2 &&
        containsType(words, 'category');
}

function isUnsupportedQuestion(
  text: string,
  words: Word[],
  hasQuestionMark: boolean,
  language: Locale,
): boolean {
  if (isType(words[0], 'how_much', 'how_many')) {
    return true;
  }
  const asksForFigure = containsType(words, 'how_much', 'how_many');
  const hasAmount = containsType(words, 'number');
  if (!hasQuestionMark) {
    const isOpened = isType(words[0], 'opener') && isType(words[1], ...INTERROGATIVES);
    return (
      !hasAmount &&
      (isOpened ||
        (asksForFigure &&
          language !== 'en' &&
          containsType(words, 'spend', 'spending', 'earn', 'times')))
    );
  }
  if (asksForFigure) {
    return true;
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
  return !isCommand && (!hasAmount || isType(words[0], 'opener', ...INTERROGATIVES));
}

/** "When I got home I ran" and "c'est lui qui a payé" ask nothing. */
function isSubordinateClause(words: Word[], language: Locale): boolean {
  if (containsType(words, 'who')) {
    return !containsType(words, 'see', 'most', 'with');
  }
  return language === 'en' && isType(words[0], 'when') && !containsType(words, 'last', 'first');
}
