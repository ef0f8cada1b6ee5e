import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useToday } from '@/hooks/use-local-clock';
import { getPresetPeriod, PRESET_UNITS, type StatsPeriod } from '@/lib/stats/stats-period';

import { RangeSheet } from './range-sheet';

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
        <RangeSheet
          initialRange={period}
          onClose={() => setIsRangeOpen(false)}
          onSubmit={(range) => {
            setIsRangeOpen(false);
            onChange({ unit: 'custom', ...range });
          }}
        />
      )}
    </>
  );
}
