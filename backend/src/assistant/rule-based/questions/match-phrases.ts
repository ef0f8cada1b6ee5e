import type { Locale } from '../../../common/enums.js';
import { tokenize, type Token } from '../lexicon/tokenize.js';
import { splitPhrases } from '../lexicon/vocabulary.js';
import type { QuestionVocabulary } from './cues.js';
import { ENGLISH_QUESTION_VOCABULARY } from './vocabulary/en.js';
import { FRENCH_QUESTION_VOCABULARY } from './vocabulary/fr.js';
import { TURKISH_QUESTION_VOCABULARY } from './vocabulary/tr.js';
import type { Word } from './word.js';

/** The words that a run of tokens stands for. */
export interface Match {
  tokenCount: number;
  meanings: Omit<Word, 'text'>[];
}

interface Phrase {
  parts: { spelling: string; isPrefix: boolean }[];
  meanings: Match['meanings'];
}

const INDEX_KEY_LENGTH = 2;
const MIN_MISSPELLING_LENGTH = 4;

const PHRASE_LISTS: Record<Locale, Phrase[]> = {
  en: compilePhrases(ENGLISH_QUESTION_VOCABULARY),
  fr: compilePhrases(FRENCH_QUESTION_VOCABULARY),
  tr: compilePhrases(TURKISH_QUESTION_VOCABULARY),
};

const PHRASES: Record<Locale, Map<string, Phrase[]>> = {
  en: indexPhrases(PHRASE_LISTS.en, INDEX_KEY_LENGTH),
  fr: indexPhrases(PHRASE_LISTS.fr, INDEX_KEY_LENGTH),
  tr: indexPhrases(PHRASE_LISTS.tr, INDEX_KEY_LENGTH),
};

/** By the first letter only, because a typing error may be in the second. */
const ONE_WORD_PHRASES: Record<Locale, Map<string, Phrase[]>> = {
  en: indexOneWordPhrases(PHRASE_LISTS.en),
  fr: indexOneWordPhrases(PHRASE_LISTS.fr),
  tr: indexOneWordPhrases(PHRASE_LISTS.tr),
};

/** People leave apostrophes out, so "what's" and "whats" have one spelling. */
export function getSpelling(token: Token): string {
  return token.normalized.replaceAll("'", '');
}

function parsePhrase(phrase: string): Phrase['parts'] {
  const tokens = tokenize(phrase);
  return tokens.flatMap((token, index) =>
    token.text === '*'
      ? []
      : [{ spelling: getSpelling(token), isPrefix: tokens[index + 1]?.text === '*' }],
  );
}

/** Sorts the phrases by token count, then by letter count, so that the first match is the most specific. */
function compilePhrases({ cues, categories, activities, ordinals }: QuestionVocabulary): Phrase[] {
  const groups = [
    ...cues.map(([types, phrases]) => ({ phrases, meanings: types.map((type) => ({ type })) })),
    ...categories.map(([keys, phrases]) => ({
      phrases,
      meanings: keys.map((reference) => ({ type: 'category' as const, reference })),
    })),
    ...activities.map(([activityKey, phrases]) => ({
      phrases,
      meanings: [{ type: 'activity' as const, activityKey }],
    })),
    ...ordinals.map(([value, phrases]) => ({
      phrases,
      meanings: [{ type: 'number' as const, value, isOrdinal: true }],
    })),
  ];
  const countLetters = ({ parts }: Phrase): number =>
    parts.reduce((count, { spelling }) => count + spelling.length, 0);
  return groups
    .flatMap(({ phrases, meanings }) =>
      splitPhrases(phrases).map((phrase) => ({ parts: parsePhrase(phrase), meanings })),
    )
    .toSorted((a, b) => b.parts.length - a.parts.length || countLetters(b) - countLetters(a));
}

/** Groups `phrases` by their first `keyLength` letters, in the same order. */
function indexPhrases(phrases: Phrase[], keyLength: number): Map<string, Phrase[]> {
  const phrasesByKey = new Map<string, Phrase[]>();
  for (const phrase of phrases) {
    const key = phrase.parts[0]?.spelling.slice(0, keyLength) ?? '';
    phrasesByKey.set(key, [...(phrasesByKey.get(key) ?? []), phrase]);
  }
  return phrasesByKey;
}

function indexOneWordPhrases(phrases: Phrase[]): Map<string, Phrase[]> {
  return indexPhrases(
    phrases.filter(({ parts }) => parts.length === 1),
    1,
  );
}

export function matchQuestionPhrase(
  spellings: readonly string[],
  index: number,
  language: Locale,
): Match | null {
  const phrase = PHRASES[language]
    .get(spellings[index]?.slice(0, INDEX_KEY_LENGTH) ?? '')
    ?.find(({ parts }) =>
      parts.every(({ spelling, isPrefix }, offset) => {
        const actual = spellings[index + offset];
        return isPrefix ? actual?.startsWith(spelling) : actual === spelling;
      }),
    );
  return phrase ? { tokenCount: phrase.parts.length, meanings: phrase.meanings } : null;
}

/** Returns the one-word phrase that `spelling` mistypes by one letter, or writes with fewer vowels. */
export function matchMisspelling(spelling: string, language: Locale): Match | null {
  if (spelling.length < MIN_MISSPELLING_LENGTH) {
    return null;
  }
  const phrase = ONE_WORD_PHRASES[language]
    .get(spelling.charAt(0))
    ?.find(({ parts: [part] }) => part && isMisspelling(spelling, part.spelling));
  return phrase ? { tokenCount: 1, meanings: phrase.meanings } : null;
}

function removeVowels(spelling: string): string {
  return spelling.replaceAll(/[aeiou]/g, '');
}

// In a short word, a substituted letter too often makes another real word.
function isMisspelling(actual: string, expected: string): boolean {
  const index = actual.split('').findIndex((letter, position) => letter !== expected[position]);
  if (index < 1 || expected.length < MIN_MISSPELLING_LENGTH) {
    return false;
  }
  const prefix = actual.slice(0, index);
  const rest = actual.slice(index);
  const isSwap = `${prefix}${rest.charAt(1)}${rest.charAt(0)}${rest.slice(2)}` === expected;
  const isDoubled = prefix.endsWith(rest.charAt(0)) && prefix + rest.slice(1) === expected;
  const isDropped = expected.length > 5 && prefix + expected.slice(index + 1) === actual;
  const isSubstituted = expected.length > 6 && rest.slice(1) === expected.slice(index + 1);
  const isAbbreviated =
    actual.length < expected.length - 1 &&
    removeVowels(actual) === removeVowels(expected) &&
    removeVowels(expected).length > 3;
  return isSwap || isDoubled || isDropped || isSubstituted || isAbbreviated;
}
