import { archiveAccount } from '@/lib/accounts/account-actions';
import type { NewRow } from '@/lib/database/synced-tables';
import { addRate } from '@/test/planning';
import { addAccount, addRecurringPayment, createTestStore } from '@/test/test-store';

import { getRecurringOverview } from './recurring-overview';
import {
  findRecurringPayment,
  resumeRecurringPayment,
  updateRecurringPayment,
} from './recurring-payments';

type PaymentFields = Partial<NewRow<'recurringPayments'>>;

async function createLedger() {
  const store = await createTestStore();
  const accountId = await addAccount(store);
  return {
    store,
    addPayment: (fields: PaymentFields) => addRecurringPayment(store, { accountId, ...fields }),
    getPayment: async (id: string) => (await findRecurringPayment(store.database.reader, id))!,
    getOverview: () => getRecurringOverview(store.database.reader, 'USD', '2027-03-17'),
  };
}

describe('resuming on March 17', () => {
  it.each<[PaymentFields, string]>([
    [{ interval: 'monthly', nextDate: '2027-01-31', anchorDay: 31 }, '2027-03-31'],
    [{ interval: 'weekly', nextDate: '2027-03-01' }, '2027-03-22'],
    [{ interval: 'weekly', nextDate: '2027-03-03' }, '2027-03-17'],
    [{ interval: 'yearly', nextDate: '2027-06-01' }, '2027-06-01'],
  ])('moves %j to %s', async (schedule, nextDate) => {
    const { store, addPayment, getPayment } = await createLedger();
    const id = await addPayment({ ...schedule, active: false });

    await store.write((writer) => resumeRecurringPayment(writer, id, '2027-03-17'));

    expect(await getPayment(id)).toMatchObject({ active: true, nextDate });
  });

  it('is refused for a transfer to an archived account', async () => {
    const { store, addPayment } = await createLedger();
    const toAccountId = await addAccount(store);
    const id = await addPayment({ type: 'transfer', toAccountId, toAmountMinor: 1000 });
    await store.write((writer) => archiveAccount(writer, toAccountId));

    const resuming = store.write((writer) => resumeRecurringPayment(writer, id, '2027-03-17'));

    await expect(resuming).rejects.toMatchObject({ code: 'recurring_account_archived' });
  });
});

it('keeps a date that the server advanced during an edit of the amount', async () => {
  const { store, addPayment, getPayment } = await createLedger();
  const { id, active, ...fields } = await getPayment(await addPayment({ nextDate: '2027-01-01' }));
  await store.write((writer) => writer.update('recurringPayments', id, { nextDate: '2027-02-01' }));

  await store.write((writer) =>
    updateRecurringPayment(writer, { ...fields, id, active }, { ...fields, amountMinor: 2000 }),
  );

  expect(await getPayment(id)).toMatchObject({ amountMinor: 2000, nextDate: '2027-02-01' });
});

describe('the overview on March 17', () => {
  it('spreads weekly and yearly expenses over the months', async () => {
    const { addPayment, getOverview } = await createLedger();
    await addPayment({ interval: 'weekly', amountMinor: 300 });
    await addPayment({ interval: 'monthly', amountMinor: 5000 });
    await addPayment({ interval: 'yearly', amountMinor: 12_000 });

    expect((await getOverview()).totals.monthlyExpenseMinor).toBe(1300 + 5000 + 1000);
  });

  it.each<PaymentFields>([{ type: 'transfer' }, { type: 'income' }, { active: false }])(
    'does not count %j as an expense',
    async (fields) => {
      const { addPayment, getOverview } = await createLedger();
      await addPayment(fields);

      expect((await getOverview()).totals.monthlyExpenseMinor).toBe(0);
    },
  );

  it('counts each occurrence that is due by the end of the month', async () => {
    const { addPayment, getOverview } = await createLedger();
    await addPayment({ interval: 'weekly', amountMinor: 300, nextDate: '2027-03-22' });
    await addPayment({ nextDate: '2027-04-01' });

    expect((await getOverview()).totals.dueExpenseMinor).toBe(600);
  });

  it('converts a foreign payment, and reports one that has no rate', async () => {
    const { store, addPayment, getOverview } = await createLedger();
    await addRate(store, 'USD', '2027-01-01', '1.1');
    await addPayment({ currency: 'EUR', amountMinor: 1000 });
    await addPayment({ currency: 'MAD' });

    expect((await getOverview()).totals).toMatchObject({
      monthlyExpenseMinor: 1100,
      unconvertedCount: 1,
    });
  });

  it('separates the next seven days from later and paused payments', async () => {
    const { addPayment, getOverview } = await createLedger();
    await addPayment({ name: 'Gym', nextDate: '2027-03-20', active: false });
    await addPayment({ name: 'Rent', nextDate: '2027-03-25' });
    await addPayment({ name: 'Phone', nextDate: '2027-03-24' });

    expect((await getOverview()).sections).toMatchObject([
      { name: 'soon', payments: [{ name: 'Phone' }] },
      { name: 'later', payments: [{ name: 'Rent' }] },
      { name: 'paused', payments: [{ name: 'Gym' }] },
    ]);
  });
});
