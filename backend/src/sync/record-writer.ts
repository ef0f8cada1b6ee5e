import { Injectable } from '@nestjs/common';
import { eq, type SQL } from 'drizzle-orm';
import { createAccountDeletedError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { users } from '../database/schema/users.js';
import { LockedUsers } from './locked-users.js';
import { RecordBatch } from './record-batch.js';

/** The only way to write synced rows. A row written another way has no version and never syncs. */
@Injectable()
export class RecordWriter {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Runs `action` in one transaction, after the user's other writes. A throw rolls it back. */
  async write<Result>(
    userId: string,
    action: (batch: RecordBatch) => Promise<Result>,
  ): Promise<Result> {
    return this.runLocked(eq(users.id, userId), {}, (lockedUsers) => {
      if (lockedUsers.userIds.length === 0) {
        throw createAccountDeletedError();
      }
      return action(new RecordBatch(lockedUsers, userId));
    });
  }

  /** For jobs: runs `action` on the users that match `condition` and that nobody else has locked. */
  async writeForUnlockedUsers<Result>(
    condition: SQL,
    action: (lockedUsers: LockedUsers) => Promise<Result>,
  ): Promise<Result> {
    return this.runLocked(condition, { skipLocked: true }, action);
  }

  private async runLocked<Result>(
    condition: SQL,
    lockOptions: { skipLocked: true } | Record<string, never>,
    action: (lockedUsers: LockedUsers) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      // Unlike FOR UPDATE, this lock does not block other inserts that refer to the user.
      const rows = await transaction
        .select({ id: users.id, syncCounter: users.syncCounter, firstEntryAt: users.firstEntryAt })
        .from(users)
        .where(condition)
        .for('no key update', lockOptions);
      const lockedUsers = new LockedUsers(transaction, rows, this.clock.now());
      const result = await action(lockedUsers);
      await lockedUsers.flush();
      return result;
    });
  }
}
