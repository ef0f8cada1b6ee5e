import type { Locale } from '../../../common/enums.js';
import type { Marker } from './markers.js';
import { parseDetachedSuffix, parseNounSuffix, parseVerbSuffix } from './turkish-suffixes.js';

export interface StemCandidate {
  stem: string;
  markers: Marker[];
  /** `stem` in lower case with its accents, where known. */
  spelling?: string;
}

export const VERB_STEM_SUFFIX = '-';

const MAX_WORD_LENGTH = 32;
const MIN_STEM_LENGTH = 3;
const MIN_TURKISH_STEM_LENGTH = 2;

const ENDINGS: Record<'en' | 'fr', [ending: string, replacement: string, markers: Marker[]][]> = {
  en: [
    ["'s", '', ['possessor']],
    ['s', '', ['plural']],
    ['es', '', ['plural']],
    ['ies', 'y', ['plural']],
  ],
  fr: [
    ['s', '', ['plural']],
    ['x', '', ['plural']],
    ['ee', 'e', []],
    ['ees', 'e', []],
  ],
};

/** A final consonant softens before a vowel: "yemek" becomes "yemeğe". */
const HARD_CONSONANTS: Record<string, string> = { g: 'k', b: 'p', d: 't' };

/** Lists the stems that the normalized `word` could be an inflection of, longest first. */
export function listStems(word: string, language: Locale): StemCandidate[] {
  if (word.length > MAX_WORD_LENGTH) {
    return [];
  }
  // A Turkish suffix also attaches to a foreign word, after an apostrophe: "rent'i".
  if (language === 'tr' || /...'(?!s$|t$|m$)/.test(word)) {
    return listTurkishStems(word);
  }
  return ENDINGS[language]
    .filter(([ending]) => word.endsWith(ending))
    .map(([ending, replacement, markers]) => ({
      stem: word.slice(0, -ending.length) + replacement,
      markers,
    }))
    .filter(({ stem }) => stem.length >= MIN_STEM_LENGTH);
}

/** Restores the accents of `stem` from `spelling`, the inflected word as it was typed. */
export function getStemSpelling(spelling: string, stem: string): string {
  return stem.endsWith(VERB_STEM_SUFFIX)
    ? spelling.slice(0, stem.length - 1) + VERB_STEM_SUFFIX
    : spelling.slice(0, stem.length);
}

function listTurkishStems(word: string): StemCandidate[] {
  const [base = '', detachedSuffix] = word.split("'");
  if (detachedSuffix !== undefined) {
    const markers = parseDetachedSuffix(detachedSuffix);
    // A compound name keeps its own suffix before the apostrophe: "Köprüsü'ne".
    const stems = [base, base.replace(/(?<=...[aeiou])s[iu]$/, '')];
    return markers ? [...new Set(stems)].map((stem) => ({ stem, markers })) : [];
  }
  const candidates: StemCandidate[] = [];
  for (let length = word.length - 1; length >= MIN_TURKISH_STEM_LENGTH; length -= 1) {
    candidates.push(...listStemsBeforeSuffix(word.slice(0, length), word.slice(length)));
  }
  // A verb reading is the likelier one: "yedim" is "I ate", not "my seven".
  const isVerb = ({ stem }: StemCandidate): boolean => stem.endsWith(VERB_STEM_SUFFIX);
  return [...candidates.filter(isVerb), ...candidates.filter((candidate) => !isVerb(candidate))];
}

function listStemsBeforeSuffix(base: string, suffix: string): StemCandidate[] {
  const hardConsonant = /^[aeiu]/.test(suffix) ? HARD_CONSONANTS[base.slice(-1)] : undefined;
  const stems = hardConsonant ? [base, base.slice(0, -1) + hardConsonant] : [base];
  // A verb stem loses its final vowel before the progressive: "öde" becomes "ödüyor".
  const verbStems = /^[iu](yo|c[ae])/.test(suffix) ? [...stems, `${base}a`, `${base}e`] : stems;
  const verbMarkers = parseVerbSuffix(suffix);
  const nounMarkers = parseNounSuffix(base, suffix);
  return [
    ...(verbMarkers
      ? verbStems.map((stem) => ({ stem: stem + VERB_STEM_SUFFIX, markers: verbMarkers }))
      : []),
    ...(nounMarkers ? stems.map((stem) => ({ stem, markers: nounMarkers })) : []),
  ];
}
