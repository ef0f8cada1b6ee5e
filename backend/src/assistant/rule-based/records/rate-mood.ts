import type { ClassifiedClause } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { isContentWord, isPerson, type Span } from '../readers/span.js';

const SCORE_OUT_OF_TEN = /^([1-9]|10)\/10$/;
const NEUTRAL_MOOD = 3;
const NEGATED_GOOD_MOOD = 2;

/** Returns the user's mood from 1 to 5, or null when the clause does not state one. */
export function rateMood({ spans, modality }: ClassifiedClause): number | null {
  const hasWords = spans.some((span) => span.kind !== 'symbol');
  const isAboutFeeling = containsMarker(spans, 'feel') || isAboutSelfOrDay(spans);
  const ratings = spans
    .filter((span) =>
      span.kind === 'symbol' ? !hasWords : isAboutFeeling || !hasMarker(span, 'evaluation'),
    )
    .flatMap((span) => span.mood ?? []);
  if (isAboutOther(spans)) {
    return null;
  }
  const score = spans.map((span) => SCORE_OUT_OF_TEN.exec(span.text)?.[1]).find(Boolean);
  if (score !== undefined && isAboutFeeling) {
    return Math.ceil(Number(score) / 2);
  }
  if (ratings.length === 0) {
    const hasUnknownFeeling =
      containsMarker(spans, 'feel') && spans.filter(isContentWord).length <= 3;
    return hasUnknownFeeling ? NEUTRAL_MOOD : null;
  }
  const rating = Math.round(ratings.reduce((sum, value) => sum + value) / ratings.length);
  if (modality === 'negated') {
    return rating > NEUTRAL_MOOD ? NEGATED_GOOD_MOOD : NEUTRAL_MOOD;
  }
  return rating;
}

/** "I'm good", "today was awful", "bugün harikaydı". */
function isAboutSelfOrDay(spans: readonly Span[]): boolean {
  const isOnlyEvaluation = spans
    .filter(isContentWord)
    .every(
      (span) => span.mood !== undefined || span.calendarUnit === 'day' || span.stem === 'journee',
    );
  const hasSubject = spans.some(
    (span) =>
      (hasMarker(span, 'self') && hasMarker(span, 'copula')) ||
      span.reading?.type === 'date' ||
      span.calendarUnit === 'day' ||
      span.stem === 'journee',
  );
  return (
    isOnlyEvaluation &&
    hasSubject &&
    spans.some((span) => isContentWord(span) && span.mood !== undefined)
  );
}

function isAboutOther(spans: readonly Span[]): boolean {
  const subject = spans.find(
    (span) => isContentWord(span) || hasMarker(span, 'self', 'other_subject'),
  );
  const isOther =
    hasMarker(subject, 'other_subject') ||
    (isPerson(subject) && subject?.markers.has('comitative') === false);
  return isOther && !containsMarker(spans, 'self', 'self_object') && subject?.language !== 'tr';
}
