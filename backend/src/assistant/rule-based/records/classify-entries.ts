import type { OperationOf } from '../../operations.js';
import { type Clause, isAmount, isSpecificPurchase, isVerb } from '../clauses/clause.js';
import { listSpans, type Statement } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  containsReading,
  findGovernor,
  hasCategory,
  isContentWord,
  isPerson,
  listReadings,
  type Span,
} from '../readers/span.js';
import { isInCategory } from './category-keys.js';
import { rateMood } from './rate-mood.js';

export type EntryFields = Pick<
  OperationOf<'create_entry'>,
  'kind' | 'quantity' | 'unit' | 'durationMinutes' | 'activityKey'
>;

const MAX_SLEEP_HOURS = 14;

/** Returns the entries that a statement reports: at most one event, one health entry and one mood. */
export function classifyEntries(statement: Statement): EntryFields[] {
  const { head } = statement;
  if (head.modality === 'planned' || head.modality === 'habitual') {
    return [];
  }
  const spans = listSpans(statement);
  const health = classifyHealth(head, spans);
  const mood = rateMood(head);
  const event =
    head.modality === 'negated' || health?.quantity ? null : classifyEvent(statement, spans);
  const moodEntry: EntryFields | null =
    mood === null || health ? null : { kind: 'mood', quantity: mood };
  return [event, health, moodEntry].filter((entry) => entry !== null);
}

function classifyEvent(statement: Statement, spans: Span[]): EntryFields | null {
  const { head } = statement;
  const activity = head.modality === 'mentioned' ? null : classifyActivity(head, spans);
  const isPursuit =
    activity !== null &&
    activity.quantity !== undefined &&
    head.spans.some((span) => span.activityKey);
  if (isPursuit) {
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

function findQuantity(spans: readonly Span[], unit: EntryFields['unit']): number | undefined {
  return listReadings(spans, 'quantity').find(
    (reading) => reading.unit === unit && reading.value > 0,
  )?.value;
}

function classifyHealth(
  { spans, modality }: Statement['head'],
  statementSpans: Span[],
): EntryFields | null {
  const steps = findQuantity(spans, 'steps');
  if (steps !== undefined && modality !== 'negated') {
    return { kind: 'health', quantity: steps, unit: 'steps' };
  }
  const subject = spans.find(isContentWord);
  if (isPerson(subject) && !subject?.isCompanion && !containsMarker(spans, 'self', 'self_object')) {
    return null;
  }
  if (containsMarker(spans, 'sleep')) {
    const minutes = findQuantity(statementSpans, 'min') ?? inferSleepMinutes(statementSpans);
    return { kind: 'health', ...(minutes && { quantity: minutes, unit: 'min' }) };
  }
  const isPriced = statementSpans.some(isAmount);
  const hasSymptom =
    containsMarker(spans, 'symptom') ||
    (containsMarker(spans, 'ache') && containsMarker(spans, 'body_part', 'feel'));
  const isVisit =
    spans.some(
      (span) =>
        span.category === 'doctor' ||
        (span.category === 'pharmacy' && !hasMarker(span, 'merchant')),
    ) &&
    modality === 'actual' &&
    !containsMarker(spans, 'spend', 'possessor');

  const isRemedy = isPriced && spans.some(isSpecificPurchase);
  return !isRemedy && (hasSymptom || (isVisit && !isPriced)) ? { kind: 'health' } : null;
}

/** "Slept 7" and "slept from 11 to 7". */
function inferSleepMinutes(spans: readonly Span[]): number | undefined {
  const [start, end] = listReadings(spans, 'time').map(
    ({ time }) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)),
  );
  if (start !== undefined && end !== undefined) {
    // The hours may lack "am" and "pm", so the difference is taken on a 12-hour clock.
    return (end - start + 24 * 60) % (12 * 60) || undefined;
  }
  const hours = listReadings(spans, 'amount').find(
    ({ isExplicit, value }) => !isExplicit && value <= MAX_SLEEP_HOURS,
  );
  return hours && hours.value * 60;
}

function classifyActivity({ spans }: Clause, statementSpans: Span[]): EntryFields | null {
  const distance = findQuantity(statementSpans, 'km');
  const minutes = findQuantity(statementSpans, 'min');
  const isMeasured = distance !== undefined || minutes !== undefined;
  const activities = spans.filter((_, index) =>
    isPerformed(spans, index, isMeasured, statementSpans),
  );
  const isClass = minutes !== undefined && spans.some((span) => span.category === 'fitness');
  const isUnnamed =
    isClass || (isMeasured && describesUnknownActivity(spans, distance !== undefined));
  const isRegistration =
    containsMarker(spans, 'membership') && minutes === undefined && !activities.some(isVerb);
  if (isRegistration || (activities.length === 0 && !isUnnamed)) {
    return null;
  }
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

/** Tells doing an activity from paying for it or mentioning it: "gym membership", "after yoga". */
function isPerformed(
  spans: readonly Span[],
  index: number,
  isMeasured: boolean,
  statementSpans: Span[],
): boolean {
  const span = spans[index];
  if (span === undefined || (span.activityKey === undefined && !hasMarker(span, 'pastime'))) {
    return false;
  }
  const isCircumstance =
    hasMarker(findGovernor(spans, index), 'circumstance') ||
    (spans[index + 1]?.language === 'tr' && hasMarker(spans[index + 1], 'circumstance'));
  const isOthers = spans.some(
    (other, otherIndex) =>
      isPerson(other) &&
      (hasMarker(other, 'possessor')
        ? otherIndex === index - 1
        : otherIndex === index + 2 && hasMarker(spans[index + 1], 'of', 'for')),
  );
  if (isCircumstance || isOthers || isMeasured) {
    return !isCircumstance && !isOthers;
  }
  const isPriced = statementSpans.some(isAmount);
  const isDone = spans.some((other) => hasMarker(other, 'perform'));
  if (hasMarker(span, 'pastime')) {
    return (
      isDone ||
      (span.category !== undefined &&
        !isPriced &&
        !containsMarker(spans, 'spend', 'obtain') &&
        !hasMarker(findGovernor(spans, index), 'for'))
    );
  }
  const isErrand = span.activityKey === 'run' && !isVerb(span) && hasCategory(spans[index - 1]);
  const isPurchase =
    containsMarker(spans, 'membership') ||
    spans.some(
      (other) => other !== span && isSpecificPurchase(other) && other.activityKey === undefined,
    ) ||
    (containsMarker(spans, 'spend') && !isDone);
  // Without its accent, "marché" (market) is spelled like "marche" (walk).
  const isMarket = span.category === 'groceries' && (isPriced || /é$/i.test(span.text));
  return !isErrand && !isMarket && (isVerb(span) || !isPriced || (isDone && !isPurchase));
}

/** "45 min of capoeira", "5 km this morning". */
function describesUnknownActivity(spans: readonly Span[], hasDistance: boolean): boolean {
  const words = spans.filter(
    (span) =>
      isContentWord(span) && span.time === undefined && !hasMarker(span, 'perform', 'spend'),
  );
  const isUnknown = (span: Span): boolean => !span.isKnown && !isVerb(span);
  return (
    containsReading(spans, 'quantity') &&
    words.length <= 3 &&
    (hasDistance
      ? !words.some((span) => isVerb(span) || hasCategory(span))
      : words.length > 0 && words.every(isUnknown))
  );
}

function isSocial({ spans }: Clause): boolean {
  const visitsPerson = spans.some(
    (span, index) =>
      isPerson(span) &&
      (hasMarker(span, 'locative') ||
        (hasMarker(findGovernor(spans, index), 'at', 'to') &&
          !(
            spans.some(isAmount) &&
            containsMarker(spans, 'give', 'spend', 'transfer', 'sell', 'obtain')
          ) &&
          !spans.some((other) => other.category === 'gifts' && hasMarker(other, 'dominant'))) ||
        (hasMarker(span, 'dative') &&
          containsMarker(spans, 'perform') &&
          (containsMarker(spans, 'meal') || !spans.some(isAmount)))),
  );
  const isPurchase = spans.some(
    (span) =>
      isSpecificPurchase(span) &&
      !hasMarker(span, 'meet') &&
      !isInCategory(span, 'eating_out', 'entertainment', 'fitness'),
  );
  const isPricedPurchase = isPurchase && spans.some(isAmount);
  return (
    spans.some((span) => span.isCompanion) ||
    (containsMarker(spans, 'escort', 'other_paid') &&
      spans.some(isPerson) &&
      spans.some((span) => isInCategory(span, 'eating_out', 'entertainment'))) ||
    (!isPricedPurchase &&
      (visitsPerson ||
        containsMarker(spans, 'meet') ||
        (containsMarker(spans, 'encounter') && spans.some(isPerson))))
  );
}

function isMeal({ spans }: Clause, statementSpans: Span[]): boolean {
  const namesFood = spans.some(
    (span) =>
      hasMarker(span, 'food', 'meal') ||
      (hasMarker(span, 'venue') && isInCategory(span, 'eating_out')),
  );
  if (containsMarker(spans, 'eat')) {
    return namesFood || !spans.some(hasCategory);
  }
  const isShopping = spans.some(
    (span) => isInCategory(span, 'groceries') && !hasMarker(span, 'food'),
  );
  if (!namesFood || isShopping || spans.some((span) => hasMarker(span, 'dominant'))) {
    return false;
  }
  const isCircumstance = spans.every(
    (span, index) =>
      !hasMarker(span, 'food', 'meal', 'venue') ||
      hasMarker(findGovernor(spans, index), 'circumstance'),
  );
  if (statementSpans.some(isAmount)) {
    return spans.some((span) => span.stem === 'had');
  }
  const isOtherEvent = spans.some(
    (span) =>
      isVerb(span) &&
      isContentWord(span) &&
      !hasMarker(span, 'obtain', 'spend', 'perform', 'earn') &&
      !/^(?:had|stopped|stopped by)$/.test(span.stem),
  );
  const isBought =
    containsMarker(spans, 'spend', 'obtain') &&
    !spans.some((span) => isInCategory(span, 'eating_out'));
  return (
    !isCircumstance && !isBought && !isOtherEvent && !containsMarker(spans, 'body_part', 'symptom')
  );
}
