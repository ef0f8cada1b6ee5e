import type { Operation, OperationOf } from '../../assistant/operations.js';
import { applyCorrection, applyDeletion } from './correct-record.js';
import { RejectedOperationError } from './operation-values.js';
import { recordEntry } from './record-entry.js';
import { recordGoal } from './record-goal.js';
import { recordRecurringPayment } from './record-recurring-payment.js';
import { recordTransaction } from './record-transaction.js';
import { recordTransfer } from './record-transfer.js';
import type { RecordingScope } from './recording-scope.js';

/** Bounds the time for which one message holds the user's write lock. */
const MAX_RECORD_COUNT = 100;

/**
 * Writes the records. The order matters: a cost refers to its entry, and a recurring payment skips
 * an occurrence that the same message logged.
 */
export async function recordOperations(
  scope: RecordingScope,
  operations: Operation[],
): Promise<void> {
  const { result, t } = scope;

  async function applyAll<Name extends Operation['operation']>(
    name: Name,
    apply: (scope: RecordingScope, operation: OperationOf<Name>, index: number) => Promise<void>,
  ): Promise<void> {
    const matches = operations.filter((item): item is OperationOf<Name> => item.operation === name);
    for (const [index, operation] of matches.entries()) {
      try {
        if (result.recordIds.length >= MAX_RECORD_COUNT) {
          throw new RejectedOperationError('tooManyRecords');
        }
        await apply(scope, operation, index);
      } catch (error) {
        if (!(error instanceof RejectedOperationError)) {
          throw error;
        }
        result.notices.push(t(`rejected.${error.reason}`));
      }
    }
  }

  await applyAll('delete_record', applyDeletion);
  await applyAll('correct_record', applyCorrection);
  await applyAll('create_entry', recordEntry);
  await applyAll('create_transaction', recordTransaction);
  await applyAll('create_transfer', recordTransfer);
  await applyAll('create_recurring_payment', recordRecurringPayment);
  await applyAll('create_goal', recordGoal);
}
