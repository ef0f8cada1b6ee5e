import type { Locale } from '../../../common/enums.js';
import { type Clause, isAmount, isTopic } from '../clauses/clause.js';
import type { ClassifiedClause } from '../clauses/group-statements.js';
import { hasMarker } from '../lexicon/term.js';
import {
  containsReading,
  hasReading,
  isContentWord,
  type Reading,
  type Span,
} from '../readers/span.js';

const MAX_TITLE_LENGTH = 1000;
const PREPOSITIONS = ['for', 'at', 'on', 'of', 'to', 'from', 'with', 'per'] as const;

/** The user's words for an entry, without its price and date: "Coffee with Sam". */
export function composeTitle(clauses: readonly Clause[]): string {
  const parts = clauses
    .filter(
      ({ spans }) =>
        spans.some(isTopic) || containsReading(spans, 'quantity') || !spans.some(isAmount),
    )
    .map((clause) => ({
      ...clause,
      spans: trimSpans(removeValues(clause.spans, 'amount', 'date')),
    }))
    .filter(({ spans }) =>
      spans.some(
        (span) => (isContentWord(span) && !isPaymentWord(span)) || hasReading(span, 'quantity'),
      ),
    );
  const text = parts
    .map((part, index) => (index === 0 ? '' : getJoiner(part)) + joinSpans(part.spans))
    .join('');
  return text === '' ? quoteClauses(clauses) : capitalizeText(text, clauses[0]?.language);
}

/** A note keeps every word but its date, which the timeline shows. */
export function composeNoteTitle(clauses: readonly ClassifiedClause[]): string {
  const parts = clauses.map((clause) =>
    clause.modality === 'planned'
      ? clause
      : { ...clause, spans: removeValues(clause.spans, 'date') },
  );
  return quoteClauses(parts.filter(({ spans }) => spans.length > 0)) || quoteClauses(clauses);
}

/** The clauses exactly as written. */
export function quoteClauses(clauses: readonly Clause[]): string {
  const text = clauses
    .map((clause, index) => (index === 0 ? '' : getJoiner(clause)) + joinSpans(clause.spans))
    .join('');
  return capitalizeText(text, clauses[0]?.language);
}

/** Continues `title` with `addition`, which is the title of `clause`. */
export function extendTitle(title: string, addition: string, clause: Clause): string {
  const isCapitalizedByUser =
    clause.boundary === 'sentence' || clause.sentence.text.includes(addition.slice(0, 3));
  const initial = isCapitalizedByUser
    ? addition.charAt(0)
    : addition.charAt(0).toLocaleLowerCase(clause.language);
  return truncateText(title + getJoiner(clause) + initial + addition.slice(1), MAX_TITLE_LENGTH);
}

export function joinSpans(spans: readonly Span[]): string {
  return spans
    .map((span, index) => {
      const previous = spans[index - 1];
      const isAdjacent = previous?.end === span.start - span.gap.length;
      return previous === undefined ? span.text : (isAdjacent ? span.gap : ' ') + span.text;
    })
    .join('');
}

/** Keeps a brand's own casing: "iPhone". */
export function capitalizeText(text: string, language: Locale = 'en'): string {
  const [initial = ''] = text;
  const isMixedCase = /^\p{Ll}\p{Lu}/u.test(text);
  const capitalized = isMixedCase
    ? text
    : initial.toLocaleUpperCase(language) + text.slice(initial.length);
  return truncateText(capitalized, MAX_TITLE_LENGTH);
}

/** Never cuts a surrogate pair in half. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

function getJoiner({ boundary, separator }: Clause): string {
  if (boundary === 'sentence') {
    return '. ';
  }
  // A bracket would be left without its pair.
  return /[()[\]]/.test(separator) ? ', ' : separator;
}

function isPaymentWord(span: Span): boolean {
  return hasMarker(
    span,
    'spend',
    'cost',
    'charge',
    'obtain',
    'total',
    'share',
    'each',
    'self_paid',
  );
}

/** Also removes the words that introduce them: "was" in "was $6", "on" in "on Friday". */
function removeValues(spans: readonly Span[], ...types: Reading['type'][]): Span[] {
  const kept: Span[] = [];
  for (const [index, span] of spans.entries()) {
    const closesTurkishPrice =
      hasReading(spans[index - 1], ...types) &&
      isAmount(spans[index - 1]) &&
      span.language === 'tr' &&
      hasMarker(span, 'spend', 'cost', 'give');
    if (hasReading(span, ...types)) {
      kept.length = kept.findLastIndex((previous) => !introducesValue(previous, span)) + 1;
    } else if (!closesTurkishPrice) {
      kept.push(span);
    }
  }
  return kept;
}

function introducesValue(previous: Span, value: Span): boolean {
  const isLink =
    hasMarker(previous, ...PREPOSITIONS, 'approximation', 'determiner') || previous.text === '+';
  const isPriceVerb =
    hasMarker(previous, 'copula', 'cost', 'reference', 'share') ||
    /^(?:which|qui)$/.test(previous.normalized);
  return previous.language !== 'tr' && (isLink || (isAmount(value) && isPriceVerb));
}

function trimSpans(spans: readonly Span[]): Span[] {
  const start = spans.findIndex(
    (span) =>
      !hasMarker(span, 'filler', 'greeting', 'correction') &&
      !/^(?:i|just|de|da)$/.test(span.normalized),
  );
  const end = spans.findLastIndex(
    (span) =>
      !hasMarker(span, 'function_word') ||
      !hasMarker(span, ...PREPOSITIONS, 'filler', 'and', 'determiner', 'self'),
  );
  return start < 0 ? [] : spans.slice(start, end + 1);
}
