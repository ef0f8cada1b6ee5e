import { BUILT_IN_CATEGORIES_BY_ID } from '../../categories/built-in-categories.js';
import { ChangeRejection } from '../change-rejection.js';
import type { RecordBatch } from '../record-batch.js';
import { SYNC_TABLE_NAMES, type AnyRow, type Row, type SyncTableName } from '../sync-tables.js';

export const PAYMENT_TABLES = ['transactions', 'recurringPayments'] as const;

type CategoryPosition = Pick<Row<'categories'>, 'id' | 'type' | 'parentId'>;

interface TableState {
  /** A row that this push deletes stays here until it is stored. */
  rows: Map<string, AnyRow>;
  foreignIds: Set<string>;
  /** Each deleted id, with its replacement or null. */
  replacements: Map<string, string | null>;
  changedIds: Set<string>;
  deletedIds: Set<string>;
}

/**
 * The rows that one push touches. Changes apply to it in order and in memory, so the number of
 * statements depends on the number of tables and not on the number of changes.
 */
export class WorkingSet {
  /** The accounts of stored payments that were not loaded. */
  readonly accountIdsUsedElsewhere = new Set<string>();
  private readonly tables = new Map<SyncTableName, TableState>();

  constructor(
    readonly userId: string,
    readonly now: Date,
  ) {}

  loadRow(name: SyncTableName, row: AnyRow): void {
    if (row.userId === this.userId) {
      this.getTable(name).rows.set(row.id, row);
    } else {
      this.getTable(name).foreignIds.add(row.id);
    }
  }

  loadTombstone(name: SyncTableName, id: string, replacedById: string | null): void {
    this.getTable(name).replacements.set(id, replacedById);
  }

  findRow<Name extends SyncTableName>(name: Name, id: string): Row<Name> | undefined {
    return this.getTable(name).rows.get(id) as Row<Name> | undefined;
  }

  /** Throws `invalid_reference` when the user has no such row. */
  getRow<Name extends SyncTableName>(name: Name, id: string): Row<Name> {
    const row = this.findRow(name, id);
    if (!row) {
      throw new ChangeRejection('invalid_reference');
    }
    return row;
  }

  getCategory(id: string): CategoryPosition {
    return BUILT_IN_CATEGORIES_BY_ID.get(id) ?? this.getRow('categories', id);
  }

  getSettings(): Row<'settings'> {
    return this.getRow('settings', this.userId);
  }

  listLiveRows<Name extends SyncTableName>(name: Name): Row<Name>[] {
    const rows = [...this.getTable(name).rows.values()];
    return rows.filter(({ id }) => !this.isDeleted(name, id)) as Row<Name>[];
  }

  isForeign(name: SyncTableName, id: string): boolean {
    return this.getTable(name).foreignIds.has(id);
  }

  isDeleted(name: SyncTableName, id: string): boolean {
    return this.getTable(name).replacements.has(id);
  }

  isAccountInUse(id: string): boolean {
    return (
      this.accountIdsUsedElsewhere.has(id) ||
      PAYMENT_TABLES.some((name) =>
        this.listLiveRows(name).some((row) => row.accountId === id || row.toAccountId === id),
      )
    );
  }

  /** Follows the replacements of a deleted row. Throws `invalid_reference` for an unknown id. */
  resolveReference(name: SyncTableName, id: string): string | null {
    if (!this.isDeleted(name, id)) {
      return name === 'categories' ? this.getCategory(id).id : this.getRow(name, id).id;
    }
    const { replacements } = this.getTable(name);
    let resolvedId: string | null = id;
    while (resolvedId !== null && replacements.has(resolvedId)) {
      resolvedId = replacements.get(resolvedId) ?? null;
    }
    return resolvedId;
  }

  putRow(name: SyncTableName, row: AnyRow): void {
    this.getTable(name).rows.set(row.id, row);
    this.getTable(name).changedIds.add(row.id);
  }

  deleteRow(name: SyncTableName, id: string, replacedById: string | null): void {
    this.getTable(name).replacements.set(id, replacedById);
    this.getTable(name).deletedIds.add(id);
  }

  /** Saves referenced tables first and deletes from them last, as the foreign keys require. */
  async store(batch: RecordBatch): Promise<void> {
    for (const name of SYNC_TABLE_NAMES) {
      const changedRows = [...this.getTable(name).changedIds].map((id) => this.getRow(name, id));
      await batch.save(name, changedRows);
    }
    for (const name of SYNC_TABLE_NAMES.toReversed()) {
      const deletedIds = [...this.getTable(name).deletedIds];
      await batch.deleteAndReplace(
        name,
        new Map(deletedIds.map((id) => [id, this.resolveReference(name, id)])),
      );
    }
  }

  private getTable(name: SyncTableName): TableState {
    const table = this.tables.get(name) ?? {
      rows: new Map(),
      foreignIds: new Set(),
      replacements: new Map(),
      changedIds: new Set(),
      deletedIds: new Set(),
    };
    this.tables.set(name, table);
    return table;
  }
}
