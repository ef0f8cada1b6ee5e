import { BUILT_IN_CATEGORY_IDS } from '../../../lib/categories/built-in-categories';
import { getToday } from '../../support/environment';
import { goOffline, openTab } from '../../support/phone';
import type { Scene, SceneContext } from '../scene';

type Step = (context: SceneContext) => Promise<unknown>;

function openMoneyTab(name: 'budget' | 'recurring' | 'stats'): Step {
  return async ({ page, t }) => {
    await openTab(page, t('common:tabs.money'));
    await openTab(page, t(`common:tabs.${name}`));
  };
}

/** Presses the last control whose label contains the translation of `key`. */
function pressControl(key: string, role: 'button' | 'radio' = 'button'): Step {
  return ({ page, t }) =>
    page
      .getByRole(role, { name: t(key) })
      .last()
      .click();
}

function pickStartDate(date: string): Step {
  return async (context) => {
    const { page, t } = context;
    await page.getByRole('button', { name: new RegExp(`^${t('common:dateRange.from')},`) }).click();
    await page.getByTestId('date-picker').fill(date);
    await pressControl('common:actions.done')(context);
  };
}

const scrollToSeries: Step = ({ page, t }) =>
  page.getByRole('button', { name: t('stats:seeTransactions') }).scrollIntoViewIfNeeded();

const choosePounds: Step = async ({ page }) => {
  await page.getByRole('textbox').or(page.getByRole('searchbox')).last().fill('GBP');
  await page.getByRole('radio', { name: 'GBP' }).click();
};

function createScene(name: string, user: Scene['user'], ...steps: Step[]): Scene {
  return {
    name,
    user,
    async show(context) {
      for (const step of steps) {
        await step(context);
      }
    },
  };
}

function prepareSpending(spentMinor: number): Step {
  return async ({ user }) => {
    const { currency } = (await user.listRows('accounts'))[0];
    await user.upsertRow('budgets', {
      amountMinor: 50000,
      currency,
      effectiveMonth: getToday().slice(0, 7),
    });
    await user.upsertRow('transactions', {
      type: 'expense',
      amountMinor: spentMinor,
      accountId: user.defaultAccountId,
      categoryId: BUILT_IN_CATEGORY_IDS.groceries,
      date: getToday(),
    });
  };
}

const budget = openMoneyTab('budget');
const recurring = openMoneyTab('recurring');
const stats = openMoneyTab('stats');
const offline: Step = ({ page }) => goOffline(page);
const save = pressControl('common:actions.save');
const customPeriod = [stats, pressControl('stats:units.custom')];
const mainCurrency = [
  pressControl('common:settings'),
  pressControl('settings:preferences.mainCurrency'),
];

export const planningScenes: Scene[] = [
  createScene('budget-empty', 'new', budget),
  createScene('budget-full', 'demo', budget),
  createScene('budget-past', 'demo', budget, pressControl('common:dates.previousMonth')),
  { ...createScene('budget-offline', 'new', budget, offline), prepare: prepareSpending(43250) },
  { ...createScene('budget-exceeded', 'new', budget), prepare: prepareSpending(56480) },
  createScene('budget-form', 'demo', budget, pressControl('budget:actions.edit')),
  createScene('budget-form-errors', 'demo', budget, pressControl('budget:categories.add'), save),
  createScene('recurring-empty', 'new', recurring),
  createScene('recurring-full', 'demo', recurring),
  createScene('recurring-offline', 'demo', recurring, offline),
  createScene('recurring-menu', 'demo', recurring, pressControl('recurring:intervals.monthly')),
  createScene(
    'recurring-form',
    'demo',
    recurring,
    pressControl('recurring:intervals.monthly'),
    pressControl('common:actions.edit'),
  ),
  createScene(
    'recurring-form-errors',
    'new',
    recurring,
    pressControl('recurring:add'),
    pressControl('transactions:types.transfer', 'radio'),
    save,
  ),
  createScene('stats-empty', 'new', stats),
  createScene('stats-full', 'demo', stats),
  createScene('stats-offline', 'demo', stats, offline, scrollToSeries),
  createScene('stats-week', 'demo', stats, pressControl('stats:units.week'), scrollToSeries),
  createScene(
    'stats-subcategories',
    'demo',
    stats,
    pressControl('stats:units.year'),
    pressControl('stats:previousPeriod'),
    pressControl('categories:eating_out'),
  ),
  createScene('stats-income', 'demo', stats, pressControl('stats:types.income', 'radio')),
  createScene(
    'stats-year',
    'demo',
    stats,
    pressControl('stats:units.year'),
    pressControl('stats:previousPeriod'),
    scrollToSeries,
  ),
  createScene('stats-range-error', 'demo', ...customPeriod, pickStartDate('2999-01-01')),
  createScene(
    'stats-long-range',
    'demo',
    ...customPeriod,
    pickStartDate('2017-01-01'),
    pressControl('common:dateRange.apply'),
  ),
  createScene('currency-picker', 'demo', ...mainCurrency),
  createScene(
    'currency-budgets',
    'demo',
    ...mainCurrency,
    choosePounds,
    pressControl('common:actions.continue'),
  ),
];
