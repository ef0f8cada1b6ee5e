import type { Page } from '@playwright/test';

import { getToday } from './support/environment';
import { openApp, openTab, requestSync } from './support/phone';
import { expect, test } from './support/test';
import { callApi, TestUser } from './support/test-user';
import { BUILT_IN_CATEGORY_IDS } from '../lib/categories/built-in-categories';

async function openMoneyTab(page: Page, user: TestUser, name: string) {
  await openApp(page, user);
  await openTab(page, 'Money');
  await openTab(page, name);
}

function addExpense(user: TestUser, amountMinor: number, categoryId: string) {
  const fields = { type: 'expense', accountId: user.defaultAccountId, date: getToday() };
  return user.upsertRow('transactions', { ...fields, amountMinor, categoryId });
}

test('a new budget shows what is left and reaches the server', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await addExpense(user, 42000, BUILT_IN_CATEGORY_IDS.groceries);
  await openMoneyTab(page, user, 'Budget');

  await page.getByRole('button', { name: 'Set a budget' }).click();
  await page.getByRole('textbox', { name: 'Amount a month' }).fill('500');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('$80.00', { exact: true })).toBeVisible();
  await expect(page.getByText('Near the limit')).toBeVisible();
  await expect
    .poll(() => user.listRows('budgets'))
    .toMatchObject([{ amountMinor: 50000, effectiveMonth: getToday().slice(0, 7) }]);
});

test('the server posts a recurring payment that is due', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openMoneyTab(page, user, 'Recurring');
  await page.getByRole('button', { name: 'Add a recurring payment' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gym');
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.50');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => user.listRows('recurringPayments')).toHaveLength(1);

  await callApi('POST', '/dev/jobs/recurring');
  await requestSync(page);

  await expect(page.getByRole('button', { name: /^Gym, .* in 7 days$/ })).toBeVisible();
  await openTab(page, 'Transactions');
  await expect(page.getByRole('button', { name: /^Gym, .*Everyday, −\$12\.50$/ })).toHaveCount(1);
});

test('Stats drills down from a category to the transactions of a subcategory', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await addExpense(user, 600, BUILT_IN_CATEGORY_IDS.coffee);
  await addExpense(user, 1800, BUILT_IN_CATEGORY_IDS.eating_out);
  await openMoneyTab(page, user, 'Stats');

  await page.getByRole('button', { name: 'Eating out, $24.00, 2 expenses' }).click();
  await page.getByRole('button', { name: 'Coffee, $6.00, 1 expense' }).click();

  await expect(page.getByRole('button', { name: 'Coffee, Everyday, −$6.00' }).last()).toBeVisible();
});
