import type { CategoryCatalog } from '@/lib/categories/category-catalog';
import {
  ACTIVITY_KEYS,
  ENTRY_KINDS,
  type ActivityKey,
  type CategoryType,
  type EntryKind,
  type GoalMetric,
} from '@/lib/database/enums';
import type { Goal } from '@/lib/database/schema';
import {
  ENTRY_KIND_APPEARANCES,
  getEntryAppearance,
  type Appearance,
} from '@/lib/entries/entry-appearance';
import { i18n } from '@/lib/i18n/i18n';

/** What a goal counts. `all` is every journal entry, and a `CategoryType` is transactions. */
export type GoalSubject = 'all' | ActivityKey | EntryKind | CategoryType;

export type SubjectFields = Pick<Goal, 'metric' | 'activityKey' | 'entryKind' | 'categoryId'>;

export interface SubjectDescription extends Appearance {
  label: string;
}

/** The first subject of each metric is its default. */
export const SUBJECTS_BY_METRIC: Record<GoalMetric, readonly [GoalSubject, ...GoalSubject[]]> = {
  count: [
    'activity',
    ...ACTIVITY_KEYS,
    'social',
    'meal',
    'mood',
    'health',
    'note',
    'expense',
    'all',
  ],
  distance: ['activity', 'run', 'walk', 'cycle', 'swim'],
  minutes: ['activity', ...ACTIVITY_KEYS],
  amount: ['expense', 'income'],
};

const GENERAL_APPEARANCES = {
  all: { icon: 'edit-note', hue: 'blue' },
  expense: { icon: 'account-balance-wallet', hue: 'blue' },
  income: { icon: 'payments', hue: 'income' },
} as const satisfies Record<string, Appearance>;

export function isActivityKey(subject: GoalSubject): subject is ActivityKey {
  return ACTIVITY_KEYS.some((key) => key === subject);
}

export function isEntryKind(subject: GoalSubject): subject is EntryKind {
  return ENTRY_KINDS.some((kind) => kind === subject);
}

export function isCategoryType(subject: GoalSubject): subject is CategoryType {
  return subject === 'expense' || subject === 'income';
}

export function getGoalSubject(goal: SubjectFields, catalog: CategoryCatalog): GoalSubject {
  if (goal.metric === 'amount' || goal.categoryId !== null) {
    return catalog.getCategory(goal.categoryId).type;
  }
  return goal.activityKey ?? goal.entryKind ?? 'all';
}

export function describeSubject(subject: GoalSubject): SubjectDescription {
  if (isActivityKey(subject)) {
    return {
      ...getEntryAppearance({ kind: 'activity', activityKey: subject, quantity: null }),
      label: i18n.t(`activities.${subject}`),
    };
  }
  const appearance = isEntryKind(subject)
    ? ENTRY_KIND_APPEARANCES[subject]
    : GENERAL_APPEARANCES[subject];
  return { ...appearance, label: i18n.t(`goals:subjects.${subject}`) };
}

/** Names the goal's category when it has one, otherwise its subject. */
export function describeGoalSubject(
  goal: SubjectFields,
  catalog: CategoryCatalog,
): SubjectDescription {
  if (goal.categoryId === null) {
    return describeSubject(getGoalSubject(goal, catalog));
  }
  const { name, icon, hue } = catalog.getCategory(goal.categoryId);
  return { label: name, icon, hue };
}
