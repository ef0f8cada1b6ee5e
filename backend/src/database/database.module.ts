import { Global, Logger, Module, type OnApplicationShutdown } from '@nestjs/common';
import { Pool } from 'pg';
import { describeError } from '../common/describe-error.js';
import { SECOND_MS } from '../common/durations.js';
import { ENVIRONMENT, type Environment } from '../config/environment.js';
import { createPooledDatabase, DATABASE } from './database.js';

function createPool({ DATABASE_URL, DATABASE_POOL_SIZE, DATABASE_TIMEOUT_MS }: Environment): Pool {
  const logger = new Logger('Database');
  const logError = (error: Error): void => logger.error(describeError(error));
  const pool = new Pool({
    connectionString: DATABASE_URL,
    max: DATABASE_POOL_SIZE,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    // Other zones print old instants with offsets in seconds, which Date cannot parse.
    options: '-c TimeZone=UTC',
    statement_timeout: DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
    // PostgreSQL enforces the two above. This one also ends a query whose packets are lost.
    query_timeout: DATABASE_TIMEOUT_MS + SECOND_MS,
  });
  // A dropped connection emits "error" on the pool when idle and on the client when checked out.
  // Either would end the process if it had no listener.
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool;
}

@Global()
@Module({
  providers: [
    { provide: Pool, inject: [ENVIRONMENT], useFactory: createPool },
    { provide: DATABASE, inject: [Pool], useFactory: createPooledDatabase },
  ],
  exports: [DATABASE],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
