import type { Page } from '@playwright/test';

import { getToday } from './support/environment';
import { typeOnKeypad } from './support/keypad';
import { goOffline, goOnline, openApp, openTab, swipeLeft } from './support/phone';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';
import { BUILT_IN_CATEGORY_IDS } from '../lib/categories/built-in-categories';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openAccounts(page: Page, user: TestUser) {
  await openApp(page, user);
  await openTab(page, 'Money');
  await getButton(page, 'Accounts').click();
}

test('a transfer moves money between accounts and leaves the total unchanged', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await user.upsertRow('accounts', { openingBalanceMinor: 10000 }, user.defaultAccountId);
  await user.upsertRow('accounts', { name: 'Wallet', kind: 'cash', currency: 'USD' });
  await openAccounts(page, user);

  await getButton(page, 'Transfer').click();
  await typeOnKeypad(page, '30');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Everyday, $70.00')).toBeVisible();
  await expect(getButton(page, 'Wallet, $30.00')).toBeVisible();
  await expect(page.getByText('$100.00', { exact: true }).last()).toBeVisible();
  await expect.poll(() => user.listRows('transactions')).toMatchObject([{ toAmountMinor: 3000 }]);
});

test('a foreign account shows its value in the main currency', async ({ page }) => {
  // The dev server's sample rate is 1.10 USD per EUR.
  const user = await TestUser.createOnboarded({ mainCurrency: 'EUR' });
  await user.upsertRow('accounts', {
    name: 'US account',
    kind: 'bank',
    currency: 'USD',
    openingBalanceMinor: 11000,
  });

  await openAccounts(page, user);

  await expect(getButton(page, 'US account, $110.00, ≈ €100.00')).toBeVisible();
});

test('a transaction added offline survives a restart and reaches a second device once', async ({
  page,
  browser,
}) => {
  const expense = 'Groceries, Everyday, −$12.50';
  const user = await TestUser.createOnboarded();
  await openApp(page, user);
  await openTab(page, 'Money');
  await goOffline(page);

  await getButton(page, 'Add transaction').click();
  await typeOnKeypad(page, '12.5');
  await getButton(page, 'Groceries').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, expense)).toBeVisible();
  await page.reload();
  await openTab(page, 'Money');
  await expect(getButton(page, expense)).toBeVisible();
  expect(await user.listRows('transactions')).toHaveLength(0);

  await goOnline(page);
  await expect.poll(() => user.listRows('transactions')).toHaveLength(1);
  const secondDevice = await browser.newPage();
  await openApp(secondDevice, user);
  await openTab(secondDevice, 'Money');

  await expect(getButton(secondDevice, expense)).toHaveCount(1);
  await secondDevice.close();
});

test('a transaction deleted by a swipe comes back with Undo', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await user.upsertRow('transactions', {
    type: 'expense',
    amountMinor: 600,
    accountId: user.defaultAccountId,
    date: getToday(),
  });
  await openApp(page, user);
  await openTab(page, 'Money');
  const row = getButton(page, 'Other, Everyday, −$6.00');

  await swipeLeft(row);
  await getButton(page, 'Delete').click();
  await expect(row).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(row).toBeVisible();
});

test('deleting a custom category moves its expense on the phone and on the server', async ({
  page,
}) => {
  const user = await TestUser.createOnboarded();
  await openApp(page, user);
  await openTab(page, 'Money');
  await getButton(page, 'Add transaction').click();
  await typeOnKeypad(page, '8');
  await getButton(page, 'Groceries').click();
  await getButton(page, 'Add a subcategory to Groceries').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bakery');
  await getButton(page, 'Save').last().click();
  await expect(getButton(page, 'Bakery')).toBeVisible();
  await getButton(page, 'Save').first().click();
  await expect(getButton(page, 'Bakery, Everyday, −$8.00')).toBeVisible();

  await getButton(page, 'Accounts').click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Categories').click();
  await getButton(page, 'Bakery').click();
  await getButton(page, 'Delete category').click();
  await getButton(page, 'Move and delete').click();
  await getButton(page, 'Back').last().click();
  await getButton(page, 'Back').first().click();

  await expect(getButton(page, 'Groceries, Everyday, −$8.00')).toBeVisible();
  await expect
    .poll(() => user.listRows('transactions'))
    .toMatchObject([{ categoryId: BUILT_IN_CATEGORY_IDS.groceries }]);
});
