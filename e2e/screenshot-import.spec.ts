import type { Page } from '@playwright/test';

import { openApp, openTab } from './support/phone';
import { pickScreenshot } from './support/screenshot-import';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';

// Each import runs real OCR.
test.slow();

async function openMoneyAsPro(page: Page) {
  const user = await TestUser.createOnboarded();
  await user.grantPro();
  await openApp(page, user);
  await openTab(page, 'Money');
  return user;
}

async function importFourRows(page: Page) {
  await page.getByRole('button', { name: 'Import a screenshot' }).first().click();
  await pickScreenshot(page, 'Choose a screenshot', 'en_four_rows.png');
  await page.getByRole('heading', { name: 'Review import' }).waitFor();
}

async function importFuelAsCarMaintenance(page: Page) {
  await importFourRows(page);
  await page
    .getByRole('button', { name: /^FUEL STN/ })
    .last()
    .click();
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('dialog').getByLabel('Car Maintenance').click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('checkbox', { name: /FUEL STN/ }).check();
  await page.getByRole('button', { name: /^Save \d/ }).click();
  await page.getByRole('heading', { name: 'Review import' }).waitFor({ state: 'detached' });
}

test('only the ticked rows of a screenshot are saved', async ({ page }) => {
  const user = await openMoneyAsPro(page);
  await importFourRows(page);

  await page.getByRole('checkbox', { name: /FUEL STN/ }).uncheck();
  await page.getByRole('button', { name: 'Save 3 transactions' }).click();

  await expect
    .poll(async () =>
      (await user.listRows('transactions')).sort(
        (first, second) => first.amountMinor - second.amountMinor,
      ),
    )
    .toMatchObject([
      { source: 'screenshot', type: 'expense', amountMinor: 675 },
      { source: 'screenshot', type: 'expense', amountMinor: 8346 },
      { source: 'screenshot', type: 'income', amountMinor: 214000 },
    ]);
});

test('a merchant that was recategorised twice gets that category', async ({ page }) => {
  await openMoneyAsPro(page);
  await importFuelAsCarMaintenance(page);
  await importFuelAsCarMaintenance(page);

  await importFourRows(page);

  await expect(
    page.getByRole('button', { name: /^FUEL STN.*Car Maintenance.*Learned from your edits/ }),
  ).toBeVisible();
});
