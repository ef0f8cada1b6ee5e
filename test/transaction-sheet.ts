import { fireEventAsync, screen } from '@testing-library/react-native';

import { TransactionSheet } from '@/components/transactions/sheet/transaction-sheet';
import { transactions } from '@/lib/database/schema';
import { i18n } from '@/lib/i18n/i18n';
import type { RecordStore } from '@/lib/sync/record-store';

import { renderScreen } from './render-screen';
import { addTransaction } from './test-store';

type RenderOptions = NonNullable<Parameters<typeof renderScreen>[1]>;

export async function renderSheet(options: RenderOptions = {}) {
  const rendered = await renderScreen(TransactionSheet, options);
  await screen.findByLabelText('7');
  return rendered;
}

export function renderEditor(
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

export const pressLabel = (label: string) => fireEventAsync.press(screen.getByLabelText(label));

export async function typeAmount(amount: string) {
  for (const key of amount) {
    await pressLabel(/\d/.test(key) ? key : i18n.t('transactions:sheet.separator'));
  }
}

export async function saveSheet() {
  await pressLabel(i18n.t('actions.save'));
  await screen.findByText(/saved|enregistré/);
}

export const readTransactions = (store: RecordStore) =>
  store.database.reader.select().from(transactions);
