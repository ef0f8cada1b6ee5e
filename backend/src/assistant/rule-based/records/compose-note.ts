import { type Clause, isVerb } from '../clauses/clause.js';
import { hasMarker } from '../lexicon/term.js';
import { hasCategory, hasReading, isContentWord, isPerson, type Span } from '../readers/span.js';
import { isIncomeKey } from './category-keys.js';
import { capitalizeText, joinSpans } from './compose-title.js';
import { namesAccount } from './find-accounts.js';

/** The user's words for what was paid: the noun phrase around `anchor`, such as "Train to Lyon". */
export function composeNote({ spans, language }: Clause, anchor?: Span): string | undefined {
  const anchorIndex = spans.findIndex((span) => (anchor ? span === anchor : isNoun(span)));
  if (anchorIndex < 0) {
    return undefined;
  }
  const isModifier = (span: Span): boolean =>
    isNoun(span) ||
    hasReading(span, 'count') ||
    hasMarker(span, 'of') ||
    span.text === ',' ||
    (hasMarker(span, 'and') && hasCategory(spans[anchorIndex]));
  const start = spans.findLastIndex((span, index) => index < anchorIndex && !isModifier(span)) + 1;
  const end = spans.findIndex(
    (span, index) => index > anchorIndex && !isModifier(span) && !isLink(span),
  );
  const phrase = spans.slice(start, end < 0 ? undefined : end);
  const isWord = (span: Span): boolean => span === anchor || isNoun(span);
  const words = phrase.slice(
    phrase.findIndex((span) => isWord(span) || hasReading(span, 'count')),
    phrase.findLastIndex(isWord) + 1,
  );
  const uninflected = words.map((span) => (span === words.at(-1) ? removeCaseSuffix(span) : span));
  return capitalizeText(joinSpans(uninflected), language);
}

function isNoun(span: Span): boolean {
  if (!isContentWord(span) || span.isCompanion || hasMarker(span, 'third_person', 'self')) {
    return false;
  }
  const isAboutPayment =
    namesAccount(span) ||
    hasMarker(
      span,
      'spend',
      'cost',
      'charge',
      'total',
      'share',
      'each',
      'self_paid',
      'split',
      'back',
    );
  return (
    (hasCategory(span) && !(isIncomeKey(span.category) && isVerb(span))) ||
    isPerson(span) ||
    (!isVerb(span) && !isAboutPayment && span.time === undefined)
  );
}

function isLink(span: Span): boolean {
  return (
    hasMarker(span, 'function_word') &&
    hasMarker(span, 'for', 'at', 'to', 'from', 'of', 'on', 'determiner')
  );
}

/** "Taksiye" becomes "Taksi". */
function removeCaseSuffix(span: Span): Span {
  const hasCase = hasMarker(span, 'dative', 'accusative', 'locative', 'ablative', 'comitative');
  const apostropheIndex = span.text.search(/['’]/);
  if (hasCase && apostropheIndex > 0) {
    return { ...span, text: span.text.slice(0, apostropheIndex) };
  }
  if (!hasCase || !hasCategory(span) || span.stem.includes(' ') || hasMarker(span, 'plural')) {
    return span;
  }
  const base = span.text.slice(0, span.stem.length);
  const isSoftened = !span.normalized.startsWith(span.stem);
  return { ...span, text: isSoftened ? base.slice(0, -1) + span.stem.slice(-1) : base };
}
