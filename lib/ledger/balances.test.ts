import fc from 'fast-check';

import cases from '@/backend/test/rule-cases/balance.json';
import { loadRuleCase } from '@/test/rule-cases';
import { addAccount, addTransaction, createTestStore } from '@/test/test-store';

import { getBalances } from './balances';

it.each(cases)('$name', async ({ given, mainCurrency, expected }) => {
  const database = await loadRuleCase(given);

  const balances = await getBalances(database, mainCurrency);

  expect(balances).toMatchObject({
    totalMinor: expected.totalMinor,
    accounts: expect.arrayContaining(
      expected.accounts.map((account) => expect.objectContaining(account)),
    ),
  });
});

it('keeps the total through any sequence of same-currency transfers', async () => {
  const transferArbitrary = fc.record({
    fromIndex: fc.nat(2),
    offset: fc.integer({ min: 1, max: 2 }),
    amountMinor: fc.integer({ min: 1, max: 10 ** 13 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(transferArbitrary, { maxLength: 20 }), async (transfers) => {
      const store = await createTestStore();
      const accountIds = await Promise.all(
        [10000, 0, -2500].map((openingBalanceMinor) => addAccount(store, { openingBalanceMinor })),
      );
      for (const { fromIndex, offset, amountMinor } of transfers) {
        await addTransaction(store, {
          type: 'transfer',
          accountId: accountIds[fromIndex]!,
          toAccountId: accountIds[(fromIndex + offset) % 3],
          amountMinor,
          toAmountMinor: amountMinor,
        });
      }

      const { totalMinor } = await getBalances(store.database.reader, 'USD');

      expect(totalMinor).toBe(7500);
    }),
    { seed: 1, numRuns: 50 },
  );
});
