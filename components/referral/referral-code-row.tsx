import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import { translateError } from '@/lib/i18n/translate-error';

export function ReferralCodeRow({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('subscription');
  const { files } = useServices();
  const showToast = useToast();
  const styles = useStyles();

  function showError(error: unknown): void {
    showToast({ variant: 'error', message: translateError(error) });
  }

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast({ message: t('referral.copied') });
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={t('referral.copy', { code })}
        onPress={() => copyCode().catch(showError)}
        style={styles.code}
      >
        <Text variant="button" style={styles.codeText}>
          {code}
        </Text>
        <Icon name="content-copy" size={18} tone="accent" />
      </Touchable>
      <Button
        size="medium"
        label={t('referral.invite')}
        onPress={() => files.shareText(t('referral.invitation', { code })).catch(showError)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  code: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  codeText: { letterSpacing: 2 },
}));
