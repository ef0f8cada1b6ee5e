import type { ReactElement } from 'react';

import { CheckMark } from './checkbox';
import { ListRow, type ListRowProps } from './list-row';

interface RadioRowProps extends ListRowProps {
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({ checked, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      trailing={<CheckMark checked={checked} shape="circle" />}
      {...rowProps}
    />
  );
}
