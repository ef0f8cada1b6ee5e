import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/gradient-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { ServerAccount } from '@/hooks/use-server-account';

interface UpgradePromptProps {
  account: ServerAccount;
  onKeepLogging: () => void;
}

export function UpgradePrompt({ account, onKeepLogging }: UpgradePromptProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();

  return (
    <GradientCard gradient="discovery" style={styles.card}>
      <Text role="heading" variant="heading">
        {t('quota.title', { count: account.usage.questionLimit })}
      </Text>
      <Text variant="small" tone="secondary">
        {t(`quota.${account.tier}`)}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('quota.keepLogging')}
          variant="text"
          size="medium"
          onPress={onKeepLogging}
          style={styles.action}
        />
        {account.tier === 'free' && (
          <Button
            label={t('quota.upgrade')}
            icon="workspace-premium"
            size="medium"
            onPress={() => navigation.navigate('Paywall')}
            style={styles.action}
          />
        )}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
