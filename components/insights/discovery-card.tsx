import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/ui/gradient-card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Discovery } from '@/lib/insights/insight-types';

interface DiscoveryCardProps {
  discovery: Discovery;
  showsBars?: boolean;
}

export function DiscoveryCard({ discovery, showsBars = false }: DiscoveryCardProps): ReactElement {
  const { t } = useTranslation('insights');

  return (
    <GradientCard gradient="discovery" style={styles.card}>
      <View style={styles.row}>
        <Icon name="auto-awesome" size={16} tone="accent" />
        <Text variant="small" weight="semibold" tone="accent">
          {t('discovery')}
        </Text>
      </View>
      <Text weight="medium">{discovery.text}</Text>
      {showsBars && <DiscoveryBars bars={discovery.bars} />}
      <Text variant="label" tone="secondary">
        {discovery.evidence}
      </Text>
    </GradientCard>
  );
}

function DiscoveryBars({ bars }: Pick<Discovery, 'bars'>): ReactElement[] {
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map(({ value }) => value));

  return bars.map(({ label, value, valueLabel }, index) => (
    <View key={label} style={styles.bar}>
      <View style={styles.row}>
        <Text variant="small" style={styles.barLabel}>
          {label}
        </Text>
        <Text tabular variant="small" weight="semibold">
          {valueLabel}
        </Text>
      </View>
      <ProgressBar
        label={label}
        progress={value / maxValue}
        height={8}
        color={index === 0 ? colors.chart : colors.chartMuted}
        trackColor={colors.card}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { gap: spacing.xxs, paddingVertical: spacing.xxs },
  barLabel: { flex: 1 },
});
