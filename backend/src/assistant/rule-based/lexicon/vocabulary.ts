import type { BuiltInCategoryKey } from '../../../categories/built-in-categories.js';
import type { CalendarUnit } from '../../../common/dates.js';
import type { AccountKind, ActivityKey, EntryUnit } from '../../../common/enums.js';
import type { Marker } from './markers.js';

export interface Meaning {
  category?: BuiltInCategoryKey;
  activityKey?: ActivityKey;
  /** From 1 (very bad) to 5 (very good). */
  mood?: number;
  number?: number;
  ordinal?: number;
  currency?: string;
  /** `factor` converts a quantity to `name`. */
  unit?: { name: EntryUnit; factor: number };
  calendarUnit?: CalendarUnit;
  /** January is 1. */
  month?: number;
  /** Monday is 1. */
  weekday?: number;
  /** Days from today. */
  dayOffset?: number;
  /** The typical `HH:mm` of a part of the day. */
  time?: string;
  accountKind?: AccountKind;
}

export interface WordGroup extends Meaning {
  markers?: Marker[];
  /** Comma-separated. A Turkish verb is its stem followed by a hyphen: `öde-`. */
  phrases: string;
}

export interface Vocabulary {
  /** Matched only as written. */
  functionWords: WordGroup[];
  /** Also matched with plural endings and Turkish suffixes. */
  contentWords: WordGroup[];
}

/** Gives each item of `phraseLists` its position, counted from `firstValue`, as `property`. */
export function enumerateWords(
  property: 'number' | 'ordinal' | 'month' | 'weekday',
  firstValue: number,
  phraseLists: string,
  markers: Marker[] = [],
): WordGroup[] {
  return phraseLists
    .split(';')
    .map((phrases, index) => ({ [property]: firstValue + index, markers, phrases }));
}

export function splitPhrases(phrases: string): string[] {
  return phrases
    .split(',')
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== '');
}
