import type { DemoDataset, DemoDay } from './demo-dataset.js';
import { PEOPLE, type PersonKey } from './demo-profile.js';
import {
  COMPANIONS,
  MEAL_TITLES,
  MOOD_TITLES,
  NOTE_TITLES,
  OUTINGS,
  ROUTINES,
  SLEEP_TITLE,
  STEPS_TITLE,
  type Outing,
  type Routine,
} from './journal-data.js';

const FRIDAY = 5;

/** These meetings always happen, so exactly one friend is overdue for a reminder. */
const LAPSED_FRIEND_DAYS_AGO = 40;
const COMPANIONS_BY_DAYS_AGO = new Map<number, PersonKey>([
  [LAPSED_FRIEND_DAYS_AGO, 'lapsedFriend'],
  [16, 'oldFriend'],
  [9, 'neighbor'],
  [5, 'colleague'],
  [2, 'sister'],
]);

function addRoutine(dataset: DemoDataset, date: string, routine: Routine): void {
  const { activityKey, time, place, minutesPerKm } = routine;
  const minutes = dataset.random.drawInteger(...routine.minutes);
  const measure = minutesPerKm
    ? ({
        quantity: Math.round((10 * minutes) / minutesPerKm) / 10,
        unit: 'km',
        durationMinutes: minutes,
      } as const)
    : ({ quantity: Math.round(minutes / 5) * 5, unit: 'min' } as const);
  const title = dataset.translateText(routine.title);
  dataset.addEntry(date, { kind: 'activity', title, activityKey, time, place, ...measure });
}

export function getOutingTitle(dataset: DemoDataset, outing: Outing, person: PersonKey): string {
  return dataset
    .translateText(outing.title)
    .replace('{name}', dataset.translateText(PEOPLE[person]));
}

function drawCompanion({ random }: DemoDataset, { daysAgo, weekday }: DemoDay): PersonKey | null {
  const scheduled = COMPANIONS_BY_DAYS_AGO.get(daysAgo);
  if (scheduled) {
    return scheduled;
  }
  if (!random.drawBoolean(weekday >= FRIDAY ? 0.65 : 0.25)) {
    return null;
  }
  const person = random.drawItem(COMPANIONS);
  return person === 'lapsedFriend' && daysAgo < LAPSED_FRIEND_DAYS_AGO ? 'bestFriend' : person;
}

function addOuting(dataset: DemoDataset, date: string, person: PersonKey): void {
  const outing = dataset.random.drawItem(OUTINGS);
  const { time, place, cost } = outing;
  const title = getOutingTitle(dataset, outing, person);
  const entryId = dataset.addEntry(date, { kind: 'social', title, time, place, people: [person] });
  if (cost) {
    const amountMinor = dataset.drawPrice(cost.dollars);
    const { category } = cost;
    dataset.addPayment(date, { amountMinor, category, entryId, account: 'card', note: title });
  }
}

function addWellbeing(dataset: DemoDataset, date: string, hasExercised: boolean): void {
  const { random } = dataset;
  const score = random.drawItem(hasExercised ? [3, 4, 4, 4, 5, 5] : [1, 2, 2, 3, 3, 3, 3, 4, 4]);
  const title = dataset.translateText(MOOD_TITLES[score - 1] ?? MOOD_TITLES[0]);
  dataset.addEntry(date, { kind: 'mood', title, quantity: score, time: '21:45' });
  if (random.drawBoolean(0.3)) {
    const quantity = 15 * random.drawInteger(24, 34);
    const sleepTitle = dataset.translateText(SLEEP_TITLE);
    dataset.addEntry(date, {
      kind: 'health',
      title: sleepTitle,
      quantity,
      unit: 'min',
      time: '07:00',
    });
  }
  if (random.drawBoolean(0.2)) {
    const quantity = random.drawInteger(4000, 8000) + (hasExercised ? 5000 : 0);
    const stepsTitle = dataset.translateText(STEPS_TITLE);
    dataset.addEntry(date, {
      kind: 'health',
      title: stepsTitle,
      quantity,
      unit: 'steps',
      time: '21:00',
    });
  }
}

export function addDailyEntries(dataset: DemoDataset, day: DemoDay): void {
  const { random } = dataset;
  const { date } = day;
  const routines = ROUTINES.filter(
    ({ weekdays, probability }) =>
      weekdays.includes(day.weekday) && random.drawBoolean(probability),
  );
  for (const routine of routines) {
    addRoutine(dataset, date, routine);
  }
  const companion = drawCompanion(dataset, day);
  if (companion) {
    addOuting(dataset, date, companion);
  } else if (random.drawBoolean(0.45)) {
    const title = dataset.translateText(random.drawItem(MEAL_TITLES));
    dataset.addEntry(date, { kind: 'meal', title, time: '19:30' });
  }
  if (random.drawBoolean(0.12)) {
    const title = dataset.translateText(random.drawItem(NOTE_TITLES));
    dataset.addEntry(date, { kind: 'note', title, time: '17:30' });
  }
  addWellbeing(
    dataset,
    date,
    routines.some(({ isExercise }) => isExercise),
  );
}
