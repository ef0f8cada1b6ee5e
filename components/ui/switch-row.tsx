import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.sm}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
