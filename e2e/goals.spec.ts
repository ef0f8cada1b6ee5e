import type { Page } from '@playwright/test';

import { sendChatMessage } from './support/chat';
import { getToday } from './support/environment';
import { openApp, openTab } from './support/phone';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test('a goal moves as chat messages are logged, and is celebrated once', async ({ page }) => {
  await openApp(page, await TestUser.createOnboarded());
  await openTab(page, 'Goals');
  await pressButton(page, 'Run 20 km');
  await pressButton(page, 'Save');
  await expect(page.getByText('0 of 20 km')).toBeVisible();

  await openTab(page, 'Chat');
  await sendChatMessage(page, 'ran 21 km');
  await openTab(page, 'Goals');
  await pressButton(page, '21 of 20 km');
  await expect(page.getByText('You did it!')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Edit goal' })).toBeHidden();
  await pressButton(page, '21 of 20 km');
  await expect(page.getByText('No history yet')).toBeVisible();
  await expect(page.getByText('You did it!')).toBeHidden();
});

test('deleting a goal returns to the Goals tab', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await user.upsertRow('goals', {
    title: 'Write',
    metric: 'count',
    target: 3,
    period: 'week',
    createdAt: new Date().toISOString(),
  });
  await openApp(page, user);
  await openTab(page, 'Goals');

  await pressButton(page, '0 of 3 times');
  await pressButton(page, 'Edit goal');
  await pressButton(page, 'Delete goal');

  await expect(page.getByRole('heading', { name: 'Set your first goal' })).toBeVisible();
});

test('a budget alert holds no amount, and opens the budget', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await user.upsertRow('budgets', {
    amountMinor: 10_000,
    currency: 'USD',
    effectiveMonth: getToday().slice(0, 7),
    createdAt: new Date().toISOString(),
  });
  await openApp(page, user);
  await page.goto(`${page.url()}&controlPanel`);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Notifications');
  const alertSwitch = page.getByRole('switch', { name: 'Budget alerts' });
  await alertSwitch.click();
  await expect(alertSwitch).toBeChecked();
  await pressButton(page, 'Back');
  await expect(alertSwitch).toBeHidden();
  await pressButton(page, 'Back');

  await sendChatMessage(page, 'groceries $85');

  await pressButton(page, 'Open control panel');
  const notice = page.getByRole('group', { name: 'Delivered notices' }).getByRole('button');
  await expect(notice).toContainText('Close to your budget');
  await expect(notice).not.toContainText(/[\d$]/);
  await notice.click();
  await pressButton(page, 'Close control panel');
  await expect(page.getByRole('tab', { name: 'Budget' })).toHaveAttribute('aria-selected', 'true');
});

test.describe('after travel', () => {
  test.use({ timezoneId: '' });

  test('the streak keeps a day that has not begun in the new time zone', async ({ page }) => {
    const user = await TestUser.createOnboarded();
    for (const [date, occurredAt] of [
      ['2026-05-31', '2026-05-31T09:00:00.000Z'],
      ['2026-06-01', '2026-05-31T21:20:00.000Z'],
    ]) {
      await user.upsertRow('entries', { kind: 'note', title: 'A note', date, occurredAt });
    }
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Istanbul' });
    await page.clock.install({ time: '2026-05-31T21:25:00Z' });
    await openApp(page, user);
    await openTab(page, 'Goals');
    await expect(page.getByText('2 days', { exact: true })).toBeVisible();

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Toronto' });
    await page.reload();
    await openTab(page, 'Goals');

    await expect(page.getByRole('img', { name: 'Sunday: logged' })).toContainText('Today');
    await expect(page.getByText('2 days', { exact: true })).toBeVisible();
    expect((await user.listRows('entries')).map(({ date }) => date)).toContain('2026-06-01');
  });
});
