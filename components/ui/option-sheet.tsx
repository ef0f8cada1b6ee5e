import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { spacing, type Accent } from '@/constants/theme';

import { BottomSheet } from './bottom-sheet';
import { IconTile } from './icon-tile';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { RadioRow } from './radio-row';

export interface SheetOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  hue?: Accent;
}

interface OptionSheetProps<Value extends string> {
  visible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value | null;
  /** `actions` is a menu: its rows have no radio marks. */
  variant?: 'choice' | 'actions';
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  options,
  value,
  variant = 'choice',
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const hasIcons = options.some((option) => option.icon);

  function renderOption(option: SheetOption<Value>): ReactElement {
    const rowProps = {
      title: option.label,
      titleTone: option.hue === 'danger' ? ('danger' as const) : undefined,
      subtitle: option.description,
      leading: option.icon && <IconTile icon={option.icon} hue={option.hue ?? 'blue'} />,
      onPress: () => {
        sheetProps.onClose();
        onSelect(option.value);
      },
    };
    return variant === 'choice' ? (
      <RadioRow key={option.value} checked={option.value === value} {...rowProps} />
    ) : (
      <ListRow key={option.value} {...rowProps} />
    );
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListGroup dividerInset={hasIcons ? undefined : spacing.md}>
        {options.map(renderOption)}
      </ListGroup>
    </BottomSheet>
  );
}
