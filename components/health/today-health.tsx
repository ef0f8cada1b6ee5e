import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { formatQuantity } from '@/lib/entries/format-quantity';
import { findHealthSample } from '@/lib/health/health-samples';
import { formatNumber } from '@/lib/money/format-money';

const MEASURES = [
  { name: 'steps', icon: 'directions-walk', hue: 'teal' },
  { name: 'sleepMinutes', icon: 'bedtime', hue: 'indigo' },
  { name: 'restingHr', icon: 'monitor-heart', hue: 'pink' },
  { name: 'activeKcal', icon: 'local-fire-department', hue: 'orange' },
] as const;

export function TodayHealth(): ReactElement {
  const { t } = useTranslation('settings');
  const locale = useLocale();
  const today = useToday();
  const { data: sample } = useLocalQuery(['healthSample', today], (database) =>
    findHealthSample(database, today),
  );
  const formatters = {
    steps: (value: number) => formatNumber(value, locale),
    sleepMinutes: (value: number) => formatQuantity(value, 'min', locale),
    restingHr: (value: number) => t('health.bpm', { value }),
    activeKcal: (value: number) => t('health.kcal', { value: formatNumber(value, locale) }),
  };

  return (
    <View style={styles.container}>
      <Text variant="small" weight="semibold" tone="secondary">
        {t('health.today')}
      </Text>
      <View style={styles.grid}>
        {MEASURES.map(({ name, icon, hue }) => {
          const value = sample?.[name] ?? null;
          return (
            <View key={name} accessible style={styles.measure}>
              <IconTile icon={icon} hue={hue} size={sizes.smallTile} round />
              <View style={styles.texts}>
                <Text weight="semibold" tabular>
                  {value === null ? '–' : formatters[name](value)}
                </Text>
                <Text variant="label" tone="secondary">
                  {t(`health.${name}`)}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  measure: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
