import type { ReactElement } from 'react';

import { EntrySheet } from '@/components/entries/entry-sheet';
import { PeopleScreen } from '@/components/people/people-screen';
import { PersonScreen } from '@/components/people/person-screen';

import { SHEET_OPTIONS, Stack } from '../stack';

export type TimelineParamList = {
  EntrySheet: { entryId?: string; date?: string } | undefined;
  People: undefined;
  Person: { personId: string };
};

export function renderTimelineScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="EntrySheet" component={EntrySheet} options={SHEET_OPTIONS} />
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="Person" component={PersonScreen} />
    </Stack.Group>
  );
}
