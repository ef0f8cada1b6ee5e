import { asc, eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { outbox, type OutboxChange } from '@/lib/database/schema';
import type { NewRow, RowFields, SyncedTableName } from '@/lib/database/synced-tables';

import { getChangedFields } from './changed-fields';
import { replaceCategoryReferences, replacePersonReferences } from './replace-references';
import { readRowFields, removeRows, storeRows } from './stored-rows';

/** Longer than the Undo toast is shown. */
const UNDO_WINDOW_MS = 8000;

export class MissingRowError extends Error {
  readonly code = 'record_deleted';

  constructor(table: SyncedTableName, id: string) {
    super(`table "${table}" has no row with id "${id}"`);
  }
}

export interface DeletedRow {
  table: SyncedTableName;
  id: string;
  fields: RowFields;
  changeId: number;
}

type NewChange = Pick<OutboxChange, 'table' | 'rowId' | 'action' | 'fields' | 'restorableRow'>;

/** Writes synced rows and their outbox changes inside one open transaction. */
export class RecordWriter {
  constructor(
    readonly transaction: Database,
    private readonly createId: () => string,
  ) {}

  /** Returns the id of the new row. */
  insert<Name extends SyncedTableName>(table: Name, fields: NewRow<Name>): Promise<string> {
    return this.insertFields(table, fields);
  }

  /** Sends only what differs from the stored row. Editing a rejected row sends it again. */
  async update<Name extends SyncedTableName>(
    table: Name,
    id: string,
    edits: Partial<NewRow<Name>>,
  ): Promise<void> {
    const currentRow = await this.getRowFields(table, id);
    const fields = getChangedFields(table, currentRow, edits);
    await storeRows(this.transaction, table, [{ ...currentRow, ...fields, id }]);
    const change = await this.absorbRejectedChanges({
      table,
      rowId: id,
      action: 'update',
      fields,
      restorableRow: currentRow,
    });
    if (Object.keys(change.fields).length > 0) {
      await this.transaction.insert(outbox).values(change);
    }
  }

  /** The delete waits `UNDO_WINDOW_MS` before it is sent. Pass the result to `restore` to undo it. */
  async delete(table: SyncedTableName, id: string): Promise<DeletedRow> {
    const fields = await this.getRowFields(table, id);
    await removeRows(this.transaction, table, [id]);
    const { changeId } = await this.transaction
      .insert(outbox)
      .values({
        table,
        rowId: id,
        action: 'delete',
        fields: {},
        holdUntil: Date.now() + UNDO_WINDOW_MS,
        restorableRow: fields,
      })
      .returning({ changeId: outbox.id })
      .get();
    return { table, id, fields, changeId };
  }

  async restore({ table, id, fields, changeId }: DeletedRow): Promise<void> {
    if (await readRowFields(this.transaction, table, id)) {
      // Discarding a rejected change of the row has already put it back.
      return;
    }
    const change = await this.transaction
      .select()
      .from(outbox)
      .where(eq(outbox.id, changeId))
      .get();
    if (!change || change.sequence !== null) {
      // The server may have the delete, and a deleted id is never accepted again.
      await this.insertFields(table, fields);
      return;
    }
    await this.transaction.delete(outbox).where(eq(outbox.id, changeId));
    await storeRows(this.transaction, table, [{ ...change.restorableRow, id }]);
  }

  /** Deletes a category or a person, and moves everything that refers to it to `replacedById`. */
  async replace(table: 'categories' | 'people', id: string, replacedById: string): Promise<void> {
    const restorableRow = await this.getRowFields(table, id);
    const replaceReferences =
      table === 'categories' ? replaceCategoryReferences : replacePersonReferences;
    await replaceReferences(this.transaction, id, replacedById);
    await removeRows(this.transaction, table, [id]);
    await this.transaction
      .insert(outbox)
      .values({ table, rowId: id, action: 'delete', fields: { replacedById }, restorableRow });
  }

  private async insertFields(table: SyncedTableName, fields: RowFields): Promise<string> {
    const id = this.createId();
    await storeRows(this.transaction, table, [{ ...fields, id }]);
    await this.transaction.insert(outbox).values({ table, rowId: id, action: 'insert', fields });
    return id;
  }

  private async getRowFields(table: SyncedTableName, id: string): Promise<RowFields> {
    const fields = await readRowFields(this.transaction, table, id);
    if (!fields) {
      throw new MissingRowError(table, id);
    }
    return fields;
  }

  /** When the row has a rejected change, removes the row's changes and merges them into `change`. */
  private async absorbRejectedChanges(change: NewChange): Promise<NewChange> {
    const isSameRow = eq(outbox.rowId, change.rowId);
    const earlierChanges = await this.transaction
      .select()
      .from(outbox)
      .where(isSameRow)
      .orderBy(asc(outbox.id));
    const rejectedChange = earlierChanges.find(({ rejectionCode }) => rejectionCode !== null);
    if (!rejectedChange) {
      return change;
    }
    await this.transaction.delete(outbox).where(isSameRow);
    return {
      ...change,
      action: rejectedChange.action === 'insert' ? 'insert' : 'update',
      fields: Object.assign({}, ...earlierChanges.map(({ fields }) => fields), change.fields),
      restorableRow: rejectedChange.restorableRow,
    };
  }
}
