import type { Locale } from '../../../common/enums.js';
import { hasMarker } from '../lexicon/term.js';
import { containsType, isType, type Word, type WordType } from './word.js';

const ASKING_TYPES: WordType[] = ['how_much', 'how_many', 'when', 'opener', 'imperative'];
const TOPIC_TYPES: WordType[] = ['category', 'activity', 'budget', 'balance'];
const PREAMBLE_TYPES: WordType[] = ['opener', 'imperative', 'filler', 'unknown', 'to', 'on', 'one'];
const GOVERNING_TYPES: WordType[] = [
  'on',
  'to',
  'with',
  'see',
  'and',
  'since',
  'before',
  'after',
  'per',
  'most',
  'least',
];

/** English -ing, a French participle, or a Turkish participle or verbal noun: "içtiğim", "binişim". */
const VERB_ENDINGS: Record<Locale, RegExp> = {
  en: /\p{L}{3}ing$/u,
  fr: /\p{Ll}{3}ée?s?$/u,
  tr: /\p{L}(?<!m[ae])(?:[dt][ıiuü][ğg][ıiuü]m\p{L}{0,3}|[ıiuü]ş[ıiuü]m)$/u,
};
const TURKISH_CASE_ENDING = /(?:[dt][ae](?:n|ki)?|l[ae]|y[ae])$/;

/** True when the unknown `word` stands where it cannot narrow the question. */
export function isIgnorableWord(word: Word, words: Word[], language: Locale): boolean {
  if (word !== words[0] && /^\p{Lu}\p{Ll}/u.test(word.text)) {
    return false;
  }
  return (
    isInterjection(word, words, language) ||
    (containsType(words, ...TOPIC_TYPES) &&
      (isTopicVerb(word, words, language) || isDetachedWord(word, words, language)))
  );
}

/** Drops the unknown words between an opener and the question: "could you possibly enlighten me how much". */
export function removePreamble(words: Word[]): Word[] {
  const end = words.findIndex((word) => !isType(word, ...PREAMBLE_TYPES));
  const isPreamble =
    isType(words[0], 'opener', 'imperative') &&
    isType(words[end], 'how_much', 'how_many', 'when', 'what', 'who', 'total');
  return isPreamble
    ? words.filter((word, index) => index >= end || word.type !== 'unknown')
    : words;
}

/** "Oi how much did I spend?". Turkish puts the topic there. */
function isInterjection(word: Word, words: Word[], language: Locale): boolean {
  return (
    language !== 'tr' &&
    word === words[0] &&
    isType(words[1], ...ASKING_TYPES, 'filler') &&
    containsType(words, ...ASKING_TYPES) &&
    containsType(words, 'spend', 'spending', 'earn') &&
    !/^[,:]$/.test(words[1]?.text ?? '')
  );
}

/** In "how much have I guzzled on coffee?", the category leaves the verb only one meaning. */
function isTopicVerb({ text, term }: Word, words: Word[], language: Locale): boolean {
  return (
    (hasMarker(term, 'past', 'present') || VERB_ENDINGS[language].test(text)) &&
    !containsType(words, 'spend', 'earn', 'spending') &&
    containsType(words, 'how_much', 'how_many', 'times', 'when', 'total')
  );
}

/** A word narrows a question beside its topic ("organic groceries"), as an object, or as the thing counted. */
function isDetachedWord(word: Word, words: Word[], language: Locale): boolean {
  const contentWords = words.filter((other) => !isType(other, 'filler', 'one'));
  const index = contentWords.indexOf(word);
  const [previous, next] = [contentWords[index - 1], contentWords[index + 1]];
  const isCounted = isType(words[words.indexOf(word) - 1], 'how_much', 'how_many');
  const isTurkishObject =
    language === 'tr' && (TURKISH_CASE_ENDING.test(word.text) || isType(next, 'on', 'with'));
  return (
    containsType(words, ...ASKING_TYPES) &&
    word.term?.time === undefined &&
    !isType(previous, ...TOPIC_TYPES, ...GOVERNING_TYPES) &&
    !isType(next, ...TOPIC_TYPES, 'day', 'week', 'month', 'year', 'month_name') &&
    !isCounted &&
    !isTurkishObject
  );
}
