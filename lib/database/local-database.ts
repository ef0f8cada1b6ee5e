import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import migrations from './migrations.generated.json';
import type { SqliteDriver } from './sqlite-driver';
import { TaskQueue } from './task-queue';

/** What query functions take: `LocalDatabase.reader`, or an open transaction. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** `records` is what screens show. `outbox` is only the state of unsent changes. */
export type CommitScope = 'records' | 'outbox';

const CONNECTION_PRAGMAS = [
  // It applies only to a new file, and only before the switch to WAL.
  'page_size = 16384',
  // In KiB. Random ids spread a download's inserts over whole indexes, which outgrow the default 2 MB.
  'cache_size = -16000',
  'journal_mode = WAL',
];

function createDatabase(execute: SqliteDriver['execute']): Database {
  return drizzle(
    async (statement, parameters, method) => {
      const rows = await execute(statement, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** One user's SQLite file. It has one connection, so statements queue behind an open transaction. */
export class LocalDatabase {
  /** Using this inside `transact` deadlocks: use the transaction there. */
  readonly reader: Database;
  private readonly connection: Database;
  private readonly queue = new TaskQueue();
  private readonly listeners = new Set<(scope: CommitScope) => void>();

  private constructor(private readonly driver: SqliteDriver) {
    this.connection = createDatabase((statement, parameters) =>
      driver.execute(statement, parameters),
    );
    this.reader = createDatabase((statement, parameters) =>
      this.queue.run(() => driver.execute(statement, parameters)),
    );
  }

  static async open(driver: SqliteDriver): Promise<LocalDatabase> {
    const database = new LocalDatabase(driver);
    for (const pragma of CONNECTION_PRAGMAS) {
      await driver.execute(`PRAGMA ${pragma}`, []);
    }
    await database.migrate();
    return database;
  }

  /** Runs `work` in one transaction. With a `scope`, listeners are told after the commit. */
  async transact<Result>(
    work: (transaction: Database) => Promise<Result>,
    scope?: CommitScope,
  ): Promise<Result> {
    const result = await this.queue.run(() => this.connection.transaction(work));
    if (scope) {
      this.listeners.forEach((listener) => listener(scope));
    }
    return result;
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  subscribe(listener: (scope: CommitScope) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.queue.run(() => this.driver.close());
  }

  private async migrate(): Promise<void> {
    const [appliedCount] = await this.reader.get<[number]>(sql`PRAGMA user_version`);
    if (appliedCount >= migrations.length) {
      return;
    }
    await this.transact(async (transaction) => {
      for (const statement of migrations.slice(appliedCount).flat()) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
    });
  }
}
