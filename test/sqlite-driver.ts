import BetterSqlite from 'better-sqlite3';

import type { SqliteDriver } from '@/lib/database/sqlite-driver';

export function openSqliteDriver(filePath = ':memory:'): SqliteDriver {
  const connection = new BetterSqlite(filePath);
  return {
    async execute(sql, parameters) {
      const statement = connection.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) {
        return statement.raw().all(parameters);
      }
      statement.run(parameters);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}
