import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type ChatParamList = {
  Memory: undefined;
  SourceRecords: { title: string; recordIds: string[] };
};

export function renderChatScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
