import type { ReactElement } from 'react';

import { ScreenBody } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';

export function RecurringScreen(): ReactElement {
  return (
    <ScreenBody>
      <ListSkeleton />
    </ScreenBody>
  );
}
