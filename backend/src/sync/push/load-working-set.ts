import { and, eq, isNotNull, not, or } from 'drizzle-orm';
import { isAnyOf } from '../../database/database.js';
import { recurringPayments, transactions } from '../../database/schema/money.js';
import { tombstones } from '../../database/schema/sync.js';
import type { RecordBatch } from '../record-batch.js';
import { REFERENCES } from '../references.js';
import { selectRows } from '../row-storage.js';
import { getSyncTable, type SyncTableName } from '../sync-tables.js';
import type { ParsedChange } from './parse-change.js';
import { PAYMENT_TABLES, WorkingSet } from './working-set.js';

/** Small tables that the rules of other tables read. */
const FULLY_LOADED_TABLES: SyncTableName[] = ['settings', 'accounts', 'categories'];

/** The ids that `changes` write or refer to, by table. */
function collectIds(changes: ParsedChange[]): Map<SyncTableName, Set<string>> {
  const idsByTable = new Map(FULLY_LOADED_TABLES.map((name) => [name, new Set<string>()]));
  const addIds = (name: SyncTableName, value: unknown): void => {
    for (const id of [value].flat().filter((item) => typeof item === 'string')) {
      idsByTable.set(name, (idsByTable.get(name) ?? new Set<string>()).add(id));
    }
  };
  for (const { table, id, fields } of changes) {
    addIds(table, [id, fields.replacedById]);
    for (const { field, target } of REFERENCES.filter((reference) => reference.table === table)) {
      addIds(target, fields[field]);
    }
  }
  return idsByTable;
}

async function loadTombstones(
  { transaction, userId }: RecordBatch,
  workingSet: WorkingSet,
  ids: string[],
): Promise<void> {
  const isOwned = eq(tombstones.userId, userId);
  // Every replaced row is loaded, since a replacement may itself have been replaced or deleted.
  const replaced = await transaction
    .select()
    .from(tombstones)
    .where(and(isOwned, isNotNull(tombstones.replacedById)));
  const replacementIds = replaced.flatMap(({ replacedById }) => replacedById ?? []);
  const deleted = await transaction
    .select()
    .from(tombstones)
    .where(and(isOwned, isAnyOf(tombstones.id, [...ids, ...replacementIds])));
  for (const { tableName, id, replacedById } of [...replaced, ...deleted]) {
    workingSet.loadTombstone(tableName, id, replacedById);
  }
}

async function loadAccountUsage(
  { transaction }: RecordBatch,
  workingSet: WorkingSet,
  changes: ParsedChange[],
): Promise<void> {
  const accountIds = changes
    .filter(({ table, id }) => table === 'accounts' && workingSet.findRow('accounts', id))
    .filter(({ action, fields }) => action === 'delete' || 'currency' in fields)
    .map(({ id }) => id);
  if (accountIds.length === 0) {
    return;
  }
  for (const name of PAYMENT_TABLES) {
    const table = { transactions, recurringPayments }[name];
    const loadedIds = workingSet.listLiveRows(name).map(({ id }) => id);
    const rows = await transaction
      .selectDistinct({ accountId: table.accountId, toAccountId: table.toAccountId })
      .from(table)
      .where(
        and(
          or(isAnyOf(table.accountId, accountIds), isAnyOf(table.toAccountId, accountIds)),
          not(isAnyOf(table.id, loadedIds)),
        ),
      );
    for (const { accountId, toAccountId } of rows) {
      workingSet.accountIdsUsedElsewhere.add(accountId).add(toAccountId ?? accountId);
    }
  }
}

export async function loadWorkingSet(
  batch: RecordBatch,
  changes: ParsedChange[],
  now: Date,
): Promise<WorkingSet> {
  const workingSet = new WorkingSet(batch.userId, now);
  const idsByTable = collectIds(changes);
  for (const [name, ids] of idsByTable) {
    const table = getSyncTable(name);
    const isFullyLoaded = FULLY_LOADED_TABLES.includes(name);
    // The lookup by id spans all users, so that a change to another user's id is recognised.
    const condition = or(
      isAnyOf(table.id, ids),
      isFullyLoaded ? eq(table.userId, batch.userId) : undefined,
    );
    for (const row of await selectRows(batch.transaction, name, condition)) {
      workingSet.loadRow(name, row);
    }
  }
  await loadTombstones(
    batch,
    workingSet,
    [...idsByTable.values()].flatMap((ids) => [...ids]),
  );
  await loadAccountUsage(batch, workingSet, changes);
  return workingSet;
}
