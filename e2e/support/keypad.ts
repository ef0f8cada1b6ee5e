import type { Page } from '@playwright/test';

/** Presses the keys of the transaction sheet's keypad. Any character but a digit is the separator. */
export async function typeOnKeypad(page: Page, amount: string, separatorLabel = 'Decimal point') {
  for (const key of amount) {
    const name = /\d/.test(key) ? key : separatorLabel;
    await page.getByRole('button', { name, exact: true }).click();
  }
}
