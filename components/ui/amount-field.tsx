import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { getDecimalSeparator } from '@/lib/money/format-money';
import { getMinorDigits } from '@/lib/money/money';

import { FormTextField, type FormControlProps } from './form-text-field';
import { TextField, type TextFieldProps } from './text-field';

interface AmountOptions {
  currency: string;
  /** The decimal pad has no minus key, so a balance needs another keyboard. */
  signed?: boolean;
}

function useAmountInputProps({ currency, signed = false }: AmountOptions): Partial<TextFieldProps> {
  const digits = getMinorDigits(currency);
  const locale = useLocale();
  const unsignedKeyboard = digits === 0 ? 'number-pad' : 'decimal-pad';
  const signedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

  return {
    keyboardType: signed ? signedKeyboard : unsignedKeyboard,
    placeholder: digits === 0 ? '0' : `0${getDecimalSeparator(locale)}${'0'.repeat(digits)}`,
    suffix: currency,
    autoCorrect: false,
  };
}

/** Holds text. Start it with `formatAmountInput` and read it with `parseAmount`. */
export function AmountField({
  currency,
  signed,
  ...props
}: AmountOptions & TextFieldProps): ReactElement {
  return <TextField {...useAmountInputProps({ currency, signed })} {...props} />;
}

export function FormAmountField<Values extends FieldValues, Output>({
  currency,
  signed,
  ...props
}: AmountOptions & FormControlProps<Values, Output> & TextFieldProps): ReactElement {
  return <FormTextField {...useAmountInputProps({ currency, signed })} {...props} />;
}
