import { and, between, desc, eq } from 'drizzle-orm';
import { countDays, getPrecedingPeriod } from '../../answers/period-math.js';
import { describeDate } from '../../answers/wording/periods.js';
import { describeMoney } from '../../answers/wording/quantities.js';
import { getTrailingDays } from '../../coaching/coaching-context.js';
import { addDays, getCalendarRange, getMonth } from '../../common/dates.js';
import { recurringPayments } from '../../database/schema/money.js';
import { formatPercent } from '../../i18n/format.js';
import { isSpendingFast } from '../../ledger/budget-pace.js';
import { getBudgetStatus } from '../../ledger/budget-status.js';
import { getCategoryName, loadCategories } from '../../ledger/category-tree.js';
import { listCategoryChanges } from '../../reports/rankings.js';
import type { ReportContext } from '../../reports/report-context.js';
import type { TipContent, TipRule } from './tip-rule.js';

const DUE_DAY_COUNT = 3;
const TREND_DAY_COUNT = 30;
const MIN_TREND_RATIO = 0.25;

export const MONEY_TIP_RULES: TipRule[] = [
  { kind: 'paymentDue', priority: 'urgent', buildTip: buildPaymentDueTip },
  createBudgetRule('budgetExceeded', 'urgent'),
  createBudgetRule('budgetPace', 'urgent'),
  createBudgetRule('budgetOnTrack', 'personal'),
  createCategoryTrendRule('categoryRise', 1),
  createCategoryTrendRule('categoryDrop', -1),
];

async function buildPaymentDueTip(context: ReportContext): Promise<TipContent | null> {
  const { database, userId, today } = context;
  const [payment] = await database
    .select()
    .from(recurringPayments)
    .where(
      and(
        eq(recurringPayments.userId, userId),
        eq(recurringPayments.active, true),
        eq(recurringPayments.type, 'expense'),
        between(recurringPayments.nextDate, addDays(today, 1), addDays(today, DUE_DAY_COUNT)),
      ),
    )
    .orderBy(recurringPayments.nextDate, desc(recurringPayments.amountMinor), recurringPayments.id)
    .limit(1);
  if (!payment) {
    return null;
  }
  const text = context.translateInsight('tips.paymentDue', {
    name: payment.name,
    amount: describeMoney(context, payment.amountMinor, payment.currency),
    date: describeDate(context, payment.nextDate),
  });
  return { text, target: { screen: 'recurring' } };
}

type BudgetTipKind = 'budgetExceeded' | 'budgetPace' | 'budgetOnTrack';

function getBudgetTipKind(spentRatio: number, isFast: boolean): BudgetTipKind {
  if (spentRatio > 1) {
    return 'budgetExceeded';
  }
  return isFast ? 'budgetPace' : 'budgetOnTrack';
}

function createBudgetRule(kind: BudgetTipKind, priority: TipRule['priority']): TipRule {
  async function buildTip(context: ReportContext): Promise<TipContent | null> {
    const { database, userId, today, locale } = context;
    const budget = await getBudgetStatus(database, userId, getMonth(today));
    const month = getCalendarRange(today, 'month');
    // An expense with no rate is missing from `spentMinor`, so every figure below would be wrong.
    if (!budget || budget.unconvertedCount > 0) {
      return null;
    }
    const spentRatio = budget.spentMinor / budget.limitMinor;
    const isFast = await isSpendingFast(database, userId, budget, today);
    if (getBudgetTipKind(spentRatio, isFast) !== kind) {
      return null;
    }
    const dailyMinor = Math.floor(budget.remainingMinor / countDays({ from: today, to: month.to }));
    const text = context.translateInsight(`tips.${kind}`, {
      amount: describeMoney(context, Math.abs(budget.remainingMinor), budget.currency),
      daily: describeMoney(context, dailyMinor, budget.currency),
      percent: formatPercent(spentRatio, locale),
    });
    return { text, target: { screen: 'budget' } };
  }
  return { kind, priority, buildTip };
}

/** `sign` is 1 for a rise in spending and -1 for a drop. */
function createCategoryTrendRule(kind: 'categoryRise' | 'categoryDrop', sign: 1 | -1): TipRule {
  async function buildTip(context: ReportContext): Promise<TipContent | null> {
    const period = getTrailingDays(context.today, TREND_DAY_COUNT);
    const changes = await listCategoryChanges(context, period, getPrecedingPeriod(period));
    const change = changes.find(
      ({ amountMinor, previousAmountMinor }) =>
        previousAmountMinor > 0 &&
        sign * (amountMinor / previousAmountMinor - 1) >= MIN_TREND_RATIO,
    );
    const category =
      change && (await loadCategories(context.database, context.userId)).get(change.categoryId);
    if (!category) {
      return null;
    }
    const text = context.translateInsight(`tips.${kind}`, {
      category: getCategoryName(category, context.locale),
      amount: describeMoney(context, change.amountMinor),
      previousAmount: describeMoney(context, change.previousAmountMinor),
      dayCount: TREND_DAY_COUNT,
    });
    return { text, target: { screen: 'stats' } };
  }
  return { kind, priority: 'personal', buildTip };
}
