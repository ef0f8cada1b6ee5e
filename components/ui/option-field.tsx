import { useState, type ReactElement } from 'react';

import { sizes } from '@/constants/theme';

import type { FieldProps } from './field';
import { IconTile } from './icon-tile';
import { OptionSheet, type SheetOption } from './option-sheet';
import { SelectField } from './select-field';

interface OptionFieldProps<Value extends string> extends FieldProps {
  options: readonly SheetOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

/** A `SelectField` with its own `OptionSheet`. */
export function OptionField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);

  return (
    <>
      <SelectField
        {...fieldProps}
        value={selected?.label}
        leading={
          selected?.icon && (
            <IconTile icon={selected.icon} hue={selected.hue ?? 'blue'} size={sizes.smallTile} />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
