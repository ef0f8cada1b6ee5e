import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/gradient-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDate } from '@/lib/dates/format-date';
import { REPORT_CARD_APPEARANCES } from '@/lib/insights/report-cards';

/** In drawing order, so the last is on top. */
const FANNED_CARD_KINDS = ['places', 'people', 'mostActiveDay'] as const;

interface ReportBannerProps {
  month: string;
  hasAllCards: boolean;
}

export function ReportBanner({ month, hasAllCards }: ReportBannerProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const locale = useLocale();
  const styles = useStyles();
  const title = t('banner.title', { month: formatDate(month, locale, 'month') });

  return (
    <Touchable
      label={`${t('report.title')}, ${title}`}
      onPress={() => navigation.navigate('MonthlyReport', { month })}
    >
      <GradientCard gradient="spending" style={styles.banner}>
        <View style={styles.texts}>
          <Text variant="small" weight="medium" tone="onGradientSecondary">
            {t('report.title')}
          </Text>
          <Text variant="section" tone="onGradient">
            {title}
          </Text>
          <View style={styles.action}>
            <Text variant="small" weight="semibold" tone="onGradient" style={styles.actionLabel}>
              {t(hasAllCards ? 'banner.allCards' : 'banner.spendingCard')}
            </Text>
            <Icon name="arrow-forward" size={16} tone="onGradient" />
          </View>
        </View>
        <View style={styles.fan}>
          {FANNED_CARD_KINDS.map((kind) => (
            <GradientCard
              key={kind}
              gradient={REPORT_CARD_APPEARANCES[kind].gradient}
              style={[styles.fannedCard, styles[kind]]}
            >
              <Icon name={REPORT_CARD_APPEARANCES[kind].icon} size={24} tone="onGradient" />
            </GradientCard>
          ))}
        </View>
      </GradientCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 120 },
  texts: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, marginTop: spacing.sm },
  actionLabel: { flexShrink: 1 },
  fan: { width: 136, height: 80 },
  fannedCard: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 68,
    padding: 0,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.onGradientSecondary,
  },
  places: { left: 0, top: 10, transform: [{ rotate: '-12deg' }] },
  people: { right: 0, top: 10, transform: [{ rotate: '12deg' }] },
  mostActiveDay: { left: 41, top: 0 },
}));
