import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './local-database';
import type { RowFields } from './synced-tables';

// Both helpers bind one JSON parameter, so any number of rows crosses to native code in one
// call and SQLite's limit on bound parameters does not apply.

export function isInList(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts or replaces whole rows. A missing field takes its column's default. */
export async function replaceRows(
  database: Database,
  table: SQLiteTable,
  rows: readonly RowFields[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row) =>
    columns.map(([name, column]) => row[name] ?? column.default ?? null),
  );
  const extractedValues = columns.map((_, index) => `tuple ->> '$[${index}]'`).join(', ');
  const columnNames = columns.map(([name, column]) =>
    sql.identifier(column.keyAsName ? toSnakeCase(name) : column.name),
  );
  // Each tuple is converted to JSONB once, so that its columns are extracted without parsing.
  await database.run(sql`
    with tuples as materialized (select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}))
    insert or replace into ${table} (${sql.join(columnNames, sql`, `)})
    select ${sql.raw(extractedValues)} from tuples`);
}
