import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type TimelineParamList = {
  EntrySheet: { entryId?: string; date?: string } | undefined;
  People: undefined;
  Person: { personId: string };
};

export function renderTimelineScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
