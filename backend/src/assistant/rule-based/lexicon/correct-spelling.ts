import type { Locale } from '../../../common/enums.js';
import { normalizeText } from '../../../common/text.js';
import { MERCHANTS } from '../vocabulary/shared/merchants.js';
import { VOCABULARIES } from '../vocabulary/vocabularies.js';
import { splitPhrases, type WordGroup } from './vocabulary.js';

/** One edit turns a shorter word into another real word too often: "went" and "rent". */
const MIN_WORD_LENGTH = 6;
const MAX_WORD_LENGTH = 24;

const GROUPS_BY_DELETION: Record<Locale, Map<string, WordGroup>> = {
  en: indexPurchases('en'),
  fr: indexPurchases('fr'),
  tr: indexPurchases('tr'),
};

/** Finds the purchase whose name is one typing error away from the normalized `word`. */
export function findMisspelledPurchase(word: string, language: Locale): WordGroup | undefined {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) {
    return undefined;
  }
  return listDeletions(word)
    .map((deletion) => GROUPS_BY_DELETION[language].get(deletion))
    .find((group) => group !== undefined);
}

/** Two words one edit apart share a deletion. The first letter is rarely mistyped, so it stays. */
function listDeletions(word: string): string[] {
  return Array.from(
    { length: word.length },
    (_, index) => word.slice(0, index + 1) + word.slice(index + 2),
  );
}

function indexPurchases(language: Locale): Map<string, WordGroup> {
  const groups = [...MERCHANTS, ...VOCABULARIES[language].contentWords].filter(
    ({ category, markers = [] }) =>
      category !== undefined && !markers.includes('generic') && !markers.includes('past'),
  );
  const entries = groups.flatMap((group) =>
    splitPhrases(group.phrases)
      .map(normalizeText)
      .filter((phrase) => phrase.length > MIN_WORD_LENGTH && !phrase.includes(' '))
      .flatMap(listDeletions)
      .map((deletion) => [deletion, group] as const),
  );
  return new Map(entries);
}
