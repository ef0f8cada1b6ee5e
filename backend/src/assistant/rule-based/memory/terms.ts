import { buildTermPattern, normalizeKeepingOffsets } from '../../../common/term-pattern.js';
import type { MemoryVocabulary } from './vocabulary/memory-vocabulary.js';
import { ENGLISH_MEMORY_VOCABULARY } from './vocabulary/memory-vocabulary.en.js';
import { FRENCH_MEMORY_VOCABULARY } from './vocabulary/memory-vocabulary.fr.js';
import { TURKISH_MEMORY_VOCABULARY } from './vocabulary/memory-vocabulary.tr.js';

export type TermListName = keyof MemoryVocabulary;

export interface TermMatch {
  start: number;
  end: number;
}

interface PreparedText {
  text: string;
  normalizedText: string;
  vocabularies: MemoryVocabulary[];
}

const VOCABULARIES = [
  ENGLISH_MEMORY_VOCABULARY,
  FRENCH_MEMORY_VOCABULARY,
  TURKISH_MEMORY_VOCABULARY,
];

const patternCache = new Map<string, RegExp>();
let lastPreparedText: PreparedText | undefined;

export function getTermLists(listName: TermListName): string[] {
  return VOCABULARIES.map((vocabulary) => vocabulary[listName]);
}

function getPattern(termList: string): RegExp {
  const pattern = patternCache.get(termList) ?? new RegExp(buildTermPattern(termList), 'gu');
  patternCache.set(termList, pattern);
  return pattern;
}

/** Keeps Turkish suffix rules away from French words: "vendredi" is not a past tense. */
function selectVocabularies(normalizedText: string): MemoryVocabulary[] {
  const detected = VOCABULARIES.filter(
    ({ languageMarkers }) => normalizedText.search(getPattern(languageMarkers)) >= 0,
  );
  return detected.length > 0 ? detected : VOCABULARIES;
}

/** The rules ask about one text many times in a row, so the last result is kept. */
function prepareText(text: string): PreparedText {
  if (lastPreparedText?.text !== text) {
    const normalizedText = normalizeKeepingOffsets(text);
    lastPreparedText = { text, normalizedText, vocabularies: selectVocabularies(normalizedText) };
  }
  return lastPreparedText;
}

/** Finds the terms of a list in order. The offsets refer to `text` as it was typed. */
export function findTerms(text: string, listName: TermListName): TermMatch[] {
  const { normalizedText, vocabularies } = prepareText(text);
  return (
    vocabularies
      .map((vocabulary) => getPattern(vocabulary[listName]))
      // `matchAll` copies its pattern, which costs more than a search that finds nothing.
      .filter((pattern) => normalizedText.search(pattern) >= 0)
      .flatMap((pattern) => [...normalizedText.matchAll(pattern)])
      .map((match) => ({ start: match.index, end: match.index + match[0].length }))
      .toSorted((first, second) => first.start - second.start || second.end - first.end)
  );
}

export function hasTerm(text: string, ...listNames: TermListName[]): boolean {
  return listNames.some((listName) => findTerms(text, listName).length > 0);
}

export function startsWithTerm(text: string, ...listNames: TermListName[]): boolean {
  return listNames.some((listName) => findTerms(text, listName)[0]?.start === 0);
}

export function removeTerms(text: string, ...listNames: TermListName[]): string {
  const characters = text.split('');
  for (const { start, end } of listNames.flatMap((listName) => findTerms(text, listName))) {
    characters.fill(' ', start, end);
  }
  return characters.join('').replaceAll(/ {2,}/g, ' ').trim();
}
