import { and, eq, or } from 'drizzle-orm';
import { isAnyOf } from '../../database/database.js';
import { recurringPayments } from '../../database/schema/money.js';
import { ChangeRejection, type RejectionCode } from '../change-rejection.js';
import type { RecordBatch } from '../record-batch.js';
import type { PushedChange } from '../sync.dto.js';
import { applyChange } from './apply-change.js';
import { loadWorkingSet } from './load-working-set.js';
import { parseChange, type ParsedChange } from './parse-change.js';
import type { WorkingSet } from './working-set.js';

export interface Rejection {
  sequence: number;
  code: RejectionCode;
}

async function pausePaymentsOfArchivedAccounts(
  batch: RecordBatch,
  workingSet: WorkingSet,
): Promise<void> {
  const archivedIds = workingSet
    .listLiveRows('accounts')
    .filter(({ archived }) => archived)
    .map(({ id }) => id);
  if (archivedIds.length === 0) {
    return;
  }
  const { active, accountId, toAccountId } = recurringPayments;
  const payments = await batch.select(
    'recurringPayments',
    and(eq(active, true), or(isAnyOf(accountId, archivedIds), isAnyOf(toAccountId, archivedIds))),
  );
  await batch.save(
    'recurringPayments',
    payments.map((payment) => ({ ...payment, active: false })),
  );
}

/** Applies `changes` in order and returns those that were rejected. */
export async function applyChanges(
  batch: RecordBatch,
  changes: PushedChange[],
  now: Date,
): Promise<Rejection[]> {
  const rejections: Rejection[] = [];
  const catchRejection = (sequence: number, step: () => void): void => {
    try {
      step();
    } catch (error) {
      if (!(error instanceof ChangeRejection)) {
        throw error;
      }
      rejections.push({ sequence, code: error.code });
    }
  };

  const parsedChanges = new Map<number, ParsedChange>();
  for (const change of changes) {
    catchRejection(change.sequence, () => {
      parsedChanges.set(change.sequence, parseChange(change, batch.userId));
    });
  }
  const workingSet = await loadWorkingSet(batch, [...parsedChanges.values()], now);
  for (const [sequence, change] of parsedChanges) {
    catchRejection(sequence, () => applyChange(workingSet, change));
  }
  await workingSet.store(batch);
  await pausePaymentsOfArchivedAccounts(batch, workingSet);
  return rejections;
}
