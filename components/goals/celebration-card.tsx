import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/ui/gradient-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Goal } from '@/lib/database/schema';

export function CelebrationCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('goals');
  const { colors } = useTheme();

  return (
    <GradientCard gradient="places">
      <View accessible role="alert" style={styles.row}>
        <Icon name="emoji-events" size={44} color={colors.onGradient} />
        <View style={styles.texts}>
          <Text variant="section" color={colors.onGradient}>
            {t('celebration.title')}
          </Text>
          <Text color={colors.onGradientSecondary}>
            {t(`celebration.${goal.direction}.${goal.period}`)}
          </Text>
        </View>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
