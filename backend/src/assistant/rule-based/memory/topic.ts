import type { Locale } from '../../../common/enums.js';
import { normalizeText } from '../../../common/text.js';
import { lookUpTerms } from '../lexicon/look-up-terms.js';
import { findTerms, removeTerms, type TermListName } from './terms.js';

/** Comparing this many letters equates most inflections: "pilates", "pilatese". */
const STEM_LENGTH = 4;

function getStem(word: string): string {
  return word
    .replace(/(?<=\p{L}{3})(?:ing|s|[iu]?yor\p{L}*|[aeiu]r[iu][mz]|m[ae](?:k|y[aeiu]))$/u, '')
    .replace(/(\p{L})\1$/u, '$1')
    .replace(/(?<=^\p{L}{3})e$/u, '')
    .slice(0, STEM_LENGTH);
}

export function getWords(text: string): string[] {
  return normalizeText(text).match(/(?<![\p{L}\p{N}])\p{L}{2,}/gu) ?? [];
}

/**
 * The stems of the words that say what a statement is about, without its schedule and figures.
 * Words for one activity share a stem, so "the pool" matches "swimming".
 */
export function getTopic(text: string, locale: Locale): Set<string> {
  const content = removeTerms(
    text,
    'stopWords',
    'lightVerbs',
    'conjunctions',
    'weekdays',
    'timesOfDay',
    'months',
    'changeMarkers',
    'substitutionMarkers',
    'additionMarkers',
    'lastingChanges',
    'fillers',
  );
  return new Set(
    lookUpTerms(content, locale).terms.flatMap(({ text: phrase, activityKey }) =>
      activityKey && activityKey !== 'other' ? [activityKey] : getWords(phrase).map(getStem),
    ),
  );
}

export function getTermStems(text: string, ...listNames: TermListName[]): Set<string> {
  const matches = listNames.flatMap((listName) => findTerms(text, listName));
  return new Set(matches.map(({ start, end }) => getStem(normalizeText(text.slice(start, end)))));
}

export function countShared(first: Set<string>, second: Set<string>): number {
  return [...first].filter((stem) => second.has(stem)).length;
}
