import { asc, eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { healthSamples, type HealthSample } from '@/lib/database/schema';
import { addDays } from '@/lib/dates/calendar';
import type { DailyHealth, HealthSource } from '@/lib/services/data-sources';
import type { RecordStore } from '@/lib/sync/record-store';
import type { RecordWriter } from '@/lib/sync/record-writer';

/** A watch can deliver a day's values late, and the app is not opened every day. */
const SYNCED_DAY_COUNT = 30;

function listSamples(database: Database, date: string): Promise<HealthSample[]> {
  return database
    .select()
    .from(healthSamples)
    .where(eq(healthSamples.date, date))
    .orderBy(asc(healthSamples.id));
}

export async function findHealthSample(
  database: Database,
  date: string,
): Promise<HealthSample | null> {
  const [sample] = await listSamples(database, date);
  return sample ?? null;
}

async function saveDailyHealth(writer: RecordWriter, day: DailyHealth): Promise<void> {
  const [sample, ...duplicateSamples] = await listSamples(writer.transaction, day.date);
  if (!sample) {
    await writer.insert('healthSamples', day);
    return;
  }
  await writer.update('healthSamples', sample.id, day);
  // Two offline devices can each create a row for one date. Every device keeps the lowest id.
  for (const { id } of duplicateSamples) {
    await writer.delete('healthSamples', id);
  }
}

/** Stores the source's recent days, as one row a date. */
export async function syncHealthSamples(
  store: RecordStore,
  source: HealthSource,
  today: string,
): Promise<void> {
  const days = await source.readDailyHealth({
    from: addDays(today, 1 - SYNCED_DAY_COUNT),
    to: today,
  });
  await store.write(async (writer) => {
    for (const day of days) {
      await saveDailyHealth(writer, day);
    }
  });
}
