import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { RowAmounts } from '@/components/ui/row-amounts';
import { useLocale } from '@/hooks/use-locale';
import { TRANSFER_APPEARANCE } from '@/lib/accounts/account-kinds';
import type { CategoryCatalog } from '@/lib/categories/category-catalog';
import type { Account, Transaction } from '@/lib/database/schema';
import { formatMoney } from '@/lib/money/format-money';
import { getDisplayedAmounts } from '@/lib/transactions/displayed-amounts';

interface TransactionRowProps extends Partial<ListRowProps> {
  transaction: Transaction;
  /** From `useCategories` and `useAccounts`, which a list calls once for all its rows. */
  catalog: CategoryCatalog;
  accounts: readonly Account[];
  /** Omits this account's name, and signs a transfer as this account sees it. */
  viewedAccountId?: string;
}

/** Opens the edit sheet when pressed. */
export function TransactionRow({
  transaction,
  catalog,
  accounts,
  viewedAccountId,
  ...rowProps
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation('transactions');
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, type, note, accountId, toAccountId, categoryId } = transaction;
  const isTransfer = type === 'transfer';
  const { name, icon, hue } = isTransfer
    ? { ...TRANSFER_APPEARANCE, name: t('types.transfer') }
    : catalog.getCategory(categoryId);
  const accountNames = [accountId, toAccountId]
    .flatMap((listedId) => accounts.find((account) => account.id === listedId)?.name ?? [])
    .join(' → ');
  const title = note || name;
  const subtitle = isTransfer
    ? accountNames
    : [title !== name && name, !viewedAccountId && accountNames].filter(Boolean).join(' · ');
  const { primary, secondary, isIncoming } = getDisplayedAmounts(
    transaction,
    accounts,
    viewedAccountId,
  );
  const amount = formatMoney(primary, locale, { showsPlus: isIncoming });

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, amount].filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} hue={hue} />}
      amounts={
        <RowAmounts
          amount={amount}
          tone={isIncoming ? 'income' : 'default'}
          detail={secondary && formatMoney(secondary, locale)}
        />
      }
      onPress={() => navigation.navigate('TransactionSheet', { transactionId: id })}
      {...rowProps}
    />
  );
}
