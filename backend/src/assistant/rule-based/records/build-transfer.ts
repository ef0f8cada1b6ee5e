import type { InterpreterContext } from '../../interpreter.js';
import type { Operation } from '../../operations.js';
import { isSpecificPurchase } from '../clauses/clause.js';
import type { DatedStatement } from '../clauses/date-statements.js';
import { listSpans } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { hasCategory, isPerson, type Span } from '../readers/span.js';
import { isIncomeKey } from './category-keys.js';
import { type AccountMention, listAccountMentions, namesAccount } from './find-accounts.js';
import { formatAmount } from './format-amount.js';
import type { SelectedAmount } from './select-amount.js';

interface Route {
  from?: AccountMention;
  to?: AccountMention;
}

/** Returns null unless the statement moves money between the user's own accounts. */
export function buildTransfer(
  statement: DatedStatement,
  amount: SelectedAmount,
  context: InterpreterContext,
): Operation | null {
  const spans = listSpans(statement);
  const namesCounterpart = amount.clause.spans.some(
    (span) => (isSpecificPurchase(span) && !namesAccount(span)) || isPerson(span),
  );
  const namesIncome = spans.some(
    (span) => isIncomeKey(span.category) && !hasMarker(span, 'generic'),
  );
  // A cash machine gives no coins, unlike the French "distributeur" of snacks.
  const isVending = containsMarker(spans, 'withdraw') && !Number.isInteger(amount.value);
  const route =
    namesCounterpart ||
    isVending ||
    (namesIncome && !containsMarker(amount.clause.spans, 'transfer', 'withdraw'))
      ? null
      : findRoute(spans, listAccountMentions(spans, context));
  if (route === null) {
    return null;
  }
  const fromId =
    route.from?.id ??
    (route.from ? undefined : context.accounts.find(({ isDefault }) => isDefault)?.id);
  const toId = route.to?.id;
  const isCashTarget = route.to === undefined || route.to.kind === 'cash';
  if ((!isCashTarget && toId === undefined) || (toId !== undefined && toId === fromId)) {
    return { operation: 'ask_for_detail', detail: 'account' };
  }
  return {
    operation: 'create_transfer',
    ...formatAmount(amount),
    fromAccountId: route.from?.id,
    toAccountId: toId,
    date: statement.date,
  };
}

function findRoute(spans: readonly Span[], mentions: AccountMention[]): Route | null {
  const cash = mentions.find(({ kind }) => kind === 'cash');
  const other = mentions.find(({ kind }) => kind !== 'cash');
  const from = mentions.find(({ direction }) => direction === 'from');
  const to = mentions.find(({ direction }) => direction === 'to');
  const isByUser = !containsMarker(spans, 'third_person', 'receive', 'self_object');
  const isWithdrawal =
    containsMarker(spans, 'withdraw') ||
    (containsMarker(spans, 'obtain') && cash !== undefined && from !== undefined);
  if (!isByUser) {
    return null;
  }
  if (isWithdrawal && (to === undefined || to === cash || from === undefined)) {
    return { from: other, to: cash };
  }
  if (from && to && from !== to) {
    return { from, to };
  }
  if (containsMarker(spans, 'deposit') && (cash ?? other?.kind === 'bank')) {
    return { from: cash, to: other ?? { kind: 'bank' } };
  }
  if (paysOffCard(spans, mentions)) {
    return { from, to: mentions.find(({ kind }) => kind === 'card') };
  }
  const isMoved =
    containsMarker(spans, 'transfer', 'savings') ||
    (to &&
      containsMarker(spans, 'give', 'obtain') &&
      !spans.some(hasCategory) &&
      to.kind !== 'card');
  if (
    !isMoved ||
    (mentions.length === 0 &&
      !spans.some((span) => hasMarker(span, 'transfer') && hasMarker(span, 'past')))
  ) {
    return null;
  }
  const target = to ?? mentions.findLast((mention) => mention !== from) ?? { kind: 'bank' };
  return { from: from ?? mentions.find((mention) => mention !== target), to: target };
}

/** "Paid off the credit card", but not "paid 20 by card". */
function paysOffCard(spans: readonly Span[], mentions: AccountMention[]): boolean {
  return mentions.some(({ kind }) => kind === 'card') && containsMarker(spans, 'repayment');
}
