import { eq } from 'drizzle-orm';
import { transactions } from '../../database/schema/money.js';
import { convertToWireFields } from '../../sync/sync-change.js';
import type { AnyRow, RowUpdate } from '../../sync/sync-tables.js';
import type { RecordingScope } from './recording-scope.js';
import type { RecordTableName } from './undo-step.js';

export async function updateRecord<Name extends RecordTableName>(
  { batch, result }: RecordingScope,
  table: Name,
  row: AnyRow,
  update: RowUpdate<Name>,
): Promise<void> {
  const newValues: Record<string, unknown> = update;
  const earlierFields = Object.entries(convertToWireFields(row)).filter(
    ([key]) => newValues[key] !== undefined,
  );
  result.undoSteps.push({
    action: 'revert',
    table,
    id: row.id,
    fields: Object.fromEntries(earlierFields),
  });
  await batch.update(table, row.id, update);
}

export async function deleteRecord(
  scope: RecordingScope,
  table: RecordTableName,
  row: AnyRow,
): Promise<void> {
  // Unlinking here, and not through the deletion, lets an undo link the entry's costs again.
  for (const cost of await scope.batch.select('transactions', eq(transactions.entryId, row.id))) {
    await updateRecord(scope, 'transactions', cost, { entryId: null });
  }
  scope.result.undoSteps.push({
    action: 'restore',
    table,
    id: row.id,
    fields: convertToWireFields(row),
  });
  await scope.batch.delete(table, [row.id]);
}
