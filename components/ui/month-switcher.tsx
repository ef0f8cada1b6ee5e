import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { shiftMonth } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format-date';
import { capitalize } from '@/lib/text/capitalize';

import { IconButton } from './icon-button';
import { Text } from './text';

interface MonthSwitcherProps {
  /** `YYYY-MM` */
  month: string;
  onChange: (month: string) => void;
  minimumMonth?: string;
  maximumMonth?: string;
}

export function MonthSwitcher({
  month,
  onChange,
  minimumMonth,
  maximumMonth,
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('dates.previousMonth')}
        disabled={minimumMonth !== undefined && month <= minimumMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text role="heading" aria-live="polite" variant="button" align="center" style={styles.title}>
        {capitalize(formatDate(month, locale, 'monthYear'), locale)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('dates.nextMonth')}
        disabled={maximumMonth !== undefined && month >= maximumMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
