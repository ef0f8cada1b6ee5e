import type { Page } from '@playwright/test';

import { getSignInCode } from './test-user';

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

export async function signIn(page: Page, email: string) {
  await requestCode(page, email);
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();
  await codeInput.fill(await getSignInCode(email));
}

export async function skipOnboarding(page: Page) {
  const buttonNames = ['Continue', 'Continue', 'Skip for now', 'Skip for now', 'Skip for now'];
  for (const [index, name] of buttonNames.entries()) {
    await page.getByText(`${index + 1} of ${buttonNames.length}`).waitFor();
    await page.getByRole('button', { name }).last().click();
  }
}
