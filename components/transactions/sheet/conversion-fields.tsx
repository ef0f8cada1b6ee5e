import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/ui/amount-field';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { formatRateInput } from '@/lib/accounts/exchange-rates';
import { translateErrorCode } from '@/lib/i18n/translate-error';
import { formatAmountInput } from '@/lib/money/format-money';
import type { Conversion, ConversionInput } from '@/lib/transactions/conversion';

import type { EditValues } from './use-transaction-form';

export interface ConversionProps {
  conversion: Conversion;
  /** Of the stated amount. */
  currency: string;
  showsError: boolean;
  editValues: EditValues;
}

export function ConversionFields({
  conversion: { toCurrency, input, rate, convertedMinor, error },
  currency,
  showsError,
  amountLabel,
  editValues,
}: ConversionProps & { amountLabel: string }): ReactElement {
  const { t } = useTranslation('transactions');
  const locale = useLocale();
  const derivedTexts = {
    rate: formatRateInput(rate, locale),
    convertedAmount:
      convertedMinor === null
        ? ''
        : formatAmountInput({ amountMinor: convertedMinor, currency: toCurrency }, locale),
  };

  function getFieldProps(field: ConversionInput['field']): {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
  } {
    const isTyped = input.field === field;
    return {
      value: isTyped ? input.text : derivedTexts[field],
      error: isTyped && showsError && error ? translateErrorCode(error) : undefined,
      onChangeText: (text) => editValues({ conversion: { field, text } }),
    };
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          selectTextOnFocus
          label={t('sheet.rate', { currency })}
          suffix={toCurrency}
          keyboardType="decimal-pad"
          returnKeyType="done"
          {...getFieldProps('rate')}
        />
      </View>
      <View style={styles.field}>
        <AmountField
          selectTextOnFocus
          label={amountLabel}
          currency={toCurrency}
          returnKeyType="done"
          {...getFieldProps('convertedAmount')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
