import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { createAccountDeletedError } from '../common/api-error.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { tombstones } from '../database/schema/sync.js';
import { users } from '../database/schema/users.js';
import { selectRows } from './row-storage.js';
import { createDeletionChange, createRowChange, type SyncChange } from './sync-change.js';
import {
  getSyncTable,
  SYNC_TABLE_NAMES,
  type SyncTable,
  type SyncTableName,
} from './sync-tables.js';
import type { PullQuery, PullResponse } from './sync.dto.js';

/** The first page holds these in full, so that a new device is usable before the download ends. */
const FIRST_PAGE_TABLES: SyncTableName[] = ['settings', 'accounts', 'categories', 'budgets'];

/**
 * Changes when the data moves to another table, database, cluster or timeline, as it does in a restore.
 * Versions are then issued a second time, so an earlier cursor would skip rows.
 */
const EPOCH = sql<string>`md5(concat_ws('/',
  ${users}.tableoid,
  (select oid from pg_database where datname = current_database()),
  (pg_control_system()).system_identifier,
  (pg_control_checkpoint()).timeline_id))`;

/** The versions above `since`, up to and including `until`. */
interface VersionRange {
  userId: string;
  since: number;
  until: number;
}

function isInRange(table: SyncTable, { userId, since, until }: VersionRange): SQL | undefined {
  return and(eq(table.userId, userId), gt(table.version, since), lte(table.version, until));
}

/** Finds the last of the first `limit` versions in `range`, and the tables that hold them. */
async function findPage(
  transaction: Database,
  range: VersionRange,
  limit: number,
): Promise<{ cursor: number; tableNames: Set<string> }> {
  const sources = [
    ...SYNC_TABLE_NAMES.map((name) => ({ name, table: getSyncTable(name) })),
    { name: 'tombstones', table: tombstones },
  ].map(
    ({ name, table }) => sql`(
      select ${name}::text as name, version from ${table}
      where ${isInRange(table, range)} order by version limit ${limit})`,
  );
  const { rows } = await transaction.execute<{ name: string; version: string; count: string }>(sql`
    select name, max(version) as version, count(*)
    from (${sql.join(sources, sql` union all `)} order by version limit ${limit}) as page
    group by name`);
  const isFull = rows.reduce((total, { count }) => total + Number(count), 0) === limit;
  return {
    cursor: isFull ? Math.max(...rows.map(({ version }) => Number(version))) : range.until,
    tableNames: new Set(rows.map(({ name }) => name)),
  };
}

async function readPage(
  transaction: Database,
  range: VersionRange,
  limit: number,
): Promise<{ changes: SyncChange[]; cursor: number }> {
  const { cursor, tableNames } = await findPage(transaction, range, limit);
  const pageRange = { ...range, until: cursor };
  const items: { version: number; change: SyncChange }[] = [];

  for (const name of SYNC_TABLE_NAMES) {
    const isReadInFull = range.since === 0 && FIRST_PAGE_TABLES.includes(name);
    if (isReadInFull || tableNames.has(name)) {
      const condition = isInRange(getSyncTable(name), isReadInFull ? range : pageRange);
      for (const row of await selectRows(transaction, name, condition)) {
        items.push({ version: row.version, change: createRowChange(name, row) });
      }
    }
  }
  if (tableNames.has('tombstones')) {
    for (const row of await transaction
      .select()
      .from(tombstones)
      .where(isInRange(tombstones, pageRange))) {
      items.push({ version: row.version, change: createDeletionChange(row) });
    }
  }

  items.sort((first, second) => first.version - second.version);
  return { changes: items.map(({ change }) => change), cursor };
}

@Injectable()
export class PullService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** One snapshot serves all tables, so that a concurrent write is either whole or absent. */
  async pullChanges(userId: string, { since, limit }: PullQuery): Promise<PullResponse> {
    return this.database.transaction(
      async (transaction) => {
        const [user] = await transaction
          .select({ latestCursor: users.syncCounter, epoch: EPOCH })
          .from(users)
          .where(eq(users.id, userId));
        if (!user) {
          throw createAccountDeletedError();
        }
        const { latestCursor, epoch } = user;
        if (since === latestCursor) {
          return { changes: [], cursor: since, latestCursor, epoch, hasMore: false };
        }
        // A cursor above the counter dates from before a restore, so the download starts again.
        const range = { userId, since: since > latestCursor ? 0 : since, until: latestCursor };
        const { changes, cursor } = await readPage(transaction, range, limit);
        return { changes, cursor, latestCursor, epoch, hasMore: cursor < latestCursor };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }
}
