import { defineLocalValue } from '@/lib/database/local-values';

export const REMINDER_KINDS = ['goal', 'budget', 'friend', 'habit'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface ReminderSwitches {
  enabledKinds: readonly ReminderKind[];
  /** The system refused or withdrew the permission, which turned every kind off. */
  isDenied: boolean;
}

export const INITIAL_SWITCHES: ReminderSwitches = { enabledKinds: [], isDenied: false };
export const DENIED_SWITCHES: ReminderSwitches = { enabledKinds: [], isDenied: true };

/** The permission belongs to one phone, so the switches are not synced. */
export const reminderSwitchesValue = defineLocalValue('reminders.switches', INITIAL_SWITCHES);
