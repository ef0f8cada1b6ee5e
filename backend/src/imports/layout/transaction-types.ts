import type { AccountKind, CategoryType } from '../../common/enums.js';
import { normalizeMerchant } from '../../common/text.js';
import { getHorizontalGap } from '../box.js';
import { CREDIT_COLUMN_TITLES } from './bank-vocabulary.js';
import type { AmountSegment, AmountSign, Page, Segment } from './segment.js';

/** What the signs and colours of one screenshot mean. */
export interface SignConvention {
  minusType: CategoryType;
  unsignedType: CategoryType;
  /** False when every amount has the same colour, which is then the app's text colour. */
  usesColor: boolean;
  /** True when the page writes both signs, so that an amount without one was misread. */
  requiresSign: boolean;
  creditColumnTitle: Segment | null;
}

function findCreditColumnTitle(amounts: AmountSegment[], page: Page): Segment | null {
  const title = page.segments.find(
    ({ text, box }) =>
      box.left > page.width / 2 &&
      CREDIT_COLUMN_TITLES.has(normalizeMerchant(text)) &&
      amounts.every((amount) => amount.box.top > box.bottom) &&
      amounts.some((amount) => getHorizontalGap(amount.box, box) > 0),
  );
  return title ?? null;
}

export function detectSignConvention(
  amounts: AmountSegment[],
  page: Page,
  accountKind: AccountKind,
): SignConvention {
  const listBySign = (sign: AmountSign): AmountSegment[] =>
    amounts.filter(({ amount }) => amount.sign === sign);
  const negatives = listBySign('minus');
  const hasPlus = listBySign('plus').length > 0;
  const usesColor = amounts.length < 3 || new Set(amounts.map(({ color }) => color)).size > 1;
  // A credit card lists purchases without a sign, and payments and refunds as negative.
  const isCardStatement =
    !hasPlus &&
    negatives.every(({ color }) => color !== 'red') &&
    ((usesColor && negatives.some(({ color }) => color === 'green')) ||
      (accountKind === 'card' && listBySign('none').length >= negatives.length));
  const marksIncome = hasPlus || (usesColor && amounts.some(({ color }) => color === 'green'));
  const marksExpenses = negatives.length > 0 || amounts.some(({ color }) => color === 'red');
  return {
    minusType: isCardStatement ? 'income' : 'expense',
    unsignedType: marksExpenses && !marksIncome && !isCardStatement ? 'income' : 'expense',
    usesColor,
    requiresSign: hasPlus && negatives.length > 0,
    creditColumnTitle: findCreditColumnTitle(amounts, page),
  };
}

export function classifyAmount(
  { amount, color, box }: AmountSegment,
  convention: SignConvention,
): CategoryType {
  if (amount.sign !== 'none') {
    return amount.sign === 'plus' ? 'income' : convention.minusType;
  }
  if (convention.creditColumnTitle) {
    return getHorizontalGap(box, convention.creditColumnTitle.box) < 0 ? 'income' : 'expense';
  }
  if (color === 'red') {
    return 'expense';
  }
  return color === 'green' && convention.usesColor ? 'income' : convention.unsignedType;
}
