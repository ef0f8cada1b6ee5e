import type { DateRange } from '../../../common/dates.js';
import type { ActivityKey } from '../../../common/enums.js';
import type { Term } from '../lexicon/term.js';
import type { Cue } from './cues.js';

export type WordType =
  | Cue
  | 'number'
  | 'numeric_date'
  | 'month_name'
  | 'weekday'
  | 'day_offset'
  | 'year_period'
  | 'month_period'
  | 'period'
  | 'category'
  | 'item' // narrower than a category: a merchant, a dish, a pastime
  | 'activity'
  | 'mood_name'
  | 'symptom'
  | 'person'
  | 'place'
  | 'account'
  | 'goal_title'
  | 'unknown';

/** One token or phrase of a question, with its role. */
export interface Word {
  type: WordType;
  text: string;
  /** A number, a month from 1, a weekday from 1, or days from today. */
  value?: number;
  isOrdinal?: boolean;
  /** Whether a preposition governs the word, as in "on the gym". */
  isObject?: boolean;
  /** A category reference, an account or goal id, or a stored name. */
  reference?: string;
  activityKey?: ActivityKey;
  term?: Term;
  range?: DateRange;
  /** Whether the question left out the year of `range`. */
  isYearInferred?: boolean;
  /** Whether `range` is the first or last day of a period, which only bounds a span. */
  isBound?: boolean;
}

export function isType(word: Word | undefined, ...types: WordType[]): boolean {
  return word !== undefined && types.includes(word.type);
}

export function containsType(words: readonly Word[], ...types: WordType[]): boolean {
  return words.some((word) => types.includes(word.type));
}

export function filterByType(words: readonly Word[], ...types: WordType[]): Word[] {
  return words.filter((word) => types.includes(word.type));
}

export function listReferences(words: Word[], type: WordType): string[] {
  return [...new Set(filterByType(words, type).flatMap(({ reference }) => reference ?? []))];
}
