import type { InterpreterContext } from '../../interpreter.js';
import type { Operation, OperationOf } from '../../operations.js';
import { isAmount, isSpecificPurchase, isVerb } from '../clauses/clause.js';
import type { DatedStatement } from '../clauses/date-statements.js';
import { listSpans, type Statement } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { containsReading, hasCategory, isContentWord, isPerson } from '../readers/span.js';
import { buildTransfer } from './build-transfer.js';
import { getTopLevelKey, isIncomeKey } from './category-keys.js';
import { classifyIncome } from './classify-income.js';
import { composeNote } from './compose-note.js';
import { listAccountMentions } from './find-accounts.js';
import { formatAmount, isStorableAmount } from './format-amount.js';
import { refineCategory } from './refine-category.js';
import { selectAmount, type SelectedAmount } from './select-amount.js';
import { selectExpenseCategory } from './select-category.js';

export type Transaction = OperationOf<'create_transaction'>;
export type PaymentFields = Omit<Transaction, 'operation' | 'date' | 'entryIndex'>;

/** An unnamed extra usually belongs to the purchase before it: "museum 12, locker 2". */
const INHERITED_CATEGORIES = new Set(['entertainment', 'fitness', 'travel', 'car_maintenance']);

/**
 * Returns a transaction, a transfer, a request for the amount, or null when no money moved.
 * `earlier` holds the transactions of the statements before this one.
 */
export function buildMoneyOperation(
  statement: DatedStatement,
  earlier: readonly Transaction[],
  context: InterpreterContext,
): Operation | null {
  const previous = statement.head.boundary === 'sentence' ? undefined : earlier.at(-1);
  const precedingSum = earlier.reduce(
    (sum, { type, amount }) => sum + (type === 'expense' ? Number(amount) : 0),
    0,
  );
  const amount = selectAmount(statement, precedingSum, context.mainCurrency);
  if (amount === null) {
    return omitsPrice(statement) && earlier.length === 0 ? askForAmount(statement) : null;
  }
  if (amount === 'unclear' || !isStorableAmount(amount)) {
    const isAboutMoney = listSpans(statement).some(
      (span) => hasCategory(span) || hasMarker(span, 'spend'),
    );
    return isAboutMoney ? askForAmount(statement) : null;
  }
  const transfer = buildTransfer(statement, amount, context);
  if (transfer) {
    return transfer;
  }
  const fields = describePayment(statement, amount, context);
  // Another price, a decimal or a recipient shows that a terse log is about money.
  const isListItem =
    isTerseLog(statement) &&
    (previous !== undefined ||
      statement.head.sentence.spans.filter(isAmount).length > 1 ||
      (!Number.isInteger(amount.value) && amount.span === statement.head.spans.at(-1)) ||
      fields.category !== undefined);
  if (!isListItem && !isPrice(statement, amount, fields)) {
    return isTerseLog(statement) ? askForAmount(statement) : null;
  }
  const category =
    previous?.type === fields.type
      ? inferListCategory(statement, fields, previous)
      : fields.category;
  return { operation: 'create_transaction', ...fields, category, date: statement.date };
}

export function describePayment(
  statement: Statement,
  amount: SelectedAmount,
  context: InterpreterContext,
): PaymentFields {
  const spans = listSpans(statement);
  const userSpan = spans.find((span) => span.userCategory);
  const userCategory = userSpan?.userCategory;
  const isUserIncome =
    isIncomeKey(userCategory) ||
    context.customCategories.some(({ id, type }) => id === userCategory && type === 'income');
  const incomeCategory = classifyIncome(statement, amount) ?? undefined;
  const isIncome =
    incomeCategory !== undefined || (isUserIncome && !containsMarker(spans, 'spend'));
  const choice = selectExpenseCategory(statement.clauses);
  const builtInCategory = isIncome ? incomeCategory : refineCategory(choice, spans);
  const incomeSpan = isIncome
    ? spans.find((span) => isIncomeKey(span.category) && !isVerb(span))
    : undefined;
  const anchor = userSpan ?? incomeSpan ?? choice?.span;
  const clause = statement.clauses.find((candidate) => anchor && candidate.spans.includes(anchor));
  return {
    type: isIncome ? 'income' : 'expense',
    ...formatAmount(amount),
    category:
      userCategory !== undefined && isUserIncome === isIncome ? userCategory : builtInCategory,
    accountId: listAccountMentions(spans, context).find(({ id }) => id)?.id,
    note: composeNote(clause ?? statement.head, anchor),
  };
}

/** An amount is a payment only beside a purchase, a verb of paying, or a currency and no other verb. */
function isPrice(
  statement: Statement,
  { clause, span, isExplicit }: SelectedAmount,
  fields: PaymentFields,
): boolean {
  const { spans } = clause;
  const index = spans.indexOf(span);
  if (
    containsMarker(spans, 'spend', 'cost', 'charge', 'share', 'tip') ||
    (fields.type === 'income' && !containsMarker(spans, 'symptom', 'label'))
  ) {
    return true;
  }
  const isExchange =
    hasMarker(spans[index - 1], 'for') ||
    (isExplicit && hasMarker(spans[index + 1], 'on', 'for')) ||
    hasMarker(span, 'dative');
  const isPayment =
    containsMarker(spans, 'give') ||
    (containsMarker(spans, 'obtain') && (isExchange || isExplicit)) ||
    (!spans.some(isContentWord) && containsMarker(statement.head.spans, 'spend', 'buy', 'give'));
  if (isExplicit) {
    const isNarrated =
      spans.some((other) => isContentWord(other) && isVerb(other)) ||
      containsMarker(spans, 'present');
    return fields.category !== undefined || isPayment || isExchange || !isNarrated;
  }
  const isAboutSomethingElse = spans.some(
    (other) =>
      (other.activityKey !== undefined && isVerb(other)) ||
      hasMarker(other, 'sleep', 'feel', 'symptom'),
  );
  const namesPurchase = spans.some(
    (other) => isSpecificPurchase(other) && !isVerb(other) && !other.activityKey,
  );
  return (
    namesPurchase ||
    (!isAboutSomethingElse && (isPayment || listSpans(statement).some(hasCategory)))
  );
}

/** "Zorblax 40" is probably a purchase, but nothing says so. */
function isTerseLog({ head: { spans } }: Statement): boolean {
  const words = spans.filter(isContentWord);
  const isNoun = words.every(
    (span) =>
      !span.isKnown ||
      hasMarker(span, 'generic', 'child') ||
      (span.markers.size === 0 && span.activityKey === undefined),
  );
  return (
    words.length > 0 && spans.length <= 5 && isNoun && !spans.some(isVerb) && spans.some(isAmount)
  );
}

function inferListCategory(
  { head: { spans } }: Statement,
  { category }: PaymentFields,
  previous: Transaction,
): string | undefined {
  const previousKey = getTopLevelKey(previous.category ?? '');
  const words = spans.filter((span) => isContentWord(span) && !isVerb(span));
  // Among bills, "water" is the utility and "gas" is not fuel.
  if (
    previousKey === 'bills' &&
    words.length === 1 &&
    /^(?:water|su|gas)$/.test(words[0]?.stem ?? '')
  ) {
    return 'utilities';
  }
  if (
    category !== undefined &&
    !(category === 'entertainment' && words.every((span) => hasMarker(span, 'generic')))
  ) {
    return category;
  }
  // "Taxi 19, and 21 coming home" names no second thing.
  const namesNewThing = words.some((span) => !span.isKnown || isPerson(span));
  return !namesNewThing || INHERITED_CATEGORIES.has(previousKey) ? previous.category : category;
}

function omitsPrice(statement: Statement): boolean {
  const { spans } = statement.head;
  return (
    statement.clauses.every((clause) => clause.modality === 'actual') &&
    !containsReading(listSpans(statement), 'amount', 'quantity') &&
    spans.some((span) => hasMarker(span, 'spend') && hasMarker(span, 'past')) &&
    spans.some(hasCategory)
  );
}

function askForAmount({ head }: Statement): Operation {
  return { operation: 'ask_for_detail', detail: 'amount', subject: composeNote(head) };
}
