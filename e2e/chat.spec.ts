import { randomUUID } from 'node:crypto';

import { sendChatMessage } from './support/chat';
import { getToday, TIME_ZONE } from './support/environment';
import { goOffline, goOnline, openApp } from './support/phone';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';
import { BUILT_IN_CATEGORY_IDS } from '../lib/categories/built-in-categories';

const QUESTION = 'How much on eating out this month?';

test('one sentence becomes an activity, a meeting and an expense', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openApp(page, user);

  await sendChatMessage(page, 'Ran 5 km, coffee with Sam was $6');

  await expect(page.getByRole('button', { name: '5 km, Activity' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sam, Social' })).toBeVisible();
  await expect(page.getByRole('button', { name: '$6.00, Eating out' })).toBeVisible();
});

test('a message typed offline survives a restart and is saved once', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openApp(page, user);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await goOffline(page);
  await sendChatMessage(page, 'Taxi $12');
  const retryButton = page.getByRole('button', { name: 'Not sent – Try again' });
  await expect(retryButton).toBeVisible();
  await page.reload();

  await goOnline(page);
  await retryButton.click();

  await expect(page.getByRole('button', { name: '$12.00, Transport' })).toBeVisible();
  await expect(page.getByText('Taxi $12', { exact: true })).toHaveCount(1);
  expect(await user.listRows('transactions')).toHaveLength(1);
});

test('an answer states the total of the stored records and opens them', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  for (const amountMinor of [2150, 1450, 600]) {
    const expense = {
      type: 'expense',
      amountMinor,
      accountId: user.defaultAccountId,
      categoryId: BUILT_IN_CATEGORY_IDS.eating_out,
    };
    await user.upsertRow('transactions', { ...expense, date: getToday() });
  }
  await openApp(page, user);

  await sendChatMessage(page, QUESTION);

  await expect(page.getByText('$42.00', { exact: true }).first()).toBeVisible();
  await page.getByRole('button', { name: 'From 3 expenses' }).click();
  await expect(page.getByRole('button', { name: /\$21\.50/ })).toBeVisible();
});

test('an eleventh question shows the upgrade prompt and is not counted', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  for (let index = 0; index < 10; index++) {
    await user.callApi('POST', '/messages', {
      id: randomUUID(),
      text: QUESTION,
      sentAt: new Date().toISOString(),
      timeZone: TIME_ZONE,
    });
  }
  await openApp(page, user);
  await page.getByRole('button', { name: 'Keep logging' }).click();

  await sendChatMessage(page, QUESTION);

  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();
  expect((await user.callApi('GET', '/account')).usage.questionCount).toBe(10);
});

test('a habit is remembered and a card number is not', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openApp(page, user);

  await sendChatMessage(page, 'my card number is 4111 1111 1111 1111');
  await sendChatMessage(page, 'I swim every Monday');

  await expect(page.getByRole('button', { name: /swim every Monday, Remembered/i })).toBeVisible();
  await expect(page.getByText(/4111/)).toHaveCount(0);
  expect(await user.listRows('memoryNotes')).toMatchObject([{ group: 'habit' }]);
});
