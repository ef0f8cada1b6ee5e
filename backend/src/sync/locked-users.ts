import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { users } from '../database/schema/users.js';
import { recordFirstEntries } from '../referrals/referral-reward.js';
import { upsertRows } from './row-storage.js';
import type { Row, SyncTableName } from './sync-tables.js';

export interface LockedUser {
  id: string;
  syncCounter: number;
  firstEntryAt: Date | null;
}

/**
 * Issues row versions for the users whom `transaction` has locked. The lock makes one user's
 * writes commit in version order, so a pull cannot pass a version that commits later.
 */
export class LockedUsers {
  private readonly usersById: Map<string, LockedUser>;
  private readonly changedUsers = new Set<LockedUser>();
  private readonly firstEntryUserIds = new Set<string>();

  constructor(
    readonly transaction: Database,
    lockedUsers: LockedUser[],
    readonly now: Date,
  ) {
    this.usersById = new Map(lockedUsers.map((user) => [user.id, user]));
  }

  get userIds(): string[] {
    return [...this.usersById.keys()];
  }

  reserveVersion(userId: string): number {
    const user = this.usersById.get(userId);
    if (!user) {
      throw new Error(`User ${userId} is not locked by this transaction`);
    }
    this.changedUsers.add(user);
    user.syncCounter += 1;
    return user.syncCounter;
  }

  /** Stores complete rows, new or existing, and returns them with their new versions. */
  async save<Name extends SyncTableName>(name: Name, rows: Row<Name>[]): Promise<Row<Name>[]> {
    if (rows.length === 0) {
      return [];
    }
    const versionedRows = rows.map((row) => ({ ...row, version: this.reserveVersion(row.userId) }));
    await upsertRows(this.transaction, name, versionedRows);
    if (name === 'entries' || name === 'transactions') {
      for (const { userId } of rows) {
        if (this.usersById.get(userId)?.firstEntryAt === null) {
          this.firstEntryUserIds.add(userId);
        }
      }
    }
    return versionedRows;
  }

  /** Must be the last call of the transaction. */
  async flush(): Promise<void> {
    if (this.changedUsers.size > 0) {
      await this.transaction.execute(this.buildCounterUpdate());
    }
    if (this.firstEntryUserIds.size > 0) {
      await recordFirstEntries(this.transaction, this.firstEntryUserIds, this.now);
    }
  }

  private buildCounterUpdate(): SQL {
    return sql`
      update ${users} set sync_counter = source."syncCounter"
      from json_to_recordset(${JSON.stringify([...this.changedUsers])})
        as source(id uuid, "syncCounter" bigint)
      where ${users.id} = source.id`;
  }
}
