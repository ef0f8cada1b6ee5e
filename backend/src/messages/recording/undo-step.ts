export type RecordTableName = 'entries' | 'transactions' | 'recurringPayments' | 'goals';

/** Reverses one update or deletion. `fields` holds the earlier values, in the wire form of sync. */
export interface UndoStep {
  action: 'revert' | 'restore';
  table: RecordTableName;
  id: string;
  fields: Record<string, unknown>;
}
