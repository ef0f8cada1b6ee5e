import { API_URL } from '../../support/environment';
import { typeOnKeypad } from '../../support/keypad';
import { goOffline, openTab } from '../../support/phone';
import { createEmail, getSignInCode } from '../../support/test-user';
import { failRequests, pressButton, stallRequests, type Scene, type SceneContext } from '../scene';

async function submitEmail(context: SceneContext, email: string) {
  await context.page.getByRole('textbox').fill(email);
  await pressButton(context, 'auth:signIn.submit');
}

async function requestCode(context: SceneContext) {
  const email = createEmail();
  await submitEmail(context, email);
  await context.page.getByLabel(context.t('auth:code.label')).waitFor();
  return email;
}

function resetOnboarding({ user }: SceneContext) {
  return user.upsertRow('settings', { onboardedAt: null }, user.session.userId);
}

/** The app pushes the phone's time zone at launch. An unknown zone makes the server reject it. */
async function rejectTimeZoneChange({ page, user }: SceneContext) {
  await user.upsertRow('settings', { timeZone: 'Asia/Tokyo' }, user.session.userId);
  await page.route(`${API_URL}/sync`, (route) =>
    route.continue({ postData: route.request().postData()?.replace('America/', 'Unknown/') }),
  );
}

export const shellScenes: Scene[] = [
  {
    name: 'sign-in',
    user: 'none',
    show: ({ page }) => page.getByRole('textbox').fill('alex@example.com'),
  },
  {
    name: 'code-refused',
    user: 'none',
    async show(context) {
      const code = await getSignInCode(await requestCode(context));
      await context.page
        .getByLabel(context.t('auth:code.label'))
        .fill(code === '000000' ? '111111' : '000000');
    },
  },
  { name: 'sign-in-invalid', user: 'none', show: (context) => submitEmail(context, 'alex@') },
  {
    name: 'sign-in-offline',
    user: 'none',
    prepare: (context) => failRequests(context, '/auth/code'),
    show: (context) => submitEmail(context, createEmail()),
  },
  {
    name: 'download-error',
    user: 'new',
    prepare: (context) => failRequests(context, '/sync*'),
    show: ({ page, t }) => page.getByText(t('sync:download.failed')).waitFor(),
  },
  { name: 'privacy', user: 'none', show: (context) => pressButton(context, 'privacy:title') },
  {
    name: 'onboarding-language',
    user: 'new',
    prepare: resetOnboarding,
    show: ({ page }) => page.getByRole('radio').first().waitFor(),
  },
  {
    name: 'onboarding-currency',
    user: 'new',
    prepare: resetOnboarding,
    show: (context) => pressButton(context, 'common:actions.continue'),
  },
  {
    name: 'onboarding-budget',
    user: 'new',
    prepare: resetOnboarding,
    async show(context) {
      await pressButton(context, 'common:actions.continue');
      await context.page.getByRole('searchbox').waitFor();
      await pressButton(context, 'common:actions.continue');
      await context.page.getByLabel(context.t('onboarding:budget.label')).fill('1500');
    },
  },
  {
    name: 'sign-out',
    user: 'new',
    async show(context) {
      await pressButton(context, 'common:settings');
      await pressButton(context, 'settings:signOut.label');
    },
  },
  {
    name: 'appearance',
    user: 'new',
    async show(context) {
      await pressButton(context, 'common:settings');
      await pressButton(context, 'settings:preferences.appearance');
    },
  },
  {
    name: 'offline',
    user: 'new',
    async show({ page, t }) {
      await openTab(page, t('common:tabs.money'));
      await goOffline(page);
      await page.getByText(t('sync:offline.title')).last().waitFor();
    },
  },
  {
    name: 'sync-issues',
    user: 'new',
    prepare: rejectTimeZoneChange,
    async show(context) {
      await openTab(context.page, context.t('common:tabs.money'));
      await pressButton(context, 'sync:rejected.review');
    },
  },
  {
    name: 'slow-upload',
    user: 'new',
    async show(context) {
      const { page, t } = context;
      await stallRequests(context, '/sync');
      await openTab(page, t('common:tabs.money'));
      await pressButton(context, 'transactions:add');
      await typeOnKeypad(page, '12');
      await pressButton(context, 'common:actions.save');
      await page
        .getByText(t('sync:uploading', { count: 1 }))
        .last()
        .waitFor();
    },
  },
];
