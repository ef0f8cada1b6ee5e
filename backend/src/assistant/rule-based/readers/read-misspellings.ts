import type { Locale } from '../../../common/enums.js';
import { findMisspelledPurchase } from '../lexicon/correct-spelling.js';
import { hasMarker } from '../lexicon/term.js';
import { containsReading, hasCategory, type Span } from './span.js';

/** Reads "resturant 40" as a restaurant, but only where a price has nothing else to belong to. */
export function readMisspellings(spans: Span[], language: Locale): Span[] {
  if (!containsReading(spans, 'amount') || spans.some(hasCategory)) {
    return spans;
  }
  return spans.map((span) => {
    const isCandidate = span.kind === 'word' && !span.isKnown && !hasMarker(span, 'past');
    const group = isCandidate ? findMisspelledPurchase(span.stem, language) : undefined;
    return group ? { ...span, category: group.category, markers: new Set(group.markers) } : span;
  });
}
