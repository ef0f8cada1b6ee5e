import type { Account, Transaction } from '@/lib/database/schema';
import type { Money } from '@/lib/money/money';

interface DisplayedAmounts {
  /** Negative for money that left. A transfer is neither, unless it is seen from one account. */
  primary: Money;
  isIncoming: boolean;
  /** The same payment in its other currency, if it has one. */
  secondary: Money | null;
}

/** With `viewedAccountId`, the primary amount is what that account moved by. */
export function getDisplayedAmounts(
  transaction: Transaction,
  accounts: readonly Account[],
  viewedAccountId?: string,
): DisplayedAmounts {
  const { type, accountId, toAccountId } = transaction;
  const getMoney = (amountMinor: number, id: string | null): Money => ({
    amountMinor,
    currency: accounts.find((account) => account.id === id)?.currency ?? transaction.currency,
  });
  const accountMoney = getMoney(transaction.accountAmountMinor, accountId);
  const counterpart =
    type === 'transfer'
      ? getMoney(transaction.toAmountMinor ?? transaction.amountMinor, toAccountId)
      : { amountMinor: transaction.amountMinor, currency: transaction.currency };

  const isReceivedTransfer = toAccountId === viewedAccountId;
  const isOutgoing = type === 'expense' || (type === 'transfer' && accountId === viewedAccountId);
  const [primary, secondary] = isReceivedTransfer
    ? [counterpart, accountMoney]
    : [accountMoney, counterpart];
  return {
    primary: { ...primary, amountMinor: isOutgoing ? -primary.amountMinor : primary.amountMinor },
    isIncoming: type === 'income' || isReceivedTransfer,
    secondary: secondary.currency === primary.currency ? null : secondary,
  };
}
