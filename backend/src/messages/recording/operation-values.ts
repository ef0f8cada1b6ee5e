import { getOtherCategoryId } from '../../categories/built-in-categories.js';
import type { CategoryType } from '../../common/enums.js';
import { dateSchema } from '../../common/field-schemas.js';
import {
  convertToMinorUnits,
  isCurrencyCode,
  MAX_AMOUNT_MINOR,
  type Money,
} from '../../common/money.js';
import type { Category } from '../../ledger/category-tree.js';

const MAX_QUANTITY = 1_000_000;

export type RejectionReason =
  | 'amountOutOfRange'
  | 'tooManyDecimals'
  | 'unknownCurrency'
  | 'invalidDate'
  | 'invalidQuantity'
  | 'rateUnavailable'
  | 'sameAccount'
  | 'recordMissing'
  | 'tooManyRecords';

/** Skips one operation and explains why in the reply. Throw it before the operation writes a row. */
export class RejectedOperationError extends Error {
  constructor(readonly reason: RejectionReason) {
    super(`the operation was rejected with reason ${reason}`);
  }
}

export function validateAmountMinor(amountMinor: number): number {
  if (amountMinor <= 0 || amountMinor > MAX_AMOUNT_MINOR) {
    throw new RejectedOperationError('amountOutOfRange');
  }
  return amountMinor;
}

export function parseMoney(amount: string, currency: string): Money {
  if (!isCurrencyCode(currency)) {
    throw new RejectedOperationError('unknownCurrency');
  }
  const amountMinor = convertToMinorUnits(amount, currency);
  if (amountMinor === null) {
    throw new RejectedOperationError('tooManyDecimals');
  }
  return { amountMinor: validateAmountMinor(amountMinor), currency };
}

/** The bounds leave room for time-zone offsets and next occurrences within those of `dateSchema`. */
export function validateDate(date: string): string {
  if (!dateSchema.safeParse(date).success || date < '1901' || date >= '2990') {
    throw new RejectedOperationError('invalidDate');
  }
  return date;
}

export function validateQuantity(quantity: number, maximum = MAX_QUANTITY): number {
  if (quantity <= 0 || quantity > maximum) {
    throw new RejectedOperationError('invalidQuantity');
  }
  return quantity;
}

/** `reference` is a built-in key or a custom category's id. */
export function findCategory(
  categories: Map<string, Category>,
  reference: string | undefined,
): Category | undefined {
  return [...categories.values()].find(
    (category) => ('key' in category ? category.key : category.id) === reference,
  );
}

/** Falls back to "Other" when `reference` is missing, unknown or of the opposite type. */
export function resolveCategoryId(
  categories: Map<string, Category>,
  reference: string | undefined,
  type: CategoryType,
): string {
  const category = findCategory(categories, reference);
  return category?.type === type ? category.id : getOtherCategoryId(type);
}
