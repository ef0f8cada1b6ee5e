import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { saveBudget, type BudgetFields } from '@/lib/budget/budgets';
import { fxRates } from '@/lib/database/schema';
import type { RecordStore } from '@/lib/sync/record-store';

/** By default, an overall budget of 500 USD. */
export function setBudget(store: RecordStore, month: string, fields: Partial<BudgetFields> = {}) {
  return store.write((writer) =>
    saveBudget(writer, month, {
      categoryId: null,
      amountMinor: 50_000,
      currency: 'USD',
      ...fields,
    }),
  );
}

export async function addRate(store: RecordStore, currency: string, date: string, perEur: string) {
  await store.database.reader.insert(fxRates).values({ currency, date, perEur });
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
