import { Inject } from '@nestjs/common';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { runTransaction } from './run-transaction.js';

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const DATABASE = Symbol('Database');

export function InjectDatabase(): ParameterDecorator {
  return Inject(DATABASE);
}

export function createDatabase(client: pg.Pool | pg.PoolClient | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** A transaction's action may run more than once, so it must change nothing but the database. */
export function createPooledDatabase(pool: pg.Pool): Database {
  const database = createDatabase(pool);
  // Drizzle's own method never releases a client whose BEGIN fails, so an outage would drain `pool`.
  database.transaction = (action, config) =>
    runTransaction(pool, (client) => createDatabase(client).transaction(action, config));
  return database;
}

/** Like `inArray`, but with one parameter, since a statement takes at most 65,535. */
export function isAnyOf(column: Column, values: Iterable<string | number>): SQL {
  return sql`${column} = any(${sql.param([...values])})`;
}
