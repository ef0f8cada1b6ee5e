import type { Page } from '@playwright/test';

/** Presses the button that opens the photo picker, and picks one of the evaluation's images. */
export async function pickScreenshot(page: Page, buttonName: string, fileName: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(`backend/eval/screenshots/${fileName}`);
}
