import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/gradient-card';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useServerAccount } from '@/hooks/use-server-account';
import { createThemedStyles } from '@/hooks/use-theme';

import { ReferralCodeRow } from './referral-code-row';
import { ReferralStatus } from './referral-status';

export function ReferralCard(): ReactElement {
  const { t } = useTranslation('subscription');
  const { data: account, error, refetch } = useServerAccount();
  const styles = useStyles();

  // A first entry, here or on a friend's phone, grants the reward without notice to this screen.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <GradientCard gradient="discovery" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.tile}>
          <Icon name="redeem" size={22} tone="onPrimary" />
        </View>
        <View style={styles.texts}>
          <Text role="heading" weight="semibold">
            {t('referral.title')}
          </Text>
          <Text variant="small" tone="secondary">
            {t('referral.subtitle')}
          </Text>
        </View>
      </View>
      {account && <ReferralCodeRow code={account.referral.code} />}
      {account && <ReferralStatus referral={account.referral} />}
      {!account && !error && <Skeleton height={sizes.touchTarget} radius={radii.control} />}
      {!account && error && (
        <Text variant="small" tone="secondary">
          {t('referral.offline')}
        </Text>
      )}
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
}));
