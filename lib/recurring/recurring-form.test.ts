import type { Account } from '@/lib/database/schema';

import { createRecurringSchema, type RecurringFormValues } from './recurring-form';

function createAccount(id: string, currency: string, archived = false): Account {
  return { id, name: id, kind: 'bank', currency, openingBalanceMinor: 0, archived };
}

const accounts = [
  createAccount('everyday', 'USD'),
  createAccount('savings', 'USD'),
  createAccount('yen', 'JPY'),
  createAccount('closed', 'USD', true),
];

function parseForm(values: Partial<RecurringFormValues>, isPaused = false) {
  return createRecurringSchema({ accounts, locale: 'en', isPaused }).safeParse({
    name: 'Rent',
    type: 'expense',
    amount: '900',
    currency: 'USD',
    accountId: 'everyday',
    toAccountId: null,
    toAmount: '',
    categoryId: null,
    interval: 'monthly',
    nextDate: '2027-01-31',
    ...values,
  });
}

it.each<[Partial<RecurringFormValues>, string, string]>([
  [{ name: '  ' }, 'name', 'Enter a name.'],
  [{ amount: '' }, 'amount', 'Enter an amount.'],
  [{ amount: 'abc' }, 'amount', 'Enter a number'],
  [{ amount: '0' }, 'amount', 'above zero'],
  [{ amount: '-5' }, 'amount', 'above zero'],
  [{ amount: '1.005' }, 'amount', 'too many decimals'],
  [{ amount: '100000000001' }, 'amount', 'too large'],
  [{ accountId: 'closed' }, 'accountId', 'archived'],
  [{ type: 'transfer' }, 'toAccountId', 'Choose the account'],
  [{ type: 'transfer', toAccountId: 'everyday' }, 'toAccountId', 'two different accounts'],
  [{ type: 'transfer', toAccountId: 'closed' }, 'toAccountId', 'archived'],
  [{ type: 'transfer', toAccountId: 'yen' }, 'toAmount', 'Enter an amount.'],
  [{ type: 'transfer', toAccountId: 'yen', toAmount: '780.5' }, 'toAmount', 'too many decimals'],
])('refuses %j with a message at %s', (values, field, message) => {
  expect(parseForm(values).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});

it('lets a paused payment stay on an archived account', () => {
  expect(parseForm({ accountId: 'closed' }, true).success).toBe(true);
});

it('anchors the schedule to the day of the next date', () => {
  expect(parseForm({ nextDate: '2027-01-31' }).data?.anchorDay).toBe(31);
});

it.each([
  ['savings', 90_000],
  ['yen', 135_000],
])('credits a transfer to %s in that account’s currency', (toAccountId, toAmountMinor) => {
  const { data } = parseForm({ type: 'transfer', toAccountId, toAmount: '135000' });

  expect(data).toMatchObject({ amountMinor: 90_000, toAmountMinor, categoryId: null });
});
