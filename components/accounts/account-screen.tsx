import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MONEY_TILES } from '@/components/transactions/money-tiles';
import { TransactionList } from '@/components/transactions/transaction-list';
import { AddButton } from '@/components/ui/add-button';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import { useSettings } from '@/hooks/use-settings';
import { formatConvertedBalance } from '@/lib/accounts/converted-balances';
import type { AccountBalance } from '@/lib/ledger/balances';

import { AccountLoader } from './account-loader';
import { AccountMenu } from './account-menu';
import { AccountRateRow } from './account-rate-row';
import { BalanceHero } from './balance-hero';
import { BalanceSheet } from './balance-sheet';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'transactions']);
  const navigation = useNavigation();
  const { accountId } = useRouteParams<'Account'>();

  return (
    <AccountLoader accountId={accountId}>
      {(account) => (
        <Screen>
          <Header title={account.name} action={<AccountMenu account={account} />} />
          <TransactionList
            filter={{ accountId }}
            header={<AccountSummary account={account} />}
            emptyState={
              <EmptyState
                tiles={MONEY_TILES}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            }
          />
          {!account.archived && (
            <AddButton
              accessibilityLabel={t('transactions:add')}
              onPress={() => navigation.navigate('TransactionSheet', { accountId })}
            />
          )}
        </Screen>
      )}
    </AccountLoader>
  );
}

function AccountSummary({ account }: { account: AccountBalance }): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const locale = useLocale();
  const { mainCurrency, defaultAccountId } = useSettings();
  const [isBalanceSheetOpen, setIsBalanceSheetOpen] = useState(false);
  const { id, kind, currency, archived, balanceMinor } = account;
  const convertedBalance = formatConvertedBalance(account, mainCurrency, locale);
  const captionParts = [t(`kinds.${kind}`), currency, id === defaultAccountId && t('default')];
  const restoration = useRecordWrite({
    write: (writer) => writer.update('accounts', id, { archived: false }),
    successMessage: t('archive.restored'),
  });

  return (
    <>
      <BalanceHero
        caption={captionParts.filter(Boolean).join(' · ')}
        balance={{ amountMinor: balanceMinor, currency }}
        actions={
          archived
            ? [{ label: t('archive.restore'), icon: 'unarchive', onPress: restoration.mutate }]
            : [
                {
                  label: t('transfer'),
                  icon: 'swap-horiz',
                  onPress: () =>
                    navigation.navigate('TransactionSheet', { type: 'transfer', accountId: id }),
                },
                {
                  label: t('balance.set'),
                  icon: 'edit',
                  onPress: () => setIsBalanceSheetOpen(true),
                },
              ]
        }
      >
        {convertedBalance && <Text tone="onGradientSecondary">{convertedBalance}</Text>}
      </BalanceHero>
      {archived && (
        <Banner icon="archive" title={t('archive.bannerTitle')} message={t('archive.banner')} />
      )}
      {currency !== mainCurrency && <AccountRateRow currency={currency} />}
      {isBalanceSheetOpen && (
        <BalanceSheet account={account} onClose={() => setIsBalanceSheetOpen(false)} />
      )}
    </>
  );
}
