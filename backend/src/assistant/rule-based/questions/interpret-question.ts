import { getCalendarRange } from '../../../common/dates.js';
import type { Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Operation } from '../../operations.js';
import { tokenize } from '../lexicon/tokenize.js';
import { buildQuery } from './build-query.js';
import { readsAsQuestion, requestsAdvice } from './detect-question.js';
import { isUnsupportedQuestion } from './detect-unsupported-question.js';
import { removePreamble } from './ignorable-words.js';
import { readCoachingTopic } from './read-coaching-topic.js';
import { reducePeriods } from './read-periods.js';
import { readUnknownWords } from './read-unknown-words.js';
import { detectLanguage, readWords } from './read-words.js';
import { containsType, isType, type Word } from './word.js';

const MAX_TOKEN_COUNT = 50;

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
    removePreamble(readWords(sentenceText, tokens, language, context)),
    language,
    context,
  );
  const words = readPeriodWords(allWords, language, context.today);
  const hasQuestionMark = tokens.some(({ text }) => text === '?');
  if (containsType(words, 'command')) {
    return null;
  }
  if (containsType(words, 'help') && words.length === 1) {
    return [{ operation: 'respond', intent: 'help' }];
  }

  const topic = readCoachingTopic(words);
  if (topic && (hasQuestionMark || requestsAdvice(words, language))) {
    return [{ operation: 'give_coaching', topic }];
  }
  const query =
    containsType(words, 'advice') && !containsType(words, 'how_much')
      ? null
      : buildQuery(words, context);
  if (query && (hasQuestionMark || readsAsQuestion(sentenceText, words, language, context))) {
    return [{ operation: 'run_query', query }];
  }
  return isUnsupportedQuestion(sentenceText, words, hasQuestionMark, language)
    ? [{ operation: 'respond', intent: 'unsupported_question' }]
    : null;
}

function removeFunctionWords(words: Word[]): Word[] {
  return words
    .filter(({ type }) => type !== 'filler')
    .map((word, index, all) => ({ ...word, isObject: isType(all[index - 1], 'on') }))
    .filter(({ type }) => type !== 'on');
}

function readPeriodWords(allWords: Word[], language: Locale, today: string): Word[] {
  const words = reducePeriods(removeFunctionWords(allWords), { today, language })
    // The answer to "top 3" already names the runners-up.
    .filter((word, index, all) => !(word.type === 'number' && isType(all[index - 1], 'most')));
  const isRanking = containsType(words, 'most', 'least')
    ? !containsType(words, 'who', 'where', 'categories', 'people', 'places')
    : containsType(words, 'largest', 'smallest') &&
      !containsType(words, 'spending', 'earnings', 'activity', 'category', 'item');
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
