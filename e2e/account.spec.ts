import { sendChatMessage } from './support/chat';
import { openApp, openTab, requestSync } from './support/phone';
import { signIn, skipOnboarding } from './support/sign-in';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';

const DAY_MS = 24 * 60 * 60 * 1000;

async function countProDays(user: TestUser) {
  const { proUntil } = await user.callApi('GET', '/account');
  return proUntil ? Math.round((Date.parse(proUntil) - Date.now()) / DAY_MS) : 0;
}

test('buying the yearly plan turns Pro on for a year', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openApp(page, user);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Subscription, Free' }).click();

  await page.getByRole('button', { name: 'Get Pro for $47.99 a year' }).click();

  await expect(page.getByText('Pro is active until')).toBeVisible();
  expect(await countProDays(user)).toBe(365);
});

test('an invitee’s first entry gives both users 30 days of Pro', async ({ page }) => {
  const inviter = await TestUser.createOnboarded();
  const invitee = await TestUser.createOnboarded();
  await inviter.grantPro();
  const { referral } = await inviter.callApi('GET', '/account');
  await openApp(page, invitee);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Redeem it' }).click();
  await page.getByRole('textbox', { name: 'Your friend’s code' }).fill(referral.code.toLowerCase());
  await page.getByRole('button', { name: 'Redeem code' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await sendChatMessage(page, 'Ran 5 km');

  await expect.poll(() => countProDays(invitee)).toBe(30);
  expect(await countProDays(inviter)).toBe(60);
});

test('after deleting the account, signing in again finds nothing', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openApp(page, user);
  await sendChatMessage(page, 'Ran 5 km, coffee with Sam was $6');
  await expect.poll(() => user.listRows('transactions')).toHaveLength(1);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account and its data were deleted.')).toBeVisible();
  await signIn(page, user.session.email);
  await skipOnboarding(page);

  await openTab(page, 'Timeline');
  await expect(page.getByText('Tell the app about your day')).toBeVisible();
});

test('another phone of a deleted account signs out', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Chat' }).waitFor();

  await user.callApi('DELETE', '/account');
  await requestSync(page);

  await expect(page.getByText('Your account and its data were deleted.')).toBeVisible();
});
