import { Inject } from '@nestjs/common';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const DATABASE = Symbol('Database');

export function InjectDatabase(): ParameterDecorator {
  return Inject(DATABASE);
}

export function createDatabase(client: pg.Pool | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Like `inArray`, but with one parameter, since a statement takes at most 65,535. */
export function isAnyOf(column: Column, values: Iterable<string | number>): SQL {
  return sql`${column} = any(${sql.param([...values])})`;
}
