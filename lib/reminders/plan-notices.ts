import type { HabitReminder } from '@/lib/database/schema';
import { addDays, addMonths, getMonth, getWeekday, listDates } from '@/lib/dates/calendar';
import {
  convertToInstant,
  convertToLocalDateTime,
  type LocalDateTime,
} from '@/lib/dates/time-zones';
import type { Locale } from '@/lib/i18n/languages';
import { ABSENCE_DAY_COUNT } from '@/lib/people/absence';
import type { PersonSummary } from '@/lib/people/people-queries';
import type { LocalNotice, NoticeTarget } from '@/lib/services/push';

import { createNoticeText, type NoticeTemplate } from './notice-text';
import type { BudgetState, ReachedGoal, ReminderFacts } from './reminder-facts';
import type { ReminderKind } from './reminder-switches';

/** iOS keeps only this many pending notices. */
const MAX_PENDING_COUNT = 64;
const HORIZON_DAY_COUNT = 60;
/** Longer than any event stays current, so that an expired record never repeats a notice. */
const HISTORY_RETENTION_MS = 70 * 86_400_000;
const FRIEND_NOTICE_TIME = '18:00';

export interface NoticeHistory {
  /** The kinds that were on at the previous run. */
  enabledKinds: readonly ReminderKind[];
  /** In order of `fireAt` for each key. A record whose `fireAt` has passed counts as delivered. */
  records: readonly { key: string; fireAt: number }[];
}

export const EMPTY_HISTORY: NoticeHistory = { enabledKinds: [], records: [] };

export interface PlanInput {
  facts: ReminderFacts;
  enabledKinds: readonly ReminderKind[];
  history: NoticeHistory;
  now: Date;
  timeZone: string;
  locale: Locale;
}

interface NoticePlan {
  notices: LocalNotice[];
  /** The `history` of the next run. */
  history: NoticeHistory;
}

interface NoticeDraft {
  kind: ReminderKind;
  key: string;
  template: NoticeTemplate;
  name: string | null;
  target: NoticeTarget;
}

type DatedDraft = NoticeDraft & LocalDateTime;

function createGoalDraft({ id, title, periodStart }: ReachedGoal): NoticeDraft {
  return {
    kind: 'goal',
    key: `goal.${id}.${periodStart}`,
    template: 'goal',
    name: title,
    target: { screen: 'goal', goalId: id },
  };
}

function listBudgetDrafts(
  { categoryId, categoryName, level }: BudgetState,
  month: string,
  sentKeys: ReadonlySet<string>,
): NoticeDraft[] {
  const getKey = (threshold: string): string =>
    `budget.${categoryId ?? 'overall'}.${month}.${threshold}`;
  // Falling back under the limit, after a delete or a higher budget, is no reason to warn.
  if (level === 'normal' || sentKeys.has(getKey('exceeded'))) {
    return [];
  }
  const template = level === 'warning' ? 'budgetWarning' : 'budgetExceeded';
  const target = { screen: 'budget' } as const;
  return [{ kind: 'budget', key: getKey(level), template, name: categoryName, target }];
}

function listHabitDrafts(
  { id, title, time, weekdays, active }: HabitReminder,
  dates: readonly string[],
): DatedDraft[] {
  return dates
    .filter((date) => active && weekdays.includes(getWeekday(date)))
    .map((date) => ({
      kind: 'habit',
      key: `habit.${id}`,
      template: 'habit',
      name: title,
      target: { screen: 'chat' },
      date,
      time,
    }));
}

/** At most one friend a day, so that several absences never arrive together. */
function listFriendDrafts(
  people: readonly PersonSummary[],
  dates: readonly string[],
  findLastNoticeDate: (key: string) => string | null,
): DatedDraft[] {
  const friends = people.flatMap(({ id, name, lastSeenDate, remindersMuted }) => {
    if (lastSeenDate === null || remindersMuted) {
      return [];
    }
    const key = `friend.${id}`;
    const absentDate = addDays(lastSeenDate, ABSENCE_DAY_COUNT + 1);
    const lastNoticeDate = findLastNoticeDate(key);
    const repeatDate = lastNoticeDate === null ? absentDate : addMonths(lastNoticeDate, 1);
    return [{ id, key, name, dueDate: repeatDate > absentDate ? repeatDate : absentDate }];
  });

  const drafts: DatedDraft[] = [];
  for (const date of dates) {
    const friend = friends.find(({ dueDate }) => dueDate <= date);
    if (friend) {
      friend.dueDate = addMonths(date, 1);
      const { id: personId, key, name } = friend;
      const target = { screen: 'person', personId } as const;
      const time = FRIEND_NOTICE_TIME;
      drafts.push({ kind: 'friend', key, template: 'friend', name, target, date, time });
    }
  }
  return drafts;
}

/** Returns the soonest `MAX_PENDING_COUNT` habit and friend reminders that lie ahead. */
function listDatedDrafts(
  { facts, now, timeZone }: PlanInput,
  deliveredRecords: NoticeHistory['records'],
): DatedDraft[] {
  const { date: today, time: currentTime } = convertToLocalDateTime(now, timeZone);
  const dates = listDates({ from: today, to: addDays(today, HORIZON_DAY_COUNT) });
  const listDatesAhead = (time: string): string[] => (time > currentTime ? dates : dates.slice(1));
  const lastFireTimes = new Map(deliveredRecords.map(({ key, fireAt }) => [key, fireAt]));

  function findLastNoticeDate(key: string): string | null {
    const fireAt = lastFireTimes.get(key);
    return fireAt === undefined ? null : convertToLocalDateTime(new Date(fireAt), timeZone).date;
  }

  return [
    ...listFriendDrafts(facts.people, listDatesAhead(FRIEND_NOTICE_TIME), findLastNoticeDate),
    ...facts.habits.flatMap((habit) => listHabitDrafts(habit, listDatesAhead(habit.time))),
  ]
    .sort((first, second) => (first.date + first.time).localeCompare(second.date + second.time))
    .slice(0, MAX_PENDING_COUNT);
}

/** Decides every notice: those to deliver now, and those that should be pending. It is pure. */
export function planNotices(input: PlanInput): NoticePlan {
  const { facts, enabledKinds, history, timeZone, locale } = input;
  const now = input.now.getTime();
  const month = getMonth(convertToLocalDateTime(input.now, timeZone).date);
  const deliveredRecords = history.records.filter(
    ({ fireAt }) => fireAt <= now && fireAt > now - HISTORY_RETENTION_MS,
  );
  const sentKeys = new Set(deliveredRecords.map(({ key }) => key));

  const newEvents = [
    ...facts.reachedGoals.map(createGoalDraft),
    ...facts.budgets.flatMap((budget) => listBudgetDrafts(budget, month, sentKeys)),
  ].filter(({ key }) => !sentKeys.has(key));
  // What was already true when its switch was turned on is recorded, but not announced.
  const immediateDrafts = newEvents
    .filter(({ kind }) => history.enabledKinds.includes(kind))
    .map((draft) => ({ ...draft, id: draft.key, fireAt: null }));
  const pendingDrafts = listDatedDrafts(input, deliveredRecords).map((draft) => ({
    ...draft,
    id: `${draft.key}.${draft.date}`,
    fireAt: convertToInstant(draft, timeZone).getTime(),
  }));

  return {
    notices: [...immediateDrafts, ...pendingDrafts].map(
      ({ id, template, name, fireAt, target }) => ({
        id,
        ...createNoticeText(template, name, locale),
        fireAt,
        target,
      }),
    ),
    history: {
      enabledKinds,
      records: [
        ...deliveredRecords,
        ...newEvents.map(({ key }) => ({ key, fireAt: now })),
        ...pendingDrafts
          .filter(({ kind }) => kind === 'friend')
          .map(({ key, fireAt }) => ({ key, fireAt })),
      ],
    },
  };
}
