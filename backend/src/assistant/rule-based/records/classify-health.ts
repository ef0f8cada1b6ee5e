import { isAmount, isSpecificPurchase } from '../clauses/clause.js';
import type { ClassifiedClause } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { findQuantity, isContentWord, isPerson, listReadings, type Span } from '../readers/span.js';
import type { EntryFields } from './entry-fields.js';

const MAX_SLEEP_HOURS = 14;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_HALF_DAY = 12 * MINUTES_PER_HOUR;

/** The user's own steps, sleep, symptoms and unpriced visits to a doctor. */
export function classifyHealth(
  clause: ClassifiedClause,
  statementSpans: readonly Span[],
): EntryFields | null {
  const { spans, modality } = clause;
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
  const isRemedyPurchase = statementSpans.some(isAmount) && spans.some(isSpecificPurchase);
  return !isRemedyPurchase && (hasSymptom(spans) || isTreatment(clause))
    ? { kind: 'health' }
    : null;
}

function hasSymptom(spans: readonly Span[]): boolean {
  return (
    containsMarker(spans, 'symptom') ||
    (containsMarker(spans, 'ache') && containsMarker(spans, 'body_part', 'feel'))
  );
}

function isTreatment({ spans, modality }: ClassifiedClause): boolean {
  const namesTreatment = spans.some(
    (span) =>
      span.category === 'doctor' || (span.category === 'pharmacy' && !hasMarker(span, 'merchant')),
  );
  return namesTreatment && modality === 'actual' && !containsMarker(spans, 'spend', 'possessor');
}

/** "Slept 7" and "slept from 11 to 7". */
function inferSleepMinutes(spans: readonly Span[]): number | undefined {
  const [start, end] = listReadings(spans, 'time').map(
    ({ time }) => Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3)),
  );
  if (start !== undefined && end !== undefined) {
    // The hours may lack "am" and "pm", so the difference is taken on a 12-hour clock.
    return (end - start + 2 * MINUTES_PER_HALF_DAY) % MINUTES_PER_HALF_DAY || undefined;
  }
  const hours = listReadings(spans, 'amount').find(
    ({ isExplicit, value }) => !isExplicit && value <= MAX_SLEEP_HOURS,
  );
  return hours && hours.value * MINUTES_PER_HOUR;
}
