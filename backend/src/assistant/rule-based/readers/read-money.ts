import { getMinorDigits, isCurrencyCode } from '../../../common/money.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  getNumber,
  getNumberOrArticle,
  hasCategory,
  isAttached,
  isContentWord,
  isIntegerBetween,
  listNeighbors,
  type ReaderContext,
  type ReaderMatch,
  type Span,
} from './span.js';

const DOLLAR_CURRENCIES = new Set(['CAD', 'AUD', 'NZD', 'SGD', 'HKD']);
const UNQUALIFIED_DOLLAR = /^(?:\$|dollar|buck)$/;
const SUBUNITS_PER_UNIT = 100;

/** Reads a number that has a currency: "$1.2k", "8€50", "twelve dollars and fifty cents". */
export function readMoney(
  spans: readonly Span[],
  index: number,
  context: ReaderContext,
): ReaderMatch | null {
  const { number: noteValue, currency: noteCurrency } = spans[index] ?? {};
  // The name of a banknote is a whole amount: "a fiver".
  if (noteValue !== undefined && noteCurrency !== undefined) {
    return {
      reading: { type: 'amount', value: noteValue, currency: noteCurrency, isExplicit: true },
      spanCount: 1,
    };
  }
  const hasPrefix = isCurrencyPrefix(spans, index);
  const numberIndex = index + Number(hasPrefix);
  const numberSpan = spans[numberIndex];
  const number = getNumberOrArticle(numberSpan);
  if (numberSpan === undefined || number === undefined) {
    return null;
  }
  const scale = getThousandsScale(spans, numberIndex);
  const unitIndex = numberIndex + (scale > 1 ? 2 : 1);
  if (hasMarker(spans[unitIndex], 'subunit') && !hasPrefix) {
    const reading = { value: number / SUBUNITS_PER_UNIT, currency: spans[unitIndex]?.currency };
    return {
      reading: { type: 'amount', isExplicit: true, ...reading },
      spanCount: unitIndex + 1 - index,
    };
  }
  const hasSuffix = isCurrencySuffix(spans, unitIndex, hasPrefix);
  const currency = getCurrency(spans[hasSuffix ? unitIndex : index], context);
  // In "a euro account" the article belongs to the last noun.
  const isAdjective =
    hasMarker(numberSpan, 'determiner') &&
    numberSpan.kind === 'word' &&
    hasCategory(spans[unitIndex + 1]);
  if (!hasPrefix && (!hasSuffix || isAdjective)) {
    return null;
  }
  const cents = hasSuffix && Number.isInteger(number) ? readCents(spans, unitIndex + 1) : null;
  const { value, isAmbiguous } = resolveSeparator(numberSpan, number, currency, context);
  return {
    reading: {
      type: 'amount',
      value: value * scale + (cents?.value ?? 0) / SUBUNITS_PER_UNIT,
      currency,
      isExplicit: true,
      isAmbiguous: isAmbiguous || isRangeEnd(spans, index),
    },
    spanCount: unitIndex + Number(hasSuffix) + (cents?.spanCount ?? 0) - index,
  };
}

/** Returns 1000 when "k" follows the number at `index`, and otherwise 1. */
export function getThousandsScale(spans: readonly Span[], index: number): number {
  return spans[index + 1]?.normalized === 'k' ? 1000 : 1;
}

/** Decides whether "2.750" has three decimals or a thousands separator. */
export function resolveSeparator(
  { decimalReading }: Span,
  number: number,
  currency: string | undefined,
  { mainCurrency, locale, language }: ReaderContext,
): { value: number; isAmbiguous: boolean } {
  if (decimalReading === undefined) {
    return { value: number, isAmbiguous: false };
  }
  if (getMinorDigits(currency ?? mainCurrency) === 3) {
    return { value: decimalReading, isAmbiguous: false };
  }
  const isLocaleGrouping = (locale === 'en') !== (language === 'en');
  return { value: number, isAmbiguous: !isLocaleGrouping && number % 100 !== 0 };
}

function getCurrency(span: Span | undefined, { mainCurrency }: ReaderContext): string | undefined {
  const isOwnDollar =
    DOLLAR_CURRENCIES.has(mainCurrency) && UNQUALIFIED_DOLLAR.test(span?.stem ?? '');
  return isOwnDollar ? mainCurrency : findCurrency(span);
}

function findCurrency(span: Span | undefined): string | undefined {
  if (
    span === undefined ||
    span.currency !== undefined ||
    hasMarker(span, 'function_word', 'food')
  ) {
    return span?.currency;
  }
  const code = span.stem.toUpperCase();
  // Lower-case codes such as "top" and "cup" are ordinary words.
  const isCode = span.text.startsWith(code) || code === 'TRY';
  return isCode && isCurrencyCode(code) ? code : undefined;
}

function isCurrencyPrefix(spans: readonly Span[], index: number): boolean {
  const span = spans[index];
  const isSymbolOrCode = /\p{Sc}|^(?:[A-Z]{2,3}|usd|eur|gbp|chf|[Rr]s\.?)$/u.test(span?.text ?? '');
  return isSymbolOrCode && findCurrency(span) !== undefined && spans[index + 1]?.kind === 'number';
}

function isCurrencySuffix(spans: readonly Span[], index: number, hasPrefix: boolean): boolean {
  const [span, next] = [spans[index], spans[index + 1]];
  if (span === undefined || findCurrency(span) === undefined) {
    return false;
  }
  // In "2 $5 coffees" the symbol belongs to the second number.
  if (isCurrencyPrefix(spans, index) && !isAttached(span) && (isAttached(next) || hasPrefix)) {
    return false;
  }
  if (span.normalized === 'e') {
    return !hasMarker(next, 'measure', 'times') && !isFrenchOrdinal(spans, index - 1);
  }
  return !hasMarker(span, 'measure') || isPrice(spans, index);
}

/** "12e" is twelve euros, but "au 3e" is the third floor and "en 5e" is a school year. */
function isFrenchOrdinal(spans: readonly Span[], index: number): boolean {
  const [previous, number] = [spans[index - 1], getNumber(spans[index])];
  const isPreposition = hasMarker(previous, 'of', 'at') && !hasMarker(previous, 'clock');
  return hasMarker(previous, 'determiner') || (isPreposition && isIntegerBetween(number, 1, 6));
}

/** "Pounds" and "livres" also count weight and books. */
function isPrice(spans: readonly Span[], index: number): boolean {
  const others = listNeighbors(spans, index, 6).filter((span) => span !== spans[index]);
  return (
    !hasMarker(spans[index + 1], 'of') &&
    !others.some((span) => span.currency !== undefined && !hasMarker(span, 'measure')) &&
    !containsMarker(others, 'label', 'symptom') &&
    (spans[index]?.language === 'en' || (spans[index - 1]?.number ?? 0) > 5) &&
    others.some((span) => span.category !== undefined || hasMarker(span, 'spend', 'cost'))
  );
}

function readCents(
  spans: readonly Span[],
  index: number,
): { value: number; spanCount: number } | null {
  const connectorCount = Number(hasMarker(spans[index], 'and'));
  const [span, next] = spans.slice(index + connectorCount, index + connectorCount + 2);
  const value = getNumber(span);
  if (!isIntegerBetween(value, 0, SUBUNITS_PER_UNIT - 1)) {
    return null;
  }
  if (hasMarker(next, 'subunit')) {
    return { value, spanCount: connectorCount + 2 };
  }
  if (connectorCount === 0 && isAttached(span)) {
    return { value: span?.text.length === 1 ? value * 10 : value, spanCount: 1 };
  }
  const startsNextValue =
    next !== undefined && (findCurrency(next) ?? next.unit ?? next.month) !== undefined;
  const countsNoun = isContentWord(next) && hasMarker(next, 'plural', 'measure');
  const isSpoken =
    connectorCount === 0 || (spans[index]?.language === 'fr' && !isContentWord(next));
  return isSpoken && value >= 10 && !startsNextValue && !countsNoun
    ? { value, spanCount: 1 }
    : null;
}

/** "20-30 dollars" and "20 or 30 euros" name no single amount. */
function isRangeEnd(spans: readonly Span[], index: number): boolean {
  const [first, separator] = [spans[index - 2], spans[index - 1]];
  const isDash = separator?.text === '-' && isAttached(separator);
  return getNumber(first) !== undefined && (isDash || hasMarker(separator, 'or'));
}
