import { randomUUID } from 'node:crypto';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, type Database } from '../database/database.js';
import { tombstones } from '../database/schema/sync.js';
import type { LockedUsers } from './locked-users.js';
import { mapReferencedIds, REFERENCES } from './references.js';
import { fillDefaults, getColumns, selectRows } from './row-storage.js';
import { createDeletionChange, createRowChange, type SyncChange } from './sync-change.js';
import {
  getSyncTable,
  type AnyRow,
  type NewRow,
  type Row,
  type RowUpdate,
  type SyncTableName,
} from './sync-tables.js';

/** Maps each deleted id to the id that takes over its references, or to null. */
export type Replacements = ReadonlyMap<string, string | null>;

/** One user's writes in one transaction. Each call reaches only that user's rows. */
export class RecordBatch {
  private readonly changesByKey = new Map<string, SyncChange>();

  constructor(
    private readonly lockedUsers: LockedUsers,
    readonly userId: string,
  ) {}

  /** For reads that must see this batch, and for writes to tables that do not sync. */
  get transaction(): Database {
    return this.lockedUsers.transaction;
  }

  /** The final state of each row that this batch has written, in wire form. */
  getChanges(): SyncChange[] {
    return [...this.changesByKey.values()];
  }

  async select<Name extends SyncTableName>(name: Name, condition?: SQL): Promise<Row<Name>[]> {
    const isOwned = eq(getSyncTable(name).userId, this.userId);
    return selectRows(this.transaction, name, and(isOwned, condition));
  }

  async insert<Name extends SyncTableName>(name: Name, values: NewRow<Name>): Promise<Row<Name>> {
    const [row] = await this.insertMany(name, [values]);
    return row as Row<Name>;
  }

  async insertMany<Name extends SyncTableName>(
    name: Name,
    values: NewRow<Name>[],
  ): Promise<Row<Name>[]> {
    const rows = values.map((value) =>
      fillDefaults(
        name,
        { ...value, id: value.id ?? randomUUID(), userId: this.userId },
        this.lockedUsers.now,
      ),
    );
    return this.save(name, rows as Row<Name>[]);
  }

  /** Ignores undefined fields. Returns undefined when the user has no such row. */
  async update<Name extends SyncTableName>(
    name: Name,
    id: string,
    fields: RowUpdate<Name>,
  ): Promise<Row<Name> | undefined> {
    const definedFields = Object.fromEntries(
      Object.entries(fields).filter(([, value]) => value !== undefined),
    );
    const rows = await this.select(name, eq(getSyncTable(name).id, id));
    const [row] = await this.save(
      name,
      rows.map((current) => ({ ...current, ...definedFields })),
    );
    return row;
  }

  /** Stores complete rows, new or existing, in one statement. */
  async save<Name extends SyncTableName>(name: Name, rows: Row<Name>[]): Promise<Row<Name>[]> {
    const savedRows = await this.lockedUsers.save(name, rows);
    for (const row of savedRows) {
      this.addChange(createRowChange(name, row));
    }
    return savedRows;
  }

  /** Deletes rows and clears the references to them. Unknown ids are ignored. */
  async delete(name: Exclude<SyncTableName, 'categories'>, ids: string[]): Promise<void> {
    await this.deleteAndReplace(name, new Map(ids.map((id) => [id, null])));
  }

  async deleteAndReplace(name: SyncTableName, replacements: Replacements): Promise<void> {
    if (replacements.size === 0) {
      return;
    }
    await this.redirectReferences(name, replacements);

    const table = getSyncTable(name);
    const deletedRows = await this.transaction
      .delete(table)
      .where(and(eq(table.userId, this.userId), isAnyOf(table.id, replacements.keys())))
      .returning({ id: sql<string>`${table.id}` });
    const newTombstones = deletedRows.map(({ id }) => ({
      userId: this.userId,
      id,
      tableName: name,
      version: this.lockedUsers.reserveVersion(this.userId),
      replacedById: replacements.get(id) ?? null,
    }));
    if (newTombstones.length > 0) {
      await this.transaction.insert(tombstones).values(newTombstones).onConflictDoNothing();
    }
    for (const tombstone of newTombstones) {
      this.addChange(createDeletionChange(tombstone));
    }
  }

  private async redirectReferences(name: SyncTableName, replacements: Replacements): Promise<void> {
    const deletedIds = sql.param([...replacements.keys()]);
    const redirectId = (id: string): string | null =>
      replacements.has(id) ? (replacements.get(id) ?? null) : id;

    for (const { table, field } of REFERENCES.filter(({ target }) => target === name)) {
      const column = getColumns(table)[field];
      const rows: AnyRow[] = await this.select(
        table,
        column?.dataType === 'array'
          ? sql`${column} && ${deletedIds}`
          : sql`${column} = any(${deletedIds})`,
      );
      const redirectedRows = rows.map((row) => ({
        ...row,
        [field]: mapReferencedIds(row[field], redirectId),
      }));
      await this.save(table, redirectedRows as Row<SyncTableName>[]);
    }
  }

  private addChange(change: SyncChange): void {
    this.changesByKey.set(`${change.table}/${change.id}`, change);
  }
}
