import { useState, type ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';
import { getCurrencyName } from '@/lib/currencies/currencies';

import { BottomSheet } from './bottom-sheet';
import { CurrencyPicker } from './currency-picker';
import type { FieldProps } from './field';
import { SelectField } from './select-field';

interface CurrencyFieldProps extends FieldProps {
  value: string;
  onChange: (currency: string) => void;
  disabled?: boolean;
}

export function CurrencyField({
  value,
  onChange,
  ...fieldProps
}: CurrencyFieldProps): ReactElement {
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(currency: string): void {
    setIsOpen(false);
    onChange(currency);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={`${getCurrencyName(value, locale)} (${value})`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        fullHeight
        visible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
      >
        <CurrencyPicker value={value} onChange={selectCurrency} />
      </BottomSheet>
    </>
  );
}
