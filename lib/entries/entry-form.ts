import type { TFunction } from 'i18next';
import { z } from 'zod';

import { ACTIVITY_KEYS, ENTRY_KINDS, ENTRY_UNITS, type EntryKind } from '@/lib/database/enums';
import type { LocalDateTime } from '@/lib/dates/time-zones';
import type { Locale } from '@/lib/i18n/languages';
import { getDecimalSeparator } from '@/lib/money/format-money';
import { parseDecimal } from '@/lib/money/parse-amount';

const MAX_TITLE_LENGTH = 4000;
export const MAX_NAME_LENGTH = 80;
const MAX_PERSON_COUNT = 100;
const MAX_QUANTITY = 1_000_000;

const entryFormSchema = z.object({
  kind: z.enum(ENTRY_KINDS),
  title: z.string().trim(),
  activityKey: z.enum(ACTIVITY_KEYS),
  quantity: z.string().trim(),
  unit: z.enum(ENTRY_UNITS),
  durationMinutes: z.string().trim(),
  moodScore: z.number().nullable(),
  /** Separated by commas. */
  personNames: z.string(),
  placeLabel: z.string().trim(),
  date: z.string(),
  time: z.string(),
});

export type EntryFormValues = z.infer<typeof entryFormSchema>;

export function createEmptyEntryForm({ date, time }: LocalDateTime): EntryFormValues {
  return {
    kind: 'activity',
    title: '',
    activityKey: 'other',
    quantity: '',
    unit: 'min',
    durationMinutes: '',
    moodScore: null,
    personNames: '',
    placeLabel: '',
    date,
    time,
  };
}

export function hasQuantity(kind: EntryKind): boolean {
  return kind === 'activity' || kind === 'health';
}

export function splitNames(text: string): string[] {
  return text
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean);
}

export function formatQuantityInput(quantity: number | null, locale: Locale): string {
  return quantity === null ? '' : String(quantity).replace('.', getDecimalSeparator(locale));
}

/** Returns null for text that is not a usable quantity, and for no text. */
export function parseQuantity(text: string, locale: Locale): number | null {
  const quantity = Number(parseDecimal(text, locale));
  return quantity > 0 && quantity <= MAX_QUANTITY ? quantity : null;
}

export function createEntryFormSchema(
  t: TFunction<'timeline'>,
  locale: Locale,
): typeof entryFormSchema {
  const isQuantityValid = (text: string): boolean =>
    text === '' || parseQuantity(text, locale) !== null;
  const areNamesValid = (names: string[]): boolean =>
    names.length <= MAX_PERSON_COUNT && names.every((name) => name.length <= MAX_NAME_LENGTH);

  return entryFormSchema
    .refine(({ title }) => title !== '', { path: ['title'], error: t('form.errors.titleRequired') })
    .refine(({ title }) => title.length <= MAX_TITLE_LENGTH, {
      path: ['title'],
      error: t('form.errors.tooLong'),
    })
    .refine(({ kind, quantity }) => !hasQuantity(kind) || isQuantityValid(quantity), {
      path: ['quantity'],
      error: t('form.errors.quantity'),
    })
    .refine(
      ({ kind, unit, durationMinutes }) =>
        !hasQuantity(kind) || unit !== 'km' || isQuantityValid(durationMinutes),
      {
        path: ['durationMinutes'],
        error: t('form.errors.quantity'),
      },
    )
    .refine(({ personNames }) => areNamesValid(splitNames(personNames)), {
      path: ['personNames'],
      error: t('form.errors.tooLong'),
    })
    .refine(({ placeLabel }) => placeLabel.length <= MAX_NAME_LENGTH, {
      path: ['placeLabel'],
      error: t('form.errors.tooLong'),
    });
}
