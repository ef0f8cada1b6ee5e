import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { FormScreen } from '@/components/ui/form-screen';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { getVerticalHitSlop, Touchable } from '@/components/ui/touchable';
import { typography } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { describeExcludedAccounts, listExcludedAccounts } from '@/lib/accounts/converted-balances';
import { ACCOUNT_KINDS } from '@/lib/database/enums';
import { sumConvertedBalances, type AccountBalance, type Balances } from '@/lib/ledger/balances';
import { formatMoney } from '@/lib/money/format-money';

import { AccountRow } from './account-row';
import { BalanceHero } from './balance-hero';
import { RateSheet } from './rate-sheet';
import { useBalances } from './use-balances';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'categories']);
  const navigation = useNavigation();
  const { data: balances, isError, refetch } = useBalances();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <FormScreen
      title={t('title')}
      gap={0}
      action={<IconButton icon="more-vert" label={t('menu')} onPress={() => setIsMenuOpen(true)} />}
    >
      {balances && (
        <>
          <TotalHero balances={balances} />
          {ACCOUNT_KINDS.map((kind) => (
            <AccountGroup
              key={kind}
              showsTotal
              title={t(`groups.${kind}`)}
              accounts={balances.accounts.filter(
                (account) => account.kind === kind && !account.archived,
              )}
            />
          ))}
          <AccountGroup
            title={t('groups.archived')}
            accounts={balances.accounts.filter(({ archived }) => archived)}
          />
        </>
      )}
      {!balances && (isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />)}
      <OptionSheet
        variant="actions"
        visible={isMenuOpen}
        title={t('menu')}
        options={[
          { value: 'MainCurrency', label: t('mainCurrency'), icon: 'currency-exchange' },
          { value: 'Categories', label: t('categories:list.title'), icon: 'category' },
        ]}
        onSelect={(route) => navigation.navigate(route)}
        onClose={() => setIsMenuOpen(false)}
      />
    </FormScreen>
  );
}

function TotalHero({ balances }: { balances: Balances }): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { mainCurrency } = useSettings();
  const [rateCurrency, setRateCurrency] = useState<string | null>(null);
  const [excludedAccount] = listExcludedAccounts(balances);
  const exclusionNote = describeExcludedAccounts(balances);

  return (
    <BalanceHero
      caption={`${t('totalBalance')} · ${mainCurrency}`}
      balance={{ amountMinor: balances.totalMinor, currency: mainCurrency }}
      actions={[
        {
          label: t('transfer'),
          icon: 'swap-horiz',
          onPress: () => navigation.navigate('TransactionSheet', { type: 'transfer' }),
        },
        {
          label: t('addShort'),
          accessibilityLabel: t('add'),
          icon: 'add',
          onPress: () => navigation.navigate('AccountForm'),
        },
      ]}
    >
      {excludedAccount && (
        <Touchable
          label={`${exclusionNote}. ${t('rate.enter')}`}
          hitSlop={getVerticalHitSlop(typography.small.lineHeight)}
          onPress={() => setRateCurrency(excludedAccount.currency)}
        >
          <Text variant="small" tone="onGradientSecondary">
            {`${exclusionNote}. `}
            <Text variant="small" weight="semibold" tone="onGradient" style={styles.link}>
              {t('rate.enter')}
            </Text>
          </Text>
        </Touchable>
      )}
      {rateCurrency && <RateSheet currency={rateCurrency} onClose={() => setRateCurrency(null)} />}
    </BalanceHero>
  );
}

interface AccountGroupProps {
  title: string;
  accounts: readonly AccountBalance[];
  showsTotal?: boolean;
}

function AccountGroup({ title, accounts, showsTotal }: AccountGroupProps): ReactElement | null {
  const locale = useLocale();
  const { mainCurrency } = useSettings();

  if (accounts.length === 0) {
    return null;
  }
  const total = { amountMinor: sumConvertedBalances(accounts), currency: mainCurrency };
  const hasTotal = showsTotal && accounts.some(({ convertedMinor }) => convertedMinor !== null);
  return (
    <View>
      <SectionHeader title={title} value={hasTotal ? formatMoney(total, locale) : undefined} />
      <ListGroup>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
