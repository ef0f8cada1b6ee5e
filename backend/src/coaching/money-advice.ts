import { countDays, getPrecedingPeriod } from '../answers/period-math.js';
import { describeMoney } from '../answers/wording/quantities.js';
import { describeCategory } from '../answers/wording/subjects.js';
import {
  BUILT_IN_CATEGORY_IDS,
  type BuiltInCategoryKey,
} from '../categories/built-in-categories.js';
import { getCalendarRange } from '../common/dates.js';
import { formatPercent } from '../i18n/format.js';
import { isSpendingFast } from '../ledger/budget-pace.js';
import { getBudgetStatus } from '../ledger/budget-status.js';
import { loadCategories } from '../ledger/category-tree.js';
import { getGroupedTotals, getPeriodTotal } from '../ledger/transaction-totals.js';
import { getTrailingDays, type CoachingContext } from './coaching-context.js';

/** Spending that a person can lower within a month, unlike rent, tax or medicine. */
const FLEXIBLE_CATEGORY_KEYS = [
  'eating_out',
  'groceries',
  'transport',
  'shopping',
  'entertainment',
  'subscriptions',
  'personal_care',
] as const satisfies BuiltInCategoryKey[];
const REDUCTION_RATIO = 0.2;
const SAVING_RATIO = 0.1;
const MIN_FREQUENT_PURCHASE_COUNT = 5;

export async function adviseOnBudget(context: CoachingContext): Promise<string[]> {
  const { database, userId, today, translateAdvice } = context;
  const budget = await getBudgetStatus(database, userId, today.slice(0, 7));
  if (!budget) {
    return [translateAdvice('budget.missing')];
  }
  const amount = describeMoney(context, Math.abs(budget.remainingMinor), budget.currency);
  if (budget.remainingMinor < 0) {
    return [translateAdvice('budget.over', { amount })];
  }
  const month = getCalendarRange(today, 'month');
  const spentRatio = budget.spentMinor / budget.limitMinor;
  const elapsedRatio = countDays({ from: month.from, to: today }) / countDays(month);
  const dailyMinor = Math.floor(budget.remainingMinor / countDays({ from: today, to: month.to }));
  const isFast = await isSpendingFast(database, userId, budget, today);
  return [
    translateAdvice(isFast ? 'budget.fast' : 'budget.steady', {
      amount,
      spentPercent: formatPercent(spentRatio, context.locale),
      elapsedPercent: formatPercent(elapsedRatio, context.locale),
      daily: describeMoney(context, dailyMinor, budget.currency),
    }),
  ];
}

export async function adviseOnFlexibleSpending(context: CoachingContext): Promise<string[]> {
  const { database, userId, mainCurrency, translateAdvice } = context;
  const filter = { type: 'expense', period: getTrailingDays(context.today, 30) } as const;
  const categories = await loadCategories(database, userId);
  for (const total of await getGroupedTotals(database, userId, filter, mainCurrency, 'category')) {
    const key = FLEXIBLE_CATEGORY_KEYS.find(
      (candidate) => BUILT_IN_CATEGORY_IDS[candidate] === total.key,
    );
    const category = categories.get(total.key);
    if (key && category && total.amountMinor > 0) {
      const savingMinor = Math.round(total.amountMinor * REDUCTION_RATIO);
      return [
        translateAdvice('flexible.total', {
          category: describeCategory(context, category),
          amount: describeMoney(context, total.amountMinor),
          monthly: describeMoney(context, savingMinor),
          yearly: describeMoney(context, savingMinor * 12),
        }),
        translateAdvice(`flexible.actions.${key}`),
      ];
    }
  }
  return [translateAdvice('flexible.missing')];
}

export async function adviseOnFrequentPurchases(context: CoachingContext): Promise<string[]> {
  const { database, userId, mainCurrency } = context;
  const filter = {
    type: 'expense',
    period: getTrailingDays(context.today, 30),
    categoryId: BUILT_IN_CATEGORY_IDS.eating_out,
  } as const;
  const totals = await getGroupedTotals(database, userId, filter, mainCurrency, 'subcategory');
  const [mostFrequent] = totals.toSorted((a, b) => b.recordCount - a.recordCount);
  const category = mostFrequent && (await loadCategories(database, userId)).get(mostFrequent.key);
  if (!category || mostFrequent.recordCount < MIN_FREQUENT_PURCHASE_COUNT) {
    return [];
  }
  return [
    context.translateAdvice('frequentPurchase', {
      category: describeCategory(context, category),
      purchaseCount: mostFrequent.recordCount,
      average: describeMoney(context, mostFrequent.amountMinor / mostFrequent.recordCount),
    }),
  ];
}

export async function adviseOnSavingRate(context: CoachingContext): Promise<string[]> {
  const { database, userId, mainCurrency, translateAdvice } = context;
  const period = getPrecedingPeriod(getCalendarRange(context.today, 'month'));
  const income = await getPeriodTotal(database, userId, { type: 'income', period }, mainCurrency);
  if (income.amountMinor === 0) {
    return [];
  }
  const spending = await getPeriodTotal(
    database,
    userId,
    { type: 'expense', period },
    mainCurrency,
  );
  const netMinor = income.amountMinor - spending.amountMinor;
  const amount = describeMoney(context, Math.abs(netMinor));
  if (netMinor <= 0) {
    return [translateAdvice('savingRate.deficit', { amount })];
  }
  return [
    translateAdvice('savingRate.surplus', {
      amount,
      percent: formatPercent(netMinor / income.amountMinor, context.locale),
      transfer: describeMoney(context, Math.min(netMinor, income.amountMinor * SAVING_RATIO)),
    }),
  ];
}
