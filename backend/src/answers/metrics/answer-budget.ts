import { getCalendarRange, type DateRange } from '../../common/dates.js';
import { formatPercent } from '../../i18n/format.js';
import { getBudgetStatus, type BudgetStatus } from '../../ledger/budget-status.js';
import type { AnswerContext, AnswerDraft } from '../answer.js';
import { createCard } from '../create-card.js';
import { countDays } from '../period-math.js';
import { createTransactionSource } from '../sources/transaction-source.js';
import { sumGroups } from '../sources/record-source.js';
import type { Subject } from '../subject.js';
import { addPeriod } from '../wording/periods.js';
import { describeMoney } from '../wording/quantities.js';
import { describeCategory, getSubjectLabel } from '../wording/subjects.js';
import { loadSources } from './question.js';

function formatAmounts(
  context: AnswerContext,
  budget: BudgetStatus,
): Record<'amount' | 'limit' | 'spent', string> {
  return {
    amount: describeMoney(context, Math.abs(budget.remainingMinor), budget.currency),
    limit: describeMoney(context, budget.limitMinor, budget.currency),
    spent: describeMoney(context, budget.spentMinor, budget.currency),
  };
}

/** Returns a caption such as "$78.00 left of $120.00". */
export function describeBudget(context: AnswerContext, budget: BudgetStatus): string {
  return context.t(
    budget.remainingMinor < 0 ? 'budget.overCaption' : 'budget.leftCaption',
    formatAmounts(context, budget),
  );
}

/** Budgets are monthly, so any `period` selects the month in which it ends. */
export async function answerBudget(
  context: AnswerContext,
  { category }: Subject,
  period?: DateRange,
): Promise<AnswerDraft> {
  const { t, today, database, userId } = context;
  const month = getCalendarRange(period && period.to < today ? period.to : today, 'month');
  const budget = await getBudgetStatus(database, userId, month.from.slice(0, 7), category?.id);
  const scope = category ? t('budget.scope', { name: describeCategory(context, category) }) : '';
  if (!budget) {
    return {
      sentences: [
        addPeriod(context, t('budget.missing', { scope }), month),
        t('budget.invitation'),
      ],
      card: null,
    };
  }

  const amounts = formatAmounts(context, budget);
  const percent = formatPercent(budget.spentMinor / budget.limitMinor, context.locale);
  const sentences = [
    addPeriod(
      context,
      t(budget.remainingMinor < 0 ? 'budget.over' : 'budget.left', { ...amounts, scope }),
      month,
    ),
    t('budget.spent', { ...amounts, percent }),
  ];
  if (budget.remainingMinor > 0 && today < month.to) {
    const dailyMinor = Math.floor(budget.remainingMinor / countDays({ from: today, to: month.to }));
    sentences.push(
      t('budget.daily', { amount: describeMoney(context, dailyMinor, budget.currency) }),
    );
  }
  if (budget.unconvertedCount > 0) {
    sentences.push(t('total.unconverted', { count: budget.unconvertedCount }));
  }

  const subject: Subject = { type: 'expense', category };
  const source = await createTransactionSource(context, subject, 'expense', false);
  const { recordCount } = sumGroups(await source.getGroups(month, 'month'));
  const card = createCard(context, {
    label: category
      ? `${t('labels.budget')} · ${getSubjectLabel(context, subject)}`
      : t('labels.budget'),
    period: month,
    figure: { type: 'money', amountMinor: budget.remainingMinor, currency: budget.currency },
    caption: t('budget.spentCaption', amounts),
    categoryId: category?.id,
    sources: await loadSources(source, subject, month, recordCount),
  });
  return { sentences, card };
}
