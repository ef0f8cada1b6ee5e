import { formatList } from '../../i18n/format.js';
import { getBalances, type AccountBalance } from '../../ledger/balances.js';
import { MAX_SOURCE_ID_COUNT } from '../answer-card.dto.js';
import type { AnswerContext, AnswerDraft } from '../answer.js';
import { createCard } from '../create-card.js';
import type { Subject } from '../subject.js';
import { describeMoney } from '../wording/quantities.js';

export async function answerBalance(
  context: AnswerContext,
  subject: Subject,
): Promise<AnswerDraft> {
  const { t, mainCurrency } = context;
  const { accounts, totalMinor, unconvertedCount } = await getBalances(
    context.database,
    context.userId,
    mainCurrency,
  );
  const account = accounts.find(({ id }) => id === subject.account?.id);
  if (account) {
    return answerAccountBalance(context, account);
  }
  const activeAccounts = accounts.filter(({ archived }) => !archived);
  const sentences: string[] = [t('balance.total', { amount: describeMoney(context, totalMinor) })];
  if (unconvertedCount > 0) {
    sentences.push(t('balance.unconverted', { count: unconvertedCount }));
  }
  if (activeAccounts.length > 1) {
    const items = activeAccounts.map(
      ({ name, balanceMinor, currency }) =>
        `${name} (${describeMoney(context, balanceMinor, currency)})`,
    );
    sentences.push(t('balance.accounts', { items: formatList(items, context.locale) }));
  }
  const recordIds = activeAccounts.slice(0, MAX_SOURCE_ID_COUNT).map(({ id }) => id);
  const card = createCard(context, {
    label: t('labels.balance'),
    figure: { type: 'money', amountMinor: totalMinor, currency: mainCurrency },
    sources:
      recordIds.length > 0
        ? { recordType: 'account', recordCount: activeAccounts.length, recordIds }
        : null,
  });
  return { sentences, card };
}

function answerAccountBalance(context: AnswerContext, account: AccountBalance): AnswerDraft {
  const { id, name, currency, balanceMinor, convertedMinor } = account;
  const sentences: string[] = [
    context.t('balance.account', { name, amount: describeMoney(context, balanceMinor, currency) }),
  ];
  if (currency !== context.mainCurrency && convertedMinor !== null) {
    sentences.push(
      context.t('balance.converted', { amount: describeMoney(context, convertedMinor) }),
    );
  }
  const card = createCard(context, {
    label: name,
    figure: { type: 'money', amountMinor: balanceMinor, currency },
    sources: { recordType: 'account', recordCount: 1, recordIds: [id] },
  });
  return { sentences, card };
}
