import { containsMarker, hasMarker } from '../lexicon/term.js';
import type { Sentence } from '../readers/read-spans.js';
import {
  containsReading,
  hasCategory,
  hasReading,
  isAttached,
  isContentWord,
  isPerson,
  type Span,
} from '../readers/span.js';
import { getTopLevelKey } from '../records/category-keys.js';
import {
  type Boundary,
  type Clause,
  isAmount,
  isHealthTopic,
  isSpecificPurchase,
  isTopic,
  isVerb,
} from './clause.js';

const SEPARATORS = /^[,;:()[\]|–—.!?…=+>→*·-]$/;
/** Bounds the look-behind of each step, which keeps splitting linear. */
const MAX_CLAUSE_SPAN_COUNT = 40;

/** Splits at punctuation, conjunctions and the start of another verb or price, keeping lists whole. */
export function splitClauses(sentence: Sentence): Clause[] {
  const clauses: Clause[] = [];
  for (const clause of splitAtSeparators(sentence).flatMap(splitRunOn)) {
    const previous = clauses.at(-1);
    if (previous && continuesList(previous, clause)) {
      const separators = sentence.spans.filter(
        ({ start }) =>
          start >= (previous.spans.at(-1)?.end ?? 0) && start < (clause.spans[0]?.start ?? 0),
      );
      previous.spans.push(...separators, ...clause.spans);
    } else {
      clauses.push(clause);
    }
  }
  return clauses;
}

function splitAtSeparators(sentence: Sentence): Clause[] {
  const clauses: Clause[] = [];
  let boundary: Boundary | null = 'sentence';
  for (const [index, span] of sentence.spans.entries()) {
    const separator = readSeparator(sentence.spans, index);
    if (separator !== null) {
      const isStronger: boolean =
        boundary === null || (boundary !== 'sentence' && separator !== 'comma');
      boundary = isStronger ? separator : boundary;
    } else if (boundary === null) {
      clauses.at(-1)?.spans.push(span);
    } else {
      clauses.push({ sentence, language: sentence.language, boundary, spans: [span] });
      boundary = null;
    }
  }
  return clauses;
}

function readSeparator(spans: readonly Span[], index: number): Boundary | null {
  const [previous, span, next] = [spans[index - 1], spans[index], spans[index + 1]];
  if (span?.kind === 'symbol' && SEPARATORS.test(span.text)) {
    const isSign = span.text === '+' && isAmount(next) && isAttached(next) && !isAmount(previous);
    const isInsideWord =
      /[:-]/.test(span.text) && isAttached(span) && isAttached(next) && !isAmount(next);
    // A full stop inside a sentence ends an abbreviation or an ordinal.
    const isAbbreviation =
      span.text === '.' && isAttached(span) && next !== undefined && next.text !== '.';
    if (isSign || isInsideWord || (isAbbreviation && previous?.text !== '.')) {
      return null;
    }
    return span.text === '+' ? 'and' : 'comma';
  }
  // "So" joins clauses, except as an intensifier: "so tired".
  if (hasMarker(span, 'sequence') && next?.mood !== undefined) {
    return isVerb(previous) || hasMarker(previous, 'feel') ? null : 'sequence';
  }
  return (
    (['and', 'sequence', 'contrast'] as const).find((marker) => hasMarker(span, marker)) ?? null
  );
}

/** Speech and terse logs have no punctuation: "otopark 150 döner 220", "ran 5k bought milk". */
function splitRunOn(clause: Clause): Clause[] {
  const parts: Span[][] = [[]];
  for (const [index, span] of clause.spans.entries()) {
    const current = parts.at(-1) ?? [];
    const rest = clause.spans.slice(index, index + MAX_CLAUSE_SPAN_COUNT);
    const startsPart =
      current.length >= MAX_CLAUSE_SPAN_COUNT ||
      startsVerbPhrase(current, span, clause) ||
      startsPricedItem(current, rest) ||
      startsMeasuredItem(current, rest);
    if (startsPart && current.length > 0) {
      parts.push([span]);
    } else {
      current.push(span);
    }
  }
  return parts.map((spans, index) => ({
    ...clause,
    spans,
    boundary: index === 0 ? clause.boundary : 'none',
  }));
}

function startsVerbPhrase(current: readonly Span[], span: Span, { language }: Clause): boolean {
  const previous = current.at(-1);
  if (language === 'tr') {
    const endsWithVerb =
      isContentWord(previous) && hasMarker(previous, 'past', 'present', 'negation', 'plan');
    return endsWithVerb && !hasMarker(span, 'plan', 'past', 'negation') && span.kind !== 'symbol';
  }
  const hasValue = containsReading(current, 'amount', 'quantity');
  if (hasMarker(span, 'self', 'other_subject') && !hasMarker(previous, 'function_word')) {
    return hasValue || (current.some(isVerb) && isContentWord(previous));
  }
  const isFiniteVerb =
    isContentWord(span) && hasMarker(span, 'past') && !hasMarker(previous, 'function_word');
  return hasValue && isFiniteVerb && current.some(isTopic);
}

function startsPricedItem(current: readonly Span[], rest: readonly Span[]): boolean {
  const amountIndex = current.findIndex(isAmount);
  const [span, previous] = [rest[0], current.at(-1)];
  if (amountIndex < 0 || span === undefined || !rest.some(isAmount)) {
    return false;
  }
  if (current.slice(0, amountIndex).some(hasCategory)) {
    const startsWithDate = hasReading(span, 'date') && containsReading(current, 'date');
    return (
      startsWithDate ||
      (hasCategory(span) &&
        (!hasMarker(previous, 'function_word') || hasMarker(previous, 'determiner')))
    );
  }
  return isAmount(span) && current.some(isSpecificPurchase) && rest.some(isSpecificPurchase);
}

function startsMeasuredItem(current: readonly Span[], rest: readonly Span[]): boolean {
  const isMeasurable = (span: Span): boolean =>
    span.activityKey !== undefined || isHealthTopic(span);
  const quantityIndex = current.findIndex((span) => hasReading(span, 'quantity'));
  const topicIndex = current.findIndex(isMeasurable);
  const [span] = rest;
  if (
    span === undefined ||
    quantityIndex < 0 ||
    topicIndex < 0 ||
    hasMarker(current.at(-1), 'function_word')
  ) {
    return false;
  }
  const startsItem =
    topicIndex < quantityIndex
      ? isMeasurable(span) || hasReading(span, 'quantity')
      : hasReading(span, 'quantity');
  return startsItem && rest.slice(0, 3).some(isMeasurable) && containsReading(rest, 'quantity');
}

/** "Aisha, Ben and Carlos", "bread, milk and eggs 12". */
function continuesList(previous: Clause, clause: Clause): boolean {
  if (
    !['and', 'comma'].includes(clause.boundary) ||
    previous.spans.length > MAX_CLAUSE_SPAN_COUNT
  ) {
    return false;
  }
  const last = previous.spans.at(-1);
  const firstNoun = clause.spans.find(
    (span) => isContentWord(span) && (hasCategory(span) || !hasMarker(span, 'measure')),
  );
  const opening = clause.spans.slice(0, firstNoun && clause.spans.indexOf(firstNoun));
  if (isPerson(last) && (isPerson(firstNoun) || clause.spans[0]?.normalized === 'i')) {
    return (
      !opening.some(isVerb) &&
      (firstNoun?.isCompanion === true || !last?.isCompanion || previous.spans.length === 1)
    );
  }
  if (
    !isContentWord(last) ||
    isVerb(last) ||
    !firstNoun ||
    isVerb(firstNoun) ||
    opening.some(isAmount) ||
    containsMarker(opening, 'self', 'copula', 'negation', 'plan')
  ) {
    return false;
  }
  const [isPreviousPriced, isPriced] = [previous.spans.some(isAmount), clause.spans.some(isAmount)];
  const hasOwnVerb = clause.spans.some(isVerb) && (previous.spans.some(isVerb) || isPreviousPriced);
  if ((isPreviousPriced && isPriced) || hasOwnVerb || last?.activityKey || firstNoun.activityKey) {
    return false;
  }
  const isSameKind = hasCategory(last) && getListKind(last) === getListKind(firstNoun);
  const isCoordinated =
    clause.boundary === 'and' &&
    [last, firstNoun].some(hasCategory) &&
    [last, firstNoun].every((span) => hasCategory(span) || !span?.isKnown);
  return isSameKind || isCoordinated;
}

function getListKind(span: Span | undefined): string | undefined {
  return hasMarker(span, 'food') ? 'groceries' : span?.category && getTopLevelKey(span.category);
}
