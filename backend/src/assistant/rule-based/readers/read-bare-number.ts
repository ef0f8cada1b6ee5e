import type { Marker } from '../lexicon/markers.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { getThousandsScale, resolveSeparator } from './read-money.js';
import {
  getNumber,
  hasCategory,
  hasReading,
  isAttached,
  isContentWord,
  isIntegerBetween,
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
    if (!isExplicit && isIdentifier(spans, index, number)) {
      return { reading: { type: 'irrelevant' }, spanCount: 1 };
    }
  }
  const { value, isAmbiguous } = resolveSeparator(span, number, undefined, context);
  return {
    reading: {
      type: 'amount',
      value: value * scale + (cents?.value ?? 0) / 100,
      isExplicit,
      isAmbiguous,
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
      (hasMarker(spans[index - 2], 'meal', 'venue') &&
        spans.slice(index + 1, index + 4).some(isValue)));
  const isDivisor =
    (containsMarker(before, 'split') && !before.some(hasCategory)) ||
    hasMarker(spans[index + 1], 'split');
  return isIntegerBetween(number, 2, MAX_PARTY_SIZE) && (isFrenchParty || isDivisor || isTableSize);
}

function isIdentifier(spans: readonly Span[], index: number, number: number): boolean {
  const [previous, span, next, afterNext] = [-1, 0, 1, 2].map((offset) => spans[index + offset]);
  const hasLetterSuffix =
    isAttached(next) && next?.kind === 'word' && !hasMarker(next, 'approximation');
  const isRoadNumber =
    previous?.text === '-' &&
    isAttached(previous) &&
    /^\p{Lu}{1,2}$/u.test(spans[index - 2]?.text ?? '');
  const isOrdinal = isAttached(next) && next?.text === '.' && afterNext?.kind === 'word';
  const isScore = [index - 1, index + 1].some(
    (dashIndex) =>
      spans[dashIndex]?.text === '-' &&
      isAttached(spans[dashIndex]) &&
      getNumber(spans[dashIndex - 1]) !== undefined &&
      spans[dashIndex + 1]?.kind === 'number',
  );
  const isYear =
    isIntegerBetween(number, 1900, 2100) &&
    hasMarker(previous, 'at', 'since') &&
    !hasMarker(previous, 'clock');
  return (
    followsLabel(spans, index) ||
    (hasMarker(previous, 'determiner') &&
      !hasMarker(previous, 'indefinite', 'of') &&
      isContentWord(next) &&
      number < 20) ||
    hasMarker(span, 'locative', 'possessor') ||
    /^0[0-9]|•/.test(`${span?.stem}${previous?.text}${next?.text}`) ||
    number === 0 ||
    isRepetitionCount(spans, index) ||
    hasLetterSuffix ||
    isRoadNumber ||
    (hasMarker(previous, 'indefinite') &&
      spans[index - 2]?.normalized === 'got' &&
      !isContentWord(next)) ||
    isOrdinal ||
    isScore ||
    isYear
  );
}

/** "Room 12", "temp of 39". In "karaoke room 18" the label ends the name of a purchase. */
function followsLabel(spans: readonly Span[], index: number): boolean {
  const previous = spans[index - 1];
  const isLinked = hasMarker(previous, 'of', 'copula', 'at') || previous?.text === ':';
  const labelIndex = index - (isLinked ? 2 : 1);
  const isOnlyNumber =
    index === spans.length - 1 &&
    spans.slice(-5, -1).every((span) => span.kind !== 'number' && !hasReading(span, 'amount'));
  return (
    hasMarker(spans[labelIndex], 'label') &&
    !(
      isOnlyNumber &&
      hasMarker(spans[labelIndex - 1], 'pastime') &&
      hasCategory(spans[labelIndex - 1])
    )
  );
}

/** "Bench 3x8 at 135". */
function isRepetitionCount(spans: readonly Span[], index: number): boolean {
  const before = spans.slice(Math.max(0, index - 6), index);
  const isSetNotation = before
    .slice(-4)
    .some((span, offset, near) => span.normalized === 'x' && near[offset - 1]?.kind === 'number');
  return (
    isSetNotation && !before.some((span) => hasCategory(span) && span.activityKey === undefined)
  );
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
    (getNumber(afterNext) !== undefined || hasReading(afterNext, 'amount'));
  const followsMoneyVerb =
    hasMarker(previous, 'earn', 'receive', 'give', 'cost') && !/s$/.test(next.normalized);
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
