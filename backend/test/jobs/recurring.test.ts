import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { RecurringService } from '../../src/recurring/recurring.service.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import { RecordingLogger } from '../support/recording-logger.js';
import {
  createAccount,
  createRates,
  createRecurringPayment,
  listRecords,
} from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { TEST_START_INSTANT } from '../support/test-clock.js';
import { buildDelete, buildUpsert, TestDevice } from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication({ logger: new RecordingLogger() });
let user: TestUser;

function runJobAt(instant: string): Promise<number> {
  application.clock.set(instant);
  return application.nest.get(RecurringService).postDuePayments();
}

async function listPostedDates(): Promise<string[]> {
  return (await listRecords(user, 'transactions')).map(({ date }) => date);
}

beforeEach(async () => {
  application.clock.set(TEST_START_INSTANT);
  user = await createTestUser(application, { timeZone: 'Europe/Istanbul' });
});
afterAll(() => application.close());

describe('the recurring payments job', () => {
  it('posts a transaction that other devices pull', async () => {
    const payment = await createRecurringPayment(user, { name: 'Gym', amountMinor: 3500 });
    const device = new TestDevice(user);
    const { cursor } = await device.pull();

    await runJobAt(TEST_START_INSTANT);

    expect((await device.pull(cursor)).changes).toMatchObject([
      {
        table: 'transactions',
        fields: {
          note: 'Gym',
          accountAmountMinor: 3500,
          source: 'recurring',
          recurringId: payment.id,
        },
      },
      { table: 'recurringPayments', fields: { nextDate: '2027-04-17' } },
    ]);
  });

  it('returns to the 31st after shorter months', async () => {
    await createRecurringPayment(user, { nextDate: '2027-01-31' });

    await runJobAt('2027-05-01T12:00Z');

    expect(await listPostedDates()).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it('returns to 29 February in the next leap year', async () => {
    await createRecurringPayment(user, { interval: 'yearly', nextDate: '2028-02-29' });

    await runJobAt('2032-03-01T12:00Z');

    expect(await listPostedDates()).toEqual([
      '2028-02-29',
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ]);
  });

  it('posts each missed occurrence once when it runs twice', async () => {
    await createRecurringPayment(user, { interval: 'weekly', nextDate: '2027-03-01' });

    await runJobAt('2027-03-16T12:00Z');
    await runJobAt('2027-03-16T13:00Z');

    expect(await listPostedDates()).toEqual(['2027-03-01', '2027-03-08', '2027-03-15']);
    expect(await listRecords(user, 'recurringPayments')).toMatchObject([
      { nextDate: '2027-03-22' },
    ]);
  });

  it('posts once when replicas run at the same time', async () => {
    await createRecurringPayment(user);

    await Promise.all(Array.from({ length: 3 }, () => runJobAt(TEST_START_INSTANT)));

    expect(await listPostedDates()).toEqual(['2027-03-17']);
  });

  it('does not wait for a user whom another transaction has locked', async () => {
    await createRecurringPayment(user);

    await application.nest.get(RecordWriter).write(user.id, () => runJobAt(TEST_START_INSTANT));

    expect(await listPostedDates()).toEqual([]);
  });

  it.each([
    ['2027-04-30T20:55Z', []],
    ['2027-04-30T21:05Z', ['2027-05-01']],
  ])("follows the user's midnight when it runs at %s", async (instant, expectedDates) => {
    await createRecurringPayment(user, { nextDate: '2027-05-01' });

    await runJobAt(instant);

    expect(await listPostedDates()).toEqual(expectedDates);
  });

  it('keeps past amounts and deletions when an offline edit moves the next date back', async () => {
    const { id } = await createRecurringPayment(user, { amountMinor: 900, nextDate: '2027-01-05' });
    await runJobAt('2027-02-10T12:00Z');
    const [, february] = await listRecords(user, 'transactions');
    await new TestDevice(user).push(
      buildDelete('transactions', february?.id ?? ''),
      buildUpsert('recurringPayments', { amountMinor: 950, nextDate: '2027-01-05' }, id),
    );

    await runJobAt('2027-03-10T12:00Z');

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { date: '2027-01-05', amountMinor: 900 },
      { date: '2027-03-05', amountMinor: 950 },
    ]);
  });

  it('skips a paused payment', async () => {
    await createRecurringPayment(user, { active: false });

    await runJobAt(TEST_START_INSTANT);

    expect(await listPostedDates()).toEqual([]);
  });

  it('posts both sides of a transfer', async () => {
    const savings = await createAccount(user, { currency: 'EUR' });
    await createRecurringPayment(user, {
      type: 'transfer',
      amountMinor: 1100,
      toAccountId: savings.id,
      toAmountMinor: 1000,
    });

    await runJobAt(TEST_START_INSTANT);

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { accountAmountMinor: 1100, toAccountId: savings.id, toAmountMinor: 1000 },
    ]);
  });

  it("converts a foreign amount at the rate of the occurrence's date", async () => {
    await createRates(application, [
      { currency: 'USD', date: '2027-02-01', perEur: '1.10' },
      { currency: 'USD', date: '2027-03-01', perEur: '1.20' },
    ]);
    await createRecurringPayment(user, {
      currency: 'EUR',
      amountMinor: 1000,
      nextDate: '2027-02-05',
    });

    await runJobAt(TEST_START_INSTANT);

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { accountAmountMinor: 1100 },
      { accountAmountMinor: 1200 },
    ]);
  });

  it('leaves a payment due while its currency has no rate', async () => {
    await createRecurringPayment(user, { currency: 'MAD' });

    await runJobAt(TEST_START_INSTANT);

    expect(await listRecords(user, 'recurringPayments')).toMatchObject([
      { nextDate: '2027-03-17' },
    ]);
  });
});
