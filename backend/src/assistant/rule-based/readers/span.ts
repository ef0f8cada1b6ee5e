import type { CalendarUnit } from '../../../common/dates.js';
import type { EntryUnit, Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import { hasMarker } from '../lexicon/term.js';
import type { NumberTerm } from './read-numbers.js';

export interface AmountReading {
  type: 'amount';
  value: number;
  currency?: string;
  /** A currency or two decimals show that the number is money. */
  isExplicit: boolean;
  /** The digits have more than one plausible value. */
  isAmbiguous?: boolean;
}

export type Reading =
  | AmountReading
  | { type: 'quantity'; value: number; unit: EntryUnit }
  | { type: 'count'; value: number }
  | { type: 'percentage'; value: number; isNegative: boolean }
  | { type: 'date'; date: string }
  | { type: 'time'; time: string }
  | { type: 'future'; date: string }
  | { type: 'period'; unit: CalendarUnit; weekday?: number }
  /** A number or a date that says nothing about a record: "room 12", "for Friday". */
  | { type: 'irrelevant' };

export type ReadingOf<Type extends Reading['type']> = Extract<Reading, { type: Type }>;

/** A term, or a run of terms that together form one value. */
export interface Span extends NumberTerm {
  reading?: Reading;
  personName?: string;
  /** A named person or a relative who was with the user. */
  isCompanion?: boolean;
  accountId?: string;
  placeLabel?: string;
  /** From one of the user's categories or category rules. */
  userCategory?: string;
}

export interface ReaderContext extends InterpreterContext {
  language: Locale;
}

export interface ReaderMatch {
  reading: Reading;
  spanCount: number;
}

export type Reader = (
  spans: readonly Span[],
  index: number,
  context: ReaderContext,
) => ReaderMatch | null;

export function hasReading(span: Span | undefined, ...types: Reading['type'][]): boolean {
  return span?.reading !== undefined && types.includes(span.reading.type);
}

export function containsReading(spans: readonly Span[], ...types: Reading['type'][]): boolean {
  return spans.some((span) => hasReading(span, ...types));
}

export function listReadings<Type extends Reading['type']>(
  spans: readonly Span[],
  type: Type,
): ReadingOf<Type>[] {
  return spans
    .map((span) => span.reading)
    .filter((reading): reading is ReadingOf<Type> => reading?.type === type);
}

/** The value of digits or number words. An article does not count. */
export function getNumber(span: Span | undefined): number | undefined {
  return span?.kind === 'number' ? span.number : undefined;
}

/** As `getNumber`, and an article counts as one: "an hour", "un euro". */
export function getNumberOrArticle(span: Span | undefined): number | undefined {
  return getNumber(span) ?? (hasMarker(span, 'indefinite') ? span?.number : undefined);
}

export function isIntegerBetween(
  value: number | undefined,
  min: number,
  max: number,
): value is number {
  return value !== undefined && Number.isInteger(value) && value >= min && value <= max;
}

export function isAttached(span: Span | undefined): boolean {
  return span?.gap === '';
}

export function isContentWord(span: Span | undefined): boolean {
  return span?.kind === 'word' && !span.reading && !hasMarker(span, 'function_word');
}

export function isPerson(span: Span | undefined): boolean {
  return span?.personName !== undefined || hasMarker(span, 'relative');
}

export function hasCategory(span: Span | undefined): boolean {
  return span?.category !== undefined || span?.userCategory !== undefined;
}

export function listNeighbors(spans: readonly Span[], index: number, distance: number): Span[] {
  return spans.slice(Math.max(0, index - distance), index + distance + 1);
}

/** Returns the nearest span before `index` that is neither a determiner nor an approximation. */
export function findGovernor(spans: readonly Span[], index: number): Span | undefined {
  return spans
    .slice(Math.max(0, index - 3), index)
    .findLast((span) => !hasMarker(span, 'determiner', 'approximation') || hasMarker(span, 'of'));
}

/** "After the gym", "spor sonrası": the span at `index` is not what its clause is about. */
export function isCircumstance(spans: readonly Span[], index: number): boolean {
  const [governor, next] = [findGovernor(spans, index), spans[index + 1]];
  return (
    (governor?.language !== 'tr' && hasMarker(governor, 'circumstance')) ||
    (next?.language === 'tr' && hasMarker(next, 'circumstance'))
  );
}

export function findQuantity(spans: readonly Span[], unit: EntryUnit): number | undefined {
  return listReadings(spans, 'quantity').find(
    (reading) => reading.unit === unit && reading.value > 0,
  )?.value;
}
