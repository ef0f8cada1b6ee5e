import type { Locale } from '../../../common/enums.js';
import { normalizeText } from '../../../common/text.js';
import { lookUpTerms } from '../lexicon/look-up-terms.js';
import { tokenize } from '../lexicon/tokenize.js';
import { findTerms, removeTerms, type TermListName } from './terms.js';

/** Comparing this many letters equates most inflections: "pilates", "pilatese". */
const STEM_LENGTH = 4;

function getStem(word: string): string {
  return word
    .replace(/(?<=\p{L}{3})(?:ings?|s|[iu]?yor\p{L}*|[aeiu]r[iu][mz]|m[ae](?:k|y[aeiu]))$/u, '')
    .replace(/(\p{L})\1$/u, '$1')
    .replace(/(?<=^\p{L}{3})e$/u, '')
    .slice(0, STEM_LENGTH);
}

export function getWords(text: string): string[] {
  return tokenize(text)
    .filter(({ kind }) => kind === 'word')
    .map(({ normalized }) => normalized.replace(/'.*/, ''))
    .filter((word) => word.length > 1);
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
  // A three-letter stem keeps a letter of its suffix: "tez" and "tezimi".
  const isSameStem = (stem: string, other: string): boolean =>
    stem === other || (stem.length >= STEM_LENGTH - 1 && other.replace(/[iu]$/, '') === stem);
  return [...first].filter((stem) =>
    [...second].some((other) => isSameStem(stem, other) || isSameStem(other, stem)),
  ).length;
}
