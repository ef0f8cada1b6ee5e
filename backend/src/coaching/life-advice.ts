import { listNamedRows } from '../answers/answers.repository.js';
import { describeGoalProgress, listSharedGoals } from '../answers/metrics/answer-goals.js';
import { getPrecedingPeriod } from '../answers/period-math.js';
import { describeDate } from '../answers/wording/periods.js';
import { describeQuantity } from '../answers/wording/quantities.js';
import { addDays } from '../common/dates.js';
import type { MemoryGroup } from '../common/enums.js';
import { normalizeText } from '../common/text.js';
import { getDailyHealth } from '../ledger/daily-health.js';
import { getEntryTotals, getGroupedEntryTotals } from '../ledger/entry-totals.js';
import { getGoalProgress } from '../ledger/goal-progress.js';
import { getStreak } from '../ledger/streak.js';
import { getTrailingDays, type Adviser, type CoachingContext } from './coaching-context.js';

const GOAL_COUNTS = { free: 1, pro: 4 };
const RECOMMENDED_SLEEP_MINUTES = 7 * 60;
const MIN_MOOD_SAMPLE_SIZE = 3;
const MIN_MOOD_DIFFERENCE = 0.3;
const UNSEEN_DAY_COUNT = 21;

/** Reports the unmet goals first. */
export function createGoalAdviser(goalType: 'money' | 'journal' | 'any'): Adviser {
  return async (context) => {
    const progresses = [];
    for (const goal of await listSharedGoals(context)) {
      const isMoneyGoal = goal.metric === 'amount' || goal.categoryId !== null;
      if (goalType === 'any' || isMoneyGoal === (goalType === 'money')) {
        progresses.push(
          await getGoalProgress(context.database, goal, context.today, context.mainCurrency),
        );
      }
    }
    if (progresses.length === 0) {
      return goalType === 'money' ? [] : [context.translateAdvice('goalMissing')];
    }
    return progresses
      .toSorted((a, b) => Number(a.isMet) - Number(b.isMet))
      .slice(0, GOAL_COUNTS[context.tier])
      .map((progress) => describeGoalProgress(context, progress));
  };
}

export function createMemoryAdviser(group: Exclude<MemoryGroup, 'person'>): Adviser {
  return ({ memoryNotes, translateAdvice }) => {
    const note = memoryNotes.find((candidate) => candidate.group === group);
    return note ? [translateAdvice(`memory.${group}`, { text: note.text })] : [];
  };
}

export async function adviseOnActivity(context: CoachingContext): Promise<string[]> {
  const { database, userId, translateAdvice } = context;
  const period = getTrailingDays(context.today, 7);
  const current = await getEntryTotals(database, userId, { kind: 'activity', period });
  const previous = await getEntryTotals(database, userId, {
    kind: 'activity',
    period: getPrecedingPeriod(period),
  });
  const values = { count: current.recordCount, previousCount: previous.recordCount };
  if (current.recordCount === 0) {
    return [translateAdvice('activity.none')];
  }
  return [
    translateAdvice(
      current.recordCount < previous.recordCount ? 'activity.fewer' : 'activity.steady',
      values,
    ),
  ];
}

export async function adviseOnFriends(context: CoachingContext): Promise<string[]> {
  const { database, userId, today, translateAdvice } = context;
  const filter = {
    period: getTrailingDays(today, 365),
    excludesHealth: !context.shareHealthWithAI,
  };
  const totalsByPerson = await getGroupedEntryTotals(database, userId, filter, 'person');
  if (totalsByPerson.length === 0) {
    return [translateAdvice('friends.missing')];
  }
  const cutoffDate = addDays(today, -UNSEEN_DAY_COUNT);
  const unseen = totalsByPerson.find(({ lastDate }) => lastDate !== null && lastDate < cutoffDate);
  const person = (await listNamedRows(context, 'person')).find(({ id }) => id === unseen?.key);
  if (!person || !unseen?.lastDate) {
    return [translateAdvice('friends.recent')];
  }
  const note = context.memoryNotes.find(
    ({ group, text }) =>
      group === 'person' &&
      normalizeText(text)
        .split(/[^\p{L}]+/u)
        .includes(normalizeText(person.name)),
  );
  return [
    translateAdvice('friends.unseen', {
      name: person.name,
      date: describeDate(context, unseen.lastDate),
    }),
    ...(note ? [translateAdvice('memory.person', { text: note.text })] : []),
  ];
}

export async function adviseOnMood(context: CoachingContext): Promise<string[]> {
  const { database, userId, translateAdvice } = context;
  const period = getTrailingDays(context.today, 90);
  const moodDays = await getGroupedEntryTotals(database, userId, { kind: 'mood', period }, 'day');
  const activityDays = await getGroupedEntryTotals(
    database,
    userId,
    { kind: 'activity', period },
    'day',
  );
  const activeDates = new Set(activityDays.map(({ key }) => key));
  const getAverageMood = (isActive: boolean): number | null => {
    const scores = moodDays
      .filter(
        ({ key, valueCounts }) => valueCounts.moodScore > 0 && activeDates.has(key) === isActive,
      )
      .map(({ moodScore, valueCounts }) => moodScore / valueCounts.moodScore);
    return scores.length < MIN_MOOD_SAMPLE_SIZE ? null : calculateMean(scores);
  };
  const activeMood = getAverageMood(true);
  const inactiveMood = getAverageMood(false);
  if (
    activeMood === null ||
    inactiveMood === null ||
    activeMood - inactiveMood < MIN_MOOD_DIFFERENCE
  ) {
    return [translateAdvice('mood.noPattern')];
  }
  return [
    translateAdvice('mood.activeDays', {
      activeMood: describeQuantity(context, activeMood, 'mood'),
      inactiveMood: describeQuantity(context, inactiveMood, 'mood'),
    }),
  ];
}

export async function adviseOnSleep(context: CoachingContext): Promise<string[]> {
  if (!context.shareHealthWithAI) {
    return [context.t('refusals.health')];
  }
  const nights = await getDailyHealth(
    context.database,
    context.userId,
    'sleep',
    getTrailingDays(context.today, 14),
  );
  if (nights.length === 0) {
    return [context.translateAdvice('sleep.missing')];
  }
  const minutes = calculateMean(nights.map(({ value }) => value));
  const duration = describeQuantity(context, minutes, 'hours');
  return [
    context.translateAdvice(minutes < RECOMMENDED_SLEEP_MINUTES ? 'sleep.short' : 'sleep.enough', {
      duration,
    }),
  ];
}

export async function adviseOnStreak(context: CoachingContext): Promise<string[]> {
  const { currentDayCount } = await getStreak(context.database, context.userId, context.today);
  return [
    currentDayCount > 1
      ? context.translateAdvice('streak.active', { dayCount: currentDayCount })
      : context.translateAdvice('streak.missing'),
  ];
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
