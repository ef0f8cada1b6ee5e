import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowAmounts } from '@/components/ui/row-amounts';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { ACCOUNT_KIND_APPEARANCE } from '@/lib/accounts/account-kinds';
import { formatConvertedBalance } from '@/lib/accounts/converted-balances';
import { formatRate } from '@/lib/accounts/exchange-rates';
import type { AccountBalance } from '@/lib/ledger/balances';
import { formatMoney } from '@/lib/money/format-money';

import { useExchangeRate } from './use-exchange-rate';

export function AccountRow({ account }: { account: AccountBalance }): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const locale = useLocale();
  const { mainCurrency, defaultAccountId } = useSettings();
  const { id, name, kind, currency, archived, balanceMinor, convertedMinor } = account;
  const rate = useExchangeRate(currency, mainCurrency);
  const { icon, hue } = ACCOUNT_KIND_APPEARANCE[kind];
  const balance = formatMoney({ amountMinor: balanceMinor, currency }, locale);
  const convertedBalance = formatConvertedBalance(account, mainCurrency, locale);
  const missingRateLabel = convertedMinor === null ? t('rate.unavailable') : null;
  const currencyText =
    rate && currency !== mainCurrency ? formatRate(rate, currency, mainCurrency, locale) : currency;

  return (
    <ListRow
      title={name}
      subtitle={id === defaultAccountId ? `${currencyText} · ${t('default')}` : currencyText}
      label={[name, balance, convertedBalance, missingRateLabel].filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} hue={archived ? 'slate' : hue} />}
      amounts={
        <RowAmounts
          amount={balance}
          tone={archived ? 'secondary' : 'default'}
          detail={convertedBalance}
        >
          {missingRateLabel && <Badge hue="yellow" label={missingRateLabel} />}
        </RowAmounts>
      }
      onPress={() => navigation.navigate('Account', { accountId: id })}
    />
  );
}
