import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/lib/dates/calendar';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { DateField } from './date-field';

interface DateRangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  /** Also called before `onChange`. */
  onClose: () => void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState(range.from);
  const [to, setTo] = useState(range.to);
  const isReversed = to < from;

  function applyRange(): void {
    onClose();
    onChange({ from, to });
  }

  return (
    <BottomSheet
      visible
      title={t('dateRange.title')}
      onClose={onClose}
      footer={<Button label={t('dateRange.apply')} disabled={isReversed} onPress={applyRange} />}
    >
      <DateField label={t('dateRange.from')} value={from} onChange={setFrom} />
      <DateField
        label={t('dateRange.to')}
        value={to}
        onChange={setTo}
        error={isReversed ? t('dateRange.reversed') : undefined}
      />
    </BottomSheet>
  );
}
