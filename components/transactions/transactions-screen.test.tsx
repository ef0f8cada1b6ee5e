import { fireEventAsync, screen } from '@testing-library/react-native';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { addMonths } from '@/lib/dates/calendar';
import { getLocalNow } from '@/lib/dates/local-time';
import { renderScreen } from '@/test/render-screen';
import { addAccount, addTransaction } from '@/test/test-store';

import { TransactionListScreen } from './transaction-list-screen';
import { TransactionsScreen } from './transactions-screen';

const date = getLocalNow().date;

it('invites a new user to add a transaction', async () => {
  await renderScreen(TransactionsScreen);

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
});

it('shows a balance spent to the cent as zero with no minus sign', async () => {
  await renderScreen(TransactionsScreen, {
    async seed(store, accountId) {
      await store.write((writer) =>
        writer.update('accounts', accountId, { openingBalanceMinor: 30 }),
      );
      await addTransaction(store, { accountId, date, amountMinor: 10 });
      await addTransaction(store, { accountId, date, amountMinor: 20 });
    },
  });

  await screen.findByLabelText('Spent, −$0.30');

  // The total balance and the month's income.
  expect(screen.getAllByText('$0.00')).toHaveLength(2);
});

it('counts a transfer as neither income nor spending', async () => {
  await renderScreen(TransactionsScreen, {
    async seed(store, accountId) {
      const toAccountId = await addAccount(store, { name: 'Card' });
      const transfer = { type: 'transfer', toAccountId, toAmountMinor: 1000 } as const;
      await addTransaction(store, { accountId, date, ...transfer });
      await addTransaction(store, { accountId, date, amountMinor: 8000 });
    },
  });

  expect(await screen.findByLabelText('Net, −$80.00')).toBeOnTheScreen();
});

it('includes the expense of an archived account in its month', async () => {
  await renderScreen(TransactionsScreen, {
    async seed(store) {
      const accountId = await addAccount(store, { name: 'Old card', archived: true });
      await addTransaction(store, { accountId, date: addMonths(date, -1) });
    },
  });

  await fireEventAsync.press(await screen.findByLabelText('Previous month'));

  expect(await screen.findByLabelText('Spent, −$10.00')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Groceries, Old card, −$10.00')).toBeOnTheScreen();
});

it('reports the transactions that have no rate', async () => {
  await renderScreen(TransactionsScreen, {
    async seed(store) {
      const accountId = await addAccount(store, { currency: 'MAD' });
      await addTransaction(store, { accountId, date, currency: 'MAD' });
    },
  });

  expect(await screen.findByText(/1 transaction isn’t counted/)).toBeOnTheScreen();
});

it('deletes a row through its swipe action', async () => {
  await renderScreen(TransactionsScreen, {
    seed: (store, accountId) => addTransaction(store, { accountId, date }),
  });
  const row = await screen.findByLabelText('Groceries, Everyday, −$10.00');

  await fireEventAsync(row, 'accessibilityAction');

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
});

it('lists a category with its subcategories', async () => {
  const { eating_out: categoryId, coffee } = BUILT_IN_CATEGORY_IDS;

  await renderScreen(TransactionListScreen, {
    params: { title: 'Eating out', categoryId },
    async seed(store, accountId) {
      await addTransaction(store, { accountId, categoryId: coffee });
      await addTransaction(store, { accountId });
    },
  });

  expect(await screen.findByText('Coffee')).toBeOnTheScreen();
  expect(screen.queryByText('Groceries')).toBeNull();
});
