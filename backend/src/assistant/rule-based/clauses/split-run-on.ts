import type { Locale } from '../../../common/enums.js';
import { hasMarker } from '../lexicon/term.js';
import {
  containsReading,
  hasCategory,
  hasReading,
  isContentWord,
  type Span,
} from '../readers/span.js';
import {
  isAmount,
  isHealthTopic,
  isSpecificPurchase,
  isTopic,
  isVerb,
  MAX_CLAUSE_SPAN_COUNT,
} from './clause.js';

/** Speech and terse logs have no punctuation: "otopark 150 döner 220", "ran 5k bought milk". */
export function splitRunOn(spans: readonly Span[], language: Locale): Span[][] {
  const parts: Span[][] = [];
  for (const [index, span] of spans.entries()) {
    const current = parts.at(-1);
    const rest = spans.slice(index, index + MAX_CLAUSE_SPAN_COUNT);
    const startsPart =
      current === undefined ||
      current.length >= MAX_CLAUSE_SPAN_COUNT ||
      (language === 'tr' ? followsTurkishVerb(current, rest) : startsVerbPhrase(current, span)) ||
      startsPricedItem(current, rest) ||
      startsMeasuredItem(current, rest);
    if (startsPart) {
      parts.push([span]);
    } else {
      current.push(span);
    }
  }
  return parts;
}

function followsTurkishVerb(current: readonly Span[], [span, next]: readonly Span[]): boolean {
  const previous = current.at(-1);
  const endsWithVerb =
    isContentWord(previous) &&
    previous?.language !== 'en' &&
    previous?.language !== 'fr' &&
    hasMarker(previous, 'past', 'present', 'negation', 'plan');
  const isAuxiliary = hasMarker(span, 'plan', 'negation') && !isContentWord(span);
  // Speech puts the amount after its verb: "cezayı ödedim 900".
  const isPostposedAmount =
    isAmount(span) &&
    hasMarker(previous, 'spend', 'give') &&
    !current.some(isAmount) &&
    !hasCategory(next);
  return (
    endsWithVerb &&
    !isAuxiliary &&
    !isPostposedAmount &&
    span?.kind !== 'symbol' &&
    !hasMarker(span, 'price_mention')
  );
}

function startsVerbPhrase(current: readonly Span[], span: Span): boolean {
  const previous = current.at(-1);
  if (hasMarker(previous, 'function_word') && !hasMarker(previous, 'filler', 'reference')) {
    return false;
  }
  // A Turkish verb follows its distance or duration, also in a sentence of another language.
  if (span.language === 'tr' && isVerb(span) && hasReading(previous, 'quantity')) {
    return false;
  }
  const hasValue = containsReading(current, 'amount', 'quantity');
  if (hasMarker(span, 'self', 'other_subject')) {
    return hasValue || (current.some(isVerb) && !isVerb(previous));
  }
  const isFiniteVerb = (isContentWord(span) && hasMarker(span, 'past')) || hasMarker(span, 'feel');
  return hasValue && isFiniteVerb && current.some(isTopic);
}

function startsPricedItem(current: readonly Span[], rest: readonly Span[]): boolean {
  const amountIndex = current.findIndex(isAmount);
  const [span, previous] = [rest[0], current.at(-1)];
  if (amountIndex < 0 || span === undefined) {
    return false;
  }
  if (!rest.some(isAmount)) {
    return (
      isAmount(previous) &&
      current.some(hasCategory) &&
      containsReading(rest, 'quantity') &&
      rest.slice(0, 2).some(isMeasurable)
    );
  }
  if (!current.slice(0, amountIndex).some(hasCategory)) {
    return isAmount(span) && current.some(isSpecificPurchase) && rest.some(isSpecificPurchase);
  }
  // Turkish has no prepositions, so its function words govern nothing that follows them.
  const isGoverned =
    hasMarker(previous, 'function_word') &&
    !hasMarker(previous, 'determiner', 'circumstance') &&
    previous?.language !== 'tr';
  const namesItem =
    (hasCategory(span) && !hasMarker(span, 'label')) ||
    (!span.isKnown && span.kind === 'word' && isAmount(previous) && isAmount(rest[1]));
  return (
    (hasReading(span, 'date') && containsReading(current, 'date')) || (namesItem && !isGoverned)
  );
}

function isMeasurable(span: Span): boolean {
  return span.activityKey !== undefined || isHealthTopic(span);
}

function startsMeasuredItem(current: readonly Span[], rest: readonly Span[]): boolean {
  const quantityIndex = current.findIndex((span) => hasReading(span, 'quantity'));
  const [span] = rest;
  if (span === undefined || quantityIndex < 0 || hasMarker(current.at(-1), 'function_word')) {
    return false;
  }
  const topicIndex = current.findIndex(isMeasurable);
  if (topicIndex < 0) {
    return false;
  }
  const startsItem =
    hasReading(span, 'quantity') || (topicIndex < quantityIndex && isMeasurable(span));
  return startsItem && rest.slice(0, 3).some(isMeasurable) && containsReading(rest, 'quantity');
}
