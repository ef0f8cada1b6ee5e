import type { Goal } from '@/lib/database/schema';
import type { RecordStore } from '@/lib/sync/record-store';

import { addEntry } from './test-store';

/** Run at least 20 km a week. */
export const RUNNING_GOAL = {
  title: 'Run 20 km',
  metric: 'distance',
  target: 20,
  currency: null,
  period: 'week',
  direction: 'at_least',
  activityKey: 'run',
  entryKind: null,
  categoryId: null,
  createdAt: '2020-01-01T12:00:00.000Z',
} as const;

export function addGoal(store: RecordStore, fields: Partial<Omit<Goal, 'id'>> = {}) {
  return store.write((writer) => writer.insert('goals', { ...RUNNING_GOAL, ...fields }));
}

export function addRun(store: RecordStore, distanceKm: number, date: string) {
  return addEntry(store, {
    kind: 'activity',
    activityKey: 'run',
    quantity: distanceKm,
    unit: 'km',
    date,
  });
}
