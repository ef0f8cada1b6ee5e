import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { LOCALES, type Locale } from '../src/common/enums.js';

/** Every message of a corpus is sent at 18:30 local time on this date. */
export const CORPUS_DATE = '2026-12-16';
export const CORPUS_TIME = '18:30';

export const LOCALE_PROFILES: Record<Locale, { timeZone: string; currency: string }> = {
  en: { timeZone: 'America/New_York', currency: 'USD' },
  fr: { timeZone: 'Europe/Paris', currency: 'EUR' },
  tr: { timeZone: 'Europe/Istanbul', currency: 'TRY' },
};

export const corpusCaseSchema = z.object({ id: z.string(), locale: z.enum(LOCALES) });
export type CorpusCase = z.infer<typeof corpusCaseSchema>;

/** Reads a JSON Lines file. A corpus may omit a part, so a missing file has no cases. */
export function readCases<Case>(
  directory: string,
  fileName: string,
  schema: z.ZodType<Case>,
): Case[] {
  const path = join(directory, fileName);
  if (!existsSync(path)) {
    return [];
  }
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') {
      return [];
    }
    const result = schema.safeParse(JSON.parse(line));
    if (!result.success) {
      throw new Error(`${path}:${index + 1}: ${z.prettifyError(result.error)}`);
    }
    return [result.data];
  });
}

/** Folds letter case, with the Turkish forms of i, and keeps accents. */
export function foldCase(text: string): string {
  return text.toLocaleLowerCase('tr').replaceAll('ı', 'i');
}
