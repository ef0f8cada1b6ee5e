import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { goals } from '@/lib/database/schema';
import { addDays } from '@/lib/dates/calendar';
import { getLocalNow } from '@/lib/dates/local-time';
import type { RecordStore } from '@/lib/sync/record-store';
import { addGoal, addRun, RUNNING_GOAL } from '@/test/goals';
import { renderScreen } from '@/test/render-screen';
import { addEntry } from '@/test/test-store';

import { GoalFormScreen } from './goal-form-screen';
import { GoalScreen } from './goal-screen';
import { GoalsScreen } from './goals-screen';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

const { date: today } = getLocalNow();

const pressButton = async (name: string) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const readGoals = (store: RecordStore) => store.database.reader.select().from(goals);

async function logDays(store: RecordStore, dayCount: number) {
  for (let offset = 0; offset < dayCount; offset++) {
    await addEntry(store, { date: addDays(today, -offset) });
  }
}

function renderWithGoal(
  Component: typeof GoalScreen,
  seed?: (store: RecordStore) => Promise<unknown>,
) {
  const params = { goalId: '' };
  return renderScreen(Component, {
    params,
    async seed(store) {
      params.goalId = await addGoal(store, { period: 'day' });
      await seed?.(store);
    },
  });
}

describe('the Goals tab', () => {
  it('moves a goal when a record arrives offline', async () => {
    const { store } = await renderWithGoal(GoalsScreen);
    await screen.findByText('0 of 20 km');

    await act(() => addRun(store, 12, today));

    expect(await screen.findByText('12 of 20 km')).toBeOnTheScreen();
  });

  it('asks for no store review before a 7-day streak', async () => {
    const { services } = await renderScreen(GoalsScreen, { seed: (store) => logDays(store, 6) });

    await screen.findByText('6 days');

    expect(services.storeReview.requestReview).not.toHaveBeenCalled();
  });

  it('asks for a store review once', async () => {
    const { services, store } = await renderScreen(GoalsScreen, {
      seed: (seedStore) => logDays(seedStore, 7),
    });
    await screen.findByText('7 days');

    await act(() => addEntry(store, { date: addDays(today, -7) }));
    await screen.findByText('8 days');

    expect(services.storeReview.requestReview).toHaveBeenCalledTimes(1);
  });
});

describe('a goal', () => {
  it('is celebrated when it is reached', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(false);

    await renderWithGoal(GoalScreen, (store) => addRun(store, 20, today));

    expect(await screen.findByText('You did it!')).toBeOnTheScreen();
    expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is celebrated without confetti when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderWithGoal(GoalScreen, (store) => addRun(store, 20, today));

    await screen.findByText('You did it!');
    expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
  });

  it('says so when it no longer exists', async () => {
    await renderScreen(GoalScreen, { params: { goalId: 'deleted' } });

    expect(await screen.findByText('This goal is gone')).toBeOnTheScreen();
  });
});

describe('the goal form', () => {
  it('saves a template', async () => {
    const { store } = await renderScreen(GoalFormScreen);

    await pressButton('Run 20 km');
    await pressButton('Save');

    await screen.findByText('Goal saved');
    expect(await readGoals(store)).toMatchObject([
      { ...RUNNING_GOAL, createdAt: expect.any(String) },
    ]);
  });

  it('shows an error at each empty field', async () => {
    await renderScreen(GoalFormScreen);

    await pressButton('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  });

  it('changes the target of a goal', async () => {
    const { store } = await renderWithGoal(GoalFormScreen);

    await fireEventAsync.changeText(await screen.findByLabelText('Distance in km'), '12.5');
    await pressButton('Save');

    await waitFor(async () => expect(await readGoals(store)).toMatchObject([{ target: 12.5 }]));
  });
});
