import type { OperationOf } from '../../operations.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { containsReading, isContentWord, type Span } from '../readers/span.js';

type Intent = OperationOf<'respond'>['intent'];

/** Returns the reply to a sentence that only greets, thanks or asks for help, and otherwise null. */
export function classifySmallTalk(spans: readonly Span[]): Intent | null {
  const intent = (['help', 'thanks', 'greeting'] as const).find((marker) =>
    containsMarker(spans, marker),
  );
  const words = spans.filter((span) => isContentWord(span) && span.time === undefined);
  const isPleasantry = (span: Span): boolean =>
    hasMarker(span, 'evaluation', 'greeting') || (!span.isKnown && words.length === 1);
  const hasSubstance =
    containsReading(spans, 'amount', 'quantity') ||
    containsMarker(spans, 'deletion') ||
    !words.every(isPleasantry);
  return intent === undefined || hasSubstance ? null : intent;
}
