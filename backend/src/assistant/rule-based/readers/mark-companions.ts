import type { Marker } from '../lexicon/markers.js';
import { hasMarker } from '../lexicon/term.js';
import { findGovernor, isPerson, type Span } from './span.js';

export const NAME_CASES: Marker[] = [
  'comitative',
  'dative',
  'accusative',
  'ablative',
  'locative',
  'possessor',
];

export function isListSeparator(span: Span | undefined): boolean {
  return span?.text === ',' || span?.text === '+' || hasMarker(span, 'and');
}

/** English and French put "with" before a list of people. Turkish marks its last member. */
export function markCompanions(spans: readonly Span[]): Span[] {
  const result = spans.map((span) => ({ ...span }));
  for (const [index, span] of result.entries()) {
    const governor = findGovernor(result, index);
    const isAfterWith =
      hasMarker(governor, 'with') &&
      (governor?.language !== 'tr' ||
        (span.personName !== undefined && isPerson(result[index - 2])));
    const isListed =
      isListSeparator(governor) &&
      result.slice(Math.max(0, index - 3), index).some((other) => other.isCompanion);
    const isApposition = governor?.isCompanion === true && hasMarker(governor, 'relative');
    const isSubject =
      hasMarker(result[index + 1], 'past') &&
      result[index + 1]?.language !== 'tr' &&
      governor?.text === ',';
    span.isCompanion = isPerson(span) && (isAfterWith || isApposition || (isListed && !isSubject));
  }
  for (const [index, span] of [...result.entries()].reverse()) {
    const [next, afterNext] = [result[index + 1], result[index + 2]];
    const isBeforeWith =
      hasMarker(span, 'comitative') || (next?.language === 'tr' && hasMarker(next, 'with'));
    const isListed =
      isListSeparator(next) && afterNext?.isCompanion === true && !hasMarker(span, ...NAME_CASES);
    const hasTitle =
      next?.isCompanion === true &&
      next.language === 'tr' &&
      span.personName !== undefined &&
      span.markers.size === 0;
    const isWithSelf =
      hasMarker(next, 'and') && /^(?:i|moi|ben)$/.test(afterNext?.normalized ?? '');
    span.isCompanion ||= isPerson(span) && (isBeforeWith || isListed || hasTitle || isWithSelf);
  }
  return result;
}
