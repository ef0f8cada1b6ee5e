import { LOCALES, type Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import { lookUpCachedTerms } from '../lexicon/look-up-cached-terms.js';
import { lookUpTerms } from '../lexicon/look-up-terms.js';
import { listStems, VERB_STEM_SUFFIX } from '../lexicon/stems.js';
import { hasMarker, joinText, type Term } from '../lexicon/term.js';
import type { Token } from '../lexicon/tokenize.js';
import { readNumbers } from '../readers/read-numbers.js';
import { classifyContentTerm, classifyOtherTerm } from './classify-term.js';
import { listKnownNames, matchKnownName } from './match-names.js';
import { getSpelling, matchMisspelling, matchQuestionPhrase, type Match } from './match-phrases.js';
import type { Word, WordType } from './word.js';

const MIN_FOREIGN_WORD_LENGTH = 4;
const MIN_STEM_LENGTH = 4;
const ELIDED_PREFIX = /^(?:qu|[cdjlmst])(?=[aeiouh])/;
const NUMERIC_DATE = /^\d{4}-\d\d-\d\d$|^\d\d?\/\d\d?(?:\/\d{2,4})?$|^\d\d?\.\d\d?\.\d{4}$/;
const PADDING_TYPES: WordType[] = ['filler', 'on', 'to', 'one', 'spend', 'earn', 'receive'];
const QUARTER_CODE = /^[qt]([1-4])$/;

/** Returns the language whose question vocabulary knows the most letters. The locale wins a tie. */
export function detectLanguage(tokens: readonly Token[], locale: Locale): Locale {
  const spellings = tokens.map(getSpelling);
  const countKnownLetters = (language: Locale): number =>
    spellings.filter((_, index) => matchQuestionPhrase(spellings, index, language)).join('').length;
  const letterCounts = {
    en: countKnownLetters('en'),
    fr: countKnownLetters('fr'),
    tr: countKnownLetters('tr'),
  };
  return LOCALES.reduce(
    (best, next) => (letterCounts[next] > letterCounts[best] ? next : best),
    locale,
  );
}

/** Gives each token a role. The longest reading wins, and on a tie a name, then a question phrase. */
export function readWords(
  text: string,
  tokens: readonly Token[],
  language: Locale,
  context: InterpreterContext,
): Word[] {
  const spellings = tokens.map(getSpelling);
  const names = listKnownNames(context);
  const terms = readNumbers(lookUpCachedTerms(text, language, context).terms, language);
  const words: Word[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const term = terms.find(({ start }) => start === token.start);
    const tokenCount = term
      ? tokens.filter(({ start }) => start >= term.start && start < term.end).length
      : 0;
    const content = term && classifyContentTerm(term);
    const isContentUsed =
      content && !isPaddedPhrase(spellings, index, index + tokenCount, language);
    // In "at Target", the preposition selects the merchant over the question word.
    const isMerchant =
      hasMarker(term, 'merchant') && /^(?:at|chez)$/.test(spellings[index - 1] ?? '');
    const [longestMatch] = [
      matchKnownName(tokens, index, names, language),
      isMerchant ? null : negateVerb(matchQuestionPhrase(spellings, index, language), term),
      isContentUsed ? { tokenCount, meanings: [content] } : null,
    ]
      .filter((match) => match !== null)
      .toSorted((a, b) => b.tokenCount - a.tokenCount);
    const isNumberWord = term?.kind === 'number' && token.kind === 'word';
    const match =
      longestMatch ??
      (isNumberWord
        ? { tokenCount, meanings: [{ type: 'number' as const, value: term.number }] }
        : { tokenCount: 1, meanings: readSingleToken(token, language, context) });
    nextIndex = index + match.tokenCount;
    const matchedText = joinText(tokens.slice(index, nextIndex));
    words.push(...match.meanings.map((meaning) => ({ ...meaning, text: matchedText })));
  }
  return markOrdinals(words);
}

/** The prefix of a Turkish verb also matches its negative and its future: "yüzmedim", "koşacağım". */
function negateVerb(match: Match | null, term: Term | undefined): Match | null {
  const isVerb = match?.meanings.every(({ type }) => type === 'activity' || type === 'sleep');
  return match && isVerb && term?.language === 'tr' && hasMarker(term, 'negation', 'plan')
    ? { ...match, meanings: [{ type: 'unsupported' }] }
    : match;
}

/** The lexicon lists some phrases with an article or a verb ("les courses"), which would hide the question phrases inside. */
function isPaddedPhrase(
  spellings: string[],
  start: number,
  end: number,
  language: Locale,
): boolean {
  const first = matchQuestionPhrase(spellings, start, language);
  if (!first?.meanings.every(({ type }) => PADDING_TYPES.includes(type))) {
    return false;
  }
  let index = start + first.tokenCount;
  const hasRest = index < end;
  while (index < end) {
    const match = matchQuestionPhrase(spellings, index, language);
    if (!match) {
      return false;
    }
    index += match.tokenCount;
  }
  return hasRest;
}

function readSingleToken(
  token: Token,
  language: Locale,
  context: InterpreterContext,
): Match['meanings'] {
  const [digits = ''] = token.normalized.split("'");
  if (token.kind === 'number') {
    return [
      NUMERIC_DATE.test(digits)
        ? { type: 'numeric_date', reference: digits }
        : { type: 'number', value: Number(digits) },
    ];
  }
  if (token.kind === 'symbol') {
    return [{ type: 'filler' }];
  }
  const quarter = QUARTER_CODE.exec(digits)?.[1];
  if (quarter) {
    return [{ type: 'number', value: Number(quarter), isOrdinal: true }, { type: 'quarter' }];
  }
  const spelling = getSpelling(token);
  const [term] = lookUpCachedTerms(token.text, language, context).terms;
  return (
    classifyTerm(term) ??
    matchInflectedWord(token, language) ??
    matchForeignWord(spelling) ??
    (language === 'fr' ? matchElidedWord(spelling) : null) ??
    (term?.isKnown ? null : matchMisspelling(spelling, language)?.meanings) ?? [
      { type: 'unknown', term },
    ]
  );
}

function classifyTerm(term: Term | undefined): Match['meanings'] | null {
  const meaning = term && (classifyContentTerm(term) ?? classifyOtherTerm(term));
  return meaning ? [meaning] : null;
}

/** Reads "courue" as "couru", and "ortalamalardan" as "ortalama". */
function matchInflectedWord(
  { normalized }: Token,
  language: Locale,
): Match['meanings'] | undefined {
  const stems = listStems(normalized, language).map(({ stem }) => stem);
  const participles = language === 'fr' ? [normalized.replace(/(?<=[iu])e?s?$/, '')] : [];
  return [...stems, ...participles]
    .filter(
      (stem) =>
        stem.length >= MIN_STEM_LENGTH && stem !== normalized && !stem.endsWith(VERB_STEM_SUFFIX),
    )
    .map(
      (stem) =>
        matchQuestionPhrase([stem], 0, language)?.meanings ??
        (language === 'fr' ? classifyTerm(lookUpTerms(stem, language).terms[0]) : null),
    )
    .find((meanings) => meanings !== null);
}

function matchForeignWord(spelling: string): Match['meanings'] | undefined {
  const languages = spelling.length < MIN_FOREIGN_WORD_LENGTH ? [] : LOCALES;
  return (
    languages
      .map((language) => matchQuestionPhrase([spelling], 0, language)?.meanings)
      // The French "date" asks when, and the borrowed English one does not.
      .find((meanings) => meanings && meanings[0]?.type !== 'when')
  );
}

/** Reads "dhier" as "d'hier". */
function matchElidedWord(spelling: string): Match['meanings'] | null {
  const rest = spelling.replace(ELIDED_PREFIX, '');
  return rest === spelling
    ? null
    : (matchQuestionPhrase([rest], 0, 'fr')?.meanings ??
        classifyTerm(lookUpTerms(rest, 'fr').terms[0]));
}

function markOrdinals(words: Word[]): Word[] {
  return words
    .map((word, index) =>
      words[index + 1]?.type === 'ordinal' ? { ...word, isOrdinal: true } : word,
    )
    .filter(({ type }) => type !== 'ordinal');
}
