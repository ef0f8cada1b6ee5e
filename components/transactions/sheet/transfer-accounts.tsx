import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountPicker } from '@/components/accounts/account-picker';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { createThemedStyles } from '@/hooks/use-theme';
import { ACCOUNT_KIND_APPEARANCE } from '@/lib/accounts/account-kinds';
import type { Account } from '@/lib/database/schema';
import type { TransactionFormValues } from '@/lib/transactions/transaction-form';

import type { EditValues } from './use-transaction-form';

type AccountFieldName = 'accountId' | 'toAccountId';

interface TransferAccountsProps {
  values: TransactionFormValues;
  accounts: readonly Account[];
  error?: string;
  editValues: EditValues;
}

const LABEL_KEYS = { accountId: 'sheet.from', toAccountId: 'sheet.to' } as const;

export function TransferAccounts({
  values,
  accounts,
  error,
  editValues,
}: TransferAccountsProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common', 'accounts']);
  const navigation = useNavigation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const [openField, setOpenField] = useState<AccountFieldName | null>(null);
  const { accountId, toAccountId } = values;
  const hasDestination = accounts.some(({ id, archived }) => !archived && id !== accountId);

  function renderAccount(field: AccountFieldName): ReactElement {
    const account = accounts.find(({ id }) => id === values[field]);
    const label = t(LABEL_KEYS[field]);
    const name = account?.name ?? t(hasDestination ? 'common:choose' : 'accounts:add');
    const appearance = account
      ? ACCOUNT_KIND_APPEARANCE[account.kind]
      : ({ icon: 'add', hue: 'slate' } as const);
    return (
      <Touchable
        label={`${label}, ${name}`}
        onPress={() =>
          account || hasDestination ? setOpenField(field) : navigation.navigate('AccountForm')
        }
        style={[styles.account, !isCompact && styles.tallAccount]}
      >
        {!isCompact && <IconTile {...appearance} />}
        <View style={styles.texts}>
          <Text variant="label" tone="secondary" align="center">
            {label}
          </Text>
          <Text weight="semibold" align="center" numberOfLines={isCompact ? 1 : 2}>
            {name}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <Card padded={false} style={[styles.card, Boolean(error) && styles.invalid]}>
        {renderAccount('accountId')}
        <IconButton
          icon="swap-horiz"
          variant="neutral"
          tone="accent"
          label={t('sheet.swap')}
          disabled={toAccountId === null}
          onPress={() =>
            editValues({ accountId: toAccountId ?? accountId, toAccountId: accountId })
          }
        />
        {renderAccount('toAccountId')}
      </Card>
      {error ? <FieldError message={error} /> : null}
      {openField && (
        <AccountPicker
          visible
          title={t(LABEL_KEYS[openField])}
          value={values[openField]}
          onChange={({ id }) => editValues({ [openField]: id })}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  invalid: { borderColor: colors.danger },
  account: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  tallAccount: { paddingVertical: spacing.lg },
  texts: { alignSelf: 'stretch' },
}));
