import type { Marker } from '../lexicon/markers.js';
import { isFirstName } from '../lexicon/names.js';
import { hasMarker, type Term } from '../lexicon/term.js';
import type { Word, WordType } from './word.js';

const UNIT_TYPES = { km: 'distance', min: 'duration', steps: 'steps' } as const;

const MARKER_TYPES: [WordType, Marker[]][] = [
  ['unsupported', ['negation', 'plan', 'future', 'next', 'circumstance']],
  ['spend', ['spend', 'cost', 'charge']],
  ['see', ['meet', 'encounter']],
  ['sleep', ['sleep']],
  ['eat', ['eat']],

  ['with', ['with']],
  ['filler', ['function_word', 'filler', 'perform']],
];

/** Returns the role of a lexicon term that names a time, a quantity or a topic. */
export function classifyContentTerm(term: Term): Omit<Word, 'text'> | null {
  // "2 days" is not the plural of "2day".
  if (term.dayOffset !== undefined && !hasMarker(term, 'plural')) {
    return { type: 'day_offset', value: term.dayOffset };
  }
  if (term.month !== undefined) {
    return { type: 'month_name', value: term.month };
  }
  if (term.weekday !== undefined && !hasMarker(term, 'abbreviation')) {
    return { type: 'weekday', value: term.weekday };
  }
  if (term.activityKey && term.activityKey !== 'other') {
    return { type: 'activity', activityKey: term.activityKey, term };
  }
  if (term.category || term.activityKey || hasMarker(term, 'food', 'meal', 'pastime')) {
    return { type: 'item', term };
  }
  if (hasMarker(term, 'symptom', 'ache')) {
    return { type: 'symptom', term };
  }
  return hasMarker(term, 'relative') ? { type: 'person', reference: term.stem } : null;
}

/** Returns the role of a lexicon term that the question vocabulary lacks. */
export function classifyOtherTerm(term: Term): Omit<Word, 'text'> | null {
  const value = term.ordinal ?? term.number;
  if (value !== undefined) {
    return { type: 'number', value, isOrdinal: term.ordinal !== undefined };
  }
  if ((term.currency || term.unit) && !hasMarker(term, 'negation')) {
    return { type: term.unit ? UNIT_TYPES[term.unit.name] : 'money' };
  }
  if (term.weekday !== undefined) {
    return { type: 'weekday', value: term.weekday };
  }
  if (term.mood !== undefined) {
    return { type: 'mood_name', term };
  }
  if (!term.isKnown && isFirstName(term.stem)) {
    return { type: 'person', reference: term.text.replace(/['’].*/, '') };
  }
  const [type] = MARKER_TYPES.find(([, markers]) => hasMarker(term, ...markers)) ?? [];
  return type ? { type } : null;
}
