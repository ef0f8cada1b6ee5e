import { type Locale, LOCALES } from '../../../common/enums.js';
import { SHARED_VOCABULARY, VOCABULARIES } from '../vocabulary/vocabularies.js';
import type { Marker } from './markers.js';
import { isFirstName } from './names.js';
import { buildPhraseIndex, matchPhrase, type PhraseMatch, type WordForms } from './phrase-index.js';
import { getStemSpelling, listStems } from './stems.js';
import { joinText, type Term } from './term.js';
import { type Token, tokenize } from './tokenize.js';
import { inferVerbMarkers, parseDetachedSuffix } from './turkish-suffixes.js';

export interface Lookup {
  /** The language of most of the words. The locale wins a tie. */
  language: Locale;
  terms: Term[];
}

interface Candidate extends PhraseMatch {
  /** Absent for the shared vocabulary. */
  language?: Locale;
  /** The language whose endings were tried. */
  inflection: Locale;
}

/** A shorter stem is too often an unrelated word of another language. */
const MIN_FOREIGN_STEM_LENGTH = 4;
const LOCALE_VOTES = 1.5;
const ENGLISH_PAST = /..[^e]ed$/;
const FRENCH_FUTURE_OR_CONDITIONAL = /...[eid]r(?:ai[st]?|ions|ont)$/;

const SHARED_INDEX = buildPhraseIndex(SHARED_VOCABULARY, listUnpunctuatedVariants);
const INDEXES = {
  en: buildPhraseIndex(VOCABULARIES.en, listUnpunctuatedVariants),
  fr: buildPhraseIndex(VOCABULARIES.fr, listUnpunctuatedVariants),
  tr: buildPhraseIndex(VOCABULARIES.tr, listCompoundVariants),
};

/** Looks every token of `text` up in all three languages and keeps the longest phrases. */
export function lookUpTerms(text: string, locale: Locale): Lookup {
  const tokens = tokenize(text);
  const candidatesByToken = listCandidates(tokens);
  const votes = countVotes(tokens, candidatesByToken, locale);
  const language = LOCALES.reduce((best, next) => (votes[next] > votes[best] ? next : best));
  const terms: Term[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const match = selectCandidate(candidatesByToken[index] ?? [], token, language, votes);
    nextIndex = index + (match?.tokenCount ?? 1);
    terms.push(
      match
        ? createKnownTerm(token, tokens.slice(index, nextIndex), match)
        : createUnknownTerm(token, language),
    );
  }
  return { language, terms };
}

function listUnpunctuatedVariants(phrase: string): string[] {
  // "M a" would swallow the unit of "1200 m à la piscine".
  const separators = /^[ml]'/.test(phrase) ? [''] : ['', ' '];
  return /'./.test(phrase) ? separators.map((separator) => phrase.replaceAll("'", separator)) : [];
}

/** The last noun of a compound trades its suffix for a possessive: "su faturası", "su faturam". */
function listCompoundVariants(phrase: string): string[] {
  const stem = phrase.replace(/(?<= \p{L}{3,})s?[ıiuü]$/u, '');
  return stem === phrase ? [] : [stem];
}

function listCandidates(tokens: Token[]): Candidate[][] {
  const formsByLanguage = LOCALES.map((language) => ({
    language,
    words: tokens.map((token) => listWordForms(token, language)),
  }));
  return tokens.map((_, index) =>
    formsByLanguage.flatMap(({ language, words }) => {
      const ownMatch = matchPhrase(INDEXES[language], words, index);
      const sharedMatch =
        matchPhrase(SHARED_INDEX, words, index) ??
        (language === 'tr' && !ownMatch ? matchLoanword(words, index) : null);
      return [
        ...(ownMatch ? [{ ...ownMatch, language, inflection: language }] : []),
        ...(sharedMatch ? [{ ...sharedMatch, inflection: language }] : []),
      ];
    }),
  );
}

/** An English noun with a Turkish suffix and no apostrophe: "benchte". */
function matchLoanword(words: WordForms[], index: number): PhraseMatch | null {
  const match = matchPhrase(INDEXES.en, words, index);
  return match?.isInflected && match.stem.length > MIN_FOREIGN_STEM_LENGTH ? match : null;
}

function listWordForms({ kind, text, normalized }: Token, language: Locale): WordForms {
  const spelling = text.toLowerCase();
  const exact = { stem: normalized, markers: [], spelling };
  const stems = kind === 'word' ? listStems(normalized, language) : [];
  return [
    exact,
    ...stems.map(({ stem, markers }) => ({
      stem,
      markers,
      spelling: getStemSpelling(spelling, stem),
    })),
  ];
}

/** A word votes for a language when no other language knows it. */
function countVotes(
  tokens: Token[],
  candidatesByToken: Candidate[][],
  locale: Locale,
): Record<Locale, number> {
  const votes = { en: 0, fr: 0, tr: 0, [locale]: LOCALE_VOTES };
  for (const [index, token] of tokens.entries()) {
    const [first, ...others] = (candidatesByToken[index] ?? []).filter(
      ({ isInflected, stem }) => !isInflected || stem.length >= MIN_FOREIGN_STEM_LENGTH,
    );
    const isDistinctive = token.kind === 'word' && others.length === 0;
    if (first?.language && isDistinctive && !isFirstName(token.normalized)) {
      votes[first.language] += 1;
    }
  }
  return votes;
}

function selectCandidate(
  candidates: Candidate[],
  token: Token,
  language: Locale,
  votes: Record<Locale, number>,
): Candidate | undefined {
  const isOwnWord = candidates.some(
    (candidate) => candidate.language === language && !candidate.isInflected,
  );
  const isPlausible = (candidate: Candidate): boolean => {
    const isForeign = candidate.language !== undefined && candidate.language !== language;
    if (
      isForeign &&
      (isFirstName(token.normalized) ||
        (isOwnWord &&
          (candidate.markers.includes('function_word') ||
            candidate.meaning.category === undefined)))
    ) {
      return false;
    }
    if (isForeign && isShortLoanword(candidate, token) && votes[candidate.inflection] <= 1) {
      return false;
    }
    if (
      !candidate.isInflected ||
      candidate.inflection === language ||
      token.normalized.includes("'")
    ) {
      return true;
    }
    const isLanguagePresent = candidate.language === 'en' || votes[candidate.inflection] > 0;
    return candidate.stem.length >= MIN_FOREIGN_STEM_LENGTH - Number(isLanguagePresent);
  };
  const getScore = (candidate: Candidate): number => {
    const languageScore = candidate.language === language ? 3 : Number(!candidate.language) * 2;
    const voteScore = candidate.language ? votes[candidate.language] / 1000 : 0;
    return (
      candidate.tokenCount * 10 + (candidate.isInflected ? 0 : 2.5) + languageScore + voteScore
    );
  };
  return candidates.filter(isPlausible).sort((left, right) => getScore(right) - getScore(left))[0];
}

/** People borrow short English words freely. A short French or Turkish one is usually a coincidence. */
function isShortLoanword(
  { language, tokenCount, markers, meaning }: Candidate,
  { text }: Token,
): boolean {
  const isShort = /^[a-z]+$/i.test(text) && text.length <= (meaning.category ? 3 : 4);
  return (
    language !== 'en' &&
    tokenCount === 1 &&
    isShort &&
    (meaning.number ?? meaning.dayOffset ?? meaning.time ?? meaning.currency) === undefined &&
    !markers.includes('function_word')
  );
}

// These two list their fields, because spreading a token made them the slowest step of a lookup.

function createKnownTerm(first: Token, tokens: Token[], match: Candidate): Term {
  const term: Term = {
    kind: first.kind,
    text: joinText(tokens),
    normalized: tokens.map((token) => token.normalized).join(' '),
    start: first.start,
    end: (tokens.at(-1) ?? first).end,
    gap: first.gap,
    stem: match.stem,
    language: match.language,
    isKnown: true,
    markers: new Set(match.markers),
  };
  return Object.assign(term, match.meaning);
}

function createUnknownTerm(
  { kind, text, normalized, start, end, gap }: Token,
  language: Locale,
): Term {
  const [stem = '', suffix] = normalized.split(/'(?=\p{L})/u);
  const markers = new Set(inferMarkers(stem, suffix, language));
  return {
    kind,
    text,
    normalized,
    start,
    end,
    gap,
    stem,
    language: undefined,
    isKnown: false,
    markers,
  };
}

function inferMarkers(stem: string, suffix: string | undefined, language: Locale): Marker[] {
  if (suffix !== undefined) {
    return suffix === 's' ? ['possessor'] : (parseDetachedSuffix(suffix) ?? []);
  }
  if (isFirstName(stem)) {
    return [];
  }
  if (language === 'tr') {
    return inferVerbMarkers(stem);
  }
  if (language === 'fr') {
    return FRENCH_FUTURE_OR_CONDITIONAL.test(stem) ? ['plan'] : [];
  }
  return ENGLISH_PAST.test(stem) ? ['past'] : [];
}
