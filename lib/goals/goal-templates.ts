import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { Goal } from '@/lib/database/schema';

import type { SubjectFields } from './goal-subjects';

export interface GoalTemplate extends SubjectFields, Pick<Goal, 'period' | 'direction'> {
  /** Absent for an amount, since no figure suits every currency. */
  target?: number;
}

export const BLANK_TEMPLATE: GoalTemplate = {
  metric: 'count',
  period: 'week',
  direction: 'at_least',
  activityKey: null,
  entryKind: 'activity',
  categoryId: null,
};

export const TEMPLATE_KEYS = ['run', 'gym', 'friends', 'read', 'eatingOut', 'journal'] as const;
export type TemplateKey = (typeof TEMPLATE_KEYS)[number];

const DEFAULTS = { ...BLANK_TEMPLATE, entryKind: null };

export const GOAL_TEMPLATES: Record<TemplateKey, GoalTemplate> = {
  run: { ...DEFAULTS, metric: 'distance', activityKey: 'run', target: 20 },
  gym: { ...DEFAULTS, activityKey: 'gym', target: 3 },
  friends: { ...DEFAULTS, entryKind: 'social', target: 2 },
  read: { ...DEFAULTS, metric: 'minutes', activityKey: 'read', target: 90 },
  eatingOut: {
    ...DEFAULTS,
    metric: 'amount',
    period: 'month',
    direction: 'at_most',
    categoryId: BUILT_IN_CATEGORY_IDS.eating_out,
  },
  journal: { ...DEFAULTS, period: 'day', target: 1 },
};
