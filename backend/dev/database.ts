import pg from 'pg';
import { migrateDatabase, withExclusiveConnection } from '../src/database/migrations.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/deftera_dev';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

/** Connects to the maintenance database of the server at `databaseUrl`. */
export function withAdminConnection<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return withExclusiveConnection(replaceDatabaseName(databaseUrl, 'postgres'), action);
}

export async function hasDatabase(client: pg.Client, name: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

export async function createAndMigrateDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1)) || 'postgres';
  await withAdminConnection(databaseUrl, async (client) => {
    if (!(await hasDatabase(client, name))) {
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
    }
  });
  await migrateDatabase(databaseUrl);
}
