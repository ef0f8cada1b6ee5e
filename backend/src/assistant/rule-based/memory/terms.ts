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
  normalizedText: string;
  vocabularies: MemoryVocabulary[];
  matchesByList: Map<TermListName, TermMatch[]>;
}

const VOCABULARIES = [
  ENGLISH_MEMORY_VOCABULARY,
  FRENCH_MEMORY_VOCABULARY,
  TURKISH_MEMORY_VOCABULARY,
];

const MAX_PREPARED_TEXT_COUNT = 16;

const patternCache = new Map<string, RegExp>();
const preparedTexts = new Map<string, PreparedText>();

export function getTermLists(listName: TermListName): string[] {
  return VOCABULARIES.map((vocabulary) => vocabulary[listName]);
}

function getPattern(termList: string): RegExp {
  let pattern = patternCache.get(termList);
  if (!pattern) {
    pattern = new RegExp(buildTermPattern(termList), 'gu');
    patternCache.set(termList, pattern);
  }
  return pattern;
}

/** Keeps Turkish suffix rules away from French words: "vendredi" is not a past tense. */
function selectVocabularies(normalizedText: string): MemoryVocabulary[] {
  const detected = VOCABULARIES.filter(
    ({ languageMarkers }) => normalizedText.search(getPattern(languageMarkers)) >= 0,
  );
  return detected.length > 0 ? detected : VOCABULARIES;
}

/** The rules ask about a sentence and its clauses many times, so the latest results are kept. */
function prepareText(text: string): PreparedText {
  let prepared = preparedTexts.get(text);
  if (!prepared) {
    if (preparedTexts.size >= MAX_PREPARED_TEXT_COUNT) {
      preparedTexts.clear();
    }
    const normalizedText = normalizeKeepingOffsets(text);
    const vocabularies = selectVocabularies(normalizedText);
    prepared = { normalizedText, vocabularies, matchesByList: new Map() };
    preparedTexts.set(text, prepared);
  }
  return prepared;
}

function matchTerms(
  { normalizedText, vocabularies }: PreparedText,
  listName: TermListName,
): TermMatch[] {
  const matches: TermMatch[] = [];
  for (const vocabulary of vocabularies) {
    const pattern = getPattern(vocabulary[listName]);
    // `matchAll` copies its pattern, which costs more than a search that finds nothing.
    if (normalizedText.search(pattern) >= 0) {
      for (const match of normalizedText.matchAll(pattern)) {
        matches.push({ start: match.index, end: match.index + match[0].length });
      }
    }
  }
  return matches.sort((first, second) => first.start - second.start || second.end - first.end);
}

/** Finds the terms of a list in order. The offsets refer to `text` as it was typed. */
export function findTerms(text: string, listName: TermListName): readonly TermMatch[] {
  const prepared = prepareText(text);
  const matches = prepared.matchesByList.get(listName) ?? matchTerms(prepared, listName);
  prepared.matchesByList.set(listName, matches);
  return matches;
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
