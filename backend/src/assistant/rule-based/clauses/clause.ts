import type { Locale } from '../../../common/enums.js';
import { hasMarker } from '../lexicon/term.js';
import type { Sentence } from '../readers/read-spans.js';
import { hasCategory, hasReading, type Span } from '../readers/span.js';

/** What separates a clause from the one before it. */
export type Boundary = 'sentence' | 'comma' | 'and' | 'sequence' | 'contrast' | 'none';

export interface Clause {
  sentence: Sentence;
  language: Locale;
  boundary: Boundary;
  /** The text between the previous clause and this one. */
  separator: string;
  spans: Span[];
}

/** Bounds the work for each word, which keeps every stage linear in the message's length. */
export const MAX_CLAUSE_SPAN_COUNT = 40;

export function isVerb(span: Span | undefined): boolean {
  return hasMarker(span, 'past', 'present');
}

export function isAmount(span: Span | undefined): boolean {
  return hasReading(span, 'amount');
}

/** Names something that can be bought. "Ticket" and "bill" depend on another clause. */
export function isSpecificPurchase(span: Span | undefined): boolean {
  return hasCategory(span) && (!hasMarker(span, 'generic') || hasMarker(span, 'merchant'));
}

export function isHealthTopic(span: Span): boolean {
  return (
    hasMarker(span, 'sleep', 'symptom', 'ache') ||
    (span.reading?.type === 'quantity' && span.reading.unit === 'steps')
  );
}

/** Names what a record could be about. */
export function isTopic(span: Span): boolean {
  return (
    isSpecificPurchase(span) ||
    isHealthTopic(span) ||
    span.activityKey !== undefined ||
    span.isCompanion === true ||
    (span.mood !== undefined && span.kind === 'word' && !hasMarker(span, 'evaluation')) ||
    hasMarker(span, 'feel', 'eat', 'meet', 'withdraw', 'transfer')
  );
}

export function getClauseText({ sentence, spans }: Clause): string {
  return sentence.text.slice(spans[0]?.start, spans.at(-1)?.end);
}
