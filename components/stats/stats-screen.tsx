import type { ReactElement } from 'react';

import { ScreenBody } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';

export function StatsScreen(): ReactElement {
  return (
    <ScreenBody>
      <ListSkeleton />
    </ScreenBody>
  );
}
