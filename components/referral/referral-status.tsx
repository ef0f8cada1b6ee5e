import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import type { ApiSchemas } from '@/lib/api/api-client';

/** What the user's invitations have earned, and the state of their own redemption. */
export function ReferralStatus({ referral }: { referral: ApiSchemas['Referral'] }): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const { status, invitedCount, rewardedCount } = referral;
  const counts = [
    t('referral.invitedCount', { count: invitedCount }),
    t('referral.rewardedCount', { count: rewardedCount }),
  ];

  return (
    <>
      {invitedCount > 0 && <Badge hue="income" icon="people" label={counts.join(' · ')} />}
      {(status === 'pending' || status === 'rewarded') && (
        <Text variant="small" tone="secondary">
          {t(`referral.${status}`)}
        </Text>
      )}
      {status === 'eligible' && (
        <Touchable
          label={`${t('referral.prompt')} ${t('referral.redeemIt')}`}
          onPress={() => navigation.navigate('RedeemReferral')}
          style={styles.redeemLink}
        >
          <Text variant="small" tone="secondary">
            {t('referral.prompt')}{' '}
            <Text variant="small" tone="accent" weight="semibold">
              {t('referral.redeemIt')}
            </Text>
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  redeemLink: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
