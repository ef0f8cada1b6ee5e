import type { DateRange } from '../../common/dates.js';
import { getPeriodTotal } from '../../ledger/transaction-totals.js';
import type { AnswerContext, AnswerDraft } from '../answer.js';
import { createCard } from '../create-card.js';
import type { Subject } from '../subject.js';
import { addPeriod } from '../wording/periods.js';
import { createFigure, describeMoney } from '../wording/quantities.js';
import { createBar } from './charts.js';

/** Answers with income minus spending. */
export async function answerNet(
  context: AnswerContext,
  subject: Subject,
  period?: DateRange,
): Promise<AnswerDraft> {
  const { t, database, userId, mainCurrency } = context;
  const filter = { period, accountId: subject.account?.id };
  const income = await getPeriodTotal(
    database,
    userId,
    { ...filter, type: 'income' },
    mainCurrency,
  );
  const spending = await getPeriodTotal(
    database,
    userId,
    { ...filter, type: 'expense' },
    mainCurrency,
  );
  const netMinor = income.amountMinor - spending.amountMinor;
  const clause = t(netMinor < 0 ? 'net.deficit' : 'net.surplus', {
    amount: describeMoney(context, Math.abs(netMinor)),
  });
  const sentences = [
    addPeriod(context, clause, period),
    t('net.parts', {
      income: describeMoney(context, income.amountMinor),
      spending: describeMoney(context, spending.amountMinor),
    }),
  ];
  const unconvertedCount = income.unconvertedCount + spending.unconvertedCount;
  if (unconvertedCount > 0) {
    sentences.push(t('total.unconverted', { count: unconvertedCount }));
  }
  const card = createCard(context, {
    label: t('labels.net'),
    period,
    figure: createFigure(context, netMinor, 'money'),
    bars: [
      createBar(context, t('labels.income'), income.amountMinor, 'money'),
      createBar(context, t('labels.expense'), spending.amountMinor, 'money'),
    ],
  });
  return { sentences, card };
}
