import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GradientCard } from '@/components/ui/gradient-card';
import { Logo } from '@/components/ui/logo';
import { MaxTextScaleContext, Text } from '@/components/ui/text';
import { lightTheme, radii, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { ThemeContext } from '@/hooks/use-theme';
import { formatDate } from '@/lib/dates/format-date';
import type { MonthlyReport } from '@/lib/insights/insight-types';
import {
  isCardLocked,
  REPORT_CARD_APPEARANCES,
  REPORT_CARD_KINDS,
  type ReportCardKind,
} from '@/lib/insights/report-cards';
import { capitalize } from '@/lib/text/capitalize';

import { ActiveDayContent } from './active-day-content';
import { CardMessage } from './card-parts';
import { PeopleContent, PlacesContent } from './ranking-content';
import { SpendingContent } from './spending-content';

export const REPORT_CARD_MIN_HEIGHT = 424;
const MAX_TEXT_SCALE = 1.2;

interface CardContentProps {
  report: MonthlyReport;
  kind: ReportCardKind;
  hidesAmounts: boolean;
}

interface ReportCardProps extends CardContentProps {
  /** Numbers the card, as in "1 of 4". */
  showsPosition?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Always in the light theme, so that a shared card looks the same from any phone. */
export function ReportCard({ showsPosition, style, ...content }: ReportCardProps): ReactElement {
  const { t } = useTranslation(['insights', 'common']);
  const locale = useLocale();
  const { report, kind } = content;

  return (
    <ThemeContext value={lightTheme}>
      <MaxTextScaleContext value={MAX_TEXT_SCALE}>
        <GradientCard
          decorated
          gradient={REPORT_CARD_APPEARANCES[kind].gradient}
          style={[styles.card, style]}
        >
          <Text variant="small" weight="semibold" tone="onGradient">
            {capitalize(formatDate(report.month, locale, 'monthYear'), locale)}
          </Text>
          <View style={styles.content}>
            <CardContent {...content} />
          </View>
          <View style={styles.footer}>
            <Logo size={26} />
            <Text variant="heading" weight="bold" tone="onGradient" style={styles.appName}>
              {t('common:appName')}
            </Text>
            {showsPosition && (
              <Text variant="label" weight="medium" tone="onGradientSecondary">
                {t('report.position', {
                  position: REPORT_CARD_KINDS.indexOf(kind) + 1,
                  total: REPORT_CARD_KINDS.length,
                })}
              </Text>
            )}
          </View>
        </GradientCard>
      </MaxTextScaleContext>
    </ThemeContext>
  );
}

function CardContent({ report, kind, hidesAmounts }: CardContentProps): ReactElement {
  const { t } = useTranslation('insights');
  const { spending, places, mostActiveDay, people } = report.cards;

  if (kind === 'spending' && spending.spentMinor > 0) {
    return <SpendingContent report={report} hidesAmounts={hidesAmounts} />;
  }
  if (kind === 'places' && places?.itemCount) {
    return <PlacesContent card={places} />;
  }
  if (kind === 'mostActiveDay' && mostActiveDay?.day) {
    return <ActiveDayContent day={mostActiveDay.day} loggedDays={mostActiveDay.loggedDays} />;
  }
  if (kind === 'people' && people?.itemCount) {
    return <PeopleContent card={people} />;
  }
  if (kind !== 'spending' && isCardLocked(report, kind)) {
    return (
      <CardMessage
        icon="lock"
        title={t(`cards.${kind}.locked`)}
        message={t('cards.lockedMessage')}
      />
    );
  }
  return (
    <CardMessage
      icon={REPORT_CARD_APPEARANCES[kind].icon}
      title={t(`cards.${kind}.empty.title`)}
      message={t(`cards.${kind}.empty.message`)}
    />
  );
}

const styles = StyleSheet.create({
  card: { minHeight: REPORT_CARD_MIN_HEIGHT, padding: spacing.xxl, borderRadius: radii.sheet },
  content: { flexGrow: 1, paddingVertical: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  appName: { flex: 1 },
});
