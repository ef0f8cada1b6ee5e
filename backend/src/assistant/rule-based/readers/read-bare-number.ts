import type { Marker } from '../lexicon/markers.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { isIdentifier } from './is-identifier.js';
import { getThousandsScale, resolveSeparator } from './read-money.js';
import {
  getNumber,
  hasCategory,
  hasReading,
  isAttached,
  isContentWord,
  isIntegerBetween,
  listNeighbors,
  type ReaderContext,
  type ReaderMatch,
  type Span,
} from './span.js';

const TWO_DECIMALS = /[.,][0-9]{2}$/;
/** Turkish nouns stay singular after a number, so only its size tells a count from a price. */
const MAX_TURKISH_COUNT = 15;
const MAX_COUNT = 99;
const MAX_PARTY_SIZE = 12;
const NON_NOUN_MARKERS: Marker[] = [
  'past',
  'present',
  'plan',
  'total',
  'each',
  'share',
  'tip',
  'back',
  'discount',
  'balance',
  'split',
  'cost',
  'former_price',
  'price_mention',
  'self_paid',
  'other_paid',
  'abandoned',
];

/** Decides whether a number with no currency and no unit is a price, a count or an identifier. */
export function readBareNumber(
  spans: readonly Span[],
  index: number,
  context: ReaderContext,
): ReaderMatch | null {
  const span = spans[index];
  const number = getNumber(span);
  if (span === undefined || number === undefined) {
    return null;
  }
  const scale = getThousandsScale(spans, index);
  const cents = readSpokenCents(spans, index);
  const isExplicit = TWO_DECIMALS.test(span.stem);
  if (scale === 1 && cents === null) {
    if (
      isMeasured(spans, index) ||
      isPartySize(spans, index, number) ||
      (!isExplicit && countsNoun(spans, index, number, context))
    ) {
      return { reading: { type: 'count', value: number }, spanCount: 1 };
    }
    if (!isExplicit && isIdentifier(spans, index)) {
      return { reading: { type: 'irrelevant' }, spanCount: 1 };
    }
  }
  const { value, isAmbiguous } = resolveSeparator(span, number, undefined, context);
  return {
    reading: {
      type: 'amount',
      value: value * scale + (cents?.value ?? 0) / 100,
      isExplicit,
      isAmbiguous: isAmbiguous || (cents !== null && mayMeanHundreds(spans, index)),
    },
    spanCount: scale > 1 ? 2 : 1 + (cents?.spanCount ?? 0),
  };
}

/** "Twelve fifty" and "dix-huit et cinquante" end in cents. */
function readSpokenCents(
  spans: readonly Span[],
  index: number,
): { value: number; spanCount: number } | null {
  const isFrench = spans[index + 1]?.language === 'fr' && hasMarker(spans[index + 1], 'and');
  const spanCount = isFrench ? 2 : 1;
  const [span, centsSpan, next] = [
    spans[index],
    spans[index + spanCount],
    spans[index + spanCount + 1],
  ];
  const value = getNumber(centsSpan);
  const isWords =
    span?.language !== undefined && span.language !== 'tr' && span.language === centsSpan?.language;
  const isSpoken = isFrench ? !isContentWord(next) && !hasMarker(next, 'of') : isWords;
  return isSpoken &&
    Number.isInteger(span?.number) &&
    !centsSpan?.reading &&
    isIntegerBetween(value, 10, 99)
    ? { value, spanCount }
    : null;
}

/** "Two fifty" is 2.50 for a coffee, but may be 250 for a plumber. */
function mayMeanHundreds(spans: readonly Span[], index: number): boolean {
  return listNeighbors(spans, index, 5).some(
    (span) =>
      hasMarker(span, 'provider') ||
      span.category === 'rent' ||
      span.category === 'flights' ||
      span.category === 'lodging',
  );
}

function isMeasured(spans: readonly Span[], index: number): boolean {
  const [previous, next] = [spans[index - 1], spans[index + 1]];
  // "3 at 8 apiece".
  const precedesUnitPrice = hasMarker(next, 'at') && hasMarker(spans[index + 3], 'each');
  const isFactor =
    previous?.normalized === 'x' &&
    isAttached(spans[index]) &&
    getNumber(spans[index - 2]) === undefined;
  return (
    isFactor ||
    (hasMarker(previous, 'of') &&
      hasMarker(spans[index - 2], 'measure') &&
      Number.isInteger(spans[index]?.number)) ||
    precedesUnitPrice ||
    (hasMarker(next, 'measure', 'times', 'party_size') &&
      !(hasMarker(next, 'each') && hasMarker(previous, 'at'))) ||
    (next?.calendarUnit !== undefined && !hasMarker(next, 'per'))
  );
}

/** "Split between 3", "üçe böldük", "84 € à 4", "dinner for 2, 85". */
function isPartySize(spans: readonly Span[], index: number, number: number): boolean {
  const before = spans.slice(Math.max(0, index - 3), index);
  const previous = spans[index - 1];
  const isFrenchParty =
    previous?.language === 'fr' &&
    hasMarker(previous, 'clock') &&
    !hasCategory(spans[index - 2]) &&
    !hasMarker(spans[index + 1], 'each');
  const isValue = (span: Span | undefined): boolean =>
    span?.kind === 'number' || hasReading(span, 'amount');
  const isTableSize =
    hasMarker(previous, 'for') &&
    (isValue(spans[index - 2]) ||
      ((hasMarker(spans[index - 2], 'meal', 'venue') || spans[index]?.language !== undefined) &&
        spans.slice(index + 1, index + 4).some(isValue)));
  const isDivisor =
    (containsMarker(before, 'split') && !before.some(hasCategory)) ||
    hasMarker(spans[index + 1], 'split');
  return isIntegerBetween(number, 2, MAX_PARTY_SIZE) && (isFrenchParty || isDivisor || isTableSize);
}

function countsNoun(
  spans: readonly Span[],
  index: number,
  number: number,
  { language }: ReaderContext,
): boolean {
  const [previous, next, afterNext] = [spans[index - 1], spans[index + 1], spans[index + 2]];
  if (next === undefined || !isNoun(next) || !Number.isInteger(number)) {
    return false;
  }
  if (language === 'tr') {
    return number <= MAX_TURKISH_COUNT;
  }
  // A terse list alternates names and prices: "coffee 4 snacks 6".
  const isInList =
    hasCategory(previous) &&
    !(hasMarker(previous, 'merchant') && hasMarker(next, 'plural')) &&
    !(number <= 3 && next.normalized.endsWith('s')) &&
    (getNumber(afterNext) !== undefined || hasReading(afterNext, 'amount'));
  const followsMoneyVerb =
    hasMarker(previous, 'earn', 'receive', 'give', 'cost') && !next.normalized.endsWith('s');
  if (
    isInList ||
    followsMoneyVerb ||
    (number > MAX_COUNT && (hasCategory(next) || !next.normalized.endsWith('s')))
  ) {
    return false;
  }
  const isPlural = [next, afterNext].some(
    (noun) => isNoun(noun) && /[^s]s$|x$/.test(noun?.normalized ?? ''),
  );
  const isSinglePurchase =
    hasMarker(next, 'merchant') ||
    (next.stem === next.normalized && hasCategory(next) && !hasMarker(afterNext, 'plural'));
  if (isSinglePurchase) {
    const isPricedLater =
      hasMarker(afterNext, 'at', 'for') &&
      (spans[index + 3]?.kind === 'number' || hasReading(spans[index + 3], 'amount'));
    return number <= 3 || isPricedLater;
  }
  return isPlural || !(hasCategory(previous) || hasMarker(previous, 'spend', 'cost', 'copula'));
}

/** Whether a number could count `span`. */
function isNoun(span: Span | undefined): boolean {
  if (span === undefined || !isContentWord(span)) {
    return hasMarker(span, 'adjective');
  }
  return (span.accountKind ?? span.time) === undefined && !hasMarker(span, ...NON_NOUN_MARKERS);
}
