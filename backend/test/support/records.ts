import { eq } from 'drizzle-orm';
import { getOtherCategoryId } from '../../src/categories/built-in-categories.js';
import { getLocalDate, getLocalInstant } from '../../src/common/dates.js';
import { fxRates } from '../../src/database/schema/money.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import { selectRows } from '../../src/sync/row-storage.js';
import {
  getSyncTable,
  type NewRow,
  type Row,
  type SyncTableName,
} from '../../src/sync/sync-tables.js';
import type { TestApplication } from './test-application.js';
import type { TestUser } from './test-user.js';

export function getToday(user: TestUser): string {
  return getLocalDate(user.application.clock.now(), user.timeZone);
}

export function createRecord<Name extends SyncTableName>(
  user: TestUser,
  name: Name,
  values: NewRow<Name>,
): Promise<Row<Name>> {
  return user.application.nest
    .get(RecordWriter)
    .write(user.id, (batch) => batch.insert(name, values));
}

/** Returns the user's rows, least recently written first. */
export async function listRecords<Name extends SyncTableName>(
  user: TestUser,
  name: Name,
): Promise<Row<Name>[]> {
  const isOwned = eq(getSyncTable(name).userId, user.id);
  const rows = await selectRows(user.application.database, name, isOwned);
  return rows.toSorted((first, second) => first.version - second.version);
}

export function createAccount(
  user: TestUser,
  values: Partial<NewRow<'accounts'>> = {},
): Promise<Row<'accounts'>> {
  return createRecord(user, 'accounts', {
    name: 'Cash',
    kind: 'cash',
    currency: user.mainCurrency,
    ...values,
  });
}

/** Defaults to an expense of today, in Other, from the default account. */
export function createTransaction(
  user: TestUser,
  values: Partial<NewRow<'transactions'>> = {},
): Promise<Row<'transactions'>> {
  const { type = 'expense', amountMinor = 1000 } = values;
  return createRecord(user, 'transactions', {
    type,
    amountMinor,
    currency: user.mainCurrency,
    accountId: user.defaultAccountId,
    accountAmountMinor: amountMinor,
    toAmountMinor: type === 'transfer' ? amountMinor : null,
    categoryId: type === 'transfer' ? null : getOtherCategoryId(type),
    date: getToday(user),
    ...values,
  });
}

/** Defaults to a note at noon today. */
export function createEntry(
  user: TestUser,
  values: Partial<NewRow<'entries'>> = {},
): Promise<Row<'entries'>> {
  const { date = getToday(user) } = values;
  return createRecord(user, 'entries', {
    kind: 'note',
    title: 'A quiet day',
    date,
    occurredAt: getLocalInstant(date, '12:00', user.timeZone),
    ...values,
  });
}

/** Defaults to a monthly expense that is due today. */
export function createRecurringPayment(
  user: TestUser,
  values: Partial<NewRow<'recurringPayments'>> = {},
): Promise<Row<'recurringPayments'>> {
  const { type = 'expense', nextDate = getToday(user) } = values;
  return createRecord(user, 'recurringPayments', {
    name: 'Rent',
    type,
    amountMinor: 90_000,
    currency: user.mainCurrency,
    accountId: user.defaultAccountId,
    categoryId: type === 'transfer' ? null : getOtherCategoryId(type),
    interval: 'monthly',
    nextDate,
    anchorDay: Number(nextDate.slice(8)),
    ...values,
  });
}

/** Feed rates are shared by all users of `application`. */
export async function createRates(
  application: TestApplication,
  rates: (typeof fxRates.$inferInsert)[],
): Promise<void> {
  await application.database.insert(fxRates).values(rates);
}
