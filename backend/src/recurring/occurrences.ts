import { createHash } from 'node:crypto';
import { MAX_AMOUNT_MINOR } from '../common/money.js';
import type { RateTable } from '../ledger/rates.js';
import type { Row } from '../sync/sync-tables.js';
import { getNextOccurrence } from './schedule.js';

/** Bounds the memory of one run when `nextDate` lies decades back. The next run continues. */
const MAX_OCCURRENCE_COUNT = 500;

export interface DuePayment {
  payment: Row<'recurringPayments'>;
  accountCurrency: string;
  /** The user's local date. */
  today: string;
}

/** A version 5 UUID of `date` in the namespace `paymentId`, so an occurrence has only one id. */
function getOccurrenceId(paymentId: string, date: string): string {
  const hash = createHash('sha1')
    .update(paymentId.replaceAll('-', ''), 'hex')
    .update(date)
    .digest();
  hash.writeUInt8((hash.readUInt8(6) & 0x0f) | 0x50, 6);
  hash.writeUInt8((hash.readUInt8(8) & 0x3f) | 0x80, 8);
  return hash.toString('hex', 0, 16).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Stops at an occurrence that `rates` cannot convert, which therefore stays due. */
export function buildOccurrences(
  { payment, accountCurrency, today }: DuePayment,
  rates: RateTable,
  now: Date,
): { transactions: Row<'transactions'>[]; nextDate: string } {
  const transactions: Row<'transactions'>[] = [];
  let date = payment.nextDate;
  while (date <= today && transactions.length < MAX_OCCURRENCE_COUNT) {
    const convertedMinor = rates.convertMoney(payment, accountCurrency, date);
    if (convertedMinor === null || convertedMinor > MAX_AMOUNT_MINOR) {
      break;
    }
    transactions.push({
      id: getOccurrenceId(payment.id, date),
      userId: payment.userId,
      version: 0,
      type: payment.type,
      amountMinor: payment.amountMinor,
      currency: payment.currency,
      accountId: payment.accountId,
      accountAmountMinor: Math.max(convertedMinor, 1),
      toAccountId: payment.toAccountId,
      toAmountMinor: payment.toAmountMinor,
      rate: null,
      categoryId: payment.categoryId,
      date,
      note: payment.name,
      source: 'recurring',
      recurringId: payment.id,
      entryId: null,
      sourceMessageId: null,
      createdAt: now,
    });
    date = getNextOccurrence(date, payment);
  }
  return { transactions, nextDate: date };
}
