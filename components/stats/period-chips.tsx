import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DateRangeSheet } from '@/components/ui/date-range-sheet';
import { useToday } from '@/hooks/use-local-clock';
import { getPresetPeriod, PRESET_UNITS, type StatsPeriod } from '@/lib/stats/stats-period';

interface PeriodChipsProps {
  period: StatsPeriod;
  onChange: (period: StatsPeriod) => void;
}

export function PeriodChips({ period, onChange }: PeriodChipsProps): ReactElement {
  const { t } = useTranslation('stats');
  const today = useToday();
  const [isRangeOpen, setIsRangeOpen] = useState(false);

  return (
    <>
      <ChipRow>
        {PRESET_UNITS.map((unit) => (
          <Chip
            key={unit}
            label={t(`units.${unit}`)}
            selected={period.unit === unit}
            onPress={() => onChange(getPresetPeriod(unit, today))}
          />
        ))}
        <Chip
          icon="date-range"
          label={t('units.custom')}
          selected={period.unit === 'custom'}
          onPress={() => setIsRangeOpen(true)}
        />
      </ChipRow>
      {isRangeOpen && (
        <DateRangeSheet
          range={period}
          onChange={({ from, to }) => onChange({ unit: 'custom', from, to })}
          onClose={() => setIsRangeOpen(false)}
        />
      )}
    </>
  );
}
