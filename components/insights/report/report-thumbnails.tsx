import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/gradient-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDate } from '@/lib/dates/format-date';
import type { MonthlyReport } from '@/lib/insights/insight-types';
import {
  isCardLocked,
  REPORT_CARD_APPEARANCES,
  REPORT_CARD_KINDS,
  type ReportCardKind,
} from '@/lib/insights/report-cards';
import { formatMoney } from '@/lib/money/format-money';
import { getMinorDigits } from '@/lib/money/money';

const HIDDEN_AMOUNT = '•••';

interface ReportThumbnailsProps {
  /** Null while it loads. */
  report: MonthlyReport | null;
  selectedKind: ReportCardKind;
  hidesAmounts: boolean;
  onSelect: (index: number) => void;
}

export function ReportThumbnails({
  report,
  selectedKind,
  hidesAmounts,
  onSelect,
}: ReportThumbnailsProps): ReactElement {
  const { t } = useTranslation('insights');
  const locale = useLocale();
  const isCompact = useIsCompact();
  const styles = useStyles();

  function getFigure({ cards, currency }: MonthlyReport, kind: ReportCardKind): string {
    switch (kind) {
      case 'spending': {
        const minorPerUnit = 10 ** getMinorDigits(currency);
        const amountMinor = Math.round(cards.spending.spentMinor / minorPerUnit) * minorPerUnit;
        return hidesAmounts
          ? HIDDEN_AMOUNT
          : formatMoney({ amountMinor, currency }, locale, { trimsZeroDecimals: true });
      }
      case 'mostActiveDay': {
        const date = cards.mostActiveDay?.day?.date;
        return date ? formatDate(date, locale, 'dayMonth') : '';
      }
      default:
        return cards[kind]?.itemCount
          ? t(`cards.${kind}.thumbnail`, { count: cards[kind].itemCount })
          : '';
    }
  }

  return (
    <View role="tablist" style={styles.row}>
      {REPORT_CARD_KINDS.map((kind, index) => {
        const { icon, gradient } = REPORT_CARD_APPEARANCES[kind];
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-selected={isSelected}
            label={t(`cards.${kind}.name`)}
            onPress={() => onSelect(index)}
            style={styles.item}
          >
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
              <GradientCard
                gradient={gradient}
                style={[styles.thumbnail, isCompact && styles.compactThumbnail]}
              >
                <Icon name={icon} size={isCompact ? 16 : 20} tone="onGradient" />
                {report && isCardLocked(report, kind) ? (
                  <Icon name="lock" size={14} tone="onGradientSecondary" />
                ) : (
                  <Text
                    variant="label"
                    weight="semibold"
                    tone="onGradient"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1.2}
                  >
                    {report && getFigure(report, kind)}
                  </Text>
                )}
              </GradientCard>
            </View>
            {!isCompact && (
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'regular'}
                tone={isSelected ? 'accent' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {t(`cards.${kind}.name`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xxs },
  item: { flex: 1, gap: spacing.xxs },
  outline: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.transparent,
  },
  selectedOutline: { borderColor: colors.accent },
  thumbnail: {
    justifyContent: 'space-between',
    height: 72,
    padding: spacing.sm,
    paddingRight: 2,
    borderRadius: radii.tile,
  },
  // Short enough to show under a whole card.
  compactThumbnail: { height: 44, paddingVertical: spacing.xxs },
}));
