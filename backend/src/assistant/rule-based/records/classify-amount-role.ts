import { type Clause, isAmount } from '../clauses/clause.js';
import type { Marker } from '../lexicon/markers.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { containsReading, hasReading, isContentWord, type Span } from '../readers/span.js';

/** What an amount is, judged by the words beside it. */
export type AmountRole =
  | 'price'
  | 'share'
  | 'total'
  | 'tip'
  | 'each'
  | 'unit_rate'
  | 'former_price'
  | 'discount'
  | 'balance';

const WINDOW_SIZE = 3;

export function classifyAmountRole(
  { spans, language, boundary }: Clause,
  index: number,
): AmountRole {
  const isOnlyAmount = spans.filter(isAmount).length === 1;
  // Both lists start at the word next to the amount.
  const before = takeUntilAmount(spans.slice(Math.max(0, index - WINDOW_SIZE), index).toReversed());
  const after = takeUntilAmount(spans.slice(index + 1, index + 1 + WINDOW_SIZE));
  const isBeside = (marker: Marker): boolean =>
    hasMarker(before[0], marker) || hasMarker(after[0], marker);
  const isNear = (marker: Marker): boolean =>
    isBeside(marker) ||
    (containsMarker(after, marker) && isOnlyAmount) ||
    (containsMarker(before, marker) &&
      (isOnlyAmount || !isAmount(spans[index - before.length - 1])));

  if (isFormerPrice(before, after, language === 'tr')) {
    return 'former_price';
  }
  if (isNear('share') || (isOnlyAmount && containsMarker(spans, 'share'))) {
    return 'share';
  }
  const isHourly = hasReading(after[0], 'quantity') && /^an? h/i.test(after[0]?.text ?? '');
  if (isHourly || hasMarker(language === 'tr' ? before[0] : after[0], 'unit_rate')) {
    return 'unit_rate';
  }
  const isAblative = hasMarker(spans[index], 'ablative');
  if (isNear('each') || followsCount(spans, index) || (isAblative && isOnlyAmount)) {
    return 'each';
  }
  if (isAblative) {
    return 'former_price';
  }
  // "18 plus a 4 tip, so 22".
  const isResult = boundary === 'sequence' && isOnlyAmount && !spans.some(isContentWord);
  const precedesTotal = hasMarker(after[0], 'total') && isAmount(spans[index + 2]);
  if ((isNear('total') && !precedesTotal) || isResult) {
    return 'total';
  }
  if (isDiscount(before, after, isAmount(spans[index + 2]))) {
    return 'discount';
  }
  if (
    !containsMarker(spans, 'tip') &&
    (isBeside('balance') || (isNear('balance') && !containsMarker(spans, 'spend')))
  ) {
    return 'balance';
  }
  return isBeside('tip') ||
    (isNear('tip') && !containsMarker(spans, 'total')) ||
    hasMarker(after[1], 'tip')
    ? 'tip'
    : 'price';
}

function takeUntilAmount(spans: Span[]): Span[] {
  const amountIndex = spans.findIndex(isAmount);
  return amountIndex < 0 ? spans : spans.slice(0, amountIndex);
}

/** "Instead of 150". Turkish "yerine" follows the rejected price. */
function isFormerPrice(before: Span[], after: Span[], isTurkish: boolean): boolean {
  const isPrefix = (span: Span): boolean =>
    hasMarker(span, 'former_price') && !hasMarker(span, 'circumstance');
  return isTurkish
    ? hasMarker(after[0], 'former_price', 'negation') ||
        hasMarker(after[1], 'former_price') ||
        before.some(isPrefix)
    : containsMarker(before.slice(0, 2), 'former_price') || hasMarker(before[0], 'negation');
}

/** "$10 off", "saved 20", "une remise de 15", but not "$40 off a friend". */
function isDiscount(before: Span[], after: Span[], precedesDiscount: boolean): boolean {
  const namesSeller =
    after[0]?.normalized === 'off' &&
    after[1] !== undefined &&
    after[1].kind === 'word' &&
    !hasMarker(after[1], 'with', 'for');
  const governor = hasMarker(before[0], 'of') ? before[1] : before[0];
  const isGoverned =
    hasMarker(governor, 'discount') && (hasMarker(governor, 'past') || governor !== before[0]);
  return (
    (hasMarker(after[0], 'discount') && !namesSeller && !precedesDiscount) ||
    isGoverned ||
    (hasMarker(before[0], 'voucher') && before[0]?.language !== 'tr')
  );
}

/** "2 tickets at $15", "3 x 4.50". */
function followsCount(spans: readonly Span[], index: number): boolean {
  const previous = spans[index - 1];
  const isIntroduced =
    hasMarker(previous, 'times') ||
    (hasMarker(previous, 'at') && (hasMarker(previous, 'clock') || previous?.text === '@'));
  return (
    isIntroduced &&
    containsReading(spans.slice(Math.max(0, index - 2 * WINDOW_SIZE), index), 'count')
  );
}
