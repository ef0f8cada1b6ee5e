import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { SaveButton } from '@/components/ui/save-button';
import { Text } from '@/components/ui/text';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { saveCustomRates, type EditableRate, type EnteredRates } from '@/lib/accounts/custom-rates';
import { createRatesSchema, formatRateInput } from '@/lib/accounts/exchange-rates';

import { useEditableRates } from './use-editable-rates';

interface RateSheetProps {
  currency: string;
  onClose: () => void;
}

/** Asks for the rate between `currency` and the main currency, when the feed lacks either. */
export function RateSheet({ currency, onClose }: RateSheetProps): ReactElement | null {
  const editableRates = useEditableRates(currency);
  return editableRates.length > 0 ? (
    <RateForm editableRates={editableRates} onClose={onClose} />
  ) : null;
}

interface RateFormProps {
  editableRates: readonly EditableRate[];
  onClose: () => void;
}

function RateForm({ editableRates, onClose }: RateFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const { mainCurrency } = useSettings();
  const locale = useLocale();
  const today = useToday();
  const form = useForm<Record<string, string>, unknown, EnteredRates>({
    resolver: zodResolver(createRatesSchema(locale)),
    defaultValues: Object.fromEntries(
      editableRates.map(({ currency, rate }) => [currency, formatRateInput(rate, locale)]),
    ),
  });
  const { control } = form;
  const saving = useRecordWrite({
    write: (writer, rates: EnteredRates) =>
      saveCustomRates(writer, { mainCurrency, date: today, rates }),
    successMessage: t('rate.saved'),
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      visible
      title={t('rate.title')}
      onClose={onClose}
      footer={<SaveButton form={form} saving={saving} />}
    >
      <Text tone="secondary">{t('rate.description')}</Text>
      {editableRates.map(({ currency }, index) => (
        <FormTextField
          key={currency}
          selectTextOnFocus
          autoFocus={index === 0}
          control={control}
          name={currency}
          label={t('rate.label', { currency })}
          hint={index > 0 ? t('rate.euroHint') : undefined}
          suffix={mainCurrency}
          keyboardType="decimal-pad"
        />
      ))}
    </BottomSheet>
  );
}
