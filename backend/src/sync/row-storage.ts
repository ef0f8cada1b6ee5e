import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database.js';
import { getSyncTable, type AnyRow, type Row, type SyncTableName } from './sync-tables.js';

export function getColumns(name: SyncTableName): Record<string, PgColumn> {
  return getTableColumns(getSyncTable(name));
}

/** Gives each column that `values` omits its default, or null. */
export function fillDefaults(
  name: SyncTableName,
  values: Record<string, unknown>,
  now: Date,
): AnyRow {
  const row = { ...values };
  for (const [key, column] of Object.entries(getColumns(name))) {
    if (row[key] === undefined) {
      const isTimestamp = column.dataType === 'date';
      row[key] = column.hasDefault ? (isTimestamp ? now : column.default) : null;
    }
  }
  return row as AnyRow;
}

export async function selectRows<Name extends SyncTableName>(
  database: Database,
  name: Name,
  condition: SQL | undefined,
): Promise<Row<Name>[]> {
  const rows = await database.select().from(getSyncTable(name)).where(condition);
  return rows as Row<Name>[];
}

/**
 * Inserts or replaces complete rows in one statement. The rows travel as one JSON parameter,
 * because Drizzle's multi-row insert binds each value and a statement takes at most 65,535.
 */
export async function upsertRows(
  transaction: Database,
  name: SyncTableName,
  rows: object[],
): Promise<void> {
  const table = getSyncTable(name);
  const columns = Object.entries(getColumns(name)).map(([key, column]) => ({
    key: sql.identifier(key),
    name: sql.identifier(column.keyAsName ? toSnakeCase(column.name) : column.name),
    type: sql.raw(column.getSQLType()),
  }));
  const joinColumns = (format: (column: (typeof columns)[number]) => SQL): SQL =>
    sql.join(columns.map(format), sql`, `);

  const { rowCount } = await transaction.execute(sql`
    insert into ${table} (${joinColumns((column) => sql`${column.name}`)})
    select * from json_to_recordset(${JSON.stringify(rows)})
      as source(${joinColumns(({ key, type }) => sql`${key} ${type}`)})
    on conflict (id) do update
      set ${joinColumns((column) => sql`${column.name} = excluded.${column.name}`)}
      where ${table.userId} = excluded.user_id`);
  if (rowCount !== rows.length) {
    throw new Error(
      `Stored ${rowCount} of ${rows.length} ${name} rows: an id belongs to another user`,
    );
  }
}
