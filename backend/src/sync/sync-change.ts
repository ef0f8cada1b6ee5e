import type { AnyRow, SyncTableName } from './sync-tables.js';

export type WireFields = Record<string, unknown>;

/** A row or a deletion, as the phone receives it. */
export interface SyncChange {
  table: SyncTableName;
  id: string;
  deleted: boolean;
  fields: WireFields;
}

export interface Tombstone {
  tableName: SyncTableName;
  id: string;
  replacedById: string | null;
}

export function convertToWireFields(row: AnyRow): WireFields {
  const fields: WireFields = {};
  for (const key of Object.keys(row)) {
    const value = row[key];
    if (key !== 'id' && key !== 'userId' && key !== 'version') {
      fields[key] = value instanceof Date ? value.toISOString() : value;
    }
  }
  return fields;
}

export function createRowChange(table: SyncTableName, row: AnyRow): SyncChange {
  return { table, id: row.id, deleted: false, fields: convertToWireFields(row) };
}

export function createDeletionChange({ tableName, id, replacedById }: Tombstone): SyncChange {
  return { table: tableName, id, deleted: true, fields: replacedById ? { replacedById } : {} };
}
