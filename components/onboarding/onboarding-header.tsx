import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface OnboardingHeaderProps {
  stepIndex: number;
  stepCount: number;
}

export function OnboardingHeader({ stepIndex, stepCount }: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {stepIndex === 0 ? (
          <Logo size={28} />
        ) : (
          <IconButton
            icon="arrow-back"
            tone="default"
            label={t('common:actions.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
      <Text variant="small" weight="medium" tone="secondary" style={styles.count}>
        {t('progress', { step: stepIndex + 1, total: stepCount })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  leading: { width: sizes.row, alignItems: 'center' },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.inactive },
  reachedSegment: { backgroundColor: colors.primary },
  count: { marginLeft: spacing.sm },
}));
