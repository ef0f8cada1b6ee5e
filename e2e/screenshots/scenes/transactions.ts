import { typeOnKeypad } from '../../support/keypad';
import { goOffline, openTab } from '../../support/phone';
import type { Scene, SceneContext } from '../scene';

function pressButton({ page, t }: SceneContext, key: string) {
  return page
    .getByRole('button', { name: t(key), exact: true })
    .last()
    .click();
}

async function openMoney({ page, t }: SceneContext) {
  await openTab(page, t('common:tabs.money'));
  await page.getByText(t('sync:download.title')).last().waitFor({ state: 'hidden' });
}

function typeAmount({ page, t }: SceneContext, amount: string) {
  return typeOnKeypad(page, amount, t('transactions:sheet.separator'));
}

/** Opens the Money tab, then presses the buttons that the translation keys name. */
async function followPath(context: SceneContext, ...keys: string[]) {
  await openMoney(context);
  for (const key of keys) {
    await pressButton(context, key);
  }
}

async function openAccount(context: SceneContext, name: RegExp) {
  await followPath(context, 'accounts:title');
  await context.page.getByRole('button', { name }).last().click();
}

const FOREIGN_ACCOUNT_NAME = /^(Euro account|Compte en dollars|Euro hesabı)/;
const CARD_NAME = /^(Credit card|Carte de crédit|Kredi kartı)/;
const CATEGORIES_PATH = ['accounts:title', 'accounts:menu', 'categories:list.title'];

function createPathScene(name: string, user: Scene['user'], ...keys: string[]): Scene {
  return { name, user, show: (context) => followPath(context, ...keys) };
}

export const transactionsScenes: Scene[] = [
  createPathScene('empty', 'new'),
  createPathScene('full', 'demo'),
  {
    name: 'offline',
    user: 'new',
    async show(context) {
      await followPath(context, 'transactions:add');
      await goOffline(context.page);
      await typeAmount(context, '64.8');
      await pressButton(context, 'categories:groceries');
      await pressButton(context, 'common:actions.save');
    },
  },
  {
    name: 'add',
    user: 'demo',
    async show(context) {
      await followPath(context, 'transactions:add', 'categories:eating_out', 'categories:coffee');
      await typeAmount(context, '18.50');
    },
  },
  {
    name: 'add-large-income',
    user: 'new',
    async show(context) {
      const { page, t } = context;
      await followPath(context, 'transactions:add');
      await page.getByRole('radio', { name: t('transactions:types.income') }).click();
      await typeAmount(context, '123456789.25');
    },
  },
  createPathScene('add-invalid', 'new', 'transactions:add', 'common:actions.save'),
  {
    name: 'add-note',
    user: 'new',
    async show(context) {
      await followPath(context, 'transactions:add');
      await context.page.getByText(context.t('transactions:sheet.addNote')).click();
    },
  },
  createPathScene(
    'category-picker',
    'demo',
    'transactions:add',
    'transactions:sheet.moreCategories',
  ),
  {
    name: 'edit-foreign',
    user: 'new',
    prepare: ({ user }) =>
      user.upsertRow('transactions', {
        type: 'expense',
        amountMinor: 4200,
        currency: 'GBP',
        accountId: user.defaultAccountId,
        accountAmountMinor: 5435,
        date: '2026-12-16',
        note: 'Foyles',
      }),
    async show(context) {
      await openAccount(context, /^Everyday/);
      await context.page
        .getByRole('button', { name: /^Foyles/ })
        .last()
        .click();
    },
  },
  {
    name: 'transfer',
    user: 'demo',
    async show(context) {
      await openAccount(context, FOREIGN_ACCOUNT_NAME);
      await pressButton(context, 'accounts:transfer');
      await typeAmount(context, '250');
    },
  },
  {
    name: 'list',
    user: 'demo',
    async show(context) {
      const { page, t } = context;
      await openMoney(context);
      await openTab(page, t('common:tabs.budget'));
      await page
        .getByRole('button', { name: t('budget:actions.transactions') })
        .first()
        .click();
    },
  },
  createPathScene('accounts', 'demo', 'accounts:title'),
  createPathScene('accounts-new-user', 'new', 'accounts:title'),
  { name: 'account', user: 'demo', show: (context) => openAccount(context, FOREIGN_ACCOUNT_NAME) },
  { name: 'account-empty', user: 'new', show: (context) => openAccount(context, /^Everyday/) },
  {
    name: 'set-balance',
    user: 'demo',
    async show(context) {
      await openAccount(context, CARD_NAME);
      await pressButton(context, 'accounts:balance.set');
    },
  },
  {
    name: 'enter-rate',
    user: 'demo',
    async show(context) {
      await openAccount(context, /^Dirh/);
      await pressButton(context, 'accounts:rate.enter');
    },
  },
  {
    name: 'account-archived',
    user: 'new',
    prepare: ({ user }) =>
      user.upsertRow('accounts', {
        name: 'Old Visa',
        kind: 'card',
        currency: 'GBP',
        archived: true,
      }),
    show: (context) => openAccount(context, /^Old Visa/),
  },
  createPathScene('account-form', 'new', 'accounts:title', 'accounts:add'),
  createPathScene('categories', 'demo', ...CATEGORIES_PATH),
  createPathScene('category-form', 'new', ...CATEGORIES_PATH, 'categories:list.add'),
  {
    name: 'category-delete',
    user: 'new',
    prepare: ({ user }) => user.upsertRow('categories', { name: 'Hobby', type: 'expense' }),
    async show(context) {
      await followPath(context, ...CATEGORIES_PATH);
      await context.page.getByRole('button', { name: 'Hobby', exact: true }).click();
      await pressButton(context, 'categories:delete.action');
    },
  },
];
