import { sendChatMessage } from './support/chat';
import { API_URL, getToday } from './support/environment';
import { goOffline, goOnline, openApp, openTab } from './support/phone';
import { requestCode, signIn } from './support/sign-in';
import { expect, test } from './support/test';
import { createEmail, getSignInCode, TestUser } from './support/test-user';

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('a new user signs in, onboards, and is still signed in after a restart', async ({ page }) => {
  await openApp(page);

  await signIn(page, createEmail());
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('radio', { name: /US Dollar/ })).toBeChecked();
  await page.getByRole('searchbox').pressSequentially('swiss');
  await page.getByRole('radio', { name: /Swiss Franc/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Monthly budget').fill('1500');
  await page.getByRole('button', { name: 'Set budget' }).click();
  await page.getByRole('button', { name: 'Turn on health sync' }).click();
  await page.getByRole('heading', { name: 'Remember where you were?' }).waitFor();
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await page.getByRole('tab', { name: 'Chat' }).waitFor();
  await page.reload();

  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Main currency, CHF' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Health sync' })).toBeChecked();
});

test('a second phone skips onboarding', async ({ page }) => {
  const user = await TestUser.createOnboarded();
  await openApp(page);

  await signIn(page, user.session.email);

  await expect(page.getByRole('tab', { name: 'Chat' })).toBeVisible();
});

test('a wrong code is refused', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await requestCode(page, email);
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();

  await codeInput.fill((await getSignInCode(email)) === '000000' ? '111111' : '000000');

  await expect(page.getByText('That code isn’t right')).toBeVisible();
});

test('a retry succeeds once the server is reachable again', async ({ page }) => {
  await openApp(page);
  await page.route(`${API_URL}/auth/code`, (route) => route.abort(), { times: 1 });
  await requestCode(page, createEmail());

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('signing out returns to sign-in', async ({ page }) => {
  await openApp(page, await TestUser.createOnboarded());

  await signOut(page);

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('another user on the same phone sees and sends nothing of the first', async ({ page }) => {
  const [firstUser, secondUser] = [
    await TestUser.createOnboarded(),
    await TestUser.createOnboarded(),
  ];
  const today = { kind: 'note', date: getToday() };
  await firstUser.upsertRow('entries', { ...today, title: 'Private entry' });
  await secondUser.upsertRow('entries', { ...today, title: 'Own entry' });
  await openApp(page, firstUser);
  await openTab(page, 'Timeline');
  await page.getByText('Private entry').waitFor();
  await openTab(page, 'Chat');
  await goOffline(page);
  await sendChatMessage(page, 'Private unsent message');
  await page.getByRole('textbox', { name: 'Message' }).fill('Private draft');
  await signOut(page);
  await goOnline(page);

  await signIn(page, secondUser.session.email);

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  await openTab(page, 'Timeline');
  await expect(page.getByText('Own entry')).toBeVisible();
  await expect(page.getByText('Private')).toHaveCount(0);
  expect(await secondUser.listRows('messages')).toEqual([]);
});
