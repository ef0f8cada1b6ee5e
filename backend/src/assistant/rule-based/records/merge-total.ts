import { MoneyDecimal } from '../../../common/money.js';
import type { Statement } from '../clauses/group-statements.js';
import type { Transaction } from './build-transaction.js';
import { getTopLevelKey } from './category-keys.js';
import { listAmounts } from './select-amount.js';

/**
 * "Flight 134 + bag 45, total 179" is one purchase. When `statement` closes such a sum, the first of
 * `parts` takes the total. Returns the parts that it replaces.
 */
export function mergeIntoTotal(statement: Statement, parts: readonly Transaction[]): Transaction[] {
  const total = statement.clauses.flatMap(listAmounts).find(({ role }) => role === 'total');
  const [first, ...others] = parts;
  if (total === undefined || first === undefined || others.length === 0) {
    return [];
  }
  const sum = MoneyDecimal.sum(...parts.map(({ amount }) => amount));
  const categoryCount = new Set(parts.map(({ category }) => getTopLevelKey(category ?? ''))).size;
  const isOnePurchase = categoryCount === 1 || statement.head.separator.includes('+');
  if (!isOnePurchase || !sum.equals(total.value)) {
    return [];
  }
  first.amount = sum.toFixed();
  return others;
}
