import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { getWeekTitle } from '@/lib/insights/describe-week';
import type { WeekPreview } from '@/lib/insights/insight-types';
import { formatFigure } from '@/lib/insights/week-figures';
import { formatMoney } from '@/lib/money/format-money';

export function WeekRow({ week }: { week: WeekPreview }): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const figure = week.distanceKm > 0 ? 'distanceKm' : 'entryCount';

  return (
    <ListRow
      chevron
      title={getWeekTitle(week.period, locale, today)}
      subtitle={t('week.preview', {
        amount: formatMoney({ amountMinor: week.spentMinor, currency: week.currency }, locale),
        figure: formatFigure(figure, week[figure], locale),
      })}
      leading={<IconTile icon={week.period.to < today ? 'date-range' : 'today'} hue="blue" />}
      onPress={() => navigation.navigate('WeeklySummary', { weekStart: week.period.from })}
    />
  );
}
