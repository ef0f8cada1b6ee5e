import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { categoryRules } from '@/lib/database/schema';
import {
  pressLabel,
  readTransactions,
  renderEditor,
  saveSheet,
  typeAmount,
} from '@/test/transaction-sheet';

it('keeps the entry, the source and the creation time', async () => {
  const origin = {
    entryId: 'entry-1',
    source: 'chat',
    createdAt: '2026-01-02T03:04:05Z',
  } as const;
  const { store } = await renderEditor(origin);

  await typeAmount('7');
  await saveSheet();

  expect(await readTransactions(store)).toMatchObject([{ ...origin, amountMinor: 700 }]);
});

it('scales the account amount with an amount in another currency', async () => {
  const { store } = await renderEditor({
    amountMinor: 1000,
    currency: 'GBP',
    accountAmountMinor: 1297,
  });

  await typeAmount('20');
  await saveSheet();

  expect(await readTransactions(store)).toMatchObject([{ accountAmountMinor: 2594 }]);
});

it('saves a corrected account amount', async () => {
  const { store } = await renderEditor({ currency: 'GBP', accountAmountMinor: 1297 });

  await pressLabel('$12.97 on the account');
  await fireEventAsync.changeText(screen.getByLabelText('On the account'), '13.10');
  await pressLabel('Done');
  await saveSheet();

  expect(await readTransactions(store)).toMatchObject([
    { amountMinor: 1000, accountAmountMinor: 1310 },
  ]);
});

it('teaches a rule when a transaction with a note changes category', async () => {
  const { store } = await renderEditor({ note: 'FUEL STN 0412' });

  await pressLabel('Transport');
  await saveSheet();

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
  await saveSheet();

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
  await pressLabel('Delete transaction');

  await fireEventAsync.press(await screen.findByLabelText('Undo'));

  expect(await readTransactions(store)).toHaveLength(1);
});
