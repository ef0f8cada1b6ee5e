import { healthSamples } from '@/lib/database/schema';
import { createHealthSource } from '@/test/data-sources';
import { createTestStore } from '@/test/test-store';

import { syncHealthSamples } from './health-samples';

const TODAY = '2026-12-16';

it('updates the row of a date that was synced before', async () => {
  const store = await createTestStore();
  await syncHealthSamples(store, createHealthSource({ steps: 1200 }), TODAY);

  await syncHealthSamples(store, createHealthSource({ steps: 8400 }), TODAY);

  expect(await store.database.reader.select().from(healthSamples)).toMatchObject([
    { date: TODAY, steps: 8400 },
  ]);
});

it('merges the rows that two phones created for one date', async () => {
  const store = await createTestStore();
  await store.write((writer) => writer.insert('healthSamples', { date: TODAY, steps: 100 }));
  await store.write((writer) => writer.insert('healthSamples', { date: TODAY, steps: 200 }));

  await syncHealthSamples(store, createHealthSource({ steps: 8400 }), TODAY);

  expect(await store.database.reader.select().from(healthSamples)).toMatchObject([
    { date: TODAY, steps: 8400 },
  ]);
});
