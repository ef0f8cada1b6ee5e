import { screen, waitFor } from '@testing-library/react-native';

import { listBudgets } from '@/lib/budget/budgets';
import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { getMonth, getMonthRange, shiftMonth } from '@/lib/dates/calendar';
import { getLocalNow } from '@/lib/dates/local-time';
import { fillField, pressButton, setBudget } from '@/test/planning';
import { renderScreen } from '@/test/render-screen';
import { addTransaction } from '@/test/test-store';

import { BudgetFormScreen } from './budget-form-screen';
import { BudgetScreen } from './budget-screen';

const today = getLocalNow().date;
const month = getMonth(today);
const groceriesId = BUILT_IN_CATEGORY_IDS.groceries;

describe('the Budget tab', () => {
  function renderGroceriesBudget() {
    return renderScreen(BudgetScreen, {
      async seed(store, accountId) {
        await setBudget(store, month, { categoryId: groceriesId, amountMinor: 15_000 });
        await addTransaction(store, { accountId, amountMinor: 17_250, date: today });
      },
    });
  }

  it('invites a user with no budget to set one', async () => {
    const { listNavigations } = await renderScreen(BudgetScreen);

    await pressButton('Set a budget');

    expect(listNavigations()).toMatchObject([{ name: 'BudgetForm' }]);
  });

  it('shows a past month with the budget that it had', async () => {
    await renderScreen(BudgetScreen, {
      async seed(store) {
        await setBudget(store, shiftMonth(month, -1), { amountMinor: 30_000 });
        await setBudget(store, month, { amountMinor: 70_000 });
      },
    });

    await pressButton('Previous month');

    await screen.findByText('Within budget');
    expect(screen.getAllByText('$300.00')).not.toHaveLength(0);
  });

  it('opens the month’s transactions of a category budget', async () => {
    const { listNavigations } = await renderGroceriesBudget();

    await pressButton('Groceries, $22.50 over, $172.50 of $150');
    await pressButton('See transactions');

    expect(listNavigations()).toMatchObject([
      { name: 'TransactionList', params: { ...getMonthRange(month), categoryId: groceriesId } },
    ]);
  });

  it('restores a removed budget on Undo', async () => {
    await renderGroceriesBudget();
    await pressButton(/^Groceries/);
    await pressButton('Remove budget');
    await screen.findByText('Set a budget');

    await pressButton('Undo');

    expect(await screen.findByText('$22.50 over')).toBeOnTheScreen();
  });
});

describe('the budget form', () => {
  it('reads a decimal comma', async () => {
    const { store } = await renderScreen(BudgetFormScreen, { settings: { locale: 'fr' } });

    await fillField('Montant par mois', '4,60');
    await pressButton('Enregistrer');

    await screen.findByText('Budget enregistré');
    expect(await listBudgets(store.database.reader, month)).toMatchObject([{ amountMinor: 460 }]);
  });

  it('saves a reopened amount unchanged in French', async () => {
    const { store } = await renderScreen(BudgetFormScreen, {
      settings: { locale: 'fr' },
      seed: (seededStore) => setBudget(seededStore, month, { amountMinor: 460 }),
    });
    await screen.findByDisplayValue('4,60');

    await pressButton('Enregistrer');

    await screen.findByText('Budget enregistré');
    expect(await listBudgets(store.database.reader, month)).toMatchObject([{ amountMinor: 460 }]);
  });

  it.each([
    ['', 'Enter an amount.'],
    ['abc', 'Enter a number, such as 12.50.'],
    ['0', 'Enter an amount above zero.'],
    ['-5', 'Enter an amount above zero.'],
    ['1.005', 'That’s too many decimals for this currency.'],
    ['100000000001', 'That amount is too large.'],
  ])('keeps "%s" in the field with a message', async (amount, message) => {
    await renderScreen(BudgetFormScreen);

    await fillField('Amount a month', amount);
    await pressButton('Save');

    await waitFor(() => expect(screen.getByText(message)).toBeOnTheScreen());
    expect(screen.getByLabelText('Amount a month')).toHaveDisplayValue(amount);
  });

  it('asks for the category of a category budget', async () => {
    await renderScreen(BudgetFormScreen, { params: { requiresCategory: true } });

    await fillField('Amount a month', '100');
    await pressButton('Save');

    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  });
});
