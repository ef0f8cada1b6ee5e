import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { categoryRules, fxRates, transactions } from '@/lib/database/schema';
import { getLocalNow } from '@/lib/dates/local-time';
import { i18n } from '@/lib/i18n/i18n';
import { getBalances } from '@/lib/ledger/balances';
import type { RecordStore } from '@/lib/sync/record-store';
import { renderScreen } from '@/test/render-screen';
import { addAccount, addTransaction } from '@/test/test-store';
import { TransactionSheet } from './transaction-sheet';

type RenderOptions = NonNullable<Parameters<typeof renderScreen>[1]>;

async function renderSheet(options: RenderOptions = {}) {
  const rendered = await renderScreen(TransactionSheet, options);
  await screen.findByLabelText('7');
  return rendered;
}

function renderEditor(
  fields: Partial<Parameters<typeof addTransaction>[1]>,
  options: RenderOptions = {},
) {
  const params = { transactionId: '' };
  return renderSheet({
    ...options,
    params,
    async seed(store, accountId) {
      params.transactionId = await addTransaction(store, { accountId, ...fields });
    },
  });
}

const press = (label: string) => fireEventAsync.press(screen.getByLabelText(label));

async function typeAmount(amount: string) {
  for (const key of amount) {
    await press(/\d/.test(key) ? key : i18n.t('transactions:sheet.separator'));
  }
}

async function save() {
  await press(i18n.t('actions.save'));
  await screen.findByText(/saved|enregistré/);
}

const readTransactions = (store: RecordStore) => store.database.reader.select().from(transactions);

it('saves an expense from its digits and category', async () => {
  const { store } = await renderSheet();

  await typeAmount('18.5');
  await press('Eating out');
  await save();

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
    await save();

    expect(await readTransactions(store)).toMatchObject([{ amountMinor: 460 }]);
  });

  it('keeps the amount of a reopened transaction', async () => {
    const { store } = await renderEditor({ amountMinor: 460, currency: 'EUR' }, { settings });

    await save();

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
  await save();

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
  await press('Save');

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
    await save();

    expect((await getBalances(store.database.reader, 'EUR')).accounts).toMatchObject([
      { name: 'Everyday', balanceMinor: -3333 },
      { name: 'Lira', balanceMinor: 157068 },
    ]);
  });

  it('derives the rate from a typed amount received', async () => {
    const { store } = await renderLiraTransfer();

    await typeAmount('10');
    await fireEventAsync.changeText(screen.getByLabelText('Amount received'), '480');
    await save();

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
    await press('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('refuses the same account on both sides', async () => {
    await renderLiraTransfer();
    await typeAmount('10');

    await press('To, Lira');
    await fireEventAsync.press(await screen.findByLabelText('Everyday, EUR'));
    await press('Save');

    expect(await screen.findByText('A transfer needs two different accounts.')).toBeOnTheScreen();
  });

  it('asks for a destination when there is only one account', async () => {
    await renderSheet({ params: { type: 'transfer' } });

    await typeAmount('10');
    await press('Save');

    expect(await screen.findByText(/Choose the account that receives/)).toBeOnTheScreen();
  });
});

it('leaves archived accounts out of the account picker', async () => {
  await renderSheet({ seed: (store) => addAccount(store, { name: 'Old card', archived: true }) });

  await press('Account, Everyday');

  expect(await screen.findByLabelText('Everyday, USD')).toBeOnTheScreen();
  expect(screen.queryByText('Old card')).toBeNull();
});

it('hands the typed values to the recurring form', async () => {
  const { listNavigations } = await renderSheet();

  await typeAmount('12');
  await press('Make it recurring');

  expect(listNavigations()).toMatchObject([
    { name: 'RecurringForm', params: { draft: { type: 'expense', amountMinor: 1200 } } },
  ]);
});

describe('editing', () => {
  it('keeps the entry, the source and the creation time', async () => {
    const origin = {
      entryId: 'entry-1',
      source: 'chat',
      createdAt: '2026-01-02T03:04:05Z',
    } as const;
    const { store } = await renderEditor(origin);

    await typeAmount('7');
    await save();

    expect(await readTransactions(store)).toMatchObject([{ ...origin, amountMinor: 700 }]);
  });

  it('scales the account amount with an amount in another currency', async () => {
    const { store } = await renderEditor({
      amountMinor: 1000,
      currency: 'GBP',
      accountAmountMinor: 1297,
    });

    await typeAmount('20');
    await save();

    expect(await readTransactions(store)).toMatchObject([{ accountAmountMinor: 2594 }]);
  });

  it('saves a corrected account amount', async () => {
    const { store } = await renderEditor({ currency: 'GBP', accountAmountMinor: 1297 });

    await press('$12.97 on the account');
    await fireEventAsync.changeText(screen.getByLabelText('On the account'), '13.10');
    await press('Done');
    await save();

    expect(await readTransactions(store)).toMatchObject([
      { amountMinor: 1000, accountAmountMinor: 1310 },
    ]);
  });

  it('teaches a rule when a transaction with a note changes category', async () => {
    const { store } = await renderEditor({ note: 'FUEL STN 0412' });

    await press('Transport');
    await save();

    expect(await store.database.reader.select().from(categoryRules)).toMatchObject([
      { pattern: 'fuel stn', categoryId: BUILT_IN_CATEGORY_IDS.transport },
    ]);
  });

  it('keeps a note that changed while the sheet was open', async () => {
    const { store } = await renderEditor({ note: 'Before' });
    const [opened] = await readTransactions(store);
    await act(() =>
      store.write((writer) => writer.update('transactions', opened!.id, { note: 'After' })),
    );

    await typeAmount('7');
    await save();

    expect(await readTransactions(store)).toMatchObject([{ note: 'After', amountMinor: 700 }]);
  });

  it('says so when the transaction is deleted while the sheet is open', async () => {
    const { store } = await renderEditor({});
    const [opened] = await readTransactions(store);

    await act(() => store.write((writer) => writer.delete('transactions', opened!.id)));

    expect(await screen.findByText('This transaction was deleted')).toBeOnTheScreen();
  });

  it('undoes a delete after the sheet has closed', async () => {
    const { store } = await renderEditor({});
    await press('Delete transaction');

    await fireEventAsync.press(await screen.findByLabelText('Undo'));

    expect(await readTransactions(store)).toHaveLength(1);
  });
});
