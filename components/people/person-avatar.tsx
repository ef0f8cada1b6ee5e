import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { useLocale } from '@/hooks/use-locale';

export function PersonAvatar({ name, size }: { name: string; size?: number }): ReactElement {
  const [initial = ''] = name;
  return <IconTile round hue="purple" size={size} text={initial.toLocaleUpperCase(useLocale())} />;
}
