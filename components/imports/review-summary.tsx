import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPicker } from '@/components/accounts/account-picker';
import { Amount } from '@/components/ui/amount';
import { Chip } from '@/components/ui/chip';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { ACCOUNT_KIND_APPEARANCE } from '@/lib/accounts/account-kinds';
import type { Account } from '@/lib/database/schema';
import { getSignedAmount, listSelectedRows, type ImportReview } from '@/lib/imports/import-review';

import { ScreenshotCard } from './screenshot-card';

interface ReviewSummaryProps {
  review: ImportReview;
  onChangeAccount: (account: Account) => void;
}

export function ReviewSummary({ review, onChangeAccount }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation('imports');
  const [isPickingAccount, setIsPickingAccount] = useState(false);
  const [nextAccount, setNextAccount] = useState<Account | null>(null);
  const { account, imageUri, rows } = review;
  const selectedRows = listSelectedRows(review);
  const netMinor = selectedRows.reduce((sum, row) => sum + getSignedAmount(row), 0);
  const hasIncome = selectedRows.some(({ type }) => type === 'income');

  return (
    <ScreenshotCard imageUri={imageUri}>
      <Text variant="small" weight="medium" tone="secondary">
        {t('review.selection', { selectedCount: selectedRows.length, count: rows.length })}
      </Text>
      <Amount
        amountMinor={hasIncome ? netMinor : Math.abs(netMinor)}
        currency={account.currency}
        showsPlus={hasIncome}
        variant="number"
      />
      <Chip
        {...ACCOUNT_KIND_APPEARANCE[account.kind]}
        label={account.name}
        accessibilityLabel={`${t('account')}, ${account.name}`}
        trailingIcon="expand-more"
        onPress={() => setIsPickingAccount(true)}
      />
      <AccountPicker
        visible={isPickingAccount}
        title={t('account')}
        value={account.id}
        onChange={(chosenAccount) =>
          setNextAccount(chosenAccount.id === account.id ? null : chosenAccount)
        }
        onClose={() => setIsPickingAccount(false)}
      />
      {nextAccount && (
        <ConfirmSheet
          visible
          title={t('changeAccount.title', { name: nextAccount.name })}
          message={t('changeAccount.message')}
          confirmLabel={t('changeAccount.confirm')}
          onConfirm={() => {
            setNextAccount(null);
            onChangeAccount(nextAccount);
          }}
          onCancel={() => setNextAccount(null)}
        />
      )}
    </ScreenshotCard>
  );
}
