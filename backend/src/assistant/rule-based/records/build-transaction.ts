import type { InterpreterContext } from '../../interpreter.js';
import type { Operation, OperationOf } from '../../operations.js';
import { isAmount, isVerb } from '../clauses/clause.js';
import type { DatedStatement } from '../clauses/date-statements.js';
import { listSpans, type Statement } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { containsReading, hasCategory, isContentWord } from '../readers/span.js';
import { buildTransfer } from './build-transfer.js';
import { isIncomeKey } from './category-keys.js';
import { classifyIncome } from './classify-income.js';
import { composeNote } from './compose-text.js';
import { listAccountMentions } from './find-accounts.js';
import { formatAmount, isStorableAmount } from './format-amount.js';
import { selectAmount, type SelectedAmount } from './select-amount.js';
import { selectExpenseCategory } from './select-category.js';

export type PaymentFields = Omit<
  OperationOf<'create_transaction'>,
  'operation' | 'date' | 'entryIndex'
>;

/** Returns a transaction, a transfer, a request for the amount, or null when no money moved. */
export function buildMoneyOperation(
  statement: DatedStatement,
  context: InterpreterContext,
): Operation | null {
  const amount = selectAmount(statement);
  if (amount === null) {
    return omitsPrice(statement) ? askForAmount(statement) : null;
  }
  if (amount === 'unclear' || !isStorableAmount(amount, context)) {
    return listSpans(statement).some(hasCategory) ? askForAmount(statement) : null;
  }
  const transfer = buildTransfer(statement, amount, context);
  if (transfer) {
    return transfer;
  }
  const fields = describePayment(statement, amount, context);
  if (amount.isExplicit || isPrice(statement, amount, fields)) {
    return { operation: 'create_transaction', ...fields, date: statement.date };
  }
  return isTerseLog(statement) ? askForAmount(statement) : null;
}

export function describePayment(
  statement: Statement,
  amount: SelectedAmount,
  context: InterpreterContext,
): PaymentFields {
  const spans = listSpans(statement);
  const userCategory = spans.find((span) => span.userCategory)?.userCategory;
  const customType = context.customCategories.find(({ id }) => id === userCategory)?.type;
  const isUserIncome = customType === 'income' || isIncomeKey(userCategory);
  const incomeCategory = classifyIncome(statement, amount);
  const choice = selectExpenseCategory(statement.clauses);
  const isIncome = incomeCategory !== null || (isUserIncome && !containsMarker(spans, 'spend'));
  const builtInCategory = isIncome ? (incomeCategory ?? undefined) : choice?.category;
  return {
    type: isIncome ? 'income' : 'expense',
    ...formatAmount(amount, context),
    category:
      userCategory !== undefined && isUserIncome === isIncome ? userCategory : builtInCategory,
    accountId: listAccountMentions(spans, context).find(({ id }) => id)?.id,
    note: composeNote(isIncome || !choice ? statement.head : choice.clause),
  };
}

/** A number with no currency is money only beside a purchase or a verb of paying. */
function isPrice(statement: Statement, { clause }: SelectedAmount, fields: PaymentFields): boolean {
  if (containsMarker(clause.spans, 'spend', 'cost', 'charge', 'share', 'tip')) {
    return true;
  }
  const isAboutSomethingElse = clause.spans.some(
    (span) => (span.activityKey !== undefined && isVerb(span)) || hasMarker(span, 'sleep', 'feel'),
  );
  const namesPurchase = listSpans(statement).some(hasCategory);
  const isGivenByUser =
    containsMarker(clause.spans, 'give') ||
    (containsMarker(clause.spans, 'obtain') && containsMarker(clause.spans, 'for', 'dative'));
  return !isAboutSomethingElse && (namesPurchase || isGivenByUser || fields.type === 'income');
}

/** "Zorblax 40" is probably a purchase, but nothing says so. */
function isTerseLog(statement: Statement): boolean {
  const spans = listSpans(statement).filter((span) => !span.reading || isAmount(span));
  return (
    spans.length <= 3 &&
    spans.some(isContentWord) &&
    spans.every((span) => isAmount(span) || !span.isKnown)
  );
}

function omitsPrice(statement: Statement): boolean {
  const { spans, modality } = statement.head;
  return (
    modality === 'actual' &&
    statement.clauses.every((clause) => clause.modality === 'actual') &&
    !containsReading(listSpans(statement), 'amount', 'quantity') &&
    spans.some((span) => hasMarker(span, 'spend') && hasMarker(span, 'past')) &&
    spans.some(hasCategory)
  );
}

function askForAmount({ head }: Statement): Operation {
  return { operation: 'ask_for_detail', detail: 'amount', subject: composeNote(head) };
}
