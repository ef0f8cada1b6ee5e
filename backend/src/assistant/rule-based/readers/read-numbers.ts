import type { Locale } from '../../../common/enums.js';
import type { Marker } from '../lexicon/markers.js';
import { hasMarker, joinText, type Term } from '../lexicon/term.js';
import { parseDetachedSuffix } from '../lexicon/turkish-suffixes.js';

export interface NumberTerm extends Term {
  /** The other reading of "1,250" or "1.250", when the separator could be a decimal mark. */
  decimalReading?: number;
}

interface NumberRun {
  value: number;
  termCount: number;
  decimalReading?: number;
}

const MAX_DIGIT_COUNT = 20;
const MAX_NUMBER_WORD_COUNT = 12;
const GROUPED_DIGITS = /^[1-9][0-9]{0,2}([.,])[0-9]{3}(?:\1[0-9]{3})*(?:(?!\1)[.,][0-9]{1,3})?$/;
const DECIMAL_DIGITS = /^[0-9]+(?:[.,][0-9]+)?$/;
const DECIMAL_MARKS: Record<Locale, string> = { en: '.', fr: ',', tr: ',' };

/** Replaces each run of digits and number words with one term that has a `number`. */
export function readNumbers(terms: readonly Term[], language: Locale = 'en'): NumberTerm[] {
  const result: NumberTerm[] = [];
  let nextIndex = 0;
  for (const [index, term] of terms.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const run = readRun(terms, index, language);
    const suffixMarkers =
      run && language === 'tr' ? readCaseSuffix(terms[index + run.termCount]) : null;
    nextIndex = index + (run?.termCount ?? 1) + Number(suffixMarkers !== null);
    const merged = run ? mergeRun(term, terms.slice(index, nextIndex), run) : term;
    result.push(suffixMarkers ? { ...merged, markers: new Set(suffixMarkers) } : merged);
  }
  return result;
}

/** A Turkish suffix typed with no apostrophe: "680e", "60tan", and the dative of "680 e". */
function readCaseSuffix(term: Term | undefined): Marker[] | null {
  const isUnit = term?.unit !== undefined || term?.normalized === 'm';
  const isSuffix = term?.gap === '' || term?.text === 'e' || term?.text === 'a';
  return term?.kind === 'word' && isSuffix && !isUnit ? parseDetachedSuffix(term.normalized) : null;
}

function mergeRun(first: Term, terms: Term[], run: NumberRun): NumberTerm {
  const last = terms.at(-1) ?? first;
  return {
    ...first,
    kind: 'number',
    text: joinText(terms),
    end: last.end,
    number: run.value,
    decimalReading: run.decimalReading,
    markers: last.markers,
  };
}

function readRun(terms: readonly Term[], index: number, language: Locale): NumberRun | null {
  const term = terms[index];
  const digits = term?.kind === 'number' ? readDigits(terms, index, language) : null;
  if (!digits && !isNumberWord(term)) {
    return null;
  }
  const run = extendWithWords(terms, index, digits);
  const isBareArticle = run.termCount === 1 && hasMarker(term, 'indefinite');
  const next = terms[index + 1];
  const isCounting =
    !hasMarker(term, 'determiner') && (hasMarker(next, 'measure') || isNumberWord(next));
  return isBareArticle && !isCounting ? null : run;
}

function readDigits(terms: readonly Term[], index: number, language: Locale): NumberRun | null {
  let digits = (terms[index]?.stem ?? '').replaceAll(/[ ']/g, '');
  let termCount = 1;
  while (/^[0-9]{1,15}$/.test(digits) && isDigitGroup(terms, index + termCount, language)) {
    digits += terms[index + termCount]?.stem ?? '';
    termCount += 1;
  }
  if (digits.length > MAX_DIGIT_COUNT) {
    return null;
  }
  const groupMark = GROUPED_DIGITS.exec(digits)?.[1];
  if (groupMark === undefined) {
    return DECIMAL_DIGITS.test(digits) ? { value: parseDecimal(digits), termCount } : null;
  }
  const value = parseDecimal(digits.replaceAll(groupMark, ''));
  const mayBeDecimal = groupMark === DECIMAL_MARKS[language] && DECIMAL_DIGITS.test(digits);
  return { value, termCount, decimalReading: mayBeDecimal ? parseDecimal(digits) : undefined };
}

/** French and Turkish group thousands with a space. English does so only in round numbers. */
function isDigitGroup(terms: readonly Term[], index: number, language: Locale): boolean {
  const [label, previous, term] = [terms[index - 2], terms[index - 1], terms[index]];
  const pattern = language !== 'en' ? /^[0-9]{3}(?:[.,][0-9]{1,2})?$/ : /^0[0-9]{2}$/;
  return (
    term?.gap === ' ' &&
    pattern.test(term.stem) &&
    /^[0-9]{1,3}$/.test(previous?.normalized ?? '') &&
    !hasMarker(label, 'label') &&
    !(previous?.gap === '' && label?.kind === 'word')
  );
}

function parseDecimal(digits: string): number {
  return Number(digits.replace(',', '.'));
}

function isNumberWord(term: Term | undefined): term is Term & { number: number } {
  return (
    term?.kind === 'word' &&
    term.number !== undefined &&
    !term.unit &&
    !term.currency &&
    !hasMarker(term, 'times')
  );
}

/** Reads "two hundred and forty", "cent quatre-vingts", "iki buçuk bin" and "2 bin 300". */
function extendWithWords(
  terms: readonly Term[],
  start: number,
  digits: NumberRun | null,
): NumberRun {
  let total = 0;
  let group = digits?.value ?? 0;
  // The next addend must be below this bound. After digits, only a multiplier can follow.
  let bound = digits ? 0 : Infinity;
  let index = start + (digits?.termCount ?? 0);
  for (; index < start + MAX_NUMBER_WORD_COUNT; index += 1) {
    const term = terms[index];
    const addend = readAddend(terms, index, bound);
    if (isNumberWord(term) && hasMarker(term, 'multiplier') && group < term.number * 10) {
      const isGroupEnd = term.number >= 1000;
      const product = (group || 1) * term.number;
      [total, group] = isGroupEnd ? [total + product, 0] : [total, product];
      bound = term.number;
    } else if (hasMarker(term, 'half') && index > start) {
      group += total > 0 && group === 0 ? bound / 2 : 0.5;
      bound = 0;
    } else if (addend !== null) {
      group += addend;
      bound = term?.kind === 'number' ? 0 : getAddendBound(addend, term?.language);
    } else if (!isConnector(terms, index, bound)) {
      break;
    }
  }
  const run = { value: total + group, termCount: index - start };
  return run.termCount === digits?.termCount ? digits : extendWithDecimals(terms, start, run);
}

function readAddend(terms: readonly Term[], index: number, bound: number): number | null {
  const term = terms[index];
  if (term?.kind === 'number') {
    const value = DECIMAL_DIGITS.test(term.stem) ? parseDecimal(term.stem) : Infinity;
    return bound >= 1000 && value < bound && value >= 10 ? value : null;
  }
  if (!isNumberWord(term) || term.number >= bound) {
    return null;
  }
  // In "twenty a month" the article starts the next phrase.
  const isArticle = hasMarker(term, 'determiner') && term.language === 'en' && bound !== Infinity;
  return isArticle ? null : term.number;
}

/** French counts on from sixty and eighty up to nineteen: "soixante-quinze". */
function getAddendBound(addend: number, language: Locale | undefined): number {
  if (language === 'fr' && (addend === 60 || addend === 80)) {
    return 20;
  }
  return addend % 10 === 0 && (addend > 10 || language !== 'en') ? 10 : 0;
}

/** The conjunction of "two hundred and forty" and "vingt et un". */
function isConnector(terms: readonly Term[], index: number, bound: number): boolean {
  const [term, next] = [terms[index], terms[index + 1]];
  if (
    !hasMarker(term, 'and') ||
    !isNumberWord(next) ||
    readAddend(terms, index + 1, bound) === null
  ) {
    return false;
  }
  if (term?.language === 'fr') {
    const noun = terms[index + 2];
    const isCounted =
      noun?.kind !== 'word' || noun.currency !== undefined || noun.unit !== undefined;
    return next.number % 10 === 1 && bound <= 20 && isCounted;
  }
  return term?.language === 'en' && bound >= 100;
}

function extendWithDecimals(terms: readonly Term[], start: number, run: NumberRun): NumberRun {
  const index = start + run.termCount;
  const next = terms[index + 1];
  if (!hasMarker(terms[index], 'decimal_point') || !isNumberWord(next)) {
    return run;
  }
  return { value: Number(`${run.value}.${next.number}`), termCount: run.termCount + 2 };
}
