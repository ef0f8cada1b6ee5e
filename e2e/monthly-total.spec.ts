import { sendChatMessage } from './support/chat';
import { getToday } from './support/environment';
import { openApp, openTab } from './support/phone';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';

/** $58.40, and €22 at the sample rate of 1.10. The income and the transfer do not count. */
const EXPECTED_TOTAL = /\$82\.60/;

async function createUserWithRecords() {
  const user = await TestUser.createOnboarded();
  const date = getToday();
  const accountId = user.defaultAccountId;
  const euroAccountId = await user.upsertRow('accounts', {
    name: 'Travel',
    kind: 'cash',
    currency: 'EUR',
  });
  await user.upsertRow('budgets', {
    amountMinor: 50000,
    currency: 'USD',
    effectiveMonth: date.slice(0, 7),
  });
  const transactions = [
    { type: 'expense', amountMinor: 5840, accountId },
    { type: 'expense', amountMinor: 2200, accountId: euroAccountId },
    { type: 'income', amountMinor: 320000, accountId },
    {
      type: 'transfer',
      amountMinor: 11000,
      accountId,
      toAccountId: euroAccountId,
      toAmountMinor: 10000,
    },
  ];
  for (const transaction of transactions) {
    await user.upsertRow('transactions', { ...transaction, date });
  }
  return user;
}

test('a chat answer, Budget, Stats and the report show the same monthly spending', async ({
  page,
}) => {
  await openApp(page, await createUserWithRecords());

  await sendChatMessage(page, 'How much did I spend this month?');
  await expect(page.getByText(/^You spent/)).toHaveText(EXPECTED_TOTAL);

  await openTab(page, 'Money');
  await openTab(page, 'Budget');
  await expect(page.getByRole('button', { name: /^Spent,/ })).toHaveText(EXPECTED_TOTAL);

  await openTab(page, 'Stats');
  await expect(page.getByRole('img', { name: /^Spent/ })).toHaveAccessibleName(EXPECTED_TOTAL);

  await openTab(page, 'Insights');
  await page.getByRole('button', { name: /^Monthly report/ }).click();
  await expect(page.getByText('Spent so far').first().locator('..')).toHaveText(EXPECTED_TOTAL);
});
