import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { reports } from '../../src/database/schema/reports.js';
import { users } from '../../src/database/schema/users.js';
import { RatesService } from '../../src/rates/rates.service.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import { getMonthlyReport, getWeeklySummary } from '../support/insights.js';
import { createAccount, createTransaction } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { TEST_START_INSTANT } from '../support/test-clock.js';
import { createTestUser } from '../support/test-user.js';

const application = await createTestApplication();
const { database, clock, nest } = application;

afterEach(() => clock.set(TEST_START_INSTANT));
afterAll(() => application.close());

describe('stored reports', () => {
  it('serves the stored payload while no input has changed', async () => {
    const user = await createTestUser(application);
    await getMonthlyReport(user, '2027-03');
    const payload = sql`jsonb_set(${reports.payload}, '{cards,spending,spentMinor}', '123')`;
    await database.update(reports).set({ payload }).where(eq(reports.userId, user.id));

    const { cards } = await getMonthlyReport(user, '2027-03');

    expect(cards.spending.spentMinor).toBe(123);
  });

  it('rebuilds a payload of another shape', async () => {
    const user = await createTestUser(application);
    const report = await getMonthlyReport(user, '2027-03');
    await database.update(reports).set({ payload: {} }).where(eq(reports.userId, user.id));

    expect(await getMonthlyReport(user, '2027-03')).toEqual(report);
  });

  it('rebuilds after a new record', async () => {
    const user = await createTestUser(application);
    await getMonthlyReport(user, '2027-03');

    await createTransaction(user, { amountMinor: 700 });

    expect((await getMonthlyReport(user, '2027-03')).cards.spending.spentMinor).toBe(700);
  });

  it('withholds the stored Pro cards once Pro has ended', async () => {
    const user = await createTestUser(application, { tier: 'pro' });
    await getMonthlyReport(user, '2027-02');

    await database.update(users).set({ proUntil: null }).where(eq(users.id, user.id));

    expect(Object.keys((await getMonthlyReport(user, '2027-02')).cards)).toEqual(['spending']);
  });

  it('rebuilds after the feed corrects a rate', async () => {
    const user = await createTestUser(application, { mainCurrency: 'EUR' });
    const { id: accountId } = await createAccount(user, { currency: 'USD' });
    await createTransaction(user, { accountId, currency: 'USD', amountMinor: 1000 });
    const rate = { currency: 'USD', date: '2027-03-01' };
    await nest.get(RatesService).storeRates([{ ...rate, perEur: '1.25' }]);
    await getMonthlyReport(user, '2027-03');

    await nest.get(RatesService).storeRates([{ ...rate, perEur: '2' }]);

    expect((await getMonthlyReport(user, '2027-03')).cards.spending.spentMinor).toBe(500);
  });

  it('rebuilds the week in progress on the next day', async () => {
    const user = await createTestUser(application);
    await createTransaction(user, { date: '2027-03-11', amountMinor: 400 });
    await getWeeklySummary(user, '2027-03-15');

    clock.set('2027-03-18T12:00:00Z');

    expect((await getWeeklySummary(user, '2027-03-15')).previousFigures.spentMinor).toBe(400);
  });

  it('rebuilds in the new language', async () => {
    const user = await createTestUser(application);
    await getWeeklySummary(user, '2027-03-15');

    await nest
      .get(RecordWriter)
      .write(user.id, (batch) => batch.update('settings', user.id, { locale: 'fr' }));

    expect((await getWeeklySummary(user, '2027-03-15')).discovery.text).toContain('découverte');
  });
});
