import { Injectable, Logger } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { getLocalDate } from '../common/dates.js';
import { describeError } from '../common/describe-error.js';
import { InjectDatabase, isAnyOf, type Database } from '../database/database.js';
import { accounts, recurringPayments, transactions } from '../database/schema/money.js';
import { settings } from '../database/schema/settings.js';
import { tombstones } from '../database/schema/sync.js';
import { users } from '../database/schema/users.js';
import { LATEST_RATE_DATE, loadRateTable } from '../ledger/rates.js';
import type { LockedUsers } from '../sync/locked-users.js';
import { RecordWriter } from '../sync/record-writer.js';
import type { Row } from '../sync/sync-tables.js';
import { buildOccurrences, type DuePayment } from './occurrences.js';

const PAYMENTS_PER_TRANSACTION = 500;
/** No user's local date is later than this zone's. */
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

/** Reads the payments again under the lock, since the user or another replica may have changed them. */
async function findDuePayments(
  { transaction, userIds, now }: LockedUsers,
  paymentIds: string[],
): Promise<DuePayment[]> {
  const rows = await transaction
    .select({
      payment: recurringPayments,
      accountCurrency: accounts.currency,
      timeZone: settings.timeZone,
    })
    .from(recurringPayments)
    .innerJoin(accounts, eq(accounts.id, recurringPayments.accountId))
    .innerJoin(settings, eq(settings.id, recurringPayments.userId))
    .where(
      and(
        isAnyOf(recurringPayments.id, paymentIds),
        isAnyOf(recurringPayments.userId, userIds),
        eq(recurringPayments.active, true),
      ),
    );
  return rows
    .map((row) => ({ ...row, today: getLocalDate(now, row.timeZone) }))
    .filter(({ payment, today }) => payment.nextDate <= today);
}

/** An offline device can move `nextDate` back to an occurrence that was posted, or even deleted. */
async function dropPostedOccurrences(
  { transaction, userIds }: LockedUsers,
  occurrences: Row<'transactions'>[],
): Promise<Row<'transactions'>[]> {
  const ids = occurrences.map(({ id }) => id);
  const posted = await transaction
    .select({ id: transactions.id })
    .from(transactions)
    .where(isAnyOf(transactions.id, ids))
    .unionAll(
      transaction
        .select({ id: tombstones.id })
        .from(tombstones)
        .where(and(isAnyOf(tombstones.userId, userIds), isAnyOf(tombstones.id, ids))),
    );
  const postedIds = new Set(posted.map(({ id }) => id));
  return occurrences.filter(({ id }) => !postedIds.has(id));
}

@Injectable()
export class RecurringService {
  private readonly logger = new Logger(RecurringService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly recordWriter: RecordWriter,
  ) {}

  /** Returns the number of transactions posted. Users who are locked wait for the next run. */
  async postDuePayments(): Promise<number> {
    const latestDate = getLocalDate(this.clock.now(), EASTERNMOST_TIME_ZONE);
    const candidates = await this.database
      .select({ id: recurringPayments.id, userId: recurringPayments.userId })
      .from(recurringPayments)
      .where(and(eq(recurringPayments.active, true), lte(recurringPayments.nextDate, latestDate)))
      .orderBy(recurringPayments.userId);

    let postedCount = 0;
    for (let index = 0; index < candidates.length; index += PAYMENTS_PER_TRANSACTION) {
      const chunk = candidates.slice(index, index + PAYMENTS_PER_TRANSACTION);
      try {
        postedCount += await this.recordWriter.writeForUnlockedUsers(
          isAnyOf(users.id, new Set(chunk.map(({ userId }) => userId))),
          (lockedUsers) =>
            this.postPayments(
              lockedUsers,
              chunk.map(({ id }) => id),
            ),
        );
      } catch (error) {
        this.logger.error(`Posting ${chunk.length} payments failed: ${describeError(error)}`);
      }
    }
    return postedCount;
  }

  private async postPayments(lockedUsers: LockedUsers, paymentIds: string[]): Promise<number> {
    const occurrences: Row<'transactions'>[] = [];
    const advancedPayments: Row<'recurringPayments'>[] = [];
    for (const due of await findDuePayments(lockedUsers, paymentIds)) {
      const { payment, accountCurrency } = due;
      const currencies = [payment.currency, accountCurrency];
      const rates = await loadRateTable(lockedUsers.transaction, payment.userId, currencies, [
        payment.nextDate,
        LATEST_RATE_DATE,
      ]);
      const built = buildOccurrences(due, rates, lockedUsers.now);
      if (built.transactions.length === 0) {
        this.logger.warn(`Payment ${payment.id} has no usable rate for ${currencies.join('/')}`);
        continue;
      }
      occurrences.push(...built.transactions);
      advancedPayments.push({ ...payment, nextDate: built.nextDate });
    }
    const newOccurrences = await dropPostedOccurrences(lockedUsers, occurrences);
    await lockedUsers.save('transactions', newOccurrences);
    await lockedUsers.save('recurringPayments', advancedPayments);
    return newOccurrences.length;
  }
}
