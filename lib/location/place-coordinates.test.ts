import { places } from '@/lib/database/schema';
import { createLocationSource } from '@/test/data-sources';
import { createTestStore } from '@/test/test-store';

import { locatePlace } from './place-coordinates';

it('gives a place without coordinates the phone’s', async () => {
  const store = await createTestStore();
  const placeId = await store.write((writer) => writer.insert('places', { label: 'Gym' }));

  await locatePlace(store, createLocationSource({ lat: 41, lng: 29 }), placeId);

  expect(await store.database.reader.select().from(places)).toMatchObject([{ lat: 41, lng: 29 }]);
});

it('keeps the coordinates that a place has', async () => {
  const store = await createTestStore();
  const placeId = await store.write((writer) =>
    writer.insert('places', { label: 'Gym', lat: 1, lng: 2 }),
  );

  await locatePlace(store, createLocationSource({ lat: 41, lng: 29 }), placeId);

  expect(await store.database.reader.select().from(places)).toMatchObject([{ lat: 1, lng: 2 }]);
});
