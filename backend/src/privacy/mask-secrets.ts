import { findPasswords } from './find-passwords.js';
import { findSecretNumbers } from './find-secret-numbers.js';
import { buildLabelPattern } from './secret-patterns.js';
import { normalizeKeepingOffsets } from '../common/term-pattern.js';

export const MASK_CHARACTER = '•';

const FALSE_LABELS = new RegExp(buildLabelPattern('falseLabels'), 'gu');

/**
 * Replaces card, account and government ID numbers, PINs and passwords with runs of "•" of the
 * same length. Amounts, dates and quantities stay.
 */
export function maskSecrets(text: string): string {
  const searchText = normalizeKeepingOffsets(text).replaceAll(FALSE_LABELS, (phrase) =>
    'z'.repeat(phrase.length),
  );
  const characters = text.split('');
  for (const { start, end } of [...findSecretNumbers(searchText), ...findPasswords(searchText)]) {
    characters.fill(MASK_CHARACTER, start, end);
  }
  return characters.join('');
}
