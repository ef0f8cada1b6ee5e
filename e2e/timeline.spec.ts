import { getToday } from './support/environment';
import { goOffline, goOnline, openApp, openTab } from './support/phone';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';

test('an entry added offline survives a restart and reaches the server once', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openApp(page, user);
  await openTab(page, 'Timeline');
  await goOffline(page);
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByLabel('What happened?').fill('Climbing');
  await page.getByLabel('With', { exact: true }).fill('Maya');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Entry saved')).toBeVisible();
  await page.reload();
  await openTab(page, 'Timeline');
  await expect(page.getByRole('button', { name: /^Climbing, Activity · Maya/ })).toBeVisible();

  await goOnline(page);

  await expect.poll(() => user.listRows('entries')).toMatchObject([{ title: 'Climbing' }]);
});

test('a swiped entry comes back with Undo', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await user.upsertRow('entries', { kind: 'note', title: 'Fixed the bike', date: getToday() });
  await openApp(page, user);
  await openTab(page, 'Timeline');
  const row = page.getByRole('button', { name: /^Fixed the bike/ });
  await row.dragTo(row, {
    sourcePosition: { x: 320, y: 30 },
    targetPosition: { x: 120, y: 30 },
    steps: 10,
    force: true,
  });
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(row).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeVisible();
});
