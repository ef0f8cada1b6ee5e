import { type Clause, isAmount, isSpecificPurchase, isVerb } from '../clauses/clause.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  containsReading,
  findGovernor,
  findQuantity,
  hasCategory,
  isCircumstance,
  isContentWord,
  isPerson,
  type Span,
} from '../readers/span.js';
import type { EntryFields } from './entry-fields.js';

/** With both a distance and a duration, the quantity is the distance. */
export function classifyActivity(
  { spans }: Clause,
  statementSpans: readonly Span[],
): EntryFields | null {
  const distance = findQuantity(statementSpans, 'km');
  const minutes = findQuantity(statementSpans, 'min');
  const isMeasured = distance !== undefined || minutes !== undefined;
  const isPriced = statementSpans.some(isAmount);
  const activities = spans.filter(
    (_, index) =>
      isOwnActivity(spans, index) && (isMeasured || isPerformed(spans, index, isPriced)),
  );
  const isClass = minutes !== undefined && spans.some((span) => span.category === 'fitness');
  const isUnnamed =
    isClass || (isMeasured && describesUnknownActivity(spans, distance !== undefined));
  const isRegistration =
    containsMarker(spans, 'membership') && minutes === undefined && !activities.some(isVerb);
  if (isRegistration || (activities.length === 0 && !isUnnamed)) {
    return null;
  }
  // "Ran at the gym" is a run.
  const keys = activities.map((span) => span.activityKey ?? 'other');
  const activityKey =
    keys.find((key) => key !== 'other' && key !== 'gym') ??
    keys.find((key) => key === 'gym') ??
    'other';
  if (distance !== undefined) {
    return {
      kind: 'activity',
      activityKey,
      quantity: distance,
      unit: 'km',
      durationMinutes: minutes,
    };
  }
  return { kind: 'activity', activityKey, ...(minutes && { quantity: minutes, unit: 'min' }) };
}

/** Excludes "after yoga", "Emma's ballet" and "le judo de Tom". */
function isOwnActivity(spans: readonly Span[], index: number): boolean {
  const [previous, span, next, afterNext] = [-1, 0, 1, 2].map((offset) => spans[index + offset]);
  const isActivity = span?.activityKey !== undefined || hasMarker(span, 'pastime');
  const isOthers =
    (isPerson(previous) && hasMarker(previous, 'possessor')) ||
    (hasMarker(next, 'of', 'for') && isPerson(afterNext));
  return isActivity && !isOthers && !isCircumstance(spans, index);
}

/** With no distance or duration, tells doing an activity from paying for it or naming it. */
function isPerformed(spans: readonly Span[], index: number, isPriced: boolean): boolean {
  const span = spans[index];
  const isDone = containsMarker(spans, 'perform');
  if (hasMarker(span, 'pastime')) {
    const isBought =
      isPriced ||
      containsMarker(spans, 'spend', 'obtain') ||
      hasMarker(findGovernor(spans, index), 'for');
    return isDone || (hasCategory(span) && !isBought);
  }
  const isErrand = span?.activityKey === 'run' && !isVerb(span) && hasCategory(spans[index - 1]);
  // Without its accent, "marché" (market) is spelled like "marche" (walk).
  const isMarket = span?.category === 'groceries' && (isPriced || span.text.endsWith('é'));
  const namesGoods = spans.some(
    (other) => isSpecificPurchase(other) && other.activityKey === undefined,
  );
  return !isErrand && !isMarket && (isVerb(span) || !isPriced || (isDone && !namesGoods));
}

/** "45 min of capoeira", "5 km this morning". */
function describesUnknownActivity(spans: readonly Span[], hasDistance: boolean): boolean {
  const words = spans.filter(
    (span) =>
      isContentWord(span) && span.time === undefined && !hasMarker(span, 'perform', 'spend'),
  );
  if (!containsReading(spans, 'quantity') || words.length > 3 || words.some(isVerb)) {
    return false;
  }
  return hasDistance
    ? !words.some(hasCategory)
    : words.length > 0 && words.every((span) => !span.isKnown);
}
