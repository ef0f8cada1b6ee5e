import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { normalizeText } from '../common/text.js';

const ACCENTED_LETTERS = 'àâäáãåçéèêëğıîïíñôöóõşùûüúÿÀÂÄÁÃÅÇÉÈÊËĞİÎÏÍÑÔÖÓÕŞÙÛÜÚŸ';

/** Character classes fold accents without the `unaccent` extension, which needs extra privileges. */
function buildLetterPattern(letter: string): string {
  const variants = ACCENTED_LETTERS.split('').filter(
    (variant) => normalizeText(variant) === letter,
  );
  return variants.length === 0 ? letter : `[${letter}${variants.join('')}]`;
}

function buildPhrasePattern(phrase: string): string {
  const words = normalizeText(phrase).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => word.replaceAll(/[a-z]/g, buildLetterPattern)).join('\\W*');
}

/** Matches text that holds one of `phrases` as whole words, ignoring case, accents and a plural s. */
export function matchWords(column: PgColumn, phrases: string[]): SQL {
  const patterns = phrases.map(buildPhrasePattern).filter((pattern) => pattern !== '');
  if (patterns.length === 0) {
    return sql`false`;
  }
  return sql`${column} ~* ${`\\m(?:${patterns.join('|')})s?\\M`}`;
}
