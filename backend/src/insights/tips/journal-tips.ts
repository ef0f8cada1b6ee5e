import { and, eq, sql } from 'drizzle-orm';
import { mean } from 'simple-statistics';
import { describeDate } from '../../answers/wording/periods.js';
import { describeQuantity } from '../../answers/wording/quantities.js';
import { getTrailingDays } from '../../coaching/coaching-context.js';
import { countDaysBetween } from '../../common/dates.js';
import { ACTIVITY_KEYS } from '../../common/enums.js';
import { memoryNotes } from '../../database/schema/assistant.js';
import { people } from '../../database/schema/journal.js';
import { getActivityName } from '../../i18n/names.js';
import { getDailyHealth } from '../../ledger/daily-health.js';
import { getGroupedEntryTotals, type EntryGroupTotals } from '../../ledger/entry-totals.js';
import { getStreak } from '../../ledger/streak.js';
import type { ReportContext } from '../../reports/report-context.js';
import type { TipContent, TipRule } from './tip-rule.js';

const UNSEEN_DAY_COUNT = 30;
const FRIEND_HISTORY_DAY_COUNT = 365;
const LAPSE_DAY_COUNT = 10;
const HABIT_HISTORY_DAY_COUNT = 60;
const MIN_HABIT_ENTRY_COUNT = 4;
const MIN_STREAK_DAY_COUNT = 3;
const MIN_NIGHT_COUNT = 3;
const SHORT_SLEEP_MINUTES = 6.5 * 60;

export const JOURNAL_TIP_RULES: TipRule[] = [
  { kind: 'friendNotSeen', priority: 'personal', buildTip: buildFriendTip },
  { kind: 'streak', priority: 'personal', buildTip: buildStreakTip },
  createMemoryRule('rememberedHabit', 'habit'),
  { kind: 'activityLapse', priority: 'personal', buildTip: buildActivityLapseTip },
  createMemoryRule('rememberedGoal', 'goal'),
  { kind: 'shortSleep', priority: 'personal', buildTip: buildShortSleepTip },
];

function countIdleDays({ lastDate }: EntryGroupTotals, today: string): number {
  return countDaysBetween(lastDate ?? today, today);
}

async function buildFriendTip(context: ReportContext): Promise<TipContent | null> {
  const { database, userId, today } = context;
  const period = getTrailingDays(today, FRIEND_HISTORY_DAY_COUNT);
  const unmutedPeople = await database
    .select()
    .from(people)
    .where(and(eq(people.userId, userId), eq(people.remindersMuted, false)));
  for (const totals of await getGroupedEntryTotals(database, userId, { period }, 'person')) {
    const person = unmutedPeople.find(({ id }) => id === totals.key);
    const dayCount = countIdleDays(totals, today);
    if (person && dayCount > UNSEEN_DAY_COUNT) {
      const text = context.translateInsight('tips.friendNotSeen', { name: person.name, dayCount });
      return { text, target: { screen: 'person', personId: person.id } };
    }
  }
  return null;
}

async function buildStreakTip(context: ReportContext): Promise<TipContent | null> {
  const { database, userId, today, translateInsight } = context;
  const { currentDayCount, bestDayCount } = await getStreak(database, userId, today);
  if (currentDayCount < MIN_STREAK_DAY_COUNT) {
    return null;
  }
  const text = translateInsight(
    currentDayCount < bestDayCount ? 'tips.streak' : 'tips.bestStreak',
    {
      dayCount: currentDayCount,
      bestDayCount,
    },
  );
  return { text, target: { screen: 'goals' } };
}

async function buildActivityLapseTip(context: ReportContext): Promise<TipContent | null> {
  const { database, userId, today, locale } = context;
  const period = getTrailingDays(today, HABIT_HISTORY_DAY_COUNT);
  const activities = await getGroupedEntryTotals(database, userId, { period }, 'activity');
  const lapsed = activities.find(
    (totals) =>
      totals.key !== 'other' &&
      totals.recordCount >= MIN_HABIT_ENTRY_COUNT &&
      countIdleDays(totals, today) >= LAPSE_DAY_COUNT,
  );
  const activityKey = ACTIVITY_KEYS.find((key) => key === lapsed?.key);
  if (!activityKey || !lapsed?.lastDate) {
    return null;
  }
  const text = context.translateInsight('tips.activityLapse', {
    activity: getActivityName(activityKey, locale),
    date: describeDate(context, lapsed.lastDate),
  });
  return { text, target: { screen: 'chat' } };
}

async function buildShortSleepTip(context: ReportContext): Promise<TipContent | null> {
  const { database, userId, today } = context;
  if (!context.shareHealthWithAI) {
    return null;
  }
  const nights = await getDailyHealth(database, userId, 'sleep', getTrailingDays(today, 7));
  if (nights.length < MIN_NIGHT_COUNT) {
    return null;
  }
  const minutes = mean(nights.map(({ value }) => value));
  const text = context.translateInsight('tips.shortSleep', {
    duration: describeQuantity(context, minutes, 'hours'),
  });
  return minutes < SHORT_SLEEP_MINUTES ? { text, target: { screen: 'timeline' } } : null;
}

/** The date selects the note, so that the notes alternate between showings. */
function createMemoryRule(
  kind: 'rememberedHabit' | 'rememberedGoal',
  group: 'habit' | 'goal',
): TipRule {
  async function buildTip(context: ReportContext): Promise<TipContent | null> {
    const [note] = await context.database
      .select()
      .from(memoryNotes)
      .where(and(eq(memoryNotes.userId, context.userId), eq(memoryNotes.group, group)))
      .orderBy(sql`md5(${memoryNotes.id}::text || ${context.today})`)
      .limit(1);
    if (!note) {
      return null;
    }
    const text = context.translateInsight(`tips.${kind}`, { text: note.text });
    return { text, target: { screen: 'memory' } };
  }
  return { kind, priority: 'personal', buildTip };
}
