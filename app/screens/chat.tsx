import type { ReactElement } from 'react';

import { SourceRecordsScreen } from '@/components/chat/source-records-screen';
import { MemoryNoteSheet } from '@/components/memory/memory-note-sheet';
import { MemoryScreen } from '@/components/memory/memory-screen';
import type { MemoryNote } from '@/lib/database/schema';

import { SHEET_OPTIONS, Stack } from '../stack';

export type ChatParamList = {
  Memory: undefined;
  MemoryNote: { note?: MemoryNote };
  SourceRecords: { title: string; recordIds: string[]; recordCount: number };
};

export function renderChatScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Memory" component={MemoryScreen} />
      <Stack.Screen name="MemoryNote" component={MemoryNoteSheet} options={SHEET_OPTIONS} />
      <Stack.Screen name="SourceRecords" component={SourceRecordsScreen} />
    </Stack.Group>
  );
}
