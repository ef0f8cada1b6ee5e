import type { Locale } from '../../../common/enums.js';
import { type Clause, isAmount, isVerb } from '../clauses/clause.js';
import { hasMarker } from '../lexicon/term.js';
import { hasCategory, hasReading, isContentWord, type Span } from '../readers/span.js';
import { namesAccount } from './find-accounts.js';

const MAX_TEXT_LENGTH = 1000;
const PREPOSITIONS = ['for', 'at', 'on', 'of', 'to', 'from', 'with', 'per'] as const;

/** The user's words for an entry, without its price and date: "Coffee with Sam". */
export function composeTitle(clauses: readonly Clause[]): string {
  const parts = clauses
    .map(({ spans }) => trimSpans(removeSpans(spans, isPriceOrDate), isLeadingNoise))
    .filter((spans) =>
      spans.some(
        (span) => (isContentWord(span) && !isPaymentWord(span)) || hasReading(span, 'quantity'),
      ),
    );
  const text = parts.map(joinSpans).join(', ');
  return text === '' ? quoteClauses(clauses) : capitalize(text, clauses[0]?.language);
}

/** The user's words for what was paid: "Coffee". */
export function composeNote({ spans, language }: Clause): string | undefined {
  const isContext = (span: Span): boolean =>
    isPriceOrDate(span) ||
    hasReading(span, 'time', 'quantity', 'period') ||
    span.isCompanion === true ||
    (span.time !== undefined && !hasCategory(span)) ||
    (namesAccount(span) && !hasCategory(span)) ||
    ((isPaymentWord(span) || (isVerb(span) && language === 'tr')) && !hasCategory(span));
  const isNoise = (span: Span): boolean =>
    span.kind === 'symbol' ||
    hasMarker(span, 'function_word') ||
    (isVerb(span) && span.isKnown && !hasCategory(span));
  const words = trimSpans(removeSpans(spans, isContext), isNoise);
  const kept = words.map((span, index) =>
    index === words.length - 1 ? removeCaseSuffix(span) : span,
  );
  return kept.some(isContentWord) ? capitalize(joinSpans(kept), language) : undefined;
}

/** The clauses exactly as written. */
export function quoteClauses(clauses: readonly Clause[]): string {
  const sentences = [...new Set(clauses.map(({ sentence }) => sentence))];
  const text = sentences.map((sentence) => {
    const spans = clauses
      .filter((clause) => clause.sentence === sentence)
      .flatMap((clause) => clause.spans);
    return sentence.text.slice(spans[0]?.start, spans.at(-1)?.end);
  });
  return capitalize(text.join('. '), clauses[0]?.language);
}

function isPriceOrDate(span: Span): boolean {
  return hasReading(span, 'amount', 'date');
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

function isLeadingNoise(span: Span): boolean {
  return (
    hasMarker(span, 'filler', 'greeting', 'correction') ||
    /^(?:i|just|also|de|da)$/.test(span.normalized)
  );
}

/** Also removes the words that introduce a removed span: "was" in "was $6", "on" in "on Friday". */
function removeSpans(spans: readonly Span[], isRemoved: (span: Span) => boolean): Span[] {
  const kept: Span[] = [];
  for (const span of spans) {
    if (!isRemoved(span)) {
      kept.push(span);
      continue;
    }
    while (introduces(kept.at(-1), span)) {
      kept.pop();
    }
  }
  return kept;
}

function introduces(previous: Span | undefined, span: Span): boolean {
  if (previous === undefined || previous.language === 'tr') {
    return previous !== undefined && span.isCompanion === true && hasMarker(previous, 'and');
  }
  const isLink =
    hasMarker(previous, ...PREPOSITIONS, 'approximation', 'determiner') || previous.text === '+';
  const isPriceVerb =
    hasMarker(previous, 'copula', 'cost', 'reference') ||
    /^(?:which|qui)$/.test(previous.normalized);
  return (
    isLink ||
    (isAmount(span) && isPriceVerb) ||
    (span.isCompanion === true && (hasMarker(previous, 'and') || previous.text === ','))
  );
}

function trimSpans(spans: readonly Span[], isLeading: (span: Span) => boolean): Span[] {
  const start = spans.findIndex((span) => !isLeading(span));
  const end = spans.findLastIndex(
    (span) =>
      !hasMarker(span, ...PREPOSITIONS, 'filler', 'and', 'determiner', 'self') ||
      !hasMarker(span, 'function_word'),
  );
  return start < 0 ? [] : spans.slice(start, end + 1);
}

/** "Taksiye" becomes "Taksi". */
function removeCaseSuffix(span: Span): Span {
  const hasCase = hasMarker(span, 'dative', 'accusative', 'locative', 'ablative', 'comitative');
  if (!hasCase || !hasCategory(span) || span.stem.includes(' ')) {
    return span;
  }
  const base = span.text.slice(0, span.stem.length);
  const isSoftened = !span.normalized.startsWith(span.stem);
  return { ...span, text: isSoftened ? base.slice(0, -1) + span.stem.slice(-1) : base };
}

function joinSpans(spans: readonly Span[]): string {
  return spans
    .map((span, index) => {
      const previous = spans[index - 1];
      const isAdjacent = previous?.end === span.start - span.gap.length;
      return previous === undefined ? span.text : (isAdjacent ? span.gap : ' ') + span.text;
    })
    .join('');
}

/** Keeps a brand's own casing: "iPhone". */
function capitalize(text: string, language: Locale = 'en'): string {
  const [initial = ''] = text;
  const isMixedCase = /^\p{Ll}\p{Lu}/u.test(text);
  const capitalized = isMixedCase
    ? text
    : initial.toLocaleUpperCase(language) + text.slice(initial.length);
  return truncateText(capitalized, MAX_TEXT_LENGTH);
}

/** Never cuts a surrogate pair in half. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
