import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SECOND_MS } from '../common/durations.js';
import { ConfigurationError } from '../config/environment.js';

/** Relative to `backend/`, the working directory of every npm script. */
export const MIGRATIONS_DIRECTORY = 'drizzle';

/** Runs `action` on a new connection. Holders of the same database's lock run one at a time. */
export async function withExclusiveConnection<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10 * SECOND_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('deftera.schema'))`);
    return await action(client);
  } finally {
    await client.end();
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withExclusiveConnection(databaseUrl, (client) =>
    migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
