import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-local-clock';
import { describeLastSeen } from '@/lib/people/absence';

export function LastSeenText({ date }: { date: string | null }): ReactElement {
  const { text, isAbsent } = describeLastSeen(date, useToday());

  return (
    <Text variant="small" tone={isAbsent ? 'caution' : 'secondary'}>
      {text}
    </Text>
  );
}
