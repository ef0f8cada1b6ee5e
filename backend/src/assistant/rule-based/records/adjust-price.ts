import { containsMarker, hasMarker } from '../lexicon/term.js';
import { findGovernor, listNeighbors, type Span } from '../readers/span.js';

/** Applies "with 25% off", "used a $10 coupon" or "plus a 20% tip" to the price in `priceSpan`. */
export function adjustPrice(price: number, priceSpan: Span, spans: readonly Span[]): number {
  const priceIndex = spans.indexOf(priceSpan);
  const index = spans.findIndex(
    ({ reading }, other) =>
      other > priceIndex && (reading?.type === 'percentage' || reading?.type === 'amount'),
  );
  const reading = spans[index]?.reading;
  const neighbors = listNeighbors(spans, index, 2);
  if (reading?.type === 'percentage' && containsMarker(neighbors, 'tip')) {
    return containsMarker(spans, 'total') ? price : price * (1 + reading.value / 100);
  }
  // "Got it for 60 with 25% off" names the reduced price.
  if (
    hasMarker(priceSpan, 'dative') ||
    hasMarker(findGovernor(spans, priceIndex), 'for', 'spend', 'cost')
  ) {
    return price;
  }
  if (reading?.type === 'percentage') {
    const isDiscount = containsMarker(neighbors, 'discount') || reading.isNegative;
    return isDiscount && containsMarker(neighbors, 'with', 'comitative')
      ? price * (1 - reading.value / 100)
      : price;
  }
  return reading?.type === 'amount' && containsMarker(neighbors, 'voucher')
    ? price - reading.value
    : price;
}
