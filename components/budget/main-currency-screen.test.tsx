import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { listBudgets } from '@/lib/budget/budgets';
import { settings } from '@/lib/database/schema';
import { getMonth, shiftMonth } from '@/lib/dates/calendar';
import { getLocalNow } from '@/lib/dates/local-time';
import { addRate, fillField, pressButton, setBudget } from '@/test/planning';
import { renderScreen } from '@/test/render-screen';

import { MainCurrencyScreen } from './main-currency-screen';

const month = getMonth(getLocalNow().date);
const previousMonth = shiftMonth(month, -1);

/** Chooses TRY for a user whose main currency is EUR, and returns that user's database. */
async function chooseLira({ hasBudget = true, hasRate = true } = {}) {
  const { store } = await renderScreen(MainCurrencyScreen, {
    settings: { mainCurrency: 'EUR' },
    async seed(seededStore) {
      if (hasBudget) {
        await setBudget(seededStore, previousMonth, { amountMinor: 80_000, currency: 'EUR' });
      }
      if (hasRate) {
        await addRate(seededStore, 'TRY', '2020-01-01', '50');
      }
    },
  });
  await fireEventAsync.press(await screen.findByRole('radio', { name: /TRY/ }));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled());
  await pressButton('Continue');
  return store.database.reader;
}

async function confirmChange() {
  await pressButton('Switch to TRY');
  await screen.findByText('Your main currency is now TRY');
}

it('offers the converted budget', async () => {
  const database = await chooseLira();
  await screen.findByDisplayValue('40000');

  await confirmChange();

  expect(await listBudgets(database, month)).toMatchObject([
    { amountMinor: 4_000_000, currency: 'TRY' },
  ]);
});

it('leaves past months in the old currency', async () => {
  const database = await chooseLira();

  await confirmChange();

  expect(await listBudgets(database, previousMonth)).toMatchObject([
    { amountMinor: 80_000, currency: 'EUR' },
  ]);
});

it('changes nothing until a budget with no rate has an amount', async () => {
  const database = await chooseLira({ hasRate: false });

  await pressButton('Switch to TRY');

  await screen.findByText('Enter an amount.');
  expect(await database.select().from(settings)).toMatchObject([{ mainCurrency: 'EUR' }]);
});

it('saves the typed amount when there is no rate', async () => {
  const database = await chooseLira({ hasRate: false });

  await fillField('Monthly budget', '39000');
  await confirmChange();

  expect(await listBudgets(database, month)).toMatchObject([{ amountMinor: 3_900_000 }]);
});

it('changes the currency at once when there is no budget', async () => {
  const database = await chooseLira({ hasBudget: false });

  await screen.findByText('Your main currency is now TRY');

  expect(await database.select().from(settings)).toMatchObject([{ mainCurrency: 'TRY' }]);
});
