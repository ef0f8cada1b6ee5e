import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { entries, people, places } from '@/lib/database/schema';
import type { NewRow } from '@/lib/database/synced-tables';
import { convertToInstant, convertToLocalDateTime } from '@/lib/dates/time-zones';
import type { Locale } from '@/lib/i18n/languages';
import type { RecordWriter } from '@/lib/sync/record-writer';
import { normalizeText } from '@/lib/text/normalize-text';

import {
  formatQuantityInput,
  hasQuantity,
  parseQuantity,
  splitNames,
  type EntryFormValues,
} from './entry-form';

export interface EntryFormContext {
  locale: Locale;
  timeZone: string;
}

/** Returns null when the entry does not exist. */
export async function loadEntryForm(
  database: Database,
  id: string,
  { locale, timeZone }: EntryFormContext,
): Promise<EntryFormValues | null> {
  const entry = await database.select().from(entries).where(eq(entries.id, id)).get();
  if (!entry) {
    return null;
  }
  const personRows = await database.select().from(people);
  const place = await database
    .select()
    .from(places)
    .where(eq(places.id, entry.placeId ?? ''))
    .get();
  const isMood = entry.kind === 'mood';
  return {
    kind: entry.kind,
    title: entry.title,
    activityKey: entry.activityKey ?? 'other',
    quantity: formatQuantityInput(isMood ? null : entry.quantity, locale),
    unit: entry.unit ?? 'min',
    durationMinutes: formatQuantityInput(entry.durationMinutes, locale),
    moodScore: isMood ? entry.quantity : null,
    personNames: personRows
      .filter((person) => entry.personIds.includes(person.id))
      .map(({ name }) => name)
      .join(', '),
    placeLabel: place?.label ?? '',
    date: entry.date,
    time: convertToLocalDateTime(new Date(entry.occurredAt), timeZone).time,
  };
}

async function findOrCreatePeople(
  writer: RecordWriter,
  names: readonly string[],
): Promise<string[]> {
  const personRows = await writer.transaction.select().from(people);
  const idsByName = new Map(personRows.map(({ id, name }) => [normalizeText(name), id]));
  const personIds = new Set<string>();
  for (const name of names) {
    const id = idsByName.get(normalizeText(name)) ?? (await writer.insert('people', { name }));
    idsByName.set(normalizeText(name), id);
    personIds.add(id);
  }
  return [...personIds];
}

async function findOrCreatePlace(writer: RecordWriter, label: string): Promise<string | null> {
  if (label === '') {
    return null;
  }
  const placeRows = await writer.transaction.select().from(places);
  return (
    placeRows.find((place) => normalizeText(place.label) === normalizeText(label))?.id ??
    writer.insert('places', { label })
  );
}

type MeasureFields = Pick<
  NewRow<'entries'>,
  'kind' | 'activityKey' | 'quantity' | 'unit' | 'durationMinutes'
>;

function readMeasureFields(values: EntryFormValues, locale: Locale): MeasureFields {
  const { kind } = values;
  const quantity = hasQuantity(kind) ? parseQuantity(values.quantity, locale) : null;
  const unit = quantity === null ? null : values.unit;
  return {
    kind,
    activityKey: kind === 'activity' ? values.activityKey : null,
    quantity: kind === 'mood' ? values.moodScore : quantity,
    unit,
    durationMinutes: unit === 'km' ? parseQuantity(values.durationMinutes, locale) : null,
  };
}

export async function createEntry(
  writer: RecordWriter,
  values: EntryFormValues,
  { locale, timeZone }: EntryFormContext,
): Promise<{ placeId: string | null; date: string }> {
  const { title, date } = values;
  const placeId = await findOrCreatePlace(writer, values.placeLabel);
  await writer.insert('entries', {
    ...readMeasureFields(values, locale),
    title,
    date,
    occurredAt: convertToInstant(values, timeZone).toISOString(),
    personIds: await findOrCreatePeople(writer, splitNames(values.personNames)),
    placeId,
  });
  return { placeId, date };
}

/** Writes only what the user changed, so that another device's edits to other fields stay. */
export async function updateEntry(
  writer: RecordWriter,
  { id, initialValues }: { id: string; initialValues: EntryFormValues },
  values: EntryFormValues,
  { locale, timeZone }: EntryFormContext,
): Promise<void> {
  const hasChanged = (...names: (keyof EntryFormValues)[]): boolean =>
    names.some((name) => values[name] !== initialValues[name]);
  await writer.update('entries', id, {
    ...(hasChanged('title') && { title: values.title }),
    ...(hasChanged('kind', 'activityKey', 'quantity', 'unit', 'durationMinutes', 'moodScore') &&
      readMeasureFields(values, locale)),
    ...(hasChanged('date', 'time') && {
      date: values.date,
      occurredAt: convertToInstant(values, timeZone).toISOString(),
    }),
    ...(hasChanged('personNames') && {
      personIds: await findOrCreatePeople(writer, splitNames(values.personNames)),
    }),
    ...(hasChanged('placeLabel') && {
      placeId: await findOrCreatePlace(writer, values.placeLabel),
    }),
  });
}
