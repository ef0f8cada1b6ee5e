import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { fxRates } from '@/lib/database/schema';
import { getLocalNow } from '@/lib/dates/local-time';
import { getBalances } from '@/lib/ledger/balances';
import { addAccount } from '@/test/test-store';
import {
  pressLabel,
  readTransactions,
  renderEditor,
  renderSheet,
  saveSheet,
  typeAmount,
} from '@/test/transaction-sheet';

it('saves an expense from its digits and category', async () => {
  const { store } = await renderSheet();

  await typeAmount('18.5');
  await pressLabel('Eating out');
  await saveSheet();

  expect(await readTransactions(store)).toMatchObject([
    {
      type: 'expense',
      amountMinor: 1850,
      categoryId: BUILT_IN_CATEGORY_IDS.eating_out,
      date: getLocalNow().date,
      source: 'manual',
    },
  ]);
});

it('saves once when Save is pressed twice', async () => {
  const { store } = await renderSheet();
  await typeAmount('5');
  const saveButton = screen.getByLabelText('Save');

  fireEvent.press(saveButton);
  await fireEventAsync.press(saveButton);
  await screen.findByText('Expense saved');

  expect(await readTransactions(store)).toHaveLength(1);
});

describe('in French', () => {
  const settings = { locale: 'fr', mainCurrency: 'EUR' } as const;

  it('reads a decimal comma', async () => {
    const { store } = await renderSheet({ settings });

    await typeAmount('4,60');
    await saveSheet();

    expect(await readTransactions(store)).toMatchObject([{ amountMinor: 460 }]);
  });

  it('keeps the amount of a reopened transaction', async () => {
    const { store } = await renderEditor({ amountMinor: 460, currency: 'EUR' }, { settings });

    await saveSheet();

    expect(await readTransactions(store)).toMatchObject([{ amountMinor: 460 }]);
  });
});

it('subtracts whole yen from a yen account', async () => {
  const { store } = await renderSheet({
    settings: { mainCurrency: 'JPY' },
    seed: (seededStore, id) =>
      seededStore.write((writer) => writer.update('accounts', id, { openingBalanceMinor: 5000 })),
  });

  await typeAmount('780');
  await saveSheet();

  expect((await getBalances(store.database.reader, 'JPY')).totalMinor).toBe(4220);
});

it.each([
  ['', 'USD', 'Enter an amount.'],
  ['0', 'USD', 'Enter an amount above zero.'],
  ['1.234', 'USD', 'That’s too many decimals for this currency.'],
  ['780.5', 'JPY', 'That’s too many decimals for this currency.'],
  ['100000000001', 'USD', 'That amount is too large.'],
])('refuses "%s" %s and keeps the form', async (amount, mainCurrency, message) => {
  const { store } = await renderSheet({ settings: { mainCurrency } });

  await typeAmount(amount);
  await pressLabel('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await readTransactions(store)).toEqual([]);
});

describe('a transfer', () => {
  const renderLiraTransfer = (perEur?: string) =>
    renderSheet({
      params: { type: 'transfer' },
      settings: { mainCurrency: 'EUR' },
      async seed(store) {
        await addAccount(store, { name: 'Lira', currency: 'TRY' });
        if (perEur) {
          const rate = { currency: 'TRY', date: '2020-01-01', perEur };
          await store.database.reader.insert(fxRates).values(rate);
        }
      },
    });

  it('credits the amount times the prefilled rate', async () => {
    const { store } = await renderLiraTransfer('47.125');
    await screen.findByDisplayValue('47.125');

    await typeAmount('33.33');
    await saveSheet();

    expect((await getBalances(store.database.reader, 'EUR')).accounts).toMatchObject([
      { name: 'Everyday', balanceMinor: -3333 },
      { name: 'Lira', balanceMinor: 157068 },
    ]);
  });

  it('derives the rate from a typed amount received', async () => {
    const { store } = await renderLiraTransfer();

    await typeAmount('10');
    await fireEventAsync.changeText(screen.getByLabelText('Amount received'), '480');
    await saveSheet();

    expect(await readTransactions(store)).toMatchObject([{ toAmountMinor: 48000, rate: '48' }]);
  });

  it.each([
    ['Rate for 1 EUR', '', 'Enter the exchange rate.'],
    ['Rate for 1 EUR', '0', 'Enter a rate above zero.'],
    ['Rate for 1 EUR', '0.00001', 'That rate is too small or too large.'],
    ['Amount received', '-5', 'Enter an amount above zero.'],
  ])('refuses %s "%s"', async (label, text, message) => {
    await renderLiraTransfer();
    await typeAmount('10');

    await fireEventAsync.changeText(screen.getByLabelText(label), text);
    await pressLabel('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('refuses the same account on both sides', async () => {
    await renderLiraTransfer();
    await typeAmount('10');

    await pressLabel('To, Lira');
    await fireEventAsync.press(await screen.findByLabelText('Everyday, EUR'));
    await pressLabel('Save');

    expect(await screen.findByText('A transfer needs two different accounts.')).toBeOnTheScreen();
  });

  it('asks for a destination when there is only one account', async () => {
    await renderSheet({ params: { type: 'transfer' } });

    await typeAmount('10');
    await pressLabel('Save');

    expect(await screen.findByText(/Choose the account that receives/)).toBeOnTheScreen();
  });
});

it('leaves archived accounts out of the account picker', async () => {
  await renderSheet({ seed: (store) => addAccount(store, { name: 'Old card', archived: true }) });

  await pressLabel('Account, Everyday');

  expect(await screen.findByLabelText('Everyday, USD')).toBeOnTheScreen();
  expect(screen.queryByText('Old card')).toBeNull();
});

it('hands the typed values to the recurring form', async () => {
  const { listNavigations } = await renderSheet();

  await typeAmount('12');
  await pressLabel('Make it recurring');

  expect(listNavigations()).toMatchObject([
    { name: 'RecurringForm', params: { draft: { type: 'expense', amountMinor: 1200 } } },
  ]);
});
