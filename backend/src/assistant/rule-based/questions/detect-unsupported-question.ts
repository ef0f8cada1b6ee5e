import type { Locale } from '../../../common/enums.js';
import { lookUpTerms } from '../lexicon/look-up-terms.js';
import { containsMarker } from '../lexicon/term.js';
import { INTERROGATIVES } from './detect-question.js';
import { containsType, isType, type Word } from './word.js';

const TURKISH_QUESTION_PARTICLE = /^m[ıiuü]/iu;

/** Decides for a sentence that maps to no query. A question must not be saved as a record. */
export function isUnsupportedQuestion(
  text: string,
  words: Word[],
  hasQuestionMark: boolean,
  language: Locale,
): boolean {
  if (isType(words[0], 'how_much', 'how_many') && language !== 'tr') {
    return true;
  }
  const asksForFigure = containsType(words, 'how_much', 'how_many');
  const hasAmount = containsType(words, 'number');
  const isQuestion = hasQuestionMark
    ? asksForFigure || !hasAmount || containsType(words.slice(0, 2), 'opener', ...INTERROGATIVES)
    : hasQuestionSyntax(text, words, language);
  // "Can you delete that?" and "how are you?" are for the other interpreters.
  return isQuestion && (asksForFigure || !isConversation(text, language));
}

function hasQuestionSyntax(text: string, words: Word[], language: Locale): boolean {
  const isOpened =
    (isType(words[0], 'opener', 'can_spend') && !isType(words[1], 'list')) ||
    (isType(words[0], 'imperative', 'request') &&
      isType(words[1], 'opener', 'how_much', 'how_many', ...INTERROGATIVES));
  if (containsType(words, 'number')) {
    // Only English marks a question by word order, and a second clause may be a log.
    return (
      language === 'en' && !/[,;:] /.test(text) && (isOpened || containsType(words, 'how_many'))
    );
  }
  const isAboutRecords =
    containsType(words, 'how_much', 'how_many') &&
    containsType(words, 'spend', 'spending', 'earn', 'times', 'have');
  const lastWord = words.at(-1);
  const endsInQuestionWord =
    isType(lastWord, 'how_much') ||
    (language === 'tr' &&
      isType(lastWord, 'what') &&
      TURKISH_QUESTION_PARTICLE.test(lastWord?.text ?? ''));
  const isLog = language !== 'en' && /[,;:] /.test(text);
  return (
    (isOpened && !isLog) ||
    endsInQuestionWord ||
    namesFigure(text, words, language) ||
    (isAboutRecords && language !== 'en')
  );
}

/** "Acme account balance" and "Q3 total outlay ex VAT" name a figure and report no event. */
function namesFigure(text: string, words: Word[], language: Locale): boolean {
  const namesBalance = containsType(words, 'balance') && containsType(words, 'accounts', 'bank');
  const namesTotal =
    containsType(words, 'total', 'average') &&
    containsType(words, 'spending', 'earnings', 'category') &&
    words.some(({ range }) => range && range.from !== range.to);
  return (
    (namesBalance || namesTotal) &&
    !containsMarker(lookUpTerms(text, language).terms, 'self', 'past')
  );
}

function isConversation(text: string, language: Locale): boolean {
  const { terms } = lookUpTerms(text, language);
  return containsMarker(terms, 'greeting', 'thanks', 'help', 'correction', 'deletion');
}
