import { type Clause, isAmount, isSpecificPurchase, isVerb } from '../clauses/clause.js';
import { type ClassifiedClause, listSpans, type Statement } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  findGovernor,
  findQuantity,
  hasCategory,
  isCircumstance,
  isContentWord,
  isPerson,
  type Span,
} from '../readers/span.js';
import { isInCategory } from './category-keys.js';
import { classifyActivity } from './classify-activity.js';
import { classifyHealth } from './classify-health.js';
import type { EntryFields } from './entry-fields.js';
import { rateMood } from './rate-mood.js';

/** Returns the entries that a statement reports: at most one event, and one health entry or mood. */
export function classifyEntries(statement: Statement): EntryFields[] {
  const { head } = statement;
  if (head.modality === 'planned' || head.modality === 'habitual') {
    return [];
  }
  const spans = listSpans(statement);
  const health = classifyHealth(head, spans);
  const mood = rateMood(head);
  const event = head.modality === 'negated' || health?.quantity ? null : classifyEvent(head, spans);
  const state: EntryFields | null =
    health ?? (mood === null ? null : { kind: 'mood', quantity: mood });
  return [event, state].filter((entry) => entry !== null);
}

/** Company makes an event social, unless it is a measured activity: "hiked 8 km with Ana". */
function classifyEvent(head: ClassifiedClause, spans: readonly Span[]): EntryFields | null {
  const activity = head.modality === 'mentioned' ? null : classifyActivity(head, spans);
  if (activity?.quantity !== undefined && head.spans.some((span) => span.activityKey)) {
    return activity;
  }
  if (isSocial(head)) {
    const activityKey = activity?.activityKey === 'other' ? undefined : activity?.activityKey;
    return { kind: 'social', activityKey, durationMinutes: findQuantity(spans, 'min') };
  }
  if (head.modality !== 'actual') {
    return null;
  }
  return activity ?? (isMeal(head, spans) ? { kind: 'meal' } : null);
}

function isSocial({ spans, modality }: ClassifiedClause): boolean {
  const namesPerson = spans.some(isPerson);
  const isOuting = spans.some((span) => isInCategory(span, 'eating_out', 'entertainment'));
  // "Greg covered lunch" was the user's lunch too, unlike "Greg spent 60 on lunch".
  const isTreat =
    modality === 'paid_by_other' && containsMarker(spans, 'meal') && !spans.some(isAmount);
  if (
    spans.some((span) => span.isCompanion) ||
    (namesPerson && isOuting && (isTreat || containsMarker(spans, 'escort', 'other_paid')))
  ) {
    return true;
  }
  // "Balloons for the party, 12" is a purchase and not the party.
  const namesGoods = spans.some(
    (span) =>
      isSpecificPurchase(span) &&
      !hasMarker(span, 'meet') &&
      !isInCategory(span, 'eating_out', 'entertainment', 'fitness'),
  );
  if (namesGoods && spans.some(isAmount)) {
    return false;
  }
  return (
    containsMarker(spans, 'meet') ||
    (namesPerson && containsMarker(spans, 'encounter')) ||
    spans.some((_, index) => isVisited(spans, index))
  );
}

/** "At my sister's", "annemlere gittim", but not "sent 50 to my sister". */
function isVisited(spans: readonly Span[], index: number): boolean {
  const span = spans[index];
  const isPriced = spans.some(isAmount);
  if (!isPerson(span)) {
    return false;
  }
  if (hasMarker(span, 'dative')) {
    return containsMarker(spans, 'perform') && (!isPriced || containsMarker(spans, 'meal'));
  }
  const isRecipient =
    (isPriced && containsMarker(spans, 'give', 'spend', 'transfer', 'sell', 'obtain')) ||
    spans.some((other) => other.category === 'gifts' && hasMarker(other, 'dominant'));
  return (
    hasMarker(span, 'locative') ||
    (hasMarker(findGovernor(spans, index), 'at', 'to') && !isRecipient)
  );
}

/** A priced dish is only an expense, unless the user says that they ate it. */
function isMeal({ spans }: Clause, statementSpans: readonly Span[]): boolean {
  const namesFood = spans.some(
    (span, index) =>
      (hasMarker(span, 'food', 'meal') ||
        (hasMarker(span, 'venue') && isInCategory(span, 'eating_out'))) &&
      !isCircumstance(spans, index),
  );
  if (containsMarker(spans, 'eat')) {
    return namesFood || !spans.some(hasCategory);
  }
  const isShopping = spans.some(
    (span) =>
      (isInCategory(span, 'groceries') && !hasMarker(span, 'food')) || hasMarker(span, 'dominant'),
  );
  if (!namesFood || isShopping || containsMarker(spans, 'body_part', 'symptom')) {
    return false;
  }
  if (statementSpans.some(isAmount)) {
    return spans.some((span) => span.stem === 'had');
  }
  const isBought =
    containsMarker(spans, 'spend', 'obtain') &&
    !spans.some((span) => isInCategory(span, 'eating_out'));
  return !isBought && !spans.some(isUnrelatedVerb);
}

function isUnrelatedVerb(span: Span): boolean {
  const fitsMeal =
    hasMarker(span, 'obtain', 'spend', 'perform', 'earn') || /^(?:had|stopped)/.test(span.stem);
  return isVerb(span) && isContentWord(span) && !fitsMeal;
}
