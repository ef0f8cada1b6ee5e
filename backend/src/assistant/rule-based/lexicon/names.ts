import { normalizeText } from '../../../common/text.js';
import { FIRST_NAMES } from '../vocabulary/shared/first-names.js';
import { listStems } from './stems.js';

const FIRST_NAME_SET = new Set(normalizeText(FIRST_NAMES).split(' '));

export function isFirstName(normalizedWord: string): boolean {
  return FIRST_NAME_SET.has(normalizedWord);
}

/** Returns the item of `names` that `word` spells, ignoring case, accents, "'s" and Turkish suffixes. */
export function findKnownName(word: string, names: readonly string[]): string | undefined {
  const normalized = normalizeText(word);
  const stems = [
    normalized,
    normalized.replace(/'s$/, ''),
    ...listStems(normalized, 'tr').map(({ stem }) => stem),
  ];
  const namesByStem = new Map(names.map((name) => [normalizeText(name), name]));
  return stems.map((stem) => namesByStem.get(stem)).find((name) => name !== undefined);
}
