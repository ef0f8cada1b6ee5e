import { describe, expect, it } from 'vitest';
import { getTranslator, TRANSLATIONS } from './translator.js';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

/** Drops plural suffixes, since each language has its own plural forms. */
function listKeys(value: unknown, path = ''): string[] {
  if (typeof value !== 'object' || value === null) {
    return [path.replace(PLURAL_SUFFIX, '')];
  }
  const keys = Object.entries(value).flatMap(([key, child]) => listKeys(child, `${path}.${key}`));
  return [...new Set(keys)].toSorted();
}

describe('translations', () => {
  it.each(['fr', 'tr'] as const)('has the same keys in %s as in English', (locale) => {
    expect(listKeys(TRANSLATIONS[locale])).toEqual(listKeys(TRANSLATIONS.en));
  });

  it('translates into the requested locale', () => {
    expect(getTranslator('tr', 'categories')('builtIn.rent')).toBe('Kira');
  });
});
