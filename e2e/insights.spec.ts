import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { sendChatMessage } from './support/chat';
import { goOffline, openApp, openTab } from './support/phone';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';

test.use({ deviceScaleFactor: 3 });

/** Returns the PNG that the button named `name` shares, with its size in pixels. */
async function shareImage(page: Page, name: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name, exact: true }).click();
  const path = test.info().outputPath(`${name}.png`);
  await (await download).saveAs(path);
  const png = await readFile(path);
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test('the weekly summary includes an expense logged since the last visit', async ({ page }) => {
  await openApp(page, await TestUser.createOnboarded());
  await openTab(page, 'Insights');
  await page.getByRole('button', { name: 'Tell me about your day' }).click();
  await sendChatMessage(page, 'Lunch was $14.50');
  await page.getByRole('button', { name: /\$14\.50/ }).waitFor();

  await openTab(page, 'Insights');

  await expect(page.getByRole('button', { name: /^This week, \$14\.50 spent/ })).toBeVisible();
});

test('the last insights show after a restart with no connection', async ({ page }) => {
  await openApp(page, await TestUser.createDemo());
  await openTab(page, 'Insights');
  await page.getByRole('button', { name: /^Last week/ }).waitFor();
  await goOffline(page);

  await page.reload();
  await openTab(page, 'Insights');

  await expect(page.getByRole('button', { name: /^Last week/ })).toBeVisible();
});

test('a Pro user shares one card or all four as a PNG', async ({ page }) => {
  await openApp(page, await TestUser.createDemo());
  await openTab(page, 'Insights');
  await page.getByRole('button', { name: /^Monthly report/ }).click();

  const cardSize = await shareImage(page, 'Share');
  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  const gridSize = await shareImage(page, 'Share all four cards');

  expect(cardSize).toEqual({ width: 1080, height: 1350 });
  expect(gridSize).toEqual({ width: 2304, height: 2844 });
});
