import { BUILT_IN_CATEGORY_IDS } from '../../../lib/categories/built-in-categories';
import { API_URL, getToday } from '../../support/environment';
import { openTab } from '../../support/phone';
import { pickScreenshot } from '../../support/screenshot-import';
import { restartWithStandIn } from '../../support/stand-ins';
import { failRequests, pressButton, stallRequests, type Scene, type SceneContext } from '../scene';

/** A response with every mark, since no single image causes all three. */
const MARKED_ROWS = (
  [
    {
      description: 'FUEL STN',
      amountMinor: 5240,
      category: 'car_maintenance',
      isCategoryLearned: true,
    },
    { description: 'FRESH MARKET', amountMinor: 6480, category: 'groceries', isDuplicate: true },
    { description: 'CITY PHARMACY', amountMinor: 1875, category: 'health' },
    { description: 'BOOK NOOK', amountMinor: 8900, category: 'shopping', needsReview: true },
    { description: 'CINEMA ROYAL', amountMinor: 2800, category: 'entertainment' },
  ] as const
).map(({ category, ...row }) => ({
  ...row,
  type: 'expense',
  date: getToday(),
  categoryId: BUILT_IN_CATEGORY_IDS[category],
}));

async function openSetting(context: SceneContext, key: string) {
  await pressButton(context, 'common:settings');
  await pressButton(context, key);
}

function openPaywall(context: SceneContext) {
  return openSetting(context, 'settings:account.subscription');
}

async function buyPlan(context: SceneContext) {
  await openPaywall(context);
  await context.page.getByRole('button', { name: /47[.,]99/ }).click();
}

function grantPro({ user }: SceneContext) {
  return user.grantPro();
}

async function openImport(context: SceneContext) {
  await openTab(context.page, context.t('common:tabs.money'));
  await pressButton(context, 'common:importScreenshot');
}

async function importScreenshot(context: SceneContext, fileName = 'en_four_rows.png') {
  await openImport(context);
  await pickScreenshot(context.page, context.t('imports:pick.submit'), fileName);
}

async function openMarkedReview(context: SceneContext) {
  await context.page.route(`${API_URL}/imports`, (route) =>
    route.fulfill({ json: { rows: MARKED_ROWS, unreadableDescriptions: ['CORNER BAKERY'] } }),
  );
  await importScreenshot(context);
  await context.page.getByRole('checkbox').first().waitFor();
}

async function turnOnSource({ page, t }: SceneContext, name: 'health' | 'location') {
  await page
    .getByRole('switch', { name: t(`settings:sources.${name}.title`), exact: true })
    .click();
}

export const accountScenes: Scene[] = [
  { name: 'paywall', user: 'new', show: openPaywall },
  {
    name: 'paywall-failed',
    user: 'new',
    async show(context) {
      await restartWithStandIn(context.page, 'Purchase', 'fails');
      await buyPlan(context);
    },
  },
  { name: 'paywall-active', user: 'new', show: buyPlan },
  {
    name: 'paywall-no-offers',
    user: 'new',
    async show(context) {
      await restartWithStandIn(context.page, 'Store offers', 'none');
      await openPaywall(context);
    },
  },
  {
    name: 'paywall-loading',
    user: 'new',
    prepare: (context) => stallRequests(context, '/account'),
    show: openPaywall,
  },
  {
    name: 'paywall-offline',
    user: 'new',
    prepare: (context) => failRequests(context, '/account'),
    show: openPaywall,
  },
  { name: 'import-locked', user: 'new', show: openImport },
  { name: 'import-pick', user: 'new', prepare: grantPro, show: openImport },
  {
    name: 'import-loading',
    user: 'new',
    prepare: grantPro,
    async show(context) {
      await stallRequests(context, '/imports');
      await importScreenshot(context);
    },
  },
  {
    name: 'import-no-transactions',
    user: 'new',
    prepare: grantPro,
    async show(context) {
      await importScreenshot(context, 'no_transactions_weather.png');
      await context.page.getByText(context.t('imports:pick.failed')).waitFor();
    },
  },
  {
    name: 'import-offline',
    user: 'new',
    prepare: grantPro,
    async show(context) {
      await failRequests(context, '/imports');
      await importScreenshot(context);
    },
  },
  { name: 'import-review', user: 'new', prepare: grantPro, show: openMarkedReview },
  {
    name: 'import-row',
    user: 'new',
    prepare: grantPro,
    async show(context) {
      await openMarkedReview(context);
      await pressButton(context, 'imports:review.doubtful');
    },
  },
  { name: 'settings', user: 'new', show: (context) => pressButton(context, 'common:settings') },
  {
    name: 'sources',
    user: 'new',
    async show(context) {
      await restartWithStandIn(context.page, 'Location permission', 'denied');
      await pressButton(context, 'common:settings');
      await turnOnSource(context, 'health');
      await turnOnSource(context, 'location');
      await context.page
        .getByText(context.t('settings:sources.title'))
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'redeem',
    user: 'new',
    async show(context) {
      await openSetting(context, 'subscription:referral.redeemIt');
      await context.page.getByLabel(context.t('subscription:redeem.label')).fill('K7M4QX2P');
      await pressButton(context, 'subscription:redeem.submit');
    },
  },
  { name: 'export', user: 'demo', show: (context) => openSetting(context, 'settings:data.export') },
  {
    name: 'delete',
    user: 'new',
    show: (context) => openSetting(context, 'settings:data.deleteAccount'),
  },
  {
    name: 'onboarding-health',
    user: 'new',
    prepare: ({ user }) => user.upsertRow('settings', { onboardedAt: null }, user.session.userId),
    async show(context) {
      await pressButton(context, 'common:actions.continue');
      await context.page.getByRole('searchbox').waitFor();
      await pressButton(context, 'common:actions.continue');
      await pressButton(context, 'onboarding:skip');
    },
  },
];
