import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountField } from '@/components/accounts/account-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ScreenBody } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useServerAccount } from '@/hooks/use-server-account';
import { getErrorCode } from '@/lib/api/api-error';
import type { Account } from '@/lib/database/schema';
import { translateError, translateErrorCode } from '@/lib/i18n/translate-error';
import { countUsesLeft } from '@/lib/subscription/quota';

const TILES = [
  { icon: 'account-balance', hue: 'blue' },
  { icon: 'document-scanner', hue: 'orange' },
  { icon: 'auto-awesome', hue: 'purple' },
] as const;

const ERROR_TILES = [
  { icon: 'hide-image', hue: 'slate' },
  { icon: 'priority-high', hue: 'danger' },
] as const;

/** Sending the same image again cannot help with these. */
const IMAGE_ERROR_CODES = [
  'file_too_large',
  'image_too_large',
  'image_unreadable',
  'invalid_upload',
  'no_transactions_found',
];

interface ScreenshotPickerProps {
  account: Account | undefined;
  /** Why the last screenshot could not be read. */
  error: Error | null;
  onChangeAccount: (account: Account) => void;
  onPick: () => void;
  onRetry: () => void;
}

export function ScreenshotPicker({
  account,
  error,
  onChangeAccount,
  onPick,
  onRetry,
}: ScreenshotPickerProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const { data: serverAccount, error: loadError, refetch } = useServerAccount();

  if (!serverAccount) {
    return (
      <ScreenBody>
        {loadError ? (
          <ErrorState message={translateError(loadError)} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </ScreenBody>
    );
  }
  if (serverAccount.tier !== 'pro') {
    return (
      <ScreenBody>
        <EmptyState
          title={t('locked.title')}
          message={t('locked.message')}
          tiles={TILES}
          action={{
            label: t('locked.action'),
            icon: 'workspace-premium',
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      </ScreenBody>
    );
  }

  const remainingCount = countUsesLeft(serverAccount.usage, 'import', new Date());
  const canRetry = remainingCount > 0 && !IMAGE_ERROR_CODES.includes(getErrorCode(error));
  const footer =
    remainingCount === 0 ? (
      <Banner
        variant="warning"
        icon="schedule"
        title={translateErrorCode('import_limit_reached')}
      />
    ) : (
      <>
        <AccountField label={t('account')} value={account?.id} onChange={onChangeAccount} />
        <Button
          icon="add-photo-alternate"
          label={t(error ? 'pick.another' : 'pick.submit')}
          disabled={!account}
          onPress={onPick}
          style={styles.submit}
        />
        <Text variant="label" tone="secondary" align="center">
          {t('pick.remaining', { count: remainingCount })}
        </Text>
      </>
    );

  return (
    <ScreenBody footer={footer}>
      {error ? (
        <EmptyState
          title={t('pick.failed')}
          message={translateError(error)}
          tiles={ERROR_TILES}
          secondaryAction={
            canRetry
              ? { label: t('common:actions.retry'), icon: 'refresh', onPress: onRetry }
              : undefined
          }
        />
      ) : (
        <EmptyState title={t('pick.title')} message={t('pick.message')} tiles={TILES} />
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
