import type { Page } from '@playwright/test';

/** Restarts the app with one setting of the control panel changed, and hides its handle again. */
export async function restartWithStandIn(page: Page, setting: string, option: string) {
  const appUrl = page.url();
  await page.goto(`${appUrl}&controlPanel`);
  await page.getByRole('button', { name: 'Open control panel' }).click();
  await page
    .getByRole('radiogroup', { name: setting })
    .getByRole('radio', { name: option })
    .click();
  await page.evaluate((url) => history.replaceState(null, '', url), appUrl);
  await page.getByRole('button', { name: 'Close control panel' }).click();
}
