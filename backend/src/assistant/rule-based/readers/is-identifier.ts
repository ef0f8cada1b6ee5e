import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  getNumber,
  hasCategory,
  hasReading,
  isAttached,
  isContentWord,
  isIntegerBetween,
  type Span,
} from './span.js';

const IDENTIFIER_PATTERNS: ((spans: readonly Span[], index: number) => boolean)[] = [
  followsLabel,
  isCode,
  isOrdinal,
  isYear,
  isRouteNumber,
  isScore,
  isRepetitionCount,
];

/** Whether the number at `index` names or scores something instead of measuring it. */
export function isIdentifier(spans: readonly Span[], index: number): boolean {
  return IDENTIFIER_PATTERNS.some((matches) => matches(spans, index));
}

/** "007", "4B", "I-95", or the digits beside a masked secret. */
function isCode(spans: readonly Span[], index: number): boolean {
  const [previous, span, next] = [spans[index - 1], spans[index], spans[index + 1]];
  const hasLetterSuffix =
    isAttached(next) && next?.kind === 'word' && !hasMarker(next, 'approximation');
  const hasLetterPrefix =
    previous?.text === '-' &&
    isAttached(previous) &&
    /^\p{Lu}{1,2}$/u.test(spans[index - 2]?.text ?? '');
  const isBesideSecret = [previous, next].some((other) => other?.text.startsWith('•'));
  return (
    /^0(?![.,])/.test(span?.stem ?? '') || hasLetterSuffix || hasLetterPrefix || isBesideSecret
  );
}

/** "2. kat", "14'te", "3'ün". */
function isOrdinal(spans: readonly Span[], index: number): boolean {
  const next = spans[index + 1];
  const hasFullStop = isAttached(next) && next?.text === '.' && spans[index + 2]?.kind === 'word';
  return hasFullStop || hasMarker(spans[index], 'locative', 'possessor');
}

function isYear(spans: readonly Span[], index: number): boolean {
  const previous = spans[index - 1];
  return (
    isIntegerBetween(getNumber(spans[index]), 1900, 2100) &&
    hasMarker(previous, 'at', 'since') &&
    !hasMarker(previous, 'clock')
  );
}

/** "The 7 train", "flight 1182 delayed". */
function isRouteNumber(spans: readonly Span[], index: number): boolean {
  const previous = spans[index - 1];
  const isDefinite = hasMarker(previous, 'determiner') && !hasMarker(previous, 'indefinite', 'of');
  const isLine =
    isDefinite &&
    isContentWord(spans[index + 1]) &&
    isIntegerBetween(getNumber(spans[index]), 1, 19);
  return isLine || containsMarker(spans.slice(index + 1, index + 3), 'delay');
}

/** "3-1", "won 21 to 15", "got a 92". */
function isScore(spans: readonly Span[], index: number): boolean {
  const isGrade =
    hasMarker(spans[index - 1], 'indefinite') &&
    spans[index - 2]?.normalized === 'got' &&
    !isContentWord(spans[index + 1]);
  return isGrade || startsScorePair(spans, index) || startsScorePair(spans, index - 2);
}

function startsScorePair(spans: readonly Span[], index: number): boolean {
  const [verb, first, link, second] = [-1, 0, 1, 2].map((offset) => spans[index + offset]);
  const isPair = [first, second].every((span) => getNumber(span) !== undefined && !span?.reading);
  const isSpoken = hasMarker(link, 'to') && hasMarker(verb, 'past') && !hasMarker(verb, 'spend');
  return isPair && (isSpoken || (link?.text === '-' && isAttached(link)));
}

/** "Room 12", "temp of 39". In "karaoke room 18" the label ends the name of a purchase. */
function followsLabel(spans: readonly Span[], index: number): boolean {
  const previous = spans[index - 1];
  const isLinked = hasMarker(previous, 'of', 'copula', 'at') || previous?.text === ':';
  const labelIndex = index - (isLinked ? 2 : 1);
  const isOnlyNumber =
    index === spans.length - 1 &&
    spans.slice(-5, -1).every((span) => span.kind !== 'number' && !hasReading(span, 'amount'));
  return (
    hasMarker(spans[labelIndex], 'label') &&
    !(
      isOnlyNumber &&
      hasMarker(spans[labelIndex - 1], 'pastime') &&
      hasCategory(spans[labelIndex - 1])
    )
  );
}

/** "Bench 3x8 at 135". */
function isRepetitionCount(spans: readonly Span[], index: number): boolean {
  const before = spans.slice(Math.max(0, index - 6), index);
  const isSetNotation = before
    .slice(-4)
    .some((span, offset, near) => span.normalized === 'x' && near[offset - 1]?.kind === 'number');
  return (
    isSetNotation && !before.some((span) => hasCategory(span) && span.activityKey === undefined)
  );
}
