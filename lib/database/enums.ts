export const ACCOUNT_KINDS = ['bank', 'card', 'cash'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

export const CATEGORY_TYPES = ['expense', 'income'] as const;
export type CategoryType = (typeof CATEGORY_TYPES)[number];

export const TRANSACTION_TYPES = ['expense', 'income', 'transfer'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const RECURRING_INTERVALS = ['weekly', 'monthly', 'yearly'] as const;
export type RecurringInterval = (typeof RECURRING_INTERVALS)[number];

export const ENTRY_KINDS = ['activity', 'social', 'meal', 'mood', 'health', 'note'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const ENTRY_UNITS = ['km', 'min', 'steps'] as const;
export type EntryUnit = (typeof ENTRY_UNITS)[number];

export const ACTIVITY_KEYS = [
  'run',
  'walk',
  'cycle',
  'swim',
  'gym',
  'yoga',
  'read',
  'meditate',
  'study',
  'other',
] as const;
export type ActivityKey = (typeof ACTIVITY_KEYS)[number];

export const GOAL_METRICS = ['count', 'distance', 'minutes', 'amount'] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

export const GOAL_PERIODS = ['day', 'week', 'month'] as const;
export type GoalPeriod = (typeof GOAL_PERIODS)[number];

export const GOAL_DIRECTIONS = ['at_least', 'at_most'] as const;

export const MEMORY_GROUPS = ['habit', 'goal', 'person'] as const;
export type MemoryGroup = (typeof MEMORY_GROUPS)[number];
