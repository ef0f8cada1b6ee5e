import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  containsReading,
  hasCategory,
  isContentWord,
  isPerson,
  type Span,
} from '../readers/span.js';
import { getTopLevelKey } from '../records/category-keys.js';
import { type Boundary, isAmount, isVerb, MAX_CLAUSE_SPAN_COUNT } from './clause.js';

/** Whether `boundary` only separates items: "Aisha, Ben and Carlos", "bread, milk and eggs 12". */
export function continuesList(
  before: readonly Span[],
  boundary: Boundary,
  after: readonly Span[],
): boolean {
  const last = before.at(-1);
  const nounIndex = after.findIndex(
    (span) => isContentWord(span) && (hasCategory(span) || !hasMarker(span, 'measure')),
  );
  const [opening, noun] = [after.slice(0, Math.max(0, nounIndex)), after[nounIndex]];
  if (
    (boundary !== 'and' && boundary !== 'comma') ||
    last === undefined ||
    before.length > MAX_CLAUSE_SPAN_COUNT
  ) {
    return false;
  }
  if (
    isPerson(last) &&
    boundary === 'and' &&
    /^(?:i|moi)$/.test(after[0]?.normalized ?? '') &&
    !before.some(isVerb)
  ) {
    return true;
  }
  if (
    noun === undefined ||
    containsReading(opening, 'amount', 'date', 'quantity') ||
    containsMarker(opening, 'self', 'copula', 'negation', 'plan')
  ) {
    return false;
  }
  return isPerson(last) && isPerson(noun)
    ? continuesPeople(before, noun, after[nounIndex + 1])
    : continuesItems(before, last, boundary, after, noun);
}

/** In "lunch with Sam, Ben paid" the second name is a subject. */
function continuesPeople(before: readonly Span[], person: Span, next: Span | undefined): boolean {
  const isSubject =
    next?.language !== 'tr' &&
    isVerb(next) &&
    before.some((span) => !isPerson(span) && isContentWord(span));
  return person.isCompanion === true || (!isSubject && !before.at(-1)?.isCompanion);
}

function continuesItems(
  before: readonly Span[],
  last: Span,
  boundary: Boundary,
  after: readonly Span[],
  noun: Span,
): boolean {
  const isPriced = before.some(isAmount);
  const hasOwnVerb = after.some(isVerb) && (before.some(isVerb) || isPriced);
  const items = [last, noun];
  if (
    !isContentWord(last) ||
    items.some((span) => isVerb(span) || span.activityKey) ||
    hasOwnVerb ||
    (isPriced && after.some(isAmount))
  ) {
    return false;
  }
  const isSameKind = hasCategory(last) && getListKind(last) === getListKind(noun);
  const isCoordinated =
    boundary === 'and' &&
    items.some(hasCategory) &&
    items.every((span) => hasCategory(span) || !span.isKnown);
  return isSameKind || isCoordinated;
}

function getListKind(span: Span): string | undefined {
  return hasMarker(span, 'food') ? 'groceries' : span.category && getTopLevelKey(span.category);
}
