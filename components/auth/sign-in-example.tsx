import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const RECORDS = [
  { icon: 'directions-run', hue: 'teal', title: 'example.distance', kind: 'example.activity' },
  { icon: 'people', hue: 'purple', title: 'example.person', kind: 'example.social' },
  { icon: 'restaurant', hue: 'orange', title: 'example.amount', kind: 'example.category' },
] as const;

/** An illustration of one message and the records that it becomes. */
export function SignInExample(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.example}>
      <View style={styles.bubble}>
        <Text tone="onPrimary">{t('example.message')}</Text>
      </View>
      <View style={styles.records}>
        {RECORDS.map(({ icon, hue, title, kind }) => (
          <Card key={icon} padded={false} style={styles.record}>
            <IconTile icon={icon} hue={hue} />
            <View>
              <Text weight="semibold">{t(title)}</Text>
              <Text variant="label" tone="secondary">
                {t(kind)}
              </Text>
            </View>
          </Card>
        ))}
      </View>
      <Card padded={false} style={styles.goal}>
        <ProgressRing
          label={t('example.goal')}
          progress={0.6}
          hue="teal"
          size={sizes.tile}
          strokeWidth={6}
        />
        <View style={styles.goalTexts}>
          <Text weight="semibold">{t('example.goal')}</Text>
          <Text variant="label" tone="secondary">
            {t('example.goalHint')}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  example: { gap: spacing.md },
  bubble: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.bubble,
    borderBottomRightRadius: 6,
    backgroundColor: colors.bubble,
  },
  records: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  record: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xxs,
    paddingRight: spacing.sm,
  },
  goal: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: 10,
    paddingRight: spacing.lg,
  },
  goalTexts: { flexShrink: 1 },
}));
