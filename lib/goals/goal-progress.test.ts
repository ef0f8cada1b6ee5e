import cases from '@/backend/test/rule-cases/goal-progress.json';
import type { Goal } from '@/lib/database/schema';
import { addGoal, addRun, RUNNING_GOAL } from '@/test/goals';
import { loadRuleCase } from '@/test/rule-cases';
import { createTestStore } from '@/test/test-store';

import { findReachedPeriod, getGoalSummary, listGoalSummaries } from './goal-queries';

const CONTEXT = { today: '2027-01-13', timeZone: 'UTC', mainCurrency: 'USD' };

async function summarizeGoal(fields: Partial<Goal>, distancesByDate: Record<string, number> = {}) {
  const store = await createTestStore();
  await addGoal(store, fields);
  for (const [date, distanceKm] of Object.entries(distancesByDate)) {
    await addRun(store, distanceKm, date);
  }
  const [summary] = await listGoalSummaries(store.database.reader, CONTEXT);
  return summary!;
}

it.each(cases)('$name', async ({ given, goal, today, mainCurrency, expected }) => {
  const database = await loadRuleCase(given);
  const storedGoal = { ...RUNNING_GOAL, id: 'goal', activityKey: null, ...goal } as Goal;

  const { current } = await getGoalSummary(
    database,
    storedGoal,
    { ...CONTEXT, today, mainCurrency },
    0,
  );

  expect(current).toMatchObject(expected);
});

it('reaches an at-least goal as soon as its target is met', async () => {
  const summary = await summarizeGoal({}, { '2027-01-12': 20 });

  expect(findReachedPeriod(summary)).toEqual({ from: '2027-01-11', to: '2027-01-17' });
});

it('marks a past period under an at-least target as missed', async () => {
  const { past } = await summarizeGoal({}, { '2027-01-10': 19 });

  expect(past).toMatchObject([{ value: 19, status: 'missed' }]);
});

it('keeps an at-most goal in progress until its period ends', async () => {
  const { current } = await summarizeGoal({ direction: 'at_most' }, { '2027-01-12': 5 });

  expect(current.status).toBe('inProgress');
});

it('reaches an at-most goal with the period that has ended', async () => {
  const summary = await summarizeGoal({ direction: 'at_most' }, { '2027-01-10': 20 });

  expect(findReachedPeriod(summary)).toEqual({ from: '2027-01-04', to: '2027-01-10' });
});

it('exceeds a target of zero with the first record', async () => {
  const { current } = await summarizeGoal({ direction: 'at_most', target: 0 }, { '2027-01-12': 1 });

  expect(current).toMatchObject({ status: 'exceeded', fraction: 1 });
});

it('lists no period from before the goal was created', async () => {
  const { past } = await summarizeGoal({ createdAt: '2027-01-11T08:00:00.000Z' });

  expect(past).toEqual([]);
});
