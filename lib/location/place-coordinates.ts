import { and, eq, isNull } from 'drizzle-orm';

import { places } from '@/lib/database/schema';
import type { LocationSource } from '@/lib/services/data-sources';
import type { RecordStore } from '@/lib/sync/record-store';

/** Gives the place the phone's coordinates. A place that already has some keeps them. */
export async function locatePlace(
  store: RecordStore,
  source: LocationSource,
  placeId: string,
): Promise<void> {
  const lacksCoordinates = and(eq(places.id, placeId), isNull(places.lat));
  if ((await store.database.reader.$count(places, lacksCoordinates)) === 0) {
    return;
  }
  const coordinates = await source.getCurrentCoordinates();
  await store.write((writer) => writer.update('places', placeId, coordinates));
}
