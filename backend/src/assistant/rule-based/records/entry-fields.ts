import type { OperationOf } from '../../operations.js';

/** The fields of an entry that depend on its kind. */
export type EntryFields = Pick<
  OperationOf<'create_entry'>,
  'kind' | 'quantity' | 'unit' | 'durationMinutes' | 'activityKey'
>;
